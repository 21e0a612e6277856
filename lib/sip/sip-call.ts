import pTimeout from "p-timeout";

import type { Call } from "@/lib/calls/call";
import { runInBackground } from "@/lib/runtime/background";
import type { SipMedia, SipSession, SipSessionEvent, SipTermination, SipUserAgent } from "@/lib/services/sip";
import type { WebRtcService } from "@/lib/services/web-rtc";

import { getEndReason } from "./end-reason";

/** Dialing and answering wait for the TURN credentials, so a slow API must not delay them for long. */
const ICE_CONFIGURATION_TIMEOUT_MS = 2_000;

export interface SipCallDependencies {
  webRtc: WebRtcService;
  fetchIceConfiguration(): Promise<RTCConfiguration>;
  reportCall(call: Call): void;
}

/** One SIP call, from before its session exists until its microphone is released. */
export class SipCall {
  /** Whether remote audio has arrived, which before an answer is the network's ringback or an announcement. */
  hasRemoteAudio = false;
  private session: SipSession | null = null;
  private isAnswering = false;
  private postDial = "";
  private readonly iceConfiguration: Promise<RTCConfiguration>;
  private readonly cleanups: (() => void)[] = [];

  constructor(
    private readonly dependencies: SipCallDependencies,
    public call: Call,
  ) {
    // Fetched while an incoming call rings, so that the answer does not wait for the API.
    this.iceConfiguration = dependencies.fetchIceConfiguration();
    runInBackground(this.iceConfiguration);
  }

  get peerConnection(): RTCPeerConnection | undefined {
    return this.session?.getPeerConnection();
  }

  private get isEnded(): boolean {
    return this.call.state === "ended";
  }

  /** `postDial` is sent as tones once the call connects. */
  async dial(number: string, postDial: string, pendingUserAgent: Promise<SipUserAgent>): Promise<void> {
    this.postDial = postDial;
    this.updateCall({});
    try {
      const [userAgent, media] = await Promise.all([pendingUserAgent, this.openMedia()]);
      if (!this.isEnded) this.attachSession(userAgent.placeCall(number, media));
    } catch {
      this.finishCall({ endedBy: "error" });
    }
  }

  ring(session: SipSession): void {
    this.attachSession(session);
    this.updateCall({});
  }

  async answer(): Promise<void> {
    if (this.isAnswering) return;
    this.isAnswering = true;
    try {
      const media = await this.openMedia();
      if (!this.isEnded) this.session?.answer(media);
    } catch {
      this.finishCall({ endedBy: "error" });
      this.session?.end("busy");
    }
  }

  end(): void {
    const refusal = this.call.state === "ringing" ? "declined" : undefined;
    this.finishCall({ endedBy: "local" });
    this.session?.end(refusal);
  }

  setHeld(isHeld: boolean): void {
    if (this.call.connectedAt === null || isHeld === (this.call.state === "held")) return;
    this.session?.setHeld(isHeld);
    this.updateCall({ state: isHeld ? "held" : "active" });
    this.applyMute();
  }

  setMuted(isMuted: boolean): void {
    this.updateCall({ isMuted });
    this.applyMute();
  }

  /** Skips characters that have no tone, such as the `+` that a dial string may hold. */
  sendDtmf(text: string): void {
    const digits = text.replace(/[^\d*#,]/g, "");
    if (digits && this.call.state === "active") this.session?.sendDtmf(digits);
  }

  /** A hold can wait for a renegotiation, during which the other party must hear nothing. */
  private applyMute(): void {
    const { connectedAt, isMuted, state } = this.call;
    if (connectedAt !== null) this.session?.setMuted(isMuted || state === "held");
  }

  private async openMedia(): Promise<SipMedia> {
    const [microphone, iceConfiguration] = await Promise.all([
      this.openMicrophone(),
      // The gateway has a public address, so most networks need no TURN server.
      pTimeout(this.iceConfiguration, ICE_CONFIGURATION_TIMEOUT_MS).catch(() => ({})),
    ]);
    return { microphone, iceConfiguration };
  }

  private async openMicrophone(): Promise<MediaStream> {
    const { webRtc } = this.dependencies;
    const microphone = await webRtc.openMicrophone();
    this.addCleanup(() => webRtc.releaseStream(microphone));
    return microphone;
  }

  private attachSession(session: SipSession): void {
    this.session = session;
    this.addCleanup(session.subscribe((event) => this.handleEvent(event)));
  }

  private handleEvent(event: SipSessionEvent): void {
    switch (event.type) {
      case "remoteAudio":
        this.addCleanup(this.dependencies.webRtc.playRemoteAudio(event.track));
        this.hasRemoteAudio = true;
        return this.updateCall({});
      case "accepted":
        return this.handleAccepted();
      case "mediaInterrupted":
        if (this.call.state === "active") this.updateCall({ state: "reconnecting" });
        return;
      case "mediaConnected":
        if (this.call.state === "reconnecting") this.updateCall({ state: "active" });
        return;
      case "ended":
        return this.finishCall(event);
    }
  }

  private handleAccepted(): void {
    const capabilities = { ...this.call.capabilities, canHold: true, canSendDtmf: true };
    this.updateCall({ state: "active", connectedAt: Date.now(), capabilities });
    this.applyMute();
    this.sendDtmf(this.postDial);
  }

  private finishCall(termination: SipTermination): void {
    if (this.isEnded) return;
    this.updateCall({ state: "ended", endedAt: Date.now(), endReason: getEndReason(this.call, termination) });
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
  }

  /** Runs `cleanup` when the call ends, or at once if it ended while a resource was opening. */
  private addCleanup(cleanup: () => void): void {
    if (this.isEnded) cleanup();
    else this.cleanups.push(cleanup);
  }

  private updateCall(changes: Partial<Call>): void {
    this.call = { ...this.call, ...changes };
    this.dependencies.reportCall(this.call);
  }
}
