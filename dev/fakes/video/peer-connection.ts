import { createEmitter, type Emitter } from "@/lib/services/subscription";

import { createFakeStream } from "./stream";

/** Follows the signalling states of an RTCPeerConnection. The test decides when it connects, and its bandwidth. */
export class FakePeerConnection {
  connectionState: RTCPeerConnectionState = "new";
  signalingState: RTCSignalingState = "stable";
  localDescription: RTCSessionDescriptionInit | null = null;
  remoteDescription: RTCSessionDescriptionInit | null = null;
  availableOutgoingBitrate = 2_500_000;
  readonly remoteCandidates: RTCIceCandidateInit[] = [];
  readonly sendParameters = { encodings: [{} as RTCRtpEncodingParameters] };
  private readonly remoteStream = createFakeStream("audio", "video");
  private readonly senders: { track: MediaStreamTrack }[] = [];
  private readonly emitters: Record<string, Emitter<unknown>> = {};

  constructor(public configuration: RTCConfiguration) {}

  addEventListener(type: string, listener: (event: unknown) => void): void {
    (this.emitters[type] ??= createEmitter()).subscribe(listener);
  }

  addTrack(track: MediaStreamTrack) {
    const sender = { track, getParameters: () => this.sendParameters, setParameters: async () => undefined };
    this.senders.push(sender);
    return sender;
  }

  addTransceiver = () => undefined;
  getSenders = () => this.senders;
  getReceivers = () => this.remoteStream.getTracks().map((track) => ({ track }));
  getStats = async () => new Map([["pair", { availableOutgoingBitrate: this.availableOutgoingBitrate }]]);
  setConfiguration = (configuration: RTCConfiguration) => void (this.configuration = configuration);
  addIceCandidate = async (candidate: RTCIceCandidateInit) => void this.remoteCandidates.push(candidate);
  createOffer = async (options?: RTCOfferOptions) => ({
    type: "offer",
    sdp: options?.iceRestart ? "restart offer" : "offer",
  });
  createAnswer = async () => ({ type: "answer", sdp: "answer" });
  close = () => void (this.connectionState = "closed");

  async setLocalDescription(description: RTCSessionDescriptionInit): Promise<void> {
    this.localDescription = description;
    this.signalingState = description.type === "offer" ? "have-local-offer" : "stable";
  }

  async setRemoteDescription(description: RTCSessionDescriptionInit): Promise<void> {
    const isFirst = this.remoteDescription === null;
    this.remoteDescription = description;
    this.signalingState = description.type === "offer" ? "have-remote-offer" : "stable";
    for (const track of isFirst ? this.remoteStream.getTracks() : []) {
      this.emitters.track?.emit({ track, streams: [this.remoteStream] });
    }
  }

  simulateConnectionState(state: RTCPeerConnectionState): void {
    this.connectionState = state;
    this.emitters.connectionstatechange?.emit({});
  }
}
