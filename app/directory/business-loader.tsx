import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";

import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useLiveUpdates } from "@/hooks/use-live-updates";
import { ApiError } from "@/lib/api/errors";
import { findSearchResult, getBusinessQueryOptions, type Business } from "@/lib/directory/businesses";
import { runInBackground } from "@/lib/runtime/background";
import { useRuntime } from "@/lib/runtime/context";

function BusinessSkeleton() {
  return (
    <Skeleton>
      <View className="items-center gap-3 px-4">
        <SkeletonBlock className="h-20 w-20 rounded-3xl" />
        <SkeletonBlock className="h-5 w-1/2" />
        <SkeletonBlock className="mb-3 h-3 w-1/3" />
        <SkeletonBlock className="h-[68px] w-full rounded-2xl" />
        <SkeletonBlock className="h-44 w-full rounded-2xl" />
      </View>
    </Skeleton>
  );
}

interface BusinessLoaderProps {
  businessId: string;
  children(business: Business): ReactNode;
}

/** Renders a screen about one business, kept live. A copy that is already on the phone shows at once, also offline. */
export function BusinessLoader({ businessId, children }: BusinessLoaderProps) {
  const navigation = useNavigation();
  const { api, queryClient, directory } = useRuntime();
  const { recentBusinesses } = directory;
  const {
    data: business,
    error,
    refetch,
  } = useQuery({
    ...getBusinessQueryOptions(api, businessId),
    ...useLiveUpdates({ businessIds: [businessId] }),
    initialData: () =>
      findSearchResult({ queryClient }, businessId) ?? recentBusinesses.findBusiness(businessId),
  });
  const isRemoved = error instanceof ApiError && error.code === "business_not_found";

  useEffect(() => {
    if (isRemoved) runInBackground(recentBusinesses.removeBusiness(businessId));
    else if (business) runInBackground(recentBusinesses.addBusiness(business));
  }, [recentBusinesses, businessId, business, isRemoved]);

  if (isRemoved) {
    return (
      <Screen>
        <EmptyState
          icon="domain-disabled"
          tone="muted"
          title="No longer listed"
          message="This business was removed from the directory."
          action={{ label: "Go back", onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (business) return children(business);
  return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <BusinessSkeleton />}</Screen>;
}
