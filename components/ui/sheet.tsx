import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScrollView } from "./form-scroll-view";
import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop and Android's Back button. */
  onClose(): void;
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet. It is open while it is mounted, so its state starts fresh each time. */
export function Sheet({ title, subtitle, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onBack={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: insets.top + 16 }}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <Animated.View entering={FadeInDown.duration(180)} style={{ flexShrink: 1 }}>
            <View
              className="w-full max-w-[430px] shrink self-center rounded-t-3xl bg-surface"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <View className="flex-row items-start pb-1 pl-5 pr-2 pt-3">
                <View className="flex-1 py-2.5">
                  <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                    {title}
                  </Text>
                  {subtitle ? <Text color="muted">{subtitle}</Text> : null}
                </View>
                <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
              </View>
              <FormScrollView className="grow-0" contentContainerClassName="px-1">
                {children}
              </FormScrollView>
              {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
