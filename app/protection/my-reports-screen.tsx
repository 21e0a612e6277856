import { FlashList } from "@shopify/flash-list";

import type { RouteProps } from "@/app/navigation/area";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { useConfirm } from "@/components/ui/dialog";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/hooks/use-user";
import { formatNumber } from "@/lib/numbers/phone-number";
import { useMyReports } from "@/lib/reports/queries";
import type { ListedReport, ReportStatus } from "@/lib/reports/report-list";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";
import { formatDay, joinDetails } from "@/lib/text/format";

const STATUS_LABELS: Record<ReportStatus, string> = {
  waiting: "Waiting to send",
  onPhoneOnly: "On this phone",
  active: "Shared",
  disputed: "Under review",
  removed: "Removed by a moderator",
};

function ReportRow({ report, onOpen }: { report: ListedReport; onOpen(): void }) {
  const { reports, services } = useRuntime();
  const confirm = useConfirm();
  const runAction = useAction();
  const { label, icon, tone } = SPAM_CATEGORY_DETAILS[report.category];
  const title = formatNumber(report.number, services.config.homeRegion);

  async function confirmWithdrawal() {
    const message = `It will no longer count towards the spam score of ${title}.`;
    if (
      await confirm({
        title: "Withdraw this report?",
        message,
        confirmLabel: "Withdraw",
        isDestructive: true,
      })
    ) {
      runAction(reports.withdrawReport(report.number), { message: "Report withdrawn" });
    }
  }

  return (
    <ListRow
      leading={<Avatar icon={icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(label, STATUS_LABELS[report.status])}
      meta={formatDay(report.createdAt)}
      onPress={onOpen}
      action={
        <IconButton
          icon="undo"
          color="muted"
          label={`Withdraw report on ${title}`}
          isDisabled={report.status === "removed"}
          onPress={confirmWithdrawal}
        />
      }
    />
  );
}

export function MyReportsScreen({ navigation }: RouteProps<"MyReports">) {
  const user = useUser();
  const { query, myReports } = useMyReports();

  function renderContent() {
    if (query.isLoading) return <ListSkeleton />;
    if (myReports.length === 0 && query.isError)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (myReports.length === 0) {
      const action = {
        label: "Open Recents",
        onPress: () => navigation.popTo("Tabs", { screen: "Recents" }),
      };
      return (
        <EmptyState
          icon="flag"
          title="No reports yet"
          message="Report a spam call, and the next person it calls gets a warning."
          action={action}
        />
      );
    }
    return (
      <>
        {!user && (
          <Banner
            icon="info"
            tone="primary"
            message="These reports warn only you."
            action={{ label: "Sign in to share", onPress: () => navigation.navigate("SignIn") }}
          />
        )}
        {query.isError && (
          <Banner
            icon="cloud-off"
            message="Showing what is on this phone."
            action={{ label: "Try again", onPress: () => query.refetch() }}
          />
        )}
        <FlashList
          data={myReports}
          keyExtractor={(report) => report.number}
          renderItem={({ item }) => (
            <ReportRow
              report={item}
              onOpen={() => navigation.navigate("NumberDetail", { dialString: item.number })}
            />
          )}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          refreshing={false}
          onRefresh={user ? query.refetch : undefined}
        />
      </>
    );
  }

  return <Screen title="My reports">{renderContent()}</Screen>;
}
