import type { StoreApi } from "zustand";

import type { Call } from "@/lib/calls/call";
import type { WebRtcService } from "@/lib/services/web-rtc";

import { toEndReason, type VideoEndReason } from "./end-reason";
import type { LocalMedia } from "./local-media";
import { createMediaLink, type MediaLink } from "./media-link";
import type { NegotiationSignal, Signal } from "./negotiator";
import type { Signalling } from "./signalling";
import { INITIAL_VIDEO_STATE, type VideoState } from "./video-state";

/** How long an answered call may stay without a media connection. */
export const CONNECT_TIMEOUT_MS = 30_000;

export interface SessionDependencies {
  webRtc: WebRtcService;
  signalling: Signalling;
  store: StoreApi<VideoState>;
  openLocalMedia(): Promise<LocalMedia>;
  reportCall(call: Call): void;
}

/**
 * One video call, from its first report to its end. Between the answer and the first media connection, its
 * state is `reconnecting` with a null `connectedAt`.
 */
export class VideoSession {
  private localMedia: LocalMedia | null = null;
  private link: MediaLink | null = null;
  private earlySignals: NegotiationSignal[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isConnected = false;
  private isHeld = false;
  /** True while the request that creates the call on the server is in flight. */
  isStarting = false;

  constructor(
    private readonly dependencies: SessionDependencies,
    public call: Call,
    public serverId: string,
  ) {
    dependencies.store.setState(INITIAL_VIDEO_STATE);
  }

  get isEnded(): boolean {
    return this.call.state === "ended";
  }

  get peerConnection(): RTCPeerConnection | undefined {
    return this.link?.connection;
  }

  async dialCall(): Promise<void> {
    const { signalling, store } = this.dependencies;
    this.isStarting = true;
    this.updateCall({});
    const mediaOpened = this.openMedia();
    try {
      const { call, iceConfiguration } = await signalling.startCall(this.serverId, this.call.dialString);
      this.isStarting = false;
      this.serverId = call.id;
      if (this.isEnded) return signalling.endCall(call.id, "hung_up");

      if (call.status === "active") this.markAnswered();
      if (this.call.state === "dialing") this.startTimeout(call.ringTimeoutMs, "no_answer");
      await mediaOpened;
      // When both called at once, the server answers the other side's call, which makes this side the callee.
      this.openLink(iceConfiguration, call.direction === "incoming");
    } catch (startError) {
      if (!this.isEnded) store.setState({ startError });
      this.endCall("failed");
    }
  }

  startRinging(timeoutMs: number): void {
    this.updateCall({});
    this.dependencies.signalling.confirmRinging(this.serverId);
    this.startTimeout(timeoutMs, "no_answer");
  }

  async answerCall(): Promise<void> {
    if (this.call.state !== "ringing") return;
    this.markAnswered();
    const [configuration] = await Promise.all([
      this.dependencies.signalling.answerCall(this.serverId).catch(() => null),
      this.openMedia(),
    ]);
    // The server is not told of a failure, because another phone of this user may have taken the call.
    if (configuration) this.openLink(configuration, true);
    else this.finishCall("failed");
  }

  handleAnswered(): void {
    if (this.call.state === "dialing") this.markAnswered();
    else if (this.call.state === "ringing") {
      // Another phone of this user answered, so the call is not a missed one.
      this.finishCall("hung_up", { endReason: "completed", connectedAt: Date.now() });
    }
  }

  handleSignal(signal: Signal): void {
    if (signal.kind === "media") this.dependencies.store.setState({ remoteStatus: signal });
    else if (signal.kind === "media_request") this.applyMediaStatus();
    else if (this.link) this.link.handleSignal(signal);
    else this.earlySignals.push(signal);
  }

  /** Exchanges again what either side may have missed while the socket was down. */
  synchronizeState(): void {
    this.link?.recoverConnection();
    this.applyMediaStatus();
    if (this.call.connectedAt !== null)
      this.dependencies.signalling.sendSignal(this.serverId, { kind: "media_request" });
  }

  setMuted(isMuted: boolean): void {
    this.updateCall({ isMuted });
    this.applyMediaStatus();
  }

  setCameraOn(isCameraOn: boolean): void {
    this.dependencies.store.setState({ isCameraOn });
    this.applyMediaStatus();
  }

  setHeld(isHeld: boolean): void {
    if (this.call.state === "ringing") return;
    this.isHeld = isHeld;
    this.applyMediaStatus();
    if (this.call.state !== "dialing") this.reportProgress();
  }

  /** Ends the call on this phone and on the server. */
  endCall(reason: VideoEndReason): void {
    if (this.isEnded) return;
    this.dependencies.signalling.endCall(this.serverId, reason);
    this.finishCall(reason);
  }

  /** Ends the call on this phone only. */
  finishCall(reason: VideoEndReason, changes: Partial<Call> = {}): void {
    if (this.isEnded) return;
    const endReason = toEndReason(reason, this.call);
    this.updateCall({ state: "ended", endedAt: Date.now(), endReason, ...changes });
    clearTimeout(this.timer);
    this.dependencies.store.setState({ remoteStream: null });
    this.link?.close();
    this.localMedia?.release();
  }

  private updateCall(changes: Partial<Call>): void {
    if (this.isEnded) return;
    this.call = { ...this.call, ...changes };
    this.dependencies.reportCall(this.call);
  }

  private startTimeout(timeoutMs: number, reason: VideoEndReason): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.endCall(reason), timeoutMs);
  }

  private markAnswered(): void {
    this.reportProgress();
    this.startTimeout(CONNECT_TIMEOUT_MS, "failed");
  }

  private reportProgress(): void {
    const connectionState = this.isConnected ? "active" : "reconnecting";
    this.updateCall({
      state: this.isHeld ? "held" : connectionState,
      connectedAt: this.call.connectedAt ?? (this.isConnected ? Date.now() : null),
    });
  }

  private async openMedia(): Promise<void> {
    const media = await this.dependencies.openLocalMedia();
    if (this.isEnded) return media.release();
    this.localMedia = media;
    this.dependencies.store.setState({
      hasCamera: media.cameraStream !== null,
      hasMicrophone: media.microphoneStream !== null,
    });
    this.applyMediaStatus();
  }

  private openLink(configuration: RTCConfiguration, isOfferer: boolean): void {
    if (this.isEnded || !this.localMedia) return;
    const { webRtc, signalling, store } = this.dependencies;
    this.link = createMediaLink({
      webRtc,
      configuration,
      isOfferer,
      localMedia: this.localMedia,
      sendSignal: (signal) => signalling.sendSignal(this.serverId, signal),
      loadConfiguration: () => signalling.loadConfiguration(this.serverId),
      onConnectedChange: (isConnected) => this.handleConnectedChange(isConnected),
      onRemoteStream: (remoteStream) => store.setState({ remoteStream }),
      onQualityChange: (sendQuality) => store.setState({ sendQuality }),
    });
    this.earlySignals.splice(0).forEach((signal) => this.handleSignal(signal));
  }

  private handleConnectedChange(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    if (isConnected) clearTimeout(this.timer);
    else this.startTimeout(CONNECT_TIMEOUT_MS, "failed");
    this.reportProgress();
    this.applyMediaStatus();
  }

  /** Turns the tracks on or off, and tells the other side, whose screen explains a missing picture or sound. */
  private applyMediaStatus(): void {
    if (this.isEnded) return;
    const { signalling, store } = this.dependencies;
    const { isHeld } = this;
    const state = store.getState();
    const isMuted = this.call.isMuted || !state.hasMicrophone;
    const isCameraOn = state.isCameraOn && state.hasCamera;
    this.localMedia?.setEnabled({ isMicrophoneOn: !isMuted && !isHeld, isCameraOn: isCameraOn && !isHeld });
    this.link?.setRemoteAudioEnabled(!isHeld);
    if (this.isConnected)
      signalling.sendSignal(this.serverId, { kind: "media", isMuted, isCameraOn, isHeld });
  }
}
