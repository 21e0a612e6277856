import type { CountryCode } from "libphonenumber-js";

import { createCall, type Call } from "@/lib/calls/call";
import { splitDialString, toE164 } from "@/lib/numbers/phone-number";
import { runInBackground } from "@/lib/runtime/background";
import type { CallTransport } from "@/lib/services/call-transport";
import type { SipInvite } from "@/lib/services/sip";
import { createEmitter } from "@/lib/services/subscription";

import type { SipConnection } from "./connection";
import { readInviteCaller } from "./invite-caller";
import { SipCall, type SipCallDependencies } from "./sip-call";

interface TransportDependencies extends Omit<SipCallDependencies, "reportCall"> {
  connection: SipConnection;
  homeRegion: CountryCode;
  generateUuid(): string;
  /** The calls in progress, of every transport. */
  getAllCalls(): Call[];
}

/** One connected call can have a second one waiting or on hold. */
function isBusy(calls: Call[]): boolean {
  return calls.length > 1 || calls.some((call) => call.connectedAt === null);
}

/** The `sip` transport. `withSystemAudio` supplies its audio routes and its ringtone. */
export function createSipTransport(dependencies: TransportDependencies) {
  const { connection, homeRegion, generateUuid, getAllCalls } = dependencies;
  const reports = createEmitter<Call>();
  const sipCalls = new Map<string, SipCall>();

  function reportCall(call: Call): void {
    if (call.state === "ended") sipCalls.delete(call.id);
    if (call.state === "active") holdOtherCalls(call.id);
    reports.emit(call);
  }

  function holdOtherCalls(callId: string): void {
    for (const [id, sipCall] of sipCalls) if (id !== callId) sipCall.setHeld(true);
  }

  function addCall(fields: Pick<Call, "direction" | "dialString">): SipCall {
    const call = createCall({ id: generateUuid(), transport: "sip", ...fields });
    const sipCall = new SipCall({ ...dependencies, reportCall }, call);
    sipCalls.set(call.id, sipCall);
    return sipCall;
  }

  function handleInvite(invite: SipInvite): void {
    const fields = { direction: "in", ...readInviteCaller(invite) } as const;
    const ownCalls = [...sipCalls.values()].map(({ call }) => call);
    if (!isBusy(getAllCalls()) && !isBusy(ownCalls)) return addCall(fields).ring(invite.session);

    invite.session.end("busy");
    const call = createCall({ id: generateUuid(), transport: "sip", ...fields });
    reports.emit({ ...call, state: "ended", endedAt: call.startedAt, endReason: "missed" });
  }

  const transport: Omit<CallTransport, "silenceCall" | "setAudioRoute"> = {
    getCalls: async () => [...sipCalls.values()].map(({ call }) => call),
    subscribe: reports.subscribe,
    async placeCall(dialString) {
      const number = toE164(dialString, homeRegion);
      if (!number) throw new RangeError(`dialString must be a full phone number, received "${dialString}"`);
      const sipCall = addCall({ direction: "out", dialString });
      holdOtherCalls(sipCall.call.id);
      runInBackground(
        sipCall.dial(number, splitDialString(dialString).postDial, connection.getRegisteredUserAgent()),
      );
    },
    answerCall: async (callId) => sipCalls.get(callId)?.answer(),
    declineCall: async (callId) => sipCalls.get(callId)?.end(),
    hangUpCall: async (callId) => sipCalls.get(callId)?.end(),
    holdCall: async (callId) => sipCalls.get(callId)?.setHeld(true),
    resumeCall: async (callId) => sipCalls.get(callId)?.setHeld(false),
    sendDtmf: async (callId, digit) => sipCalls.get(callId)?.sendDtmf(digit),
    setMuted: async (callId, isMuted) => sipCalls.get(callId)?.setMuted(isMuted),
    mergeCall: () => Promise.reject(new Error("SIP calls cannot be merged")),
  };

  return {
    transport,
    handleInvite,
    hasCalls: () => sipCalls.size > 0,
    endAllCalls: () => sipCalls.forEach((sipCall) => sipCall.end()),
    hasRemoteAudio: (callId: string) => sipCalls.get(callId)?.hasRemoteAudio ?? false,
    getPeerConnection: (callId: string) => sipCalls.get(callId)?.peerConnection,
  };
}
