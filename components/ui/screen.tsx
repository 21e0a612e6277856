import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { FormScrollView } from "./form-scroll-view";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface ScreenProps {
  title?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen, with a Back button. The main root applies the top inset. */
export function Screen({ title, actions, footer, children }: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  // The status bar is above the screen, and so is the return bar during a call.
  const [topOffset, setTopOffset] = useState(insets.top);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset}
      onLayout={({ nativeEvent }) => setTopOffset(windowHeight - nativeEvent.layout.height)}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
        <View className="min-h-[60px] flex-row items-center gap-1 px-2">
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          <View className="flex-1">
            {title ? (
              <Text
                role="heading"
                variant="label"
                className="font-semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        <View className="flex-1">{children}</View>
        {footer && <View className="gap-2 px-4 py-3">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling content of a screen. */
export function ScreenScrollView(props: ScrollViewProps) {
  return <FormScrollView contentContainerClassName="grow pb-6" {...props} />;
}
