import { View } from "react-native";
import { useStore } from "zustand";

import { CallerAvatar } from "@/components/caller-avatar";
import { CallButton } from "@/components/calls/call-button";
import { CallText } from "@/components/calls/call-text";
import { useAction } from "@/hooks/use-action";
import { useDialer } from "@/hooks/use-dialer";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";
import { describeEnd } from "@/lib/video/status-text";

export function VideoCallEnded({ call, caller }: { call: Call; caller: Caller }) {
  const { calls, video } = useRuntime();
  const state = useStore(video.store);
  const placeVoiceCall = useDialer();
  const runAction = useAction();
  const isShortScreen = useIsShortScreen();
  const isUnanswered =
    call.direction === "out" && ["declined", "busy", "noAnswer"].includes(call.endReason ?? "");
  const offersRetry = isUnanswered || call.endReason === "failed";

  return (
    <View className="flex-1 px-4 pb-8">
      <View className="flex-1 items-center justify-center gap-2">
        <CallerAvatar caller={caller} size={isShortScreen ? 88 : 120} />
        <CallText role="heading" variant="headline" className="pt-4 text-center" numberOfLines={2}>
          {caller.title}
        </CallText>
        <CallText role="status" variant="label" className="text-center font-normal">
          {describeEnd(call, state)}
        </CallText>
      </View>
      <View className="flex-row justify-evenly">
        <CallButton icon="close" label="Close" onPress={calls.dismissEndedCall} />
        {offersRetry && (
          <>
            <CallButton icon="call" label="Normal call" onPress={() => placeVoiceCall(call.dialString)} />
            <CallButton
              icon="videocam"
              label="Try again"
              fill="answer"
              onPress={() => runAction(calls.getTransport("video").placeCall(call.dialString))}
            />
          </>
        )}
      </View>
    </View>
  );
}
