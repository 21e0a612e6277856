import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions } from "react-native";

import { useFormatDistance } from "@/app/maps/use-format-distance";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useDialer } from "@/hooks/use-dialer";
import { describeBusiness, type Business } from "@/lib/directory/businesses";
import { joinDetails } from "@/lib/text/format";

import { CategoryAvatar } from "./category-avatar";

/** Below this width, measured in unscaled text, the distance leaves too little room for the name beside it. */
const MIN_DISTANCE_COLUMN_WIDTH = 360;

export function BusinessRow({
  business,
  subtitle = describeBusiness(business),
}: {
  business: Business;
  subtitle?: string;
}) {
  const navigation = useNavigation();
  const placeCall = useDialer();
  const formatDistance = useFormatDistance();
  const { id, name, number, category, verified, distanceM } = business;
  const distance = distanceM === undefined ? undefined : formatDistance(distanceM);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_DISTANCE_COLUMN_WIDTH;
  return (
    <ListRow
      leading={<CategoryAvatar category={category} />}
      title={name}
      titleSuffix={verified && <Icon name="verified" size={16} color="primary" />}
      subtitle={joinDetails(isNarrow && distance, subtitle)}
      meta={isNarrow ? undefined : distance}
      accessibilityLabel={[name, verified && "verified", subtitle, distance].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Business", { businessId: id })}
      action={
        <IconButton
          icon="call"
          label={`Call ${name}`}
          color="primary"
          size={22}
          onPress={() => placeCall(number)}
        />
      }
    />
  );
}
