import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePosition } from "@/app/maps/use-position";
import { TabScreen } from "@/components/tab-screen";
import { Button } from "@/components/ui/button";
import { SectionTitle } from "@/components/ui/card";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { ConnectionError } from "@/lib/api/errors";
import { OPENSTREETMAP_CREDIT } from "@/lib/directory/businesses";
import {
  CATEGORY_GROUP_NAMES,
  CATEGORY_GROUPS,
  listCategories,
  type CategoryGroup,
} from "@/lib/directory/categories";
import { toE164 } from "@/lib/numbers/phone-number";
import { useRuntime } from "@/lib/runtime/context";

import { BusinessRow } from "./business-row";
import { LocationBanner } from "./location-banner";
import { OfflineBusinesses } from "./offline-businesses";
import { PagedList } from "./paged-list";
import { useBusinessSearch } from "./use-business-search";

export function DirectoryScreen() {
  const navigation = useNavigation();
  const { services, directory } = useRuntime();
  const recentBusinesses = useStore(directory.recentBusinesses.store, (state) => state.businesses);
  const { position, isLocating, permission, refreshPosition } = usePosition();
  const [text, setText] = useState("");
  const [group, setGroup] = useState<CategoryGroup>();
  const [hasChosenNearest, setHasChosenNearest] = useState<boolean>();
  const isNearestSelected = hasChosenNearest ?? permission.isGranted;
  const sort = isNearestSelected && position ? "distance" : "relevance";
  const { results, businesses, query } = useBusinessSearch(
    { query: text, categories: group && listCategories(group), position, sort },
    () => !(isNearestSelected && isLocating),
  );

  function addBusiness() {
    const number = toE164(query, services.config.homeRegion);
    navigation.navigate("BusinessEdit", number ? { number } : { name: query.trim() });
  }

  const relevanceTitle = query.trim() ? "Best matches" : "A to Z";
  const emptyState = (
    <EmptyState
      icon="search-off"
      title="No businesses found"
      message={
        group
          ? `Nothing in ${CATEGORY_GROUPS[group].label} matches.`
          : "Check the spelling, or add the business so that others can find it."
      }
      action={
        group
          ? { label: "Search all categories", onPress: () => setGroup(undefined) }
          : { label: "Add this business", onPress: addBusiness }
      }
    />
  );
  const footer = (
    <View className="items-center gap-1 pt-3">
      <Button
        label="Add a missing business"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("BusinessEdit", {})}
      />
      {businesses.some((business) => business.isFromOpenStreetMap) && (
        <Text variant="caption" color="muted">
          {OPENSTREETMAP_CREDIT}
        </Text>
      )}
    </View>
  );
  const isOffline = results.error instanceof ConnectionError && businesses.length === 0;

  return (
    <TabScreen
      title="Directory"
      actions={
        <IconButton
          icon="add-business"
          label="Add a business"
          onPress={() => navigation.navigate("BusinessEdit", {})}
        />
      }
    >
      <SearchField label="Search businesses" value={text} onChange={setText} className="mb-1.5" />
      <ChipRow>
        <Chip
          icon="near-me"
          label="Nearest"
          isSelected={isNearestSelected}
          onPress={() => setHasChosenNearest(!isNearestSelected)}
        />
        <View className="my-1.5 w-px bg-border" />
        {CATEGORY_GROUP_NAMES.map((name) => (
          <Chip
            key={name}
            icon={CATEGORY_GROUPS[name].icon}
            label={CATEGORY_GROUPS[name].label}
            isSelected={name === group}
            onPress={() => setGroup(name === group ? undefined : name)}
          />
        ))}
      </ChipRow>
      {isNearestSelected && !position && !isLocating && !isOffline && (
        <LocationBanner onRetry={refreshPosition} />
      )}
      {isOffline && recentBusinesses.length > 0 ? (
        <OfflineBusinesses businesses={recentBusinesses} onRetry={() => void results.refetch()} />
      ) : (
        <PagedList
          key={[query, group, sort].join()}
          query={results}
          renderItem={(business) => <BusinessRow business={business} />}
          header={<SectionTitle title={sort === "distance" ? "Nearest first" : relevanceTitle} />}
          footer={footer}
          emptyState={emptyState}
          onRefresh={refreshPosition}
        />
      )}
    </TabScreen>
  );
}
