import { shallow } from "zustand/shallow";

import { identifyCaller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import type { CallChange } from "@/lib/calls/call-manager";
import { toE164 } from "@/lib/numbers/phone-number";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import type { SystemCall, SystemCallAction } from "@/lib/services/voip-platform";

import { performSystemAction } from "./system-actions";
import { createSystemCall, getSystemEndReason } from "./system-call";

/** Mirrors the video and SIP calls of the shared call list in the system, and carries out the system's requests. */
export function startSystemCalls(core: Core, hasEarlyMedia: (callId: string) => boolean): void {
  const { services, calls, addressBook, reputations, rules } = core;
  const { voipPlatform } = services;
  const { homeRegion } = services.config;
  const reportedCalls = new Map<string, SystemCall>();

  const getVoipCalls = () => calls.store.getState().calls.filter((call) => call.transport !== "cellular");

  function identifyParty(call: Call) {
    const number = toE164(call.dialString, homeRegion);
    return identifyCaller(call, {
      homeRegion,
      rules: rules.getState(),
      contactMatch: addressBook.store.getState().findContact(call.dialString),
      reputation: (number && reputations.getCached(number)) || (call.screening?.reputation ?? null),
    });
  }

  /** With the app closed no screen makes the lookup, and the notification needs its answer. */
  async function lookUpCaller(call: Call): Promise<void> {
    const { number, contactMatch } = identifyParty(call);
    if (!number || contactMatch) return;
    await core.queryClient.prefetchQuery(reputations.getQueryOptions(number));
    reportChangedCalls();
  }

  function handleAction(action: SystemCallAction): void {
    const call = getVoipCalls().find(({ id }) => id === action.callId);
    if (call) runInBackground(performSystemAction(action, call, calls.getTransport(call.transport)));
  }

  function reportChangedCalls(): void {
    const hasOtherCall = calls.store.getState().calls.length > 1;
    for (const call of getVoipCalls()) {
      const systemCall = createSystemCall(call, identifyParty(call), {
        hasOtherCall,
        hasEarlyMedia: hasEarlyMedia(call.id),
      });
      if (shallow(systemCall, reportedCalls.get(call.id))) continue;
      reportedCalls.set(call.id, systemCall);
      runInBackground(voipPlatform.reportCall(systemCall));
    }
  }

  function handleCallChange({ call, previous }: CallChange): void {
    if (call.state === "ended" && reportedCalls.delete(call.id)) {
      runInBackground(voipPlatform.endCall(call.id, getSystemEndReason(call)));
    }
    reportChangedCalls();
    if (!previous && call.state === "ringing" && reportedCalls.has(call.id))
      runInBackground(lookUpCaller(call));
  }

  core.addCleanup(calls.onCallChange(handleCallChange), voipPlatform.subscribeToActions(handleAction));
}
