import { View } from "react-native";
import { useStore } from "zustand";

import { HeldCallCard } from "@/app/calls/held-call-card";
import { CallPill } from "@/components/calls/call-pill";
import type { IconName } from "@/constants/icons";
import { useAction } from "@/hooks/use-action";
import type { Call } from "@/lib/calls/call";
import { listTopLevelCalls } from "@/lib/calls/selectors";
import { useRuntime } from "@/lib/runtime/context";

interface Notice {
  icon: IconName;
  label: string;
  isShown: boolean;
  onPress?(): void;
}

/** Explains whatever is wrong with the sound or the picture, and shows a call that waits on hold. */
export function VideoNotices({ call }: { call: Call }) {
  const { calls, permissions, video } = useRuntime();
  const statuses = useStore(permissions.store);
  const { remoteStatus, sendQuality, hasCamera, hasMicrophone } = useStore(video.store);
  const heldCall = listTopLevelCalls(useStore(calls.store).calls).find(({ id }) => id !== call.id);
  const runAction = useAction();
  const isActive = call.state === "active";
  const resumeCall = () => runAction(calls.getTransport("video").resumeCall(call.id));

  /** A call keeps the devices that it started with, so a permission applies from the next one. */
  function describeMissingDevice(name: "camera" | "microphone") {
    if (statuses[name] === "granted") return { label: `Ringwell can’t use your ${name}` };
    return {
      label: `Allow the ${name} for next time`,
      onPress: () => runAction(permissions.requestPermission(name)),
    };
  }

  const notices: Notice[] = [
    { icon: "play-arrow", label: "Resume call", isShown: call.state === "held", onPress: resumeCall },
    {
      icon: "sync",
      label: "Connection lost. Trying again",
      isShown: call.state === "reconnecting" && call.connectedAt !== null,
    },
    { icon: "network-check", label: "Weak connection", isShown: isActive && sendQuality === "weak" },
    { icon: "mic-off", label: "They’re muted", isShown: isActive && remoteStatus.isMuted },
    { icon: "videocam-off", ...describeMissingDevice("camera"), isShown: !hasCamera },
    { icon: "mic-off", ...describeMissingDevice("microphone"), isShown: !hasMicrophone },
  ];

  return (
    <View aria-live="polite" className="items-center gap-2">
      {notices
        .filter(({ isShown }) => isShown)
        .map(({ icon, label, onPress }) => (
          <View key={label} className="rounded-full bg-ink/85">
            <CallPill icon={icon} label={label} onPress={onPress} />
          </View>
        ))}
      {heldCall && (
        <View className="self-stretch rounded-[20px] bg-ink/85 py-1">
          <HeldCallCard call={heldCall} foregroundCall={call} />
        </View>
      )}
    </View>
  );
}
