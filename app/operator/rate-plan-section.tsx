import type { UseQueryResult } from "@tanstack/react-query";
import { parseISO } from "date-fns/parseISO";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { CardSection } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { FILL_CLASSES } from "@/components/ui/tone-classes";
import { ConnectionError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { formatPrice, formatUsage, measureUsage } from "@/lib/operator/plan-text";
import { formatDay, formatDayAndTime } from "@/lib/text/format";

import { RetryRow } from "./retry-row";

interface UsageMeterProps {
  title: string;
  unit: string;
  allowance: Schemas["PlanAllowance"];
}

function UsageMeter({ title, unit, allowance }: UsageMeterProps) {
  const usage = measureUsage(allowance);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text className="font-medium">{title}</Text>
        {!usage && <Badge label="Unlimited" tone="success" />}
        {usage?.isNearLimit && (
          <Badge label={usage.fraction < 1 ? "Running low" : "Used up"} tone="warning" />
        )}
        <Text variant="detail" color="muted" className="grow text-right">
          {formatUsage(allowance, unit)}
        </Text>
      </View>
      {usage && (
        <View aria-hidden className="h-2 overflow-hidden rounded-full bg-muted-tint">
          <View
            className={`h-2 rounded-full ${FILL_CLASSES[usage.isNearLimit ? "warning" : "primary"]}`}
            style={{ width: `${usage.fraction * 100}%` }}
          />
        </View>
      )}
    </View>
  );
}

function PlanSkeleton() {
  return (
    <Skeleton>
      <View className="gap-5 p-4">
        <SkeletonBlock className="h-6 w-1/2" />
        <SkeletonBlock className="h-3 w-1/3" />
        {["calls", "texts", "data"].map((name) => (
          <SkeletonBlock key={name} className="h-4 w-full" />
        ))}
      </View>
    </Skeleton>
  );
}

export function RatePlanSection({ query }: { query: UseQueryResult<Schemas["RatePlan"]> }) {
  const plan = query.data;
  if (!plan) {
    return (
      <CardSection title="Your plan">
        {query.isError ? (
          <RetryRow
            icon="cloud-off"
            title="Your plan didn’t load"
            subtitle={
              query.error instanceof ConnectionError
                ? "Check your connection"
                : "Your operator isn’t answering"
            }
            onRetry={query.refetch}
          />
        ) : (
          <PlanSkeleton />
        )}
      </CardSection>
    );
  }

  return (
    <CardSection
      title="Your plan"
      footer={query.isError ? `Last updated ${formatDayAndTime(query.dataUpdatedAt)}` : undefined}
    >
      <View className="gap-0.5 bg-primary px-4 py-5">
        <Text variant="title" color="on-fill">
          {plan.name}
        </Text>
        <Text color="on-fill">
          {formatPrice(plan.monthlyPrice)} a month · Renews {formatDay(parseISO(plan.renewsOn))}
        </Text>
      </View>
      <View className="gap-4 p-4">
        <UsageMeter title="Calls" unit="min" allowance={plan.callMinutes} />
        <UsageMeter title="Texts" unit="texts" allowance={plan.textMessages} />
        <UsageMeter title="Data" unit="GB" allowance={plan.dataGigabytes} />
      </View>
    </CardSection>
  );
}
