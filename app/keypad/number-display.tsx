import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { VoiceDialButton } from "@/app/voice-commands/voice-dial-button";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";
import { UserFacingError } from "@/lib/api/error-message";
import { extractDialString } from "@/lib/keypad/dial-text";
import { formatAsYouType } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";

const MAX_FONT_SIZE = 36;
const SHORT_SCREEN_MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE = 17;
/** The average width of a digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.55;

/** The typed number, which shrinks to fit, with its menu and the voice button. */
export function NumberDisplay({ input }: { input: string }) {
  const { keypad, services } = useRuntime();
  const { homeRegion } = services.config;
  const navigation = useNavigation();
  const runAction = useAction();
  const isShort = useIsShortScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [width, setWidth] = useState(0);

  const text = formatAsYouType(input, homeRegion);
  const maxFontSize = isShort ? SHORT_SCREEN_MAX_FONT_SIZE : MAX_FONT_SIZE;
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(maxFontSize, width / (Math.max(1, text.length) * DIGIT_WIDTH_RATIO)),
  );
  const hasInput = input !== "";

  async function pasteNumber(): Promise<void> {
    const dialString = extractDialString(await services.device.readClipboard(), homeRegion);
    if (!dialString) throw new UserFacingError("There’s no phone number to paste.");
    keypad.setInput(dialString);
  }

  return (
    <View className={cn("flex-row items-center px-2", isShort ? "h-12" : "h-[72px]")}>
      {hasInput ? (
        <IconButton
          icon="more-vert"
          label="Number options"
          color="muted"
          onPress={() => setIsMenuOpen(true)}
        />
      ) : (
        <IconButton
          icon="content-paste"
          label="Paste"
          color="muted"
          size={22}
          onPress={() => runAction(pasteNumber())}
        />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => setIsMenuOpen(true)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-full flex-1 justify-center"
      >
        <Text
          variant="display"
          aria-live="polite"
          allowFontScaling={false}
          // Android truncates at the head only on a single line.
          numberOfLines={1}
          ellipsizeMode="head"
          className="text-center"
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {text}
        </Text>
        {!hasInput && (
          <Text
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="absolute inset-x-0 text-center"
          >
            Type a number or a name
          </Text>
        )}
      </Pressable>
      <View className="w-12 items-center">
        <VoiceDialButton />
      </View>
      {isMenuOpen && (
        <MenuSheet
          title={text || "Number"}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { icon: "content-paste", title: "Paste", onPress: () => runAction(pasteNumber()) },
            hasInput && {
              icon: "content-copy",
              title: "Copy",
              onPress: () => runAction(services.device.writeClipboard(text), { message: "Number copied" }),
            },
            hasInput && {
              icon: "pause",
              title: "Add a 2-second pause",
              onPress: () => keypad.setInput(`${input},`),
            },
            hasInput && {
              icon: "hourglass-empty",
              title: "Add a wait",
              subtitle: "Asks before it sends the digits that follow",
              onPress: () => keypad.setInput(`${input};`),
            },
            hasInput && {
              icon: "person-add",
              title: "Create a contact",
              onPress: () => navigation.navigate("ContactEdit", { number: text }),
            },
          ]}
        />
      )}
    </View>
  );
}
