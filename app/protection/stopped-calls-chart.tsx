import { subDays } from "date-fns/subDays";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useStoppedCallCounts } from "@/lib/call-log/statistics";
import { cn } from "@/lib/styles/cn";
import { formatCount } from "@/lib/text/format";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

const weekStartFormat = new Intl.DateTimeFormat(undefined, { month: "numeric", day: "numeric" });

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
          className={cn("w-full max-w-7 rounded-md", weekIndex === 0 ? "bg-success" : "bg-muted-tint")}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * callCount) / maxCount) }}
        />
        <Text color="muted" className="text-[10px]" numberOfLines={1} allowFontScaling={false}>
          {weekStart}
        </Text>
      </View>
    );
  }

  if (isError) return null;
  if (isPending)
    return (
      <Card>
        <ListSkeleton rowCount={1} />
      </Card>
    );
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar icon="shield" tone="success" />
        <View className="flex-1">
          <Text variant="title" maxFontSizeMultiplier={1.5}>
            {hasStoppedCalls ? `${formatCount(counts[0] ?? 0, "call")} stopped` : "No calls stopped"}
          </Text>
          <Text variant="detail" color="muted">
            {hasStoppedCalls
              ? "Blocked or silenced in the last 7 days"
              : "Blocked and silenced calls are counted here by week"}
          </Text>
        </View>
      </View>
      {hasStoppedCalls && <View className="flex-row gap-0.5">{counts.map(renderBar).reverse()}</View>}
    </Card>
  );
}
