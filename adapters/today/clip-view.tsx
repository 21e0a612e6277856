import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";

import type { ClipViewProps } from "@/lib/services/today-services";

export function ClipView({ url, isPaused, onError }: ClipViewProps) {
  const player = useVideoPlayer(url);
  useEventListener(player, "statusChange", ({ status }) => status === "error" && onError());
  useEffect(() => (isPaused ? player.pause() : player.play()), [player, isPaused]);

  return <VideoView player={player} contentFit="contain" style={{ width: "100%", height: "100%" }} />;
}
