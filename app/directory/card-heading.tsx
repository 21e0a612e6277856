import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";

interface CardHeadingProps {
  avatar: ReactNode;
  title: string;
  subtitle: string;
  /** Makes the heading a link to this business. */
  businessId?: string | null;
}

/** The top of a card about one edit or dispute. */
export function CardHeading({ avatar, title, subtitle, businessId }: CardHeadingProps) {
  const navigation = useNavigation();
  return (
    <Pressable
      role={businessId ? "link" : "heading"}
      disabled={!businessId}
      onPress={() => businessId && navigation.navigate("Business", { businessId })}
      className="flex-row items-center gap-3 p-4 active:opacity-60"
    >
      {avatar}
      <View className="flex-1">
        <Text variant="label" className="font-semibold">
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
