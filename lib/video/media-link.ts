import pLimit from "p-limit";

import { runInBackground } from "@/lib/runtime/background";
import type { Unsubscribe } from "@/lib/services/subscription";
import type { WebRtcService } from "@/lib/services/web-rtc";

import type { LocalMedia } from "./local-media";
import { createNegotiator, type NegotiationSignal, type Signal } from "./negotiator";
import { adaptSendQuality, applyQualityLevel, HD_LEVEL, type SendQuality } from "./send-quality";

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
    loadConfiguration: async () => ({ ...(await options.loadConfiguration()), ...BASE_CONFIGURATION }),
  });
  const runExclusively = pLimit(1);
  const cleanups: Unsubscribe[] = [];
  let isClosed = false;

  function addMedia(kind: "audio" | "video", stream: MediaStream | null): RTCRtpSender | undefined {
    const track = stream?.getTracks()[0];
    // One stream ID for both tracks lets the other side keep them in sync.
    if (stream && track) return connection.addTrack(track, localMedia.cameraStream ?? stream);
    if (isOfferer) connection.addTransceiver(kind, { direction: "recvonly" });
    return undefined;
  }

  function enqueueStep(runStep: () => Promise<void>): void {
    runInBackground(runExclusively(() => (isClosed ? undefined : runStep())));
  }

  addMedia("audio", localMedia.microphoneStream);
  const videoSender = addMedia("video", localMedia.cameraStream);
  if (videoSender) {
    enqueueStep(() => applyQualityLevel(videoSender, HD_LEVEL));
    cleanups.push(adaptSendQuality(connection, videoSender, options.onQualityChange));
  }

  connection.addEventListener("track", ({ track, streams: [stream] }) => {
    if (!stream) return;
    if (track.kind === "audio") cleanups.push(webRtc.playRemoteAudio(stream));
    else options.onRemoteStream(stream);
  });
  connection.addEventListener("connectionstatechange", () => {
    if (!isClosed) options.onConnectedChange(connection.connectionState === "connected");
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
      cleanups.forEach((cleanUp) => cleanUp());
      connection.close();
    },
  };
}

export type MediaLink = ReturnType<typeof createMediaLink>;
