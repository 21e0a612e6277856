import type { Call } from "@/lib/calls/call";
import { isEmergencyNumber } from "@/lib/numbers/phone-number";
import type { PermissionName, PermissionStatuses } from "@/lib/services/permissions";

const REQUIRED_PERMISSIONS = ["microphone", "storage"] as const satisfies PermissionName[];

export type RecordingPermission = (typeof REQUIRED_PERMISSIONS)[number];

export function listMissingPermissions(statuses: PermissionStatuses): RecordingPermission[] {
  return REQUIRED_PERMISSIONS.filter((name) => !["granted", "unavailable"].includes(statuses[name]));
}

/** While one lasts nothing is recorded, since another call's capture could hear it. */
export function hasEmergencyCall(calls: Call[]): boolean {
  return calls.some((call) => isEmergencyNumber(call.dialString));
}

/** A conference has no log entry, so it is recorded as one of its participants. */
export function listRecordableCalls(callId: string, calls: Call[]): Call[] {
  const participants = calls.filter(({ parentId }) => parentId === callId);
  return participants.length > 0 ? participants : calls.filter(({ id }) => id === callId);
}

/**
 * Selects the one call to capture among the `calls` whose recording is on. The current capture continues through a
 * hold, unless the user turns to another call.
 */
export function selectCallToCapture(
  calls: Call[],
  isRequested: (call: Call) => boolean,
  currentCallId: string | null,
): Call | null {
  if (hasEmergencyCall(calls)) return null;
  const isAudible = (call: Call) => {
    const { state } = calls.find(({ id }) => id === call.parentId) ?? call;
    return state === "active" || state === "reconnecting";
  };
  const requestedCalls = calls.filter(isRequested);
  const currentCall = requestedCalls.find(({ id }) => id === currentCallId);
  const isOtherCallInUse = calls.some((call) => isAudible(call) || call.state === "dialing");
  if (currentCall && (isAudible(currentCall) || !isOtherCallInUse)) return currentCall;
  return requestedCalls.find(isAudible) ?? null;
}
