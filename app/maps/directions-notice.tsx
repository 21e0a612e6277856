import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

interface DirectionsNoticeProps {
  reason: string;
  action: { label: string; onPress(): void };
}

export function DirectionsNotice({ reason, action }: DirectionsNoticeProps) {
  return (
    <View className="flex-row gap-3 px-5 py-3">
      <Avatar icon="wrong-location" tone="warning" size={40} />
      <View className="flex-1 items-start">
        <Text role="alert" className="font-semibold">
          Directions unavailable
        </Text>
        <Text variant="detail" color="muted">
          {reason}
        </Text>
        <Button variant="plain" isCompact className="-ml-3" {...action} />
      </View>
    </View>
  );
}
