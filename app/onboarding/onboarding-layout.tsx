import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";

import { useIsCompact } from "./use-is-compact";

interface OnboardingLayoutProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** Follows the message. */
  children?: ReactNode;
  footer: ReactNode;
}

export function OnboardingLayout({ picture, title, message, children, footer }: OnboardingLayoutProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="pb-4">
        {picture}
        <View className={isCompact ? "gap-1.5 px-6 pb-2 pt-4" : "gap-3 px-6 pb-3 pt-8"}>
          <Text role="heading" variant={isCompact ? "title" : "headline"} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        {children}
      </ScrollView>
      <View className={isCompact ? "px-6 pb-3 pt-2" : "gap-1 px-6 pb-6 pt-2"}>{footer}</View>
    </View>
  );
}
