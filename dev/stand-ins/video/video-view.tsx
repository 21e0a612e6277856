import { useEffect, useRef } from "react";

import type { VideoViewProps } from "@/lib/services/camera";

export function BrowserVideoView({ stream, accessibilityLabel, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={accessibilityLabel}
      autoPlay
      muted
      playsInline
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
        transform: isMirrored ? "scaleX(-1)" : undefined,
      }}
    />
  );
}
