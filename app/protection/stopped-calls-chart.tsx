import { subDays } from "date-fns/subDays";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useStoppedCallCounts } from "@/lib/call-log/statistics";
import { cn } from "@/lib/styles/cn";
import { formatCount } from "@/lib/text/format";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

const weekStartFormat = new Intl.DateTimeFormat(undefined, { month: "numeric", day: "numeric" });

function ChartSkeleton() {
  return (
    <Card className="p-4">
      <Skeleton>
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-5 w-1/2" />
            <SkeletonBlock className="h-3 w-3/4" />
          </View>
        </View>
        <SkeletonBlock className="mt-4 h-[104px] rounded-xl" />
      </Skeleton>
    </Card>
  );
}

/** Calls that were blocked or silenced in each of the last weeks, from the user's own log. */
export function StoppedCallsChart() {
  const { data: counts = [], dataUpdatedAt, isPending, isError } = useStoppedCallCounts();
  const hasStoppedCalls = counts.some((callCount) => callCount > 0);
  const maxCount = Math.max(1, ...counts);

  function renderBar(callCount: number, weekIndex: number) {
    const weekStart = weekStartFormat.format(subDays(dataUpdatedAt, 7 * (weekIndex + 1)));
    return (
      <View
        key={weekIndex}
        accessible
        role="img"
        aria-label={`Week from ${weekStart}: ${formatCount(callCount, "call")}`}
        className="flex-1 items-center justify-end gap-1"
      >
        <Text
          variant="caption"
          color={weekIndex === 0 ? "success" : "muted"}
          className="font-semibold"
          allowFontScaling={false}
        >
          {callCount}
        </Text>
        <View
          className={cn("w-3/4 max-w-7 rounded-md bg-success", weekIndex > 0 && "opacity-30")}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * callCount) / maxCount) }}
        />
        <Text color="muted" className="text-[10px]" numberOfLines={1} allowFontScaling={false}>
          {weekStart}
        </Text>
      </View>
    );
  }

  if (isError) return null;
  if (isPending) return <ChartSkeleton />;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar icon="shield" tone="success" />
        <View className="flex-1">
          <Text variant="title" maxFontSizeMultiplier={1.5}>
            {hasStoppedCalls ? `${formatCount(counts[0] ?? 0, "call")} stopped` : "No calls stopped"}
          </Text>
          <Text variant="detail" color="muted">
            {hasStoppedCalls ? "Blocked or silenced, last 7 days" : "Blocked and silenced calls count here"}
          </Text>
        </View>
      </View>
      {hasStoppedCalls && <View className="flex-row gap-0.5">{counts.map(renderBar).reverse()}</View>}
    </Card>
  );
}
