import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ErrorState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api/error-message";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  /** Defaults to rows. */
  skeleton?: ReactElement;
  header?: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
  onRefresh?(): void;
}

/** A remote list with its loading, error and empty states, pull to refresh and endless scrolling. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
  footer,
  onRefresh,
}: PagedListProps<Item>) {
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, refetch, fetchNextPage } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    onRefresh?.();
    await refetch();
    setIsRefreshing(false);
  }

  const items = data?.pages.flatMap((page) => page.items) ?? [];
  if (items.length === 0) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return data ? emptyState : (skeleton ?? <ListSkeleton />);
  }

  const retryAction = {
    label: "Try again",
    onPress: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
  return (
    <>
      {error && (
        <Banner icon="cloud-off" message={getErrorMessage(error)} action={retryAction} className="mt-1.5" />
      )}
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListFooterComponent={
          hasNextPage && !error ? <ListSkeleton rowCount={1} /> : <View className="pb-6">{footer}</View>
        }
        onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage()}
        onEndReachedThreshold={1}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
