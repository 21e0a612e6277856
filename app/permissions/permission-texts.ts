import type { IconName } from "@/constants/icons";
import type { PermissionName } from "@/lib/services/permissions";

interface PermissionText {
  icon: IconName;
  name: string;
  /** What the permission is used for, which is also what is limited without it. */
  features: string;
}

export const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  dialerRole: {
    icon: "verified-user",
    name: "Default phone app",
    features: "Caller ID, spam blocking and call screens",
  },
  phone: { icon: "call", name: "Phone", features: "Making calls and verifying your SIM" },
  contacts: { icon: "people", name: "Contacts", features: "Callers’ names and editing contacts" },
  callLog: { icon: "history", name: "Call log", features: "Showing and deleting recent calls" },
  notifications: {
    icon: "notifications",
    name: "Notifications",
    features: "Alerts for incoming calls, missed calls and voice messages",
  },
  sms: { icon: "chat", name: "SMS", features: "Message history and chat during a call" },
  location: {
    icon: "near-me",
    name: "Location",
    features: "Distance search, directions, weather and home Wi-Fi calling",
  },
  storage: {
    icon: "folder",
    name: "Storage",
    features: "Call recordings, and photos for themes and contacts",
  },
  microphone: {
    icon: "mic",
    name: "Microphone",
    features: "Recording, voice commands, voice messages, video and roaming calls",
  },
  camera: { icon: "videocam", name: "Camera", features: "Video calls" },
  nearbyDevices: {
    icon: "bluetooth",
    name: "Nearby devices",
    features: "Bluetooth headsets in video calls, roaming calls and voice commands",
  },
};
