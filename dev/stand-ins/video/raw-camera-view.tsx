import { useEffect, useRef } from "react";

import type { RawCameraViewProps } from "@/lib/services/camera";

import { openSelectedSource } from "./camera-source";
import { createVideoStyle } from "./video-view";

export function BrowserRawCameraView({ facing, accessibilityLabel, onError }: RawCameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const track = new MediaStreamTrackGenerator({ kind: "video" });
    const controller = new AbortController();
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([track]);
    openSelectedSource(facing)
      .then((source) => source.pipeTo(track.writable, { signal: controller.signal }))
      .catch(() => controller.signal.aborted || onError());
    return () => controller.abort();
  }, [facing, onError]);

  const style = createVideoStyle(facing === "user");
  return <video ref={videoRef} aria-label={accessibilityLabel} autoPlay muted playsInline style={style} />;
}
