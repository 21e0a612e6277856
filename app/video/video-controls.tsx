import { View } from "react-native";
import { useStore } from "zustand";

import { CallButton } from "@/components/calls/call-button";
import { useAction } from "@/hooks/use-action";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

import { EffectsPanel } from "./effects-panel";

interface VideoControlsProps {
  call: Call;
  isSendingVideo: boolean;
  showsEffects: boolean;
  onToggleEffects(): void;
}

export function VideoControls({ call, isSendingVideo, showsEffects, onToggleEffects }: VideoControlsProps) {
  const { calls, video } = useRuntime();
  const { isCameraOn, hasCamera, hasMicrophone } = useStore(video.store);
  const runAction = useAction();
  const transport = calls.getTransport("video");
  const isShortScreen = useIsShortScreen();
  const layout = { size: isShortScreen ? 48 : 56, hidesLabel: true };
  const isCameraOff = !isCameraOn || !hasCamera;
  const isMuted = call.isMuted || !hasMicrophone;

  return (
    <View className="gap-3 rounded-[32px] bg-ink/85 py-3">
      {showsEffects && <EffectsPanel />}
      <View className="flex-row justify-between px-3">
        <CallButton
          {...layout}
          icon="auto-awesome"
          label="Effects"
          isOn={showsEffects}
          isDisabled={!isSendingVideo}
          onPress={onToggleEffects}
        />
        <CallButton
          {...layout}
          icon="flip-camera-android"
          label="Flip camera"
          isDisabled={!isSendingVideo}
          onPress={() => runAction(video.camera.flipCamera())}
        />
        <CallButton
          {...layout}
          icon={isCameraOff ? "videocam-off" : "videocam"}
          label="Camera off"
          isOn={isCameraOff}
          isDisabled={!hasCamera}
          onPress={() => video.setCameraOn(!isCameraOn)}
        />
        <CallButton
          {...layout}
          icon={isMuted ? "mic-off" : "mic"}
          label="Mute"
          isOn={isMuted}
          isDisabled={!hasMicrophone}
          onPress={() => runAction(transport.setMuted(call.id, !call.isMuted))}
        />
        <CallButton
          {...layout}
          icon="call-end"
          label="End call"
          fill="end"
          onPress={() => runAction(transport.hangUpCall(call.id))}
        />
      </View>
    </View>
  );
}
