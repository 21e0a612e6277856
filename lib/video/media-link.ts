import pLimit from "p-limit";

import { runInBackground } from "@/lib/runtime/background";
import type { Unsubscribe } from "@/lib/services/subscription";
import type { WebRtcService } from "@/lib/services/web-rtc";

import type { LocalMedia } from "./local-media";
import { createNegotiator, type NegotiationSignal, type Signal } from "./negotiator";
import {
  applyQualityLevel,
  createQualityAdapter,
  HD_LEVEL,
  QUALITY_CHECK_INTERVAL_MS,
  type SendQuality,
} from "./send-quality";

export const RECOVERY_INTERVAL_MS = 4_000;

/** Audio and video share one route, so a call needs one ICE check list and one TURN allocation. */
const BASE_CONFIGURATION: RTCConfiguration = { bundlePolicy: "max-bundle" };

interface MediaLinkOptions {
  webRtc: WebRtcService;
  configuration: RTCConfiguration;
  localMedia: LocalMedia;
  /** The callee offers, because its answer is the first moment at which addresses may be exchanged. */
  isOfferer: boolean;
  sendSignal(signal: Signal): void;
  loadConfiguration(): Promise<RTCConfiguration>;
  onConnectedChange(isConnected: boolean): void;
  onRemoteStream(stream: MediaStream): void;
  onQualityChange(quality: SendQuality): void;
}

/** The peer connection of one call. It keeps trying to connect until it is closed. */
export function createMediaLink(options: MediaLinkOptions) {
  const { webRtc, localMedia, isOfferer } = options;
  const connection = webRtc.createPeerConnection({ ...options.configuration, ...BASE_CONFIGURATION });
  const negotiator = createNegotiator(connection, {
    sendSignal: options.sendSignal,
    renewConfiguration,
  });
  const runExclusively = pLimit(1);
  const cleanups: Unsubscribe[] = [];
  let isClosed = false;
  let qualityTimer: ReturnType<typeof setInterval> | undefined;

  function addMedia(kind: "audio" | "video", stream: MediaStream | null): RTCRtpSender | undefined {
    const track = stream?.getTracks()[0];
    // One stream ID for both tracks lets the other side keep them in sync.
    if (stream && track) return connection.addTrack(track, localMedia.cameraStream ?? stream);
    if (isOfferer) connection.addTransceiver(kind, { direction: "recvonly" });
    return undefined;
  }

  async function renewConfiguration(): Promise<void> {
    const configuration = await options.loadConfiguration();
    // On Android, negotiating on a connection that react-native-webrtc has disposed of crashes the app.
    if (isClosed) throw new Error("The connection closed while its configuration was loading");
    connection.setConfiguration({ ...configuration, ...BASE_CONFIGURATION });
  }

  /** A step that the end of the call interrupts is expected to fail. */
  function enqueueStep(runStep: () => Promise<void>): void {
    const step = runExclusively(() => (isClosed ? undefined : runStep()));
    runInBackground(step.catch((error: unknown) => isClosed || Promise.reject(error)));
  }

  addMedia("audio", localMedia.microphoneStream);
  const videoSender = addMedia("video", localMedia.cameraStream);
  const adaptQuality = videoSender && createQualityAdapter(connection, videoSender, options.onQualityChange);
  if (videoSender) enqueueStep(() => applyQualityLevel(videoSender, HD_LEVEL));

  connection.addEventListener("track", ({ track, streams: [stream] }) => {
    if (track.kind === "audio") cleanups.push(webRtc.playRemoteAudio(track));
    else if (stream) options.onRemoteStream(stream);
  });
  connection.addEventListener("connectionstatechange", () => {
    if (isClosed) return;
    const isConnected = connection.connectionState === "connected";
    // The bandwidth estimate of a new route starts low, so the first check waits a full interval.
    clearInterval(qualityTimer);
    if (isConnected && adaptQuality)
      qualityTimer = setInterval(() => enqueueStep(adaptQuality), QUALITY_CHECK_INTERVAL_MS);
    options.onConnectedChange(isConnected);
  });

  function recoverConnection(): void {
    if (isOfferer && runExclusively.activeCount === 0) enqueueStep(negotiator.recoverConnection);
  }

  if (isOfferer) enqueueStep(negotiator.sendOffer);
  const recoveryTimer = setInterval(recoverConnection, RECOVERY_INTERVAL_MS);

  return {
    connection,
    recoverConnection,
    handleSignal: (signal: NegotiationSignal) => enqueueStep(() => negotiator.handleSignal(signal)),
    setRemoteAudioEnabled(isEnabled: boolean): void {
      for (const { track } of connection.getReceivers()) {
        if (track?.kind === "audio") track.enabled = isEnabled;
      }
    },
    close(): void {
      isClosed = true;
      clearInterval(recoveryTimer);
      clearInterval(qualityTimer);
      cleanups.forEach((cleanup) => cleanup());
      connection.close();
    },
  };
}

export type MediaLink = ReturnType<typeof createMediaLink>;
