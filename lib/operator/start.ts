import type { startRecordings } from "@/lib/recordings/start";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { createSipConnection } from "@/lib/sip/connection";
import { createSipTransport } from "@/lib/sip/transport";
import type { startVideo } from "@/lib/video/start";
import { startBackgroundCalls } from "@/lib/voip/background-calls";
import { withSystemAudio } from "@/lib/voip/system-audio";
import { startSystemCalls } from "@/lib/voip/system-calls";

import { createOperatorApi } from "./operator-api";
import { DEFAULT_OPERATOR_SETTINGS, loadOperatorSettings } from "./settings";
import { startWifiCalling } from "./wifi-calling";

interface OperatorSources extends Core {
  recordings: Awaited<ReturnType<typeof startRecordings>>;
  video: Awaited<ReturnType<typeof startVideo>>;
}

export async function startOperator(core: OperatorSources) {
  const { services, session, calls, recordings, video } = core;
  const [settings, backgroundCalls] = await Promise.all([
    loadOperatorSettings(services.storage),
    startBackgroundCalls(core),
  ]);
  const operatorApi = createOperatorApi(core);
  const connection = createSipConnection(services.sip, operatorApi.fetchSipCredentials);
  const sip = createSipTransport({
    connection,
    webRtc: services.webRtc,
    homeRegion: services.config.homeRegion,
    generateUuid: services.device.generateUuid,
    fetchIceConfiguration: operatorApi.fetchIceConfiguration,
    getAllCalls: () => calls.store.getState().calls,
  });

  /** The next user of the phone must get neither this user's calls nor their home location. */
  function clearUserState(): void {
    sip.endAllCalls();
    connection.disconnect();
    runInBackground(settings.save(DEFAULT_OPERATOR_SETTINGS));
  }

  core.addCleanup(
    sip.endAllCalls,
    connection.onInvite(sip.handleInvite),
    session.store.subscribe(
      ({ user }, previous) => previous.user && user?.id !== previous.user.id && clearUserState(),
    ),
    await calls.registerTransport("sip", withSystemAudio(sip.transport, services.voipPlatform)),
  );
  startSystemCalls(core, sip.hasRemoteAudio);
  recordings.registerCapture("sip", services.createWebRtcCapture(sip.getPeerConnection));
  recordings.registerCapture("video", services.createWebRtcCapture(video.getPeerConnection));
  const wifiCalling = startWifiCalling(core, { settings, connection, hasSipCalls: sip.hasCalls });

  return {
    ...operatorApi,
    settings,
    backgroundCalls,
    wifiCalling: wifiCalling.store,
    sipStatus: connection.store,
    getPeerConnection: sip.getPeerConnection,
    retryRegistration: connection.refreshRegistration,
    selectTransport: wifiCalling.selectTransport,
  };
}
