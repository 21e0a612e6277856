import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";

interface SignInLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({ icon, title, message, footer, children }: SignInLayoutProps) {
  const isShort = useIsShortScreen();
  return (
    <Screen footer={footer}>
      <ScreenScrollView>
        <View className="gap-2 px-4">
          {!isShort && (
            <View className="items-center pb-2">
              <Illustration icon={icon} tone="primary" />
            </View>
          )}
          <Text role="heading" variant="headline" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="muted" className="pb-3">
            {message}
          </Text>
          {children}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
