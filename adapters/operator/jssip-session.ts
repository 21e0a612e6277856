import { C } from "jssip";
import type { AnswerOptions, EndEvent, RTCSession } from "jssip/lib/RTCSession";

import type { SipMedia, SipSession, SipSessionEvent, SipTermination } from "@/lib/services/sip";
import { createEmitter } from "@/lib/services/subscription";

/** SIP sends all ICE candidates in one message, so an unreachable TURN server must not delay it for long. */
const ICE_GATHERING_TIMEOUT_MS = 1_500;
const REFUSAL_STATUS_CODES = { busy: 486, declined: 603 };

export function createCallOptions({ microphone, iceConfiguration }: SipMedia): AnswerOptions {
  return {
    mediaStream: microphone,
    mediaConstraints: { audio: true, video: false },
    pcConfig: iceConfiguration,
  };
}

/** JsSIP names the local side as the originator of its own timeouts and media failures, so the cause decides. */
function describeTermination({ originator, cause, message }: EndEvent): SipTermination {
  const statusCode = message && "status_code" in message ? message.status_code : undefined;
  if (statusCode && statusCode >= 300) return { endedBy: "remote", statusCode };
  if (cause === C.causes.NO_ANSWER || cause === C.causes.EXPIRES) return { endedBy: "timeout" };
  const isDeliberate = cause === C.causes.BYE || cause === C.causes.CANCELED || cause === C.causes.REJECTED;
  return { endedBy: !isDeliberate ? "error" : originator === "local" ? "local" : "remote" };
}

export function wrapSession(session: RTCSession): SipSession {
  const { emit, subscribe } = createEmitter<SipSessionEvent>();
  let gatheringTimer: ReturnType<typeof setTimeout> | undefined;

  function observeConnection(connection: RTCPeerConnection): void {
    connection.addEventListener("track", ({ track }) =>
      emit({ type: "remoteAudio", stream: new MediaStream([track]) }),
    );
    connection.addEventListener("iceconnectionstatechange", () => {
      if (connection.iceConnectionState === "connected") emit({ type: "mediaConnected" });
      if (connection.iceConnectionState === "disconnected") emit({ type: "mediaInterrupted" });
    });
  }

  function handleEnd(event: EndEvent): void {
    clearTimeout(gatheringTimer);
    emit({ type: "ended", ...describeTermination(event) });
  }

  // An outgoing session has its connection already, and an incoming one creates it on answer.
  if (session.connection) observeConnection(session.connection);
  session.on("peerconnection", ({ peerconnection }) => observeConnection(peerconnection));
  session.on("icecandidate", ({ ready }) => (gatheringTimer ??= setTimeout(ready, ICE_GATHERING_TIMEOUT_MS)));
  session.on("accepted", () => emit({ type: "accepted" }));
  session.on("ended", handleEnd);
  session.on("failed", handleEnd);

  return {
    subscribe,
    answer: (media) => session.answer(createCallOptions(media)),
    end(refusal) {
      if (!session.isEnded()) session.terminate({ status_code: refusal && REFUSAL_STATUS_CODES[refusal] });
    },
    setHeld(isHeld) {
      const isSent = isHeld ? session.hold() : session.unhold();
      if (!isSent) throw new Error(`SIP session cannot set isHeld=${isHeld} during another negotiation`);
    },
    setMuted: (isMuted) => (isMuted ? session.mute() : session.unmute()),
    // react-native-webrtc has no RTCDTMFSender, so tones go as SIP INFO, which is JsSIP's default.
    sendDtmf: (digits) => session.sendDTMF(digits),
    getPeerConnection: () => session.connection ?? undefined,
  };
}
