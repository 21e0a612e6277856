import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { MANEUVER_ICONS, type RouteStep } from "@/lib/maps/route";

import { useFormatDistance } from "./use-format-distance";

export function RouteStepRow({ step: { instruction, maneuver, distanceM } }: { step: RouteStep }) {
  const formatDistance = useFormatDistance();
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 px-5 py-1.5">
      <Avatar icon={MANEUVER_ICONS[maneuver]} tone={maneuver === "arrive" ? "danger" : "primary"} size={40} />
      <View className="flex-1">
        <Text className="font-medium">{instruction}</Text>
        {distanceM > 0 && (
          <Text variant="detail" color="muted">
            {formatDistance(distanceM)}
          </Text>
        )}
      </View>
    </View>
  );
}
