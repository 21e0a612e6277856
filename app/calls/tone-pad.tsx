import { useState } from "react";
import { View } from "react-native";

import { useCallButtonSize } from "@/components/calls/call-button";
import { useCallStyle } from "@/components/calls/call-style";
import { CallText } from "@/components/calls/call-text";
import { DialPad } from "@/components/dial-pad";
import { useAction } from "@/hooks/use-action";
import type { Call } from "@/lib/calls/call";
import { useRuntime } from "@/lib/runtime/context";

/** The in-call keypad, which sends DTMF tones. */
export function TonePad({ call }: { call: Call }) {
  const transport = useRuntime().calls.getTransport(call.transport);
  const { textColor, glass } = useCallStyle();
  const runAction = useAction();
  const keySize = useCallButtonSize();
  const [sentDigits, setSentDigits] = useState("");

  function sendDigit(digit: string) {
    setSentDigits((digits) => digits + digit);
    runAction(transport.sendDtmf(call.id, digit));
  }

  return (
    <View className="gap-2 self-stretch">
      <CallText
        variant="headline"
        className="h-9 text-center font-light"
        numberOfLines={1}
        ellipsizeMode="head"
        allowFontScaling={false}
      >
        {sentDigits}
      </CallText>
      <DialPad
        keySize={keySize}
        keyStyle={glass}
        digitColor={textColor}
        captionColor={textColor}
        onPress={sendDigit}
      />
    </View>
  );
}
