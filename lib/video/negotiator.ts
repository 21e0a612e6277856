import type { Schemas } from "@/lib/api/types";

export type Signal = Schemas["VideoSignal"];
export type NegotiationSignal = Exclude<Signal, { kind: "media" | "media_request" }>;

interface NegotiatorOptions {
  sendSignal(signal: Signal): void;
  /** Gives the connection new TURN credentials, since those of the call's start may have expired. */
  renewConfiguration(): Promise<void>;
}

/**
 * Exchanges descriptions and candidates over a channel that can drop messages. Only one side makes offers, so
 * offers never collide. Run its functions one at a time.
 */
export function createNegotiator(
  connection: RTCPeerConnection,
  { sendSignal, renewConfiguration }: NegotiatorOptions,
) {
  let sequence = 0;

  connection.addEventListener("icecandidate", ({ candidate }) => {
    if (!candidate?.candidate) return;
    sendSignal({ kind: "candidate", candidate: candidate.candidate, sdpMid: candidate.sdpMid ?? "" });
  });

  /** Sends the description before applying it, so that it precedes its candidates. */
  async function publishDescription(kind: "offer" | "answer", description: RTCSessionDescriptionInit) {
    sendSignal({ kind, sequence, sdp: description.sdp ?? "" });
    await connection.setLocalDescription(description);
  }

  /** The local description includes the candidates gathered so far, so it also replaces any that were lost. */
  function resendDescription(kind: "offer" | "answer"): void {
    sendSignal({ kind, sequence, sdp: connection.localDescription?.sdp ?? "" });
  }

  async function sendOffer(options: RTCOfferOptions = {}): Promise<void> {
    sequence += 1;
    await publishDescription("offer", await connection.createOffer(options));
  }

  async function answerOffer(offer: { sequence: number; sdp: string }): Promise<void> {
    if (offer.sequence < sequence) return;
    if (offer.sequence === sequence) return resendDescription("answer");
    if (sequence > 0) await renewConfiguration();
    await connection.setRemoteDescription({ type: "offer", sdp: offer.sdp });
    sequence = offer.sequence;
    await publishDescription("answer", await connection.createAnswer());
  }

  const isAwaitingAnswer = () => connection.signalingState === "have-local-offer";

  return {
    sendOffer,

    /** For the offering side: repeats an unanswered offer, or restarts ICE if the route is lost. */
    async recoverConnection(): Promise<void> {
      if (isAwaitingAnswer()) return resendDescription("offer");
      if (!["disconnected", "failed"].includes(connection.connectionState)) return;
      await renewConfiguration();
      await sendOffer({ iceRestart: true });
    },

    async handleSignal(signal: NegotiationSignal): Promise<void> {
      if (signal.kind === "offer") return answerOffer(signal);
      if (signal.kind === "candidate") {
        const { candidate, sdpMid } = signal;
        if (connection.remoteDescription) await connection.addIceCandidate({ candidate, sdpMid });
      } else if (signal.sequence === sequence && isAwaitingAnswer()) {
        await connection.setRemoteDescription({ type: "answer", sdp: signal.sdp });
      }
    },
  };
}
