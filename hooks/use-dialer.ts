import { useRef } from "react";

import { useConfirm } from "@/components/ui/dialog";
import { UserFacingError } from "@/lib/api/error-message";
import { placeEmergencyCall } from "@/lib/calls/emergency";
import { convertToDialString } from "@/lib/keypad/dial-text";
import { isEmergencyNumber, toE164 } from "@/lib/numbers/phone-number";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";

import { useAction } from "./use-action";
import { useIdentifyCaller } from "./use-caller";

/** Returns the function that every call button uses to place a voice call. */
export function useDialer() {
  const runtime = useRuntime();
  const { services, calls, callLog, reputations, permissions, operator } = runtime;
  const identifyParty = useIdentifyCaller();
  const confirm = useConfirm();
  const runAction = useAction();
  const isPlacingCall = useRef(false);

  /** Uses only what is on the phone, so that dialing never waits for the server. */
  async function confirmIfFlagged(dialString: string): Promise<boolean> {
    const number = toE164(dialString, services.config.homeRegion);
    if (!number) return true;
    // An unreadable call log must not prevent the call.
    const history = await callLog.readHistory(number).catch(() => null);
    const reputation = reputations.getCached(number) ?? history?.storedReputation;
    const { spam, formattedNumber } = identifyParty({ dialString, presentation: "allowed" }, reputation);
    if (!spam) return true;
    return confirm({
      title: SPAM_CATEGORY_DETAILS[spam.category].warning,
      message: `${formattedNumber} has been reported as spam. Calling it can confirm that your number is in use.`,
      confirmLabel: "Call anyway",
      isDestructive: true,
    });
  }

  async function placeCall(dialString: string): Promise<void> {
    if (!dialString) throw new UserFacingError("That isn’t a number that can be called.");
    if (!(await confirmIfFlagged(dialString))) return;

    const transport = await operator.selectTransport(dialString);
    const needsPermission = transport === "cellular" && services.capabilities.controlsCellularCalls;
    if (needsPermission && !(await permissions.requestPermission("phone"))) {
      throw new UserFacingError("Allow the Phone permission to make calls.");
    }
    await calls.getTransport(transport).placeCall(dialString);
  }

  return function dialNumber(writtenNumber: string): void {
    const dialString = convertToDialString(writtenNumber);
    if (isEmergencyNumber(dialString)) return runAction(placeEmergencyCall(runtime, dialString));
    // Choosing the transport can take a moment, in which a second tap would place a second call.
    if (isPlacingCall.current) return;
    isPlacingCall.current = true;
    runAction(placeCall(dialString).finally(() => (isPlacingCall.current = false)));
  };
}
