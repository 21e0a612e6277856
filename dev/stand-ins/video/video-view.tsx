import { useEffect, useRef, type CSSProperties } from "react";

import type { VideoViewProps } from "@/lib/services/camera";

export function createVideoStyle(isMirrored: boolean): CSSProperties {
  const transform = isMirrored ? "scaleX(-1)" : undefined;
  return { position: "absolute", width: "100%", height: "100%", objectFit: "cover", transform };
}

export function BrowserVideoView({ stream, accessibilityLabel, isMirrored = false }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  const style = createVideoStyle(isMirrored);
  return <video ref={videoRef} aria-label={accessibilityLabel} autoPlay muted playsInline style={style} />;
}
