import type { UseQueryResult } from "@tanstack/react-query";
import { View } from "react-native";

import { ScoreRing } from "@/components/score-ring";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/tokens";
import { useAction } from "@/hooks/use-action";
import { useIsNarrowScreen } from "@/hooks/use-is-narrow-screen";
import { useUser } from "@/hooks/use-user";
import type { Reputation } from "@/lib/api/types";
import type { Caller } from "@/lib/callers/caller";
import type { KnownReputation } from "@/lib/calls/call";
import { getDisputeConfirmation } from "@/lib/reports/confirmations";
import { SPAM_CATEGORY_DETAILS } from "@/lib/reputation/categories";
import { useRuntime } from "@/lib/runtime/context";
import { cn } from "@/lib/styles/cn";
import { formatCount } from "@/lib/text/format";

import { CategoryBars } from "./category-bars";

function NotSpamButton({ number, className }: { number: string; className: string }) {
  const { reports } = useRuntime();
  const user = useUser();
  const runAction = useAction();
  return (
    <Button
      label="Not spam?"
      variant="plain"
      isCompact
      className={className}
      onPress={() =>
        runAction(reports.markNotSpam(number), { message: getDisputeConfirmation(user !== null) })
      }
    />
  );
}

function CardSkeleton() {
  return (
    <Card className="mt-3">
      <Skeleton>
        <View className="flex-row items-center gap-4 p-4">
          <SkeletonBlock className="h-16 w-16" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2" />
            <SkeletonBlock className="h-3 w-2/3" />
          </View>
        </View>
      </Skeleton>
    </Card>
  );
}

function getVerdict({ spam, isTrusted }: Caller, reportCount: number): { title: string; tone: Tone } {
  if (spam) {
    const { warning, tone } = SPAM_CATEGORY_DETAILS[spam.category];
    return { title: warning, tone };
  }
  if (reportCount === 0) return { title: "No spam reports", tone: "success" };
  return { title: isTrusted ? "You trust this number" : "Below your warning level", tone: "muted" };
}

function describeReports({ spam }: Caller, reportCount: number): string {
  if (reportCount > 0) return `${formatCount(reportCount, "report")} in 90 days`;
  return spam?.isOwnReport ? "You reported it" : "In the last 90 days";
}

interface ReputationCardProps {
  caller: Caller;
  number: string;
  lookup: UseQueryResult<Reputation>;
  /** The lookup's answer, or else the last one that this phone stored. */
  reputation: KnownReputation | null;
}

export function ReputationCard({ caller, number, lookup, reputation }: ReputationCardProps) {
  const { spam } = caller;
  const isNarrow = useIsNarrowScreen();
  const retryButton = (
    <Button
      label="Try again"
      variant="plain"
      isCompact
      isLoading={lookup.isFetching}
      onPress={() => lookup.refetch()}
    />
  );

  if (!reputation && !spam) {
    if (!lookup.isEnabled) return null;
    if (!lookup.isError) return <CardSkeleton />;
    return (
      <Card className="mt-3">
        <CardRow
          icon="cloud-off"
          tone="muted"
          title="Can’t check reports"
          subtitle="No connection to Ringwell"
          trailing={!isNarrow && retryButton}
        />
        {isNarrow && <View className="pb-2">{retryButton}</View>}
      </Card>
    );
  }

  const { score = 0, reportCount = 0 } = reputation ?? {};
  const { title, tone } = getVerdict(caller, reportCount);

  return (
    <Card className="mt-3 gap-2 p-4">
      <View className={cn("flex-row items-center gap-4", reportCount > 0 && "pb-1")}>
        <ScoreRing score={score} tone={tone} />
        <View className="flex-1">
          <Text variant="label" color={tone === "muted" ? "foreground" : tone} className="font-bold">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {describeReports(caller, reportCount)}
          </Text>
        </View>
        {spam && !isNarrow && <NotSpamButton number={number} className="-mr-2 px-2" />}
      </View>
      {lookup.data && <CategoryBars reputation={lookup.data} tone={tone} />}
      {spam && isNarrow && <NotSpamButton number={number} className="-mb-2" />}
      {lookup.isError && (
        <View className="flex-row items-center">
          <Text variant="detail" color="muted" className="flex-1">
            Last saved on this phone
          </Text>
          {retryButton}
        </View>
      )}
    </Card>
  );
}
