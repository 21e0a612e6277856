import { View } from "react-native";
import { useStore } from "zustand";

import { CallText } from "@/components/calls/call-text";
import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { useNow } from "@/hooks/use-now";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";
import { describeProgress } from "@/lib/video/status-text";

const TIMER_INTERVAL_MS = 1_000;

export function VideoCallHeader({ call, caller }: { call: Call; caller: Caller }) {
  const { services, video } = useRuntime();
  const state = useStore(video.store);
  const now = useNow(TIMER_INTERVAL_MS);
  const runAction = useAction();

  async function showMainScreen() {
    if (await services.callPresenter.requestUnlock()) services.callPresenter.showMainScreen();
  }

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="keyboard-arrow-down"
        label="Back to Ringwell"
        color="white"
        size={28}
        onPress={() => runAction(showMainScreen())}
      />
      <View className="flex-1 pr-2">
        <CallText role="heading" variant="label" className="font-semibold" numberOfLines={1}>
          {caller.title}
        </CallText>
        <CallText variant="detail" hasTabularDigits numberOfLines={1}>
          {describeProgress(call, state, now)}
        </CallText>
      </View>
    </View>
  );
}
