import { useStore } from "zustand";

import { useRuntime } from "@/lib/runtime/context";

export const LOCAL_VIDEO_LABEL = "Your video";

/** The user's own picture. The front camera is mirrored on this screen only. */
export function LocalVideo({ isOverlay }: { isOverlay?: boolean }) {
  const { services, video } = useRuntime();
  const { stream, facing } = useStore(video.camera.store);
  if (!stream) return null;
  return (
    <services.VideoView
      stream={stream}
      accessibilityLabel={LOCAL_VIDEO_LABEL}
      isMirrored={facing === "user"}
      isOverlay={isOverlay}
    />
  );
}
