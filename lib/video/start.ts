import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { withSystemAudio } from "@/lib/voip/system-audio";

import { loadEffects } from "./effects/effects";
import { openLocalMedia } from "./local-media";
import { createSharedCamera } from "./shared-camera";
import { createSignalling } from "./signalling";
import { createVideoTransport } from "./transport";

export async function startVideo(core: Core) {
  const { services, api, events, push, session, permissions, calls, addCleanup } = core;
  const { webRtc } = services;
  const effects = await loadEffects(services.storage, services.camera);
  const camera = createSharedCamera(services.camera, effects);
  const { transport, handleEvent, synchronizeCalls, endCurrentCall, ...controls } = createVideoTransport({
    webRtc,
    signalling: createSignalling(api, events),
    openLocalMedia: () => openLocalMedia({ webRtc, camera, permissions }),
    generateUuid: services.device.generateUuid,
    isBusy: () => calls.store.getState().calls.length > 0,
  });

  addCleanup(
    endCurrentCall,
    await calls.registerTransport("video", withSystemAudio(transport, services.voipPlatform)),
    push.onMessage((message) => message.type === "video.invite" && handleEvent(message)),
    events.onAnyEvent((event) => event.type !== "video.invite" && handleEvent(event)),
    events.onEvent("authenticated", () => runInBackground(synchronizeCalls())),
    session.store.subscribe(({ user }, previous) => user?.id !== previous.user?.id && endCurrentCall()),
  );
  return { ...controls, effects, camera };
}
