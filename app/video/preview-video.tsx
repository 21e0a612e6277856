import { useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { useStore } from "zustand";

import { FIXED_COLORS } from "@/constants/tokens";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";

import { LOCAL_VIDEO_LABEL, LocalVideo } from "./local-video";

/**
 * The camera's own view until the user chooses an effect, and from then on the stream that the call will send,
 * since only that has the effects. A camera serves one of the two at a time. The parent must hold a lease.
 */
export function PreviewVideo() {
  const { services, video } = useRuntime();
  const { camera, effects } = video;
  const { status, facing } = useStore(camera.store);
  const hasBeauty = useStore(effects.beautyStore, (state) => state.level > 0);
  const hasItem = useStore(effects.itemStore, (state) => state.item !== null);
  const hasEffect = hasBeauty || hasItem;
  useEffect(() => {
    if (hasEffect) runInBackground(camera.openStream());
  }, [camera, hasEffect]);

  if (status === "open") return <LocalVideo />;
  if (status === "closed" && !hasEffect) {
    return (
      <services.RawCameraView
        facing={facing}
        accessibilityLabel={LOCAL_VIDEO_LABEL}
        onError={camera.reportFailure}
      />
    );
  }
  return <ActivityIndicator color={FIXED_COLORS.white} aria-label="Starting the camera" />;
}
