import { View } from "react-native";

import { CallButton } from "@/components/calls/call-button";
import { CallText } from "@/components/calls/call-text";
import type { Call } from "@/lib/calls/call";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";

/** Replaces a call screen that failed to render, so that the call can still be answered or ended. */
export function BasicCallScreen({ call }: { call: Call }) {
  const { calls } = useRuntime();
  const transport = calls.getTransport(call.transport);
  return (
    <View className="flex-1 items-center justify-around bg-ink">
      <CallText role="heading" variant="headline">
        {call.dialString || "Private number"}
      </CallText>
      <View className="flex-row gap-20">
        {call.state === "ringing" && (
          <>
            <CallButton
              icon="call-end"
              label="Decline"
              fill="end"
              onPress={() => runInBackground(transport.declineCall(call.id))}
            />
            <CallButton
              icon="call"
              label="Answer"
              fill="answer"
              onPress={() => runInBackground(transport.answerCall(call.id))}
            />
          </>
        )}
        {call.state === "ended" && <CallButton icon="close" label="Close" onPress={calls.dismissEndedCall} />}
        {call.state !== "ringing" && call.state !== "ended" && (
          <CallButton
            icon="call-end"
            label="End call"
            fill="end"
            onPress={() => runInBackground(transport.hangUpCall(call.id))}
          />
        )}
      </View>
    </View>
  );
}
