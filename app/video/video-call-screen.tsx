import { useKeepAwake } from "expo-keep-awake";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AudioRouteButton } from "@/app/calls/audio-route-button";
import { RecordButton } from "@/app/recordings/record-button";
import { RecordingIndicator } from "@/app/recordings/recording-indicator";
import { FIXED_COLORS, PALETTES } from "@/constants/tokens";
import { useBackHandler } from "@/hooks/use-back-handler";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

import { VideoCallHeader } from "./video-call-header";
import { VideoControls } from "./video-controls";
import { VideoNotices } from "./video-notices";
import { InsetVideo, MainVideo } from "./call-videos";

const INK = FIXED_COLORS.ink;
const BACKDROP_COLORS = [PALETTES.dark["primary-tint"], INK] as const;
/** Keeps the header readable over a white picture. */
const SCRIM_COLORS = [`${INK}BF`, `${INK}A6`, `${INK}59`, `${INK}1A`, `${INK}00`] as const;
const SCRIM_HEIGHT = 200;
const SIDE_BUTTON_LAYOUT = { size: 48, hidesLabel: true };

export function VideoCallScreen({ call, caller }: { call: Call; caller: Caller }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { video } = useRuntime();
  const insets = useSafeAreaInsets();
  const { isCameraOn, hasCamera } = useStore(video.store);
  const [isEffectsOpen, setIsEffectsOpen] = useState(false);
  const [isSwapped, setIsSwapped] = useState(false);

  const isSendingVideo = isCameraOn && hasCamera && call.state !== "held";
  const isConnected = call.connectedAt !== null;
  const showsEffects = isEffectsOpen && isSendingVideo;
  const isLocalMain = isSendingVideo && (!isConnected || isSwapped);

  /** Effects are chosen on a large picture of oneself. */
  function toggleEffects() {
    setIsEffectsOpen(!showsEffects);
    setIsSwapped(!showsEffects);
  }
  useBackHandler(showsEffects, toggleEffects);

  return (
    <View className="flex-1 bg-ink">
      <StatusBar style="light" />
      <LinearGradient colors={BACKDROP_COLORS} style={StyleSheet.absoluteFill} />
      <MainVideo call={call} caller={caller} side={isLocalMain ? "local" : "remote"} />
      <LinearGradient
        colors={SCRIM_COLORS}
        style={{ position: "absolute", left: 0, right: 0, height: insets.top + SCRIM_HEIGHT }}
      />
      <View
        className="flex-1 gap-2 px-3"
        style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 12 }}
      >
        <VideoCallHeader call={call} caller={caller} />
        <View className="flex-1 flex-row items-start justify-between">
          <View className="gap-3">
            <View className="rounded-full bg-ink/70">
              <AudioRouteButton {...SIDE_BUTTON_LAYOUT} call={call} />
            </View>
            {isConnected && (
              <View className="rounded-full bg-ink/70">
                <RecordButton {...SIDE_BUTTON_LAYOUT} call={call} />
              </View>
            )}
          </View>
          {isSendingVideo && isConnected && (
            <InsetVideo
              call={call}
              caller={caller}
              side={isLocalMain ? "remote" : "local"}
              onPress={() => setIsSwapped(!isSwapped)}
            />
          )}
        </View>
        <View className="items-center">
          <RecordingIndicator call={call} />
        </View>
        {!showsEffects && <VideoNotices call={call} />}
        <VideoControls
          call={call}
          isSendingVideo={isSendingVideo}
          showsEffects={showsEffects}
          onToggleEffects={toggleEffects}
        />
      </View>
    </View>
  );
}
