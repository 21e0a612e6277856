import pLimit from "p-limit";
import { createStore } from "zustand";

import { runInBackground } from "@/lib/runtime/background";
import type { Camera, CameraFacing, CameraService } from "@/lib/services/camera";

import type { Effects } from "./effects/effects";

interface CameraState {
  status: "closed" | "opening" | "open" | "failed";
  stream: MediaStream | null;
  facing: CameraFacing;
}

const CLOSED_STATE: CameraState = { status: "closed", stream: null, facing: "user" };

/** The camera's stream, facing and AR item last while any lease exists, so a call takes them over from the preview. */
export function createSharedCamera(service: CameraService, effects: Effects) {
  const store = createStore(() => CLOSED_STATE);
  const runExclusively = pLimit(1);
  const leases = new Set<symbol>();
  let camera: Camera | null = null;

  async function openStream(): Promise<MediaStream | null> {
    effects.applyBeautyLevel();
    if (!camera) {
      store.setState({ status: "opening" });
      camera = await service.openCamera(store.getState().facing).catch(() => null);
    }
    const stream = camera?.stream ?? null;
    // The previous call may have disabled the track.
    stream?.getTracks().forEach((track) => (track.enabled = true));
    store.setState({ stream, status: stream ? "open" : "failed" });
    return stream;
  }

  async function closeCameraIfUnused(): Promise<void> {
    if (leases.size > 0) return;
    const unusedCamera = camera;
    camera = null;
    store.setState(CLOSED_STATE);
    effects.selectItem(null);
    await unusedCamera?.close();
  }

  async function flipCamera(): Promise<void> {
    const facing = store.getState().facing === "user" ? "environment" : "user";
    await camera?.setFacing(facing);
    store.setState({ facing });
  }

  return {
    store,
    /** Returns the function that releases the lease. */
    acquireLease(): () => void {
      const lease = Symbol("camera lease");
      leases.add(lease);
      return () => {
        leases.delete(lease);
        runInBackground(runExclusively(closeCameraIfUnused));
      };
    },
    /** The caller must hold a lease. Resolves to null if the camera cannot be opened. */
    openStream: () => runExclusively(openStream),
    flipCamera: () => runExclusively(flipCamera),
    reportFailure: () => store.setState({ status: "failed" }),
    clearFailure: () => store.setState({ status: "closed" }),
  };
}

export type SharedCamera = ReturnType<typeof createSharedCamera>;
