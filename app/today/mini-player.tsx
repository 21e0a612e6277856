import { useState } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useRuntime } from "@/lib/runtime/context";

import { Artwork } from "./artwork";
import { PlayerSheet } from "./player-sheet";
import { PlayToggle, TrackStatus } from "./player-parts";

/** The current track, above the tab bar. */
export function MiniPlayer() {
  const { music } = useRuntime().today;
  const { track, positionSec, durationSec } = useStore(music.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!track && isSheetOpen) setIsSheetOpen(false);
  if (!track) return null;

  return (
    <View className="border-t border-border bg-surface">
      <View
        className="h-0.5 bg-primary"
        style={{ width: `${durationSec ? (100 * positionSec) / durationSec : 0}%` }}
      />
      <View className="flex-row items-center pr-2">
        <Pressable
          role="button"
          aria-label={`Open player: ${track.title}`}
          onPress={() => setIsSheetOpen(true)}
          className="flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60"
        >
          <Artwork url={track.imageUrl} icon="music-note" className="h-11 w-11" />
          <View className="flex-1">
            <Text className="font-semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {track.title}
            </Text>
            <TrackStatus />
          </View>
        </Pressable>
        <PlayToggle />
        <IconButton icon="close" label="Stop music" color="muted" onPress={music.stopPlayback} />
      </View>
      {isSheetOpen && <PlayerSheet track={track} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
