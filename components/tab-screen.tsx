import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-user";

interface TabScreenProps {
  title: string;
  /** Controls before the account button. */
  actions?: ReactNode;
  /** Replaces the header, for example while searching or selecting. */
  header?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, actions, header, children }: TabScreenProps) {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <View className="flex-1 bg-background">
      {header ?? (
        <View className="min-h-[60px] flex-row items-center pl-5 pr-3">
          <Text
            role="heading"
            variant="title"
            className="flex-1"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {actions}
          <Pressable
            role="button"
            aria-label="Account"
            onPress={() => navigation.navigate("Account")}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Avatar name={user?.displayName} tone="primary" size={36} />
          </Pressable>
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
