import type { CallChange } from "@/lib/calls/call-manager";
import { toE164 } from "@/lib/numbers/phone-number";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { Unsubscribe } from "@/lib/services/subscription";

/** A conference is logged as its participants, and a call that ended in the SIM picker was never placed. */
function shouldLogChange({ call, previous }: CallChange): boolean {
  const isCancelledSimChoice = previous?.state === "selectingSim" && call.state === "ended";
  return (
    call.state !== previous?.state &&
    call.state !== "selectingSim" &&
    !isCancelledSimChoice &&
    !call.isConference
  );
}

/** Writes each call to the log when it starts, so that a crash loses no entry, and again at each change of state. */
export function startCallLogger(core: Core): Unsubscribe {
  const { calls, callLog, addressBook, reputations, services } = core;
  return calls.onCallChange((change) => {
    if (!shouldLogChange(change)) return;
    const { call } = change;
    const number = toE164(call.dialString, services.config.homeRegion);
    const contactId = addressBook.store.getState().findContact(call.dialString)?.contact.id ?? null;
    const reputation = call.screening?.reputation ?? (number ? reputations.getCached(number) : null);
    runInBackground(callLog.saveCall(call, { contactId, reputation }));
  });
}
