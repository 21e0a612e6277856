import { createStore } from "zustand";

import { generateFakeUuid } from "@/dev/fakes/common/device";
import { createCall, type Call, type EndReason } from "@/lib/calls/call";
import { isEmergencyNumber } from "@/lib/numbers/phone-number";
import { createEmitter } from "@/lib/services/subscription";
import type { Sim, TelephonyService } from "@/lib/services/telephony";

import type { FakePermissions } from "./permissions";
import type { FakeSms } from "./sms";

const VOICEMAIL_NUMBER = "*86";

/** Behaves as Android's Telecom does. The `simulate` functions play the remote party and the system. */
export function createFakeTelephony(sms: FakeSms, { requirePermission }: FakePermissions) {
  const store = createStore(() => ({
    calls: [] as Call[],
    sims: [{ id: "sim-1", label: "SIM 1" }] as Sim[],
  }));
  const reports = createEmitter<Call>();
  const history = {
    placedNumbers: [] as string[],
    sentTones: [] as string[],
    silencedCallIds: [] as string[],
  };

  const listCalls = (predicate: (call: Call) => boolean) => store.getState().calls.filter(predicate);

  function getCall(callId: string): Call {
    const [call] = listCalls(({ id }) => id === callId);
    if (!call) throw new Error(`No call has callId "${callId}"`);
    return call;
  }

  function reportCall(call: Call): void {
    const isConnected = call.state === "active" || call.state === "held";
    const canDeclineWithText = call.state === "ringing" && call.presentation === "allowed";
    const capabilities = {
      canHold: isConnected,
      canMerge: isConnected,
      canSendDtmf: true,
      canDeclineWithText,
    };
    const report = { ...call, capabilities };
    const otherCalls = listCalls(({ id }) => id !== call.id);
    store.setState({ calls: call.state === "ended" ? otherCalls : [...otherCalls, report] });
    reports.emit(report);
  }

  function updateCall(callId: string, changes: Partial<Call>): void {
    reportCall({ ...getCall(callId), ...changes });
  }

  function startCall(fields: Pick<Call, "direction" | "dialString"> & Partial<Call>): string {
    const simId = store.getState().sims[0]?.id ?? null;
    const [otherCall] = store.getState().calls;
    const audioState = otherCall && { isMuted: otherCall.isMuted, audioRoute: otherCall.audioRoute };
    const call = createCall({
      id: generateFakeUuid(),
      transport: "cellular",
      simId,
      ...audioState,
      ...fields,
    });
    reportCall(call);
    return call.id;
  }

  function holdActiveCalls(): void {
    listCalls((call) => call.state === "active" && !call.parentId).forEach(({ id }) =>
      updateCall(id, { state: "held" }),
    );
  }

  function connectCall(callId: string): void {
    holdActiveCalls();
    const { connectedAt, dialString } = getCall(callId);
    const postDialDigits = connectedAt === null ? (dialString.split(";")[1] ?? null) : null;
    updateCall(callId, { state: "active", connectedAt: connectedAt ?? Date.now(), postDialDigits });
  }

  function endCall(callId: string, endReason: EndReason): void {
    const { parentId } = getCall(callId);
    const ended = { state: "ended", endedAt: Date.now(), endReason } as const;
    listCalls((call) => call.parentId === callId).forEach(({ id }) => updateCall(id, ended));
    updateCall(callId, ended);

    // A conference with one participant left becomes an ordinary call.
    const [remaining, ...others] = listCalls((call) => parentId !== null && call.parentId === parentId);
    if (!parentId || !remaining || others.length > 0) return;
    updateCall(remaining.id, { parentId: null });
    updateCall(parentId, ended);
  }

  async function placeCall(dialString: string): Promise<void> {
    history.placedNumbers.push(dialString);
    holdActiveCalls();
    const needsSim = store.getState().sims.length > 1 && !isEmergencyNumber(dialString);
    startCall({ direction: "out", dialString, ...(needsSim && { state: "selectingSim", simId: null }) });
  }

  function mergeCall({ connectedAt }: Call): void {
    const participants = listCalls((call) => call.connectedAt !== null && !call.isConference);
    const [conference] = listCalls((call) => call.isConference);
    const parentId =
      conference?.id ??
      startCall({ direction: "out", dialString: "", isConference: true, state: "active", connectedAt });
    updateCall(parentId, { state: "active" });
    participants.forEach(({ id }) => updateCall(id, { parentId, state: "active" }));
  }

  /** All calls share one microphone and one audio route. */
  async function updateAllCalls(changes: Partial<Call>): Promise<void> {
    store.getState().calls.forEach(({ id }) => updateCall(id, changes));
  }

  /** As in the native module, a command for a call that has ended does nothing. */
  function createCommand<Args extends unknown[]>(runCommand: (call: Call, ...args: Args) => void) {
    return async (callId: string, ...args: Args) =>
      listCalls(({ id }) => id === callId).forEach((call) => runCommand(call, ...args));
  }

  const service: TelephonyService = {
    getCalls: async () => store.getState().calls,
    async getSims() {
      requirePermission("phone");
      return store.getState().sims;
    },
    subscribe: reports.subscribe,
    placeCall,
    callVoicemail: () => placeCall(VOICEMAIL_NUMBER),
    selectSim: createCommand(({ id }, simId: string) => updateCall(id, { state: "dialing", simId })),
    answerCall: createCommand(({ id }) => connectCall(id)),
    declineCall: createCommand(({ id, dialString }, replyText?: string) => {
      if (replyText) sms.addMessage(dialString, "out", replyText);
      endCall(id, "declined");
    }),
    silenceCall: async (callId) => void history.silencedCallIds.push(callId),
    hangUpCall: createCommand(({ id, direction, connectedAt }) => {
      const unansweredReason = direction === "in" ? "declined" : "cancelled";
      endCall(id, connectedAt === null ? unansweredReason : "completed");
    }),
    holdCall: createCommand(({ id }) => updateCall(id, { state: "held" })),
    resumeCall: createCommand(({ id }) => connectCall(id)),
    mergeCall: createCommand(mergeCall),
    sendDtmf: createCommand((_call, digit: string) => history.sentTones.push(digit)),
    continuePostDial: createCommand(({ id, postDialDigits }, shouldSend: boolean) => {
      if (shouldSend) history.sentTones.push(...(postDialDigits ?? ""));
      updateCall(id, { postDialDigits: null });
    }),
    setMuted: (_callId, isMuted) => updateAllCalls({ isMuted }),
    setAudioRoute: (_callId, audioRoute) => updateAllCalls({ audioRoute }),
  };

  return {
    ...service,
    store,
    history,
    /** Returns the call's ID. An empty `dialString` is a hidden number. */
    simulateIncomingCall(dialString: string, fields: Partial<Call> = {}): string {
      return startCall({
        direction: "in",
        dialString,
        presentation: dialString ? "allowed" : "restricted",
        ...fields,
      });
    },
    simulateRemoteAnswer: () =>
      listCalls((call) => call.state === "dialing").forEach(({ id }) => connectCall(id)),
    /** Ends `callId`, or else the call that changed last. */
    simulateRemoteHangUp(callId = store.getState().calls.at(-1)?.id): void {
      if (!callId) return;
      const { state } = getCall(callId);
      const unansweredReason = state === "ringing" ? "missed" : "busy";
      endCall(callId, getCall(callId).connectedAt === null ? unansweredReason : "completed");
    },
    simulateCallUpdate: updateCall,
  };
}
