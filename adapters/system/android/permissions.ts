import { Linking } from "react-native";

import { readStatuses, toPermissionStatus } from "@/adapters/system/permission-status";
import type { PermissionName, PermissionService, PermissionStatus } from "@/lib/services/permissions";
import type { TelecomModule } from "@/modules/telecom";

const ANDROID_12 = 31;
const ANDROID_13 = 33;

/** An empty group needs no permission on this version of Android. */
function listGroups({ apiLevel, declaresReadSms }: TelecomModule): Record<PermissionName, string[]> {
  return {
    dialerRole: [],
    phone: ["CALL_PHONE", "READ_PHONE_STATE", "READ_PHONE_NUMBERS"],
    contacts: ["READ_CONTACTS", "WRITE_CONTACTS"],
    callLog: ["READ_CALL_LOG", "WRITE_CALL_LOG"],
    notifications: apiLevel >= ANDROID_13 ? ["POST_NOTIFICATIONS"] : [],
    sms: declaresReadSms ? ["SEND_SMS", "READ_SMS"] : ["SEND_SMS"],
    location: ["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"],
    storage: apiLevel >= ANDROID_13 ? [] : ["READ_EXTERNAL_STORAGE"],
    microphone: ["RECORD_AUDIO"],
    camera: ["CAMERA"],
    nearbyDevices: apiLevel >= ANDROID_12 ? ["BLUETOOTH_CONNECT"] : [],
  };
}

function qualifyNames(names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

export function createAndroidPermissions(telecom: TelecomModule): PermissionService {
  const groups = listGroups(telecom);
  let roleRefusalCount = 0;

  /** After a second refusal, Android can close its dialog without showing it, and does not say so. */
  async function getRoleStatus(): Promise<PermissionStatus> {
    if (!(await telecom.isDialerRoleAvailable())) return "unavailable";
    if (await telecom.isDialerRoleHeld()) return "granted";
    return (["undetermined", "denied"] as const)[roleRefusalCount] ?? "blocked";
  }

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    if (name === "dialerRole") return getRoleStatus();
    // The user can answer the location prompt with "Approximate", which is enough.
    const names = name === "location" ? ["ACCESS_COARSE_LOCATION"] : groups[name];
    const status =
      names.length > 0 ? toPermissionStatus(await telecom.getPermissions(qualifyNames(names))) : "granted";
    const isTurnedOff =
      name === "notifications" && status === "granted" && !(await telecom.areNotificationsEnabled());
    return isTurnedOff ? "blocked" : status;
  }

  async function requestRole(): Promise<void> {
    await telecom.requestDialerRole();
    roleRefusalCount = (await telecom.isDialerRoleHeld()) ? 0 : roleRefusalCount + 1;
  }

  return {
    getStatuses: () => readStatuses(getStatus),
    async requestPermission(name) {
      await (name === "dialerRole" ? requestRole() : telecom.requestPermissions(qualifyNames(groups[name])));
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
