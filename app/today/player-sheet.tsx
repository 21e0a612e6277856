import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { Slider } from "@/components/ui/slider";
import { Text } from "@/components/ui/text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { useRuntime } from "@/lib/runtime/context";
import { formatTimer } from "@/lib/text/format";
import type { Track } from "@/lib/today/music";

import { Artwork } from "./artwork";
import { PlayToggle, TrackStatus } from "./player-parts";

export function PlayerSheet({ track, onClose }: { track: Track; onClose(): void }) {
  const { music } = useRuntime().today;
  const { positionSec, durationSec, nextTracks } = useStore(music.store);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const isShortScreen = useIsShortScreen();
  const shownSec = draggedSec ?? positionSec;

  function commitPosition(targetSec: number) {
    music.seekTo(targetSec);
    setDraggedSec(null);
  }

  return (
    <Sheet title="Now playing" onClose={onClose}>
      <View className="px-4 pb-2">
        <Artwork
          url={track.imageUrl}
          icon="music-note"
          className={isShortScreen ? "h-40 rounded-2xl" : "h-72 rounded-2xl"}
        />
        <Text variant="label" className="pt-4 font-semibold" numberOfLines={3}>
          {track.title}
        </Text>
        <TrackStatus />
        <Slider
          label="Position"
          value={shownSec}
          min={0}
          max={Math.max(1, durationSec)}
          onChange={setDraggedSec}
          onCommit={commitPosition}
        />
        <View className="-mt-2 flex-row justify-between">
          {[shownSec, durationSec].map((timeSec, index) => (
            <Text key={index} variant="caption" color="muted" hasTabularDigits>
              {formatTimer(timeSec)}
            </Text>
          ))}
        </View>
        <View className="flex-row items-center justify-center gap-7">
          <IconButton icon="skip-previous" label="Restart track" size={32} onPress={() => music.seekTo(0)} />
          <PlayToggle isLarge />
          <IconButton
            icon="skip-next"
            label="Next track"
            size={32}
            isDisabled={nextTracks.length === 0}
            onPress={music.playNextTrack}
          />
        </View>
      </View>
    </Sheet>
  );
}
