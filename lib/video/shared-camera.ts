import pLimit from "p-limit";
import { createStore } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type { Camera, CameraFacing, CameraService } from "@/lib/services/camera";

import type { Effects } from "./effects/effects";

interface CameraState {
  stream: MediaStream | null;
  facing: CameraFacing;
  hasFailed: boolean;
}

const CLOSED_STATE: CameraState = { stream: null, facing: "user", hasFailed: false };

export interface CameraLease {
  /** Null if the camera could not be opened. */
  stream: Promise<MediaStream | null>;
  release(): void;
}

/** Keeps the camera open while any lease exists, so that a call takes over the preview's picture without a gap. */
export function createSharedCamera(service: CameraService, effects: Effects) {
  const store = createStore(() => CLOSED_STATE);
  const runExclusively = pLimit(1);
  const leases = new Set<CameraLease>();
  let camera: Camera | null = null;

  async function openCamera(): Promise<MediaStream | null> {
    effects.applyBeautyLevel();
    camera ??= await service.openCamera().catch(() => null);
    // The previous lease may have turned the picture off.
    camera?.stream.getTracks().forEach((track) => (track.enabled = true));
    store.setState({ stream: camera?.stream ?? null, hasFailed: camera === null });
    return store.getState().stream;
  }

  async function closeCameraIfUnused(): Promise<void> {
    if (leases.size > 0) return;
    const unusedCamera = camera;
    camera = null;
    store.setState(CLOSED_STATE);
    effects.selectItem(null);
    await unusedCamera?.close();
  }

  return {
    store,
    acquireLease(): CameraLease {
      const lease: CameraLease = {
        stream: runExclusively(openCamera),
        release() {
          leases.delete(lease);
          runInBackground(runExclusively(closeCameraIfUnused));
        },
      };
      leases.add(lease);
      return lease;
    },
    flipCamera: () =>
      runExclusively(async () => {
        if (!camera) return;
        const facing = store.getState().facing === "user" ? "environment" : "user";
        await camera.setFacing(facing);
        store.setState({ facing });
      }),
  };
}

export type SharedCamera = ReturnType<typeof createSharedCamera>;
