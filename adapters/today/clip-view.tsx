import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useRef } from "react";

import type { ClipViewProps } from "@/lib/services/today-services";

export function ClipView({ url, isInterrupted, onError }: ClipViewProps) {
  const player = useVideoPlayer(url);
  const hasLoadedRef = useRef(false);

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
    // The player is also ready again after each seek, which must not undo the user's pause.
    if (status !== "readyToPlay" || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    if (!isInterrupted) player.play();
  });
  useEffect(() => {
    if (isInterrupted) player.pause();
  }, [player, isInterrupted]);

  return <VideoView player={player} contentFit="contain" style={{ width: "100%", height: "100%" }} />;
}
