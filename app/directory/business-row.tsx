import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useFormatDistance } from "@/app/maps/use-format-distance";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useDialer } from "@/hooks/use-dialer";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { describeBusiness, type Business } from "@/lib/directory/businesses";
import { joinDetails } from "@/lib/text/format";

import { CategoryAvatar } from "./category-avatar";

interface BusinessRowProps {
  business: Business;
  title?: ReactNode;
  subtitle?: string;
  maxFontSizeMultiplier?: number;
}

export function BusinessRow({
  business,
  title = business.name,
  subtitle = describeBusiness(business),
  maxFontSizeMultiplier,
}: BusinessRowProps) {
  const navigation = useNavigation();
  const placeCall = useDialer();
  const formatDistance = useFormatDistance();
  const { id, name, number, category, verified, distanceM } = business;
  const distance = distanceM === undefined ? undefined : formatDistance(distanceM);
  // On a narrow screen the distance leads the subtitle, where a long address cannot truncate it.
  const details = useIsNarrowScreen()
    ? { subtitle: joinDetails(distance, subtitle) }
    : { subtitle, meta: distance };
  return (
    <ListRow
      leading={<CategoryAvatar category={category} />}
      title={title}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      titleSuffix={verified && <Icon name="verified" size={16} color="primary" />}
      {...details}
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
