import { createStore } from "zustand";

import type { Schemas, ServerEvent } from "@/lib/api/types";
import { createCall, type Call } from "@/lib/calls/call";
import { runInBackground } from "@/lib/runtime/background";
import type { CallTransport } from "@/lib/services/call-transport";
import { createEmitter } from "@/lib/services/subscription";

import { VideoSession, type SessionDependencies } from "./session";
import { INITIAL_VIDEO_STATE } from "./video-state";

type ServerCall = Schemas["VideoCall"];

interface TransportDependencies extends Omit<SessionDependencies, "store" | "reportCall"> {
  generateUuid(): string;
  /** True while the phone has a call of any transport. */
  isBusy(): boolean;
}

/** The `video` transport. It routes commands and server events to the one session in progress. */
export function createVideoTransport({ generateUuid, isBusy, ...dependencies }: TransportDependencies) {
  const { signalling } = dependencies;
  const store = createStore(() => INITIAL_VIDEO_STATE);
  const reports = createEmitter<Call>();
  const sessionDependencies = { ...dependencies, store, reportCall: reports.emit };
  const receivedInviteIds = new Set<string>();
  let lastSession: VideoSession | null = null;

  const getSession = () => (lastSession && !lastSession.isEnded ? lastSession : null);
  const findByCallId = (callId: string) => (lastSession?.call.id === callId ? getSession() : null);
  const findByServerId = (serverId: string) => (lastSession?.serverId === serverId ? getSession() : null);

  /** The log's ID is always generated here, since the server's ID is chosen by the caller. */
  function createVideoCall(direction: Call["direction"], dialString: string): Call {
    return createCall({
      id: generateUuid(),
      transport: "video",
      direction,
      dialString,
      audioRoute: "speaker",
      capabilities: { canHold: true, canMerge: false, canSendDtmf: false, canDeclineWithText: false },
    });
  }

  function reportMissedCall({ number, createdAt }: ServerCall): void {
    const time = Date.parse(createdAt);
    const call = createVideoCall("in", number);
    reports.emit({ ...call, state: "ended", endReason: "missed", startedAt: time, endedAt: time });
  }

  function handleInvite(invite: ServerCall): void {
    const isNew = !receivedInviteIds.has(invite.id);
    const session = getSession();
    receivedInviteIds.add(invite.id);

    if (invite.status === "missed") {
      if (isNew) reportMissedCall(invite);
      return signalling.endCall(invite.id, "no_answer");
    }
    // If this phone calls the same number, the server joins the two calls. The invite can precede or follow its response.
    const isJoining = session?.isStarting && session.call.dialString === invite.number;
    if (!isNew || isJoining || lastSession?.serverId === invite.id) return;

    if (session || isBusy()) {
      reportMissedCall(invite);
      return signalling.endCall(invite.id, "busy");
    }
    lastSession = new VideoSession(sessionDependencies, createVideoCall("in", invite.number), invite.id);
    lastSession.startRinging(invite.ringTimeoutMs);
  }

  function handleEvent({ type, data }: ServerEvent): void {
    if (type === "video.invite") handleInvite(data);
    if (type === "video.answered") findByServerId(data.callId)?.handleAnswered();
    if (type === "video.signal") findByServerId(data.callId)?.handleSignal(data.signal);
    if (type === "video.ended") findByServerId(data.callId)?.finishCall(data.reason);
    if (type === "video.ringing" && findByServerId(data.callId)) store.setState({ isRemoteRinging: true });
  }

  /** Catches up on the events that were sent while the socket was down. */
  async function synchronizeCalls(): Promise<void> {
    const session = getSession()?.isStarting ? null : getSession();
    session?.synchronizeState();
    signalling.resendEnds();
    const serverCalls = await signalling.listCalls();

    const status = serverCalls.find(({ id }) => id === session?.serverId)?.status;
    if (status === "active") session?.handleAnswered();
    if (status === undefined || status === "missed") session?.finishCall("no_answer");
    serverCalls
      .filter((call) => call.direction === "incoming" && call.status !== "active")
      .forEach(handleInvite);
  }

  const transport: Omit<CallTransport, "silenceCall" | "setAudioRoute"> = {
    getCalls: async () => (lastSession && !lastSession.isEnded ? [lastSession.call] : []),
    subscribe: reports.subscribe,
    /** `number` is in E.164 form. */
    async placeCall(number) {
      const session = getSession();
      if (session?.call.state === "ringing" && session.call.dialString === number)
        return session.answerCall();
      if (session) throw new Error(`Video call ${session.call.id} is still in progress`);
      lastSession = new VideoSession(sessionDependencies, createVideoCall("out", number), generateUuid());
      runInBackground(lastSession.dialCall());
    },
    answerCall: async (callId) => findByCallId(callId)?.answerCall(),
    declineCall: async (callId) => findByCallId(callId)?.endCall("declined"),
    async hangUpCall(callId) {
      const session = findByCallId(callId);
      session?.endCall(session.call.state === "ringing" ? "declined" : "hung_up");
    },
    holdCall: async (callId) => findByCallId(callId)?.setHeld(true),
    resumeCall: async (callId) => findByCallId(callId)?.setHeld(false),
    setMuted: async (callId, isMuted) => findByCallId(callId)?.setMuted(isMuted),
    mergeCall: () => Promise.reject(new Error("Video calls cannot be merged")),
    sendDtmf: () => Promise.reject(new Error("Video calls cannot send DTMF tones")),
  };

  return {
    transport,
    store,
    handleEvent,
    synchronizeCalls,
    setCameraOn: (isCameraOn: boolean) => getSession()?.setCameraOn(isCameraOn),
    endCurrentCall: () => getSession()?.endCall("hung_up"),
    getPeerConnection: (callId: string) => findByCallId(callId)?.peerConnection,
  };
}
