import { C } from "jssip";
import type { AnswerOptions, EndEvent, IceCandidateEvent, RTCSession } from "jssip/lib/RTCSession";

import type { SipMedia, SipSession, SipSessionEvent, SipTermination } from "@/lib/services/sip";
import { createEmitter } from "@/lib/services/subscription";

import { createHoldSetter } from "./jssip-hold";

const ICE_GATHERING_TIMEOUT_MS = 1_500;
const REFUSAL_STATUS_CODES = { busy: 486, declined: 603 };

export function createCallOptions({ microphone, iceConfiguration }: SipMedia): AnswerOptions {
  return {
    mediaStream: microphone,
    mediaConstraints: { audio: true, video: false },
    pcConfig: iceConfiguration,
  };
}

/**
 * Describes an end that the app did not request. JsSIP reports a lost socket or route before the answer as a local
 * cancellation or refusal, and an internal error with a string as its `message`.
 */
function describeTermination({ originator, cause, message }: EndEvent): SipTermination {
  const statusCode = message instanceof Object && "status_code" in message ? message.status_code : undefined;
  if (statusCode && statusCode >= 300) return { endedBy: "remote", statusCode };
  if (cause === C.causes.NO_ANSWER || cause === C.causes.EXPIRES) return { endedBy: "timeout" };
  const isHangUp = originator === "remote" && (cause === C.causes.BYE || cause === C.causes.CANCELED);
  return { endedBy: isHangUp ? "remote" : "error" };
}

export function wrapSession(session: RTCSession): SipSession {
  const { emit, subscribe } = createEmitter<SipSessionEvent>();
  const setHeld = createHoldSetter(session);
  let isEndRequested = false;
  let gatheringTimer: ReturnType<typeof setTimeout> | undefined;

  function observeConnection(connection: RTCPeerConnection): void {
    connection.addEventListener("track", ({ track }) => emit({ type: "remoteAudio", track }));
    // On a phone, `iceConnectionState` can recover to `completed` without passing `connected`.
    connection.addEventListener("connectionstatechange", () => {
      if (connection.connectionState === "connected") emit({ type: "mediaConnected" });
      if (connection.connectionState === "disconnected") emit({ type: "mediaInterrupted" });
    });
  }

  /**
   * SIP sends all candidates in one message, and JsSIP would wait for every TURN address, reachable or not. One
   * relay candidate is enough on any network. react-native-webrtc's candidates have no `type` field.
   */
  function handleCandidate({ candidate, ready }: IceCandidateEvent): void {
    if (candidate.candidate.includes(" typ relay")) ready();
    else gatheringTimer ??= setTimeout(ready, ICE_GATHERING_TIMEOUT_MS);
  }

  function handleEnd(event: EndEvent): void {
    clearTimeout(gatheringTimer);
    emit({ type: "ended", ...(isEndRequested ? { endedBy: "local" } : describeTermination(event)) });
  }

  // An outgoing session has its connection already, and an incoming one creates it on answer.
  if (session.connection) observeConnection(session.connection);
  session.on("peerconnection", ({ peerconnection }) => observeConnection(peerconnection));
  session.on("icecandidate", handleCandidate);
  session.on("accepted", () => emit({ type: "accepted" }));
  session.on("ended", handleEnd);
  session.on("failed", handleEnd);

  return {
    subscribe,
    answer: (media) => session.answer(createCallOptions(media)),
    end(refusal) {
      isEndRequested = true;
      if (!session.isEnded()) session.terminate({ status_code: refusal && REFUSAL_STATUS_CODES[refusal] });
    },
    setHeld,
    setMuted: (isMuted) => (isMuted ? session.mute() : session.unmute()),
    // react-native-webrtc has no RTCDTMFSender, so tones go as SIP INFO, which is JsSIP's default.
    sendDtmf: (digits) => session.sendDTMF(digits),
    getPeerConnection: () => session.connection ?? undefined,
  };
}
