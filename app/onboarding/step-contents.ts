import type { ComponentType } from "react";

import type { StepName } from "@/lib/onboarding/steps";

import {
  IncomingCallPicture,
  MessagesPicture,
  NotificationsPicture,
  RequiredPicture,
  WelcomePicture,
} from "./illustrations/call-pictures";
import {
  CameraPicture,
  HeadsetPicture,
  LocationPicture,
  MicrophonePicture,
  StoragePicture,
} from "./illustrations/feature-pictures";

interface StepContent {
  Picture: ComponentType;
  title: string;
  message: string;
  privacyNote?: string;
  actionLabel: string;
}

export const STEP_CONTENTS: Record<StepName, StepContent> = {
  welcome: {
    Picture: WelcomePicture,
    title: "Know who’s calling",
    message: "Ringwell names businesses and warns you about scams before you answer.",
    privacyNote:
      "Unknown numbers and your directory searches go to Ringwell’s server, which doesn’t store them. Your contacts and call history stay on this phone.",
    actionLabel: "Get started",
  },
  dialerRole: {
    Picture: IncomingCallPicture,
    title: "Make Ringwell your phone app",
    message:
      "Only your default phone app can warn you before you answer and stop blocked calls. You can switch back at any time.",
    actionLabel: "Set as default",
  },
  required: {
    Picture: RequiredPicture,
    title: "The essentials for calling",
    message: "Ringwell needs this access to call people and show their names. It can’t work without it.",
    actionLabel: "Allow access",
  },
  callDirectory: {
    Picture: IncomingCallPicture,
    title: "Label and block spam calls",
    message:
      "iPhone shows its own screen for regular calls. Turn Ringwell on in Settings, and its warnings and your blocks apply there.",
    actionLabel: "Continue",
  },
  notifications: {
    Picture: NotificationsPicture,
    title: "Never miss a call",
    message:
      "Allow notifications to answer while you use another app, and to hear about missed calls and voice messages.",
    actionLabel: "Allow notifications",
  },
  sms: {
    Picture: MessagesPicture,
    title: "See messages beside your calls",
    message: "Allow SMS to read your history with a number and to chat during a call.",
    privacyNote: "Your messages stay on this phone.",
    actionLabel: "Allow SMS",
  },
  location: {
    Picture: LocationPicture,
    title: "Find what’s nearby",
    message:
      "Allow location to sort businesses by distance, get directions and the weather, and set up Wi-Fi calling at home.",
    actionLabel: "Allow location",
  },
  storage: {
    Picture: StoragePicture,
    title: "Keep recordings and photos",
    message:
      "Allow storage to save call recordings, and to use your own photos for contacts and call themes.",
    actionLabel: "Allow storage",
  },
  microphone: {
    Picture: MicrophonePicture,
    title: "Call and answer by voice",
    message:
      "Allow the microphone for voice commands, recordings, voice messages, and video and roaming calls.",
    privacyNote: "Commands are recognized on this phone.",
    actionLabel: "Allow microphone",
  },
  camera: {
    Picture: CameraPicture,
    title: "Talk face to face",
    message: "Allow the camera for video calls with filters and effects.",
    privacyNote: "It’s on only during a video call or its preview.",
    actionLabel: "Allow camera",
  },
  nearbyDevices: {
    Picture: HeadsetPicture,
    title: "Use your headset",
    message:
      "To use a Bluetooth headset or your car for video calls, roaming calls and voice commands, allow nearby devices.",
    actionLabel: "Allow nearby devices",
  },
};
