import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { Badge } from "@/components/ui/badge";
import { CardSection } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import type { Caller } from "@/lib/callers/caller";
import { describeBusiness } from "@/lib/directory/businesses";
import { getCategoryDetails } from "@/lib/directory/categories";
import { parseNationalNumber } from "@/lib/directory/edits";
import { useRuntime } from "@/lib/runtime/context";

import { SpoofingNotice } from "./spoofing-notice";

function AddListingCard({ number }: { number: string }) {
  const navigation = useNavigation();
  const { reputations } = useRuntime();
  // The screen makes the lookup. Until it answers, the number may still turn out to be listed.
  const { data: reputation } = useQuery({ ...reputations.getQueryOptions(number), enabled: false });
  if (!reputation) return null;
  return (
    <CardSection title="Directory">
      <CardRow
        icon="add-business"
        title="Add to the directory"
        subtitle="If this is a business, tell others who’s calling"
        onPress={() => navigation.navigate("BusinessEdit", { number })}
      />
    </CardSection>
  );
}

export function NumberBusinessCard({ caller: { business, number, spam, contactMatch } }: { caller: Caller }) {
  const navigation = useNavigation();
  const { homeRegion } = useRuntime().services.config;
  if (!business) {
    return number && !contactMatch && parseNationalNumber(number, homeRegion) ? (
      <AddListingCard number={number} />
    ) : null;
  }

  const { icon, tone } = getCategoryDetails(business.category);
  return (
    <>
      {spam && business.verified && <SpoofingNotice name={business.name} />}
      <CardSection title="Directory">
        <CardRow
          icon={icon}
          tone={tone}
          title={business.name}
          subtitle={describeBusiness(business)}
          trailing={business.verified ? <Badge icon="verified" label="Verified" /> : undefined}
          onPress={() => navigation.navigate("Business", { businessId: business.id })}
        />
        <CardRow
          icon="edit"
          title="Suggest an edit"
          onPress={() => navigation.navigate("BusinessEdit", { businessId: business.id })}
        />
      </CardSection>
    </>
  );
}
