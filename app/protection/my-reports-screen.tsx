import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";

import type { RouteProps } from "@/app/navigation/area";
import { Banner } from "@/components/ui/banner";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useUser } from "@/hooks/use-user";
import { useMyReports } from "@/lib/reports/queries";

import { ReportRow } from "./report-row";

export function MyReportsScreen({ navigation }: RouteProps<"MyReports">) {
  const user = useUser();
  const { query, myReports } = useMyReports();
  const refresh = useMutation({ mutationFn: () => query.refetch() });

  function renderBanner() {
    if (!user) {
      const action = { label: "Sign in", onPress: () => navigation.navigate("SignIn") };
      return (
        <Banner
          icon="info"
          tone="primary"
          className="mb-1"
          message="Only you see these reports."
          action={action}
        />
      );
    }
    if (!query.isError) return null;
    const action = { label: "Try again", onPress: () => refresh.mutate() };
    return (
      <Banner icon="cloud-off" className="mb-1" message="This list may be out of date." action={action} />
    );
  }

  function renderContent() {
    if (query.isLoading) return <ListSkeleton />;
    if (myReports.length > 0) {
      return (
        <FlashList
          data={myReports}
          keyExtractor={(report) => report.number}
          renderItem={({ item }) => <ReportRow report={item} />}
          ListHeaderComponent={renderBanner()}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          refreshing={refresh.isPending}
          onRefresh={user ? () => refresh.mutate() : undefined}
        />
      );
    }
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <EmptyState
        icon="flag"
        title="No reports yet"
        message="When you report a spam caller, you help warn the next person they call."
        action={{ label: "Open Recents", onPress: () => navigation.popTo("Tabs", { screen: "Recents" }) }}
      />
    );
  }

  return <Screen title="My reports">{renderContent()}</Screen>;
}
