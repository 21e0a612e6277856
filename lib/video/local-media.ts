import type { Permissions } from "@/lib/permissions/permissions";
import type { WebRtcService } from "@/lib/services/web-rtc";

import type { SharedCamera } from "./shared-camera";

interface MediaSources {
  webRtc: WebRtcService;
  camera: SharedCamera;
  permissions: Permissions;
}

function setStreamEnabled(stream: MediaStream | null, isEnabled: boolean): void {
  for (const track of stream?.getTracks() ?? []) track.enabled = isEnabled;
}

/** Opens the microphone and the camera. A call continues without one that is refused or broken. */
export async function openLocalMedia({ webRtc, camera, permissions }: MediaSources) {
  for (const name of ["microphone", "camera"] as const) {
    // A blocked permission would open system settings over the call.
    if (["undetermined", "denied"].includes(permissions.store.getState()[name])) {
      await permissions.requestPermission(name).catch(() => false);
    }
  }

  const releaseCamera = camera.acquireLease();
  const [microphoneStream, cameraStream] = await Promise.all([
    permissions.isGranted("microphone") ? webRtc.openMicrophone().catch(() => null) : null,
    permissions.isGranted("camera") ? camera.openStream() : null,
  ]);

  return {
    microphoneStream,
    cameraStream,
    setEnabled({ isMicrophoneOn, isCameraOn }: { isMicrophoneOn: boolean; isCameraOn: boolean }): void {
      setStreamEnabled(microphoneStream, isMicrophoneOn);
      setStreamEnabled(cameraStream, isCameraOn);
    },
    release(): void {
      if (microphoneStream) webRtc.releaseStream(microphoneStream);
      releaseCamera();
    },
  };
}

export type LocalMedia = Awaited<ReturnType<typeof openLocalMedia>>;
