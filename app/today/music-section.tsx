import { useNavigation } from "@react-navigation/native";
import { Pressable, ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { SectionTitle } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { useRuntime } from "@/lib/runtime/context";
import { formatDuration, joinDetails } from "@/lib/text/format";
import { isPlaybackActive, type Track } from "@/lib/today/music";

import { Artwork } from "./artwork";

export function MusicSection({ tracks }: { tracks: Track[] }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { today, calls } = useRuntime();
  const { music } = today;
  const currentUrl = useStore(music.store, (state) => state.track?.url);
  const isActive = useStore(music.store, ({ state }) => isPlaybackActive(state));

  function selectTrack(track: Track, index: number) {
    if (calls.store.getState().calls.length > 0)
      return showToast({ message: "You can listen after your call." });
    if (track.mediaKind === "video") {
      music.pausePlayback();
      navigation.navigate("Clip", { track });
    } else if (track.url === currentUrl) {
      music.togglePlayback();
    } else {
      music.playTracks(tracks.slice(index).filter(({ mediaKind }) => mediaKind === "audio"));
    }
  }

  return (
    <View>
      <SectionTitle title="Music" />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-3 px-4">
        {tracks.map((track, index) => {
          const isVideo = track.mediaKind === "video";
          const isPlaying = isActive && track.url === currentUrl;
          const playLabel = isVideo ? "Watch" : "Play";
          return (
            <Pressable
              key={track.url}
              role="button"
              aria-label={`${isPlaying ? "Pause" : playLabel} ${track.title}`}
              onPress={() => selectTrack(track, index)}
              className="w-[136px] active:opacity-70"
            >
              <View>
                <Artwork
                  url={track.imageUrl}
                  icon={isVideo ? "movie" : "music-note"}
                  className="h-[116px] rounded-2xl"
                />
                <View className="absolute bottom-2 right-2 h-9 w-9 items-center justify-center rounded-full bg-white">
                  <Icon name={isPlaying ? "pause" : "play-arrow"} size={22} color="ink" />
                </View>
              </View>
              <Text
                variant="detail"
                color={isPlaying ? "primary" : "foreground"}
                className="pt-1.5 font-semibold"
                numberOfLines={2}
              >
                {track.title}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {joinDetails(
                  isVideo && "Video",
                  track.durationSec ? formatDuration(track.durationSec) : track.source,
                )}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
