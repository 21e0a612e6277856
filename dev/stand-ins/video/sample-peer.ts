import { createStore } from "zustand";

import { network } from "@/adapters/common/network";
import { createFakeStorage } from "@/dev/fakes/common/storage";
import { createFakePermissions } from "@/dev/fakes/system/permissions";
import { DEV_CODE } from "@/dev/logins";
import { createApiClient, readData } from "@/lib/api/client";
import { createEventSocket } from "@/lib/events/event-socket";
import { loadPermissions } from "@/lib/permissions/permissions";
import { runInBackground } from "@/lib/runtime/background";
import { loadEffects } from "@/lib/video/effects/effects";
import { openLocalMedia } from "@/lib/video/local-media";
import { createSharedCamera } from "@/lib/video/shared-camera";
import { createSignalling } from "@/lib/video/signalling";
import { createVideoTransport } from "@/lib/video/transport";

import { createBrowserCamera } from "./camera";
import { FACE_POSITIONS, openDrawnSource } from "./camera-source";
import { PORTRAITS } from "./drawn-face";
import { browserWebRtc, createSilentStream } from "./web-rtc";

/** Maya Alvarez, of the sample contacts. */
export const SAMPLE_PEER_NUMBER = "+14155550142";
export const PEER_RESPONSES = ["Answers", "Declines", "Is busy", "Lets it ring"] as const;
const RESPONSE_DELAY_MS = 2_000;

export const peerResponseStore = createStore<{ response: (typeof PEER_RESPONSES)[number] }>(() => ({
  response: "Answers",
}));

async function signIn(apiUrl: string) {
  let token: string | null = null;
  const api = createApiClient({
    baseUrl: apiUrl,
    network,
    getToken: () => token,
    onTokenRefused: () => undefined,
  });
  await api.POST("/auth/code", { body: { number: SAMPLE_PEER_NUMBER } });
  ({ token } = await readData(
    api.POST("/auth/verify", { body: { number: SAMPLE_PEER_NUMBER, code: DEV_CODE } }),
  ));
  const events = createEventSocket(network, apiUrl);
  events.setToken(token);
  return { api, events };
}

/** Runs a second user's video calls in this page, through the real server, so that one person can try a call. */
export async function startSamplePeer(apiUrl: string) {
  const { api, events } = await signIn(apiUrl);
  const webRtc = {
    ...browserWebRtc,
    openMicrophone: async () => createSilentStream(),
    playRemoteAudio: () => () => undefined,
  };
  const cameraService = createBrowserCamera(async () =>
    openDrawnSource(PORTRAITS.peer, () => FACE_POSITIONS.center),
  );
  const camera = createSharedCamera(cameraService, await loadEffects(createFakeStorage(), cameraService));
  const permissions = await loadPermissions(createFakePermissions());
  const peer = createVideoTransport({
    webRtc,
    signalling: createSignalling(api, events),
    openLocalMedia: () => openLocalMedia({ webRtc, camera, permissions }),
    generateUuid: () => crypto.randomUUID(),
    isBusy: () => peerResponseStore.getState().response === "Is busy",
  });

  async function respondToCall(callId: string): Promise<void> {
    const { response } = peerResponseStore.getState();
    if (response === "Answers") await peer.transport.answerCall(callId);
    if (response === "Declines") await peer.transport.declineCall(callId);
  }

  peer.transport.subscribe(({ id, state }) => {
    if (state === "ringing") setTimeout(() => runInBackground(respondToCall(id)), RESPONSE_DELAY_MS);
  });
  events.onAnyEvent(peer.handleEvent);
  events.onEvent("authenticated", () => runInBackground(peer.synchronizeCalls()));
  events.connect();
  return peer;
}

export type SamplePeer = Awaited<ReturnType<typeof startSamplePeer>>;
