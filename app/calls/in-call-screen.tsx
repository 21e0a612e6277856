import { useState } from "react";
import { View } from "react-native";

import { CallMessagesPanel } from "@/app/messages/call-messages-panel";
import { RecordButton } from "@/app/recordings/record-button";
import { RecordingIndicator } from "@/app/recordings/recording-indicator";
import { CallButton, useCallButtonSize } from "@/components/calls/call-button";
import { CallPill } from "@/components/calls/call-pill";
import { DialPadRow } from "@/components/dial-pad";
import { useAction } from "@/hooks/use-action";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import type { Caller } from "@/lib/callers/caller";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";

import { AudioRouteButton } from "./audio-route-button";
import { CallFrame } from "./call-frame";
import { CallHeading } from "./call-heading";
import { CallPrompts } from "./call-prompts";
import { HeldCallCard } from "./held-call-card";
import { MoreButton } from "./more-button";
import { TonePad } from "./tone-pad";

const CONTROL_ROW_CLASSES = "w-full max-w-[312px] flex-row justify-between";

interface InCallScreenProps {
  call: Call;
  caller: Caller;
  heldCall: Call | undefined;
}

export function InCallScreen({ call, caller, heldCall }: InCallScreenProps) {
  const transport = useRuntime().calls.getTransport(call.transport);
  const runAction = useAction();
  const isShort = useIsShortScreen();
  const buttonSize = useCallButtonSize();
  const [panel, setPanel] = useState<"tones" | "messages" | null>(null);
  const [handledRequestAt, setHandledRequestAt] = useState<number | null>(null);
  if (call.dialpadRequestedAt !== handledRequestAt) {
    setHandledRequestAt(call.dialpadRequestedAt);
    setPanel("tones");
  }
  useBackHandler(panel !== null, () => setPanel(null));

  const showsTonePad = panel === "tones";
  const isHeld = call.state === "held";
  const showsEmblem = !showsTonePad && !(isShort && (heldCall || isHeld));
  return (
    <CallFrame caller={caller}>
      <View className={cn("justify-center", isShort ? "min-h-8" : "min-h-14")}>
        <RecordingIndicator call={call} />
      </View>
      <View className={cn("flex-1 items-center self-stretch overflow-hidden", isShort ? "gap-3" : "gap-5")}>
        <CallHeading call={call} caller={caller} showsEmblem={showsEmblem} />
        {heldCall && !showsTonePad && <HeldCallCard call={heldCall} foregroundCall={call} />}
        {isHeld && !showsTonePad && (
          <CallPill
            icon="play-arrow"
            label="Resume call"
            onPress={() => runAction(transport.resumeCall(call.id))}
          />
        )}
      </View>

      <View className={cn("items-center self-stretch", isShort ? "gap-3" : "gap-6")}>
        {showsTonePad ? (
          <TonePad call={call} />
        ) : (
          <>
            <View className={CONTROL_ROW_CLASSES}>
              <CallButton
                icon="mic-off"
                label="Mute"
                isOn={call.isMuted}
                onPress={() => runAction(transport.setMuted(call.id, !call.isMuted))}
              />
              <CallButton
                icon="dialpad"
                label="Keypad"
                isDisabled={!call.capabilities.canSendDtmf}
                onPress={() => setPanel("tones")}
              />
              <AudioRouteButton call={call} />
            </View>
            <View className={CONTROL_ROW_CLASSES}>
              <RecordButton call={call} />
              <CallButton
                icon="chat"
                label="Messages"
                isDisabled={caller.isHidden}
                onPress={() => setPanel("messages")}
              />
              <MoreButton call={call} />
            </View>
          </>
        )}
        <View className={cn(!isShort && "py-2")}>
          <DialPadRow keySize={buttonSize}>
            <View />
            <CallButton
              icon="call-end"
              label="End call"
              fill="end"
              hidesLabel
              onPress={() => runAction(transport.hangUpCall(call.id))}
            />
            {showsTonePad && (
              <CallButton
                icon="keyboard-hide"
                label="Hide keypad"
                hidesLabel
                size={52}
                onPress={() => setPanel(null)}
              />
            )}
          </DialPadRow>
        </View>
      </View>
      <CallPrompts call={call} />
      {panel === "messages" && <CallMessagesPanel caller={caller} onClose={() => setPanel(null)} />}
    </CallFrame>
  );
}
