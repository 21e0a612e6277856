import type { UseQueryResult } from "@tanstack/react-query";
import { View } from "react-native";

import { SignedOutState } from "@/components/signed-out-state";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useUser } from "@/hooks/use-user";

/** Replaces the user's own collection while it has no theme. */
export function NoOwnThemes({ sync, onCreate }: { sync: UseQueryResult; onCreate(): void }) {
  const user = useUser();
  if (!user)
    return (
      <SignedOutState
        icon="palette"
        message="Make themes from your own photos, and keep them on every phone."
      />
    );
  if (sync.isError) return <ErrorState error={sync.error} onRetry={sync.refetch} />;
  if (sync.isPending) {
    return (
      <Skeleton>
        <View className="flex-row gap-3 px-4 pt-3">
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} className="aspect-[9/16] flex-1 rounded-2xl" />
          ))}
        </View>
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon="add-photo-alternate"
      title="Make it yours"
      message="Turn a favorite photo into your call screen."
      action={{ label: "Create a theme", onPress: onCreate }}
    />
  );
}
