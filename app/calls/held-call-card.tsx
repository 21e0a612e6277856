import { Pressable, View } from "react-native";

import { useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { Icon } from "@/components/ui/icon";
import { useAction } from "@/hooks/use-action";
import { useCaller } from "@/hooks/use-caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

import { getCallTitle } from "./call-heading";
import { CallStatus } from "./call-status";

function CardAction({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-12 justify-center px-2.5 active:opacity-60">
      <CallText variant="detail" className="font-semibold">
        {label}
      </CallText>
    </Pressable>
  );
}

export function HeldCallCard({ call, foregroundCall }: { call: Call; foregroundCall: Call }) {
  const transport = useRuntime().calls.getTransport(call.transport);
  const { caller } = useCaller(call);
  const { textColor, glass } = useCallStyle();
  const runAction = useAction();
  const canMerge = foregroundCall.capabilities.canMerge && foregroundCall.transport === call.transport;
  return (
    <View
      className="mx-1 flex-row items-center gap-3 self-stretch rounded-2xl border py-1 pl-4 pr-1.5"
      style={glass}
    >
      <Icon name="phone-paused" customColor={textColor} />
      <View className="flex-1">
        <CallText className="font-medium" numberOfLines={1}>
          {getCallTitle(call, caller)}
        </CallText>
        <CallText variant="detail">
          <CallStatus call={call} />
        </CallText>
      </View>
      <View className="flex-row">
        {foregroundCall.connectedAt !== null && (
          <CardAction label="Swap" onPress={() => runAction(transport.resumeCall(call.id))} />
        )}
        {canMerge && (
          <CardAction label="Merge" onPress={() => runAction(transport.mergeCall(foregroundCall.id))} />
        )}
      </View>
    </View>
  );
}
