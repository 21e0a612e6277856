import { isToday } from "date-fns/isToday";
import { useState } from "react";
import { RefreshControl, View } from "react-native";
import { useStore } from "zustand";

import { TabScreen } from "@/components/tab-screen";
import { Banner } from "@/components/ui/banner";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useNow } from "@/hooks/use-now";
import { ConnectionError } from "@/lib/api/errors";
import { useRuntime } from "@/lib/runtime/context";
import { formatDayAndTime, formatTime } from "@/lib/text/format";
import { findCard } from "@/lib/today/cards";

import { HeadlinesSection } from "./headlines-section";
import { MusicSection } from "./music-section";
import { RemindersSection } from "./reminders-section";
import { useTodayRefresh } from "./use-today-refresh";
import { WeatherSection, WeatherSkeletonBlock } from "./weather-section";

const CLOCK_INTERVAL_MS = 60_000;

function TodaySkeleton() {
  return (
    <Skeleton>
      <WeatherSkeletonBlock />
      <View className="flex-row gap-3 overflow-hidden px-4 pb-6 pt-11">
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} className="h-[116px] w-[136px] rounded-2xl" />
        ))}
      </View>
      <SkeletonBlock className="mx-4 mt-6 h-48 rounded-2xl" />
    </Skeleton>
  );
}

function formatUpdateTime(updatedAt: number): string {
  return `Last updated ${isToday(updatedAt) ? formatTime(updatedAt) : formatDayAndTime(updatedAt)}`;
}

export function TodayScreen() {
  const { cards, hasWeatherSource, updatedAt } = useStore(useRuntime().today.cards.store);
  const { refresh, isOffline } = useTodayRefresh();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [isPulling, setIsPulling] = useState(false);
  const tracks = findCard(cards, "music")?.payload;
  const headlines = findCard(cards, "news")?.payload;
  const hasFailed = isOffline || refresh.isError;
  const retry = () => void refresh.refetch();

  function handlePull() {
    setIsPulling(true);
    void refresh.refetch().finally(() => setIsPulling(false));
  }

  function renderContent() {
    if (updatedAt === null && !hasFailed) return <TodaySkeleton />;
    if (updatedAt === null) {
      return (
        <>
          <RemindersSection now={now} />
          <ErrorState
            error={refresh.error ?? new ConnectionError("The phone has no network")}
            onRetry={retry}
          />
        </>
      );
    }
    return (
      <>
        <WeatherSection now={now} isLoading={refresh.isFetching} onRetry={retry} />
        <RemindersSection now={now} />
        {tracks && <MusicSection tracks={tracks} />}
        {headlines && <HeadlinesSection headlines={headlines} now={now} />}
        {cards.length === 0 && !hasWeatherSource && (
          <EmptyState
            icon="wb-sunny"
            title="Nothing new today"
            message="Weather, music and headlines appear here when your carrier offers them."
            action={{ label: "Check again", onPress: retry }}
          />
        )}
      </>
    );
  }

  return (
    <TabScreen title="Today">
      {hasFailed && updatedAt !== null && (
        <Banner
          icon="cloud-off"
          className="mb-3"
          message={`${isOffline ? "You’re offline" : "Can’t refresh"}. ${formatUpdateTime(updatedAt)}`}
          action={isOffline ? undefined : { label: "Try again", onPress: retry }}
        />
      )}
      <ScreenScrollView refreshControl={<RefreshControl refreshing={isPulling} onRefresh={handlePull} />}>
        {renderContent()}
      </ScreenScrollView>
    </TabScreen>
  );
}
