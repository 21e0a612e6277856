import type { PermissionResponse } from "expo";
import * as Audio from "expo-audio";
import { Camera } from "expo-camera";
import * as Contacts from "expo-contacts";
import * as Location from "expo-location";
import { Linking } from "react-native";

import { readStatuses, toPermissionStatus } from "@/adapters/system/permission-status";
import { IOS_FIXED_STATUSES } from "@/lib/services/capabilities";
import type { PermissionName, PermissionService } from "@/lib/services/permissions";

interface Prompt {
  getStatus(): Promise<PermissionResponse>;
  requestPermission(): Promise<PermissionResponse>;
}

const PROMPTS: Partial<Record<PermissionName, Prompt>> = {
  contacts: { getStatus: Contacts.getPermissionsAsync, requestPermission: Contacts.requestPermissionsAsync },
  location: {
    getStatus: Location.getForegroundPermissionsAsync,
    requestPermission: Location.requestForegroundPermissionsAsync,
  },
  microphone: {
    getStatus: Audio.getRecordingPermissionsAsync,
    requestPermission: Audio.requestRecordingPermissionsAsync,
  },
  camera: {
    getStatus: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
  },
};

export const iosPermissions: PermissionService = {
  getStatuses: () =>
    readStatuses(async (name) => {
      const prompt = PROMPTS[name];
      return prompt
        ? toPermissionStatus(await prompt.getStatus())
        : (IOS_FIXED_STATUSES[name] ?? "unavailable");
    }),
  requestPermission: async (name) => void (await PROMPTS[name]?.requestPermission()),
  openSystemSettings: () => Linking.openSettings(),
};
