import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { CallerEmblem } from "@/app/calls/caller-emblem";
import { CallText } from "@/components/calls/call-text";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";

import { LocalVideo } from "./local-video";

interface CallVideoProps {
  call: Call;
  caller: Caller;
  side: "local" | "remote";
}

/** The other side's picture, or their avatar with the reason why there is none. */
function RemoteVideo({ call, caller, isOverlay }: Omit<CallVideoProps, "side"> & { isOverlay: boolean }) {
  const { services, video } = useRuntime();
  const { remoteStream, remoteStatus } = useStore(video.store);
  const isShortScreen = useIsShortScreen();

  function describeMissingVideo(): string | null {
    if (call.state === "held") return "They can’t see or hear you";
    if (remoteStatus.isHeld) return "They paused the call";
    return remoteStatus.isCameraOn ? null : "Their camera is off";
  }

  const reason = describeMissingVideo();
  if (remoteStream && call.connectedAt !== null && !reason) {
    return (
      <services.VideoView
        stream={remoteStream}
        accessibilityLabel={`Video of ${caller.title}`}
        isOverlay={isOverlay}
      />
    );
  }
  const largeAvatarSize = isShortScreen ? 88 : 120;
  return (
    <View className="flex-1 items-center justify-center gap-4 px-6">
      <CallerEmblem caller={caller} size={isOverlay ? 52 : largeAvatarSize} />
      {!isOverlay && reason && (
        <CallText variant="label" className="text-center">
          {reason}
        </CallText>
      )}
    </View>
  );
}

export function MainVideo({ side, ...props }: CallVideoProps) {
  return (
    <View className="absolute inset-0">
      {side === "local" ? <LocalVideo /> : <RemoteVideo {...props} isOverlay={false} />}
    </View>
  );
}

export function InsetVideo({ side, onPress, ...props }: CallVideoProps & { onPress(): void }) {
  const isShortScreen = useIsShortScreen();
  return (
    <Pressable
      role="button"
      aria-label="Swap pictures"
      onPress={onPress}
      className={cn(
        "overflow-hidden rounded-2xl border border-white/30 bg-ink active:opacity-80",
        isShortScreen ? "h-[112px] w-[80px]" : "h-[152px] w-[104px]",
      )}
    >
      {side === "local" ? <LocalVideo isOverlay /> : <RemoteVideo {...props} isOverlay />}
    </Pressable>
  );
}
