import { useDeferredValue, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { useSpeedDial } from "@/app/contacts/use-speed-dial";
import { VideoCallButton } from "@/app/video/video-call-button";
import { CallButton } from "@/components/calls/call-button";
import { DialPad, DialPadRow } from "@/components/dial-pad";
import { TabScreen } from "@/components/tab-screen";
import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { useDialer } from "@/hooks/use-dialer";
import { usePalette } from "@/hooks/use-palette";
import { UserFacingError } from "@/lib/api/error-message";
import type { CallChange } from "@/lib/calls/call-manager";
import { useRuntime } from "@/lib/runtime/context";

import { KeypadMatches } from "./keypad-matches";
import { NumberDisplay } from "./number-display";
import { ProtectionBadge } from "./protection-badge";

const MAX_KEY_SIZE = 76;
const MIN_KEY_SIZE = 48;
/** The height that the display and one match take. */
const RESERVED_HEIGHT = 134;
/** Four rows of keys and the call row, with their gaps. */
const PAD_HEIGHT_IN_KEYS = 5.7;

/** What a long press types, once a number has been started. */
const LONG_PRESS_CHARACTERS: Record<string, string> = { "*": ",", "#": ";" };

/** An outgoing call starts when it is first reported, or else once its SIM is chosen. */
function hasStartedDialing({ call, previous }: CallChange): boolean {
  if (call.direction === "in" || call.state === "selectingSim") return false;
  return previous === null || (previous.state === "selectingSim" && call.state !== "ended");
}

export function KeypadScreen() {
  const { keypad, calls, callLog, services } = useRuntime();
  const input = useStore(keypad.store, (state) => state.input);
  // The typed digit is drawn first, and its matches follow.
  const deferredInput = useDeferredValue(input);
  const palette = usePalette();
  const dialNumber = useDialer();
  const dialSpeedDial = useSpeedDial();
  const runAction = useAction();
  // Measured, because the system bars, the return-to-call bar and the music player all take some of the window.
  const [height, setHeight] = useState(useWindowDimensions().height);
  const keySize = Math.max(
    MIN_KEY_SIZE,
    Math.min(MAX_KEY_SIZE, Math.floor((height - RESERVED_HEIGHT) / PAD_HEIGHT_IN_KEYS)),
  );
  const { controlsCellularCalls } = services.capabilities;

  // The number stays until its call has started, so that a cancelled or failed attempt loses nothing.
  useEffect(
    () => calls.onCallChange((change) => hasStartedDialing(change) && keypad.setInput("")),
    [calls, keypad],
  );

  function appendCharacter(character: string) {
    keypad.setInput(keypad.store.getState().input + character);
  }

  function handleLongPress(digit: string) {
    if (digit === "0") appendCharacter("+");
    else if (input !== "") appendCharacter(LONG_PRESS_CHARACTERS[digit] ?? digit);
    else if (digit === "1" && controlsCellularCalls) runAction(services.telephony.callVoicemail());
    else if (/[2-9]/.test(digit)) dialSpeedDial(digit);
    else appendCharacter(digit);
  }

  async function restoreLastNumber(): Promise<void> {
    const dialString = await callLog.readLastDialedString();
    if (!dialString) throw new UserFacingError("Type a number to call.");
    keypad.setInput(dialString);
  }

  return (
    <TabScreen title="Ringwell" actions={<ProtectionBadge />}>
      <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <KeypadMatches input={deferredInput} />
        <NumberDisplay input={input} />
        <DialPad
          keySize={keySize}
          keyStyle={{ backgroundColor: palette.surface, boxShadow: "0 1px 4px rgba(13, 15, 20, 0.07)" }}
          digitColor={palette.foreground}
          captionColor={palette.muted}
          showsVoicemail={controlsCellularCalls}
          onPress={appendCharacter}
          onLongPress={handleLongPress}
        />
        <View style={{ paddingVertical: Math.round(keySize / 5) }}>
          <DialPadRow keySize={keySize}>
            <VideoCallButton dialString={input} />
            <CallButton
              icon="call"
              label="Call"
              fill="answer"
              hidesLabel
              size={Math.min(72, keySize)}
              onPress={() => (input ? dialNumber(input) : runAction(restoreLastNumber()))}
            />
            <IconButton
              icon="backspace"
              label="Delete digit"
              color="muted"
              isDisabled={input === ""}
              onPress={() => keypad.setInput(input.slice(0, -1))}
              onLongPress={() => keypad.setInput("")}
            />
          </DialPadRow>
        </View>
      </View>
    </TabScreen>
  );
}
