import { useKeepAwake } from "expo-keep-awake";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { RecordButton } from "@/app/recordings/record-button";
import { RecordingIndicator } from "@/app/recordings/recording-indicator";
import { CallButton } from "@/components/calls/call-button";
import { CallStyleContext, DEFAULT_CALL_STYLE } from "@/components/calls/call-style";
import { FIXED_COLORS, PALETTES } from "@/constants/tokens";
import { useAction } from "@/hooks/use-action";
import { useBackHandler } from "@/hooks/use-back-handler";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

import { VideoCallEnded } from "./video-call-ended";
import { VideoCallHeader } from "./video-call-header";
import { VideoControls } from "./video-controls";
import { VideoNotices } from "./video-notices";
import { CornerPicture, MainPicture } from "./video-stage";

const BACKDROP_COLORS = [PALETTES.dark["primary-tint"], FIXED_COLORS.ink] as const;
/** Keeps the header readable over a white picture. */
const SCRIM_COLORS = [`${FIXED_COLORS.ink}CC`, `${FIXED_COLORS.ink}99`, `${FIXED_COLORS.ink}00`] as const;
const SCRIM_HEIGHT = 132;
const RAIL_BUTTON_LAYOUT = { size: 48, hidesLabel: true };

interface VideoCallScreenProps {
  call: Call;
  caller: Caller;
}

function AudioRail({ call }: { call: Call }) {
  const { calls } = useRuntime();
  const runAction = useAction();
  const isOn = call.audioRoute === "speaker";
  return (
    <View className="gap-1 rounded-full bg-ink/70 p-1">
      <CallButton
        {...RAIL_BUTTON_LAYOUT}
        icon="volume-up"
        label="Speaker"
        isOn={isOn}
        onPress={() =>
          runAction(calls.getTransport("video").setAudioRoute(call.id, isOn ? "earpiece" : "speaker"))
        }
      />
      <RecordButton {...RAIL_BUTTON_LAYOUT} call={call} />
    </View>
  );
}

function CallInProgress({ call, caller }: VideoCallScreenProps) {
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
    <View className="flex-1">
      <MainPicture call={call} caller={caller} side={isLocalMain ? "local" : "remote"} />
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
          <AudioRail call={call} />
          {isSendingVideo && isConnected && (
            <CornerPicture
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
        <VideoNotices call={call} />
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

/** Ignores the call theme, since its colours were chosen for the theme's own background. */
export function VideoCallScreen({ call, caller }: VideoCallScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <CallStyleContext value={DEFAULT_CALL_STYLE}>
      <View className="absolute inset-0 bg-ink">
        <LinearGradient colors={BACKDROP_COLORS} style={StyleSheet.absoluteFill} />
        {call.state === "ended" ? (
          <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <VideoCallEnded call={call} caller={caller} />
          </View>
        ) : (
          <CallInProgress key={call.id} call={call} caller={caller} />
        )}
      </View>
    </CallStyleContext>
  );
}
