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

  /** Uses only what is on the phone, so that dialing never waits for the server. */
  async function confirmIfFlagged(dialString: string): Promise<boolean> {
    const number = toE164(dialString, services.config.homeRegion);
    if (!number) return true;
    const reputation = reputations.getCached(number) ?? (await callLog.readHistory(number)).storedReputation;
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
    if (isEmergencyNumber(dialString)) return placeEmergencyCall(runtime, dialString);
    if (!(await confirmIfFlagged(dialString))) return;

    const transport = await operator.selectTransport(dialString);
    const needsPermission = transport === "cellular" && services.capabilities.controlsCellularCalls;
    if (needsPermission && !(await permissions.requestPermission("phone"))) {
      throw new UserFacingError("Allow the Phone permission to make calls.");
    }
    await calls.getTransport(transport).placeCall(dialString);
  }

  return (dialString: string) => runAction(placeCall(convertToDialString(dialString)));
}
