import { ScrollView, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/card";
import { useAction } from "@/hooks/use-action";
import type { Business } from "@/lib/directory/businesses";
import { useRuntime } from "@/lib/runtime/context";

import { BusinessRow } from "./business-row";

/** Replaces the search results while the server is unreachable. */
export function OfflineBusinesses({ businesses, onRetry }: { businesses: Business[]; onRetry(): void }) {
  const { recentBusinesses } = useRuntime().directory;
  const runAction = useAction();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Banner
        icon="cloud-off"
        message="Search needs a connection."
        action={{ label: "Try again", onPress: onRetry }}
        className="mt-1.5"
      />
      <SectionTitle title="Recently viewed" />
      {businesses.map((business) => (
        <BusinessRow key={business.id} business={business} />
      ))}
      <View className="items-center py-3">
        <Button
          label="Clear this list"
          variant="plain"
          isCompact
          onPress={() => runAction(recentBusinesses.clearBusinesses())}
        />
      </View>
    </ScrollView>
  );
}
