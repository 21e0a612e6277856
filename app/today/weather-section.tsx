import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardRow } from "@/components/ui/card-row";
import { IconButton } from "@/components/ui/icon-button";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { usePermission } from "@/hooks/use-permission";
import { useRuntime } from "@/lib/runtime/context";
import { findCard } from "@/lib/today/cards";

import { WeatherCard } from "./weather-card";
import { WeatherIcon } from "./weather-icon";

export function WeatherSkeletonBlock() {
  return <SkeletonBlock className="mx-4 h-[260px] rounded-2xl" />;
}

function LocationRequestCard() {
  const { status, requestPermission } = usePermission("location");
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-4">
        <View className="h-16 w-16 items-center justify-center rounded-2xl bg-[#1B6CE8]">
          <WeatherIcon condition="partlyCloudy" isDay size={46} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="label" className="font-semibold">
            See your local weather
          </Text>
          <Text variant="detail" color="muted">
            Only your approximate area is used, never your exact position.
          </Text>
        </View>
      </View>
      <Button
        label={status === "blocked" ? "Open system settings" : "Allow location"}
        icon="near-me"
        variant="tinted"
        onPress={requestPermission}
      />
    </Card>
  );
}

interface WeatherSectionProps {
  now: number;
  isLoading: boolean;
  onRetry(): void;
}

export function WeatherSection({ now, isLoading, onRetry }: WeatherSectionProps) {
  const { cards, hasWeatherSource } = useStore(useRuntime().today.cards.store);
  const { isGranted } = usePermission("location");
  const card = findCard(cards, "weather");

  if (!hasWeatherSource) return null;
  if (!isGranted) return <LocationRequestCard />;
  if (card) return <WeatherCard forecast={card.payload} fetchedAt={Date.parse(card.fetchedAt)} now={now} />;
  if (isLoading) {
    return (
      <Skeleton>
        <WeatherSkeletonBlock />
      </Skeleton>
    );
  }
  return (
    <Card>
      <CardRow
        icon="cloud-off"
        tone="muted"
        title="No weather right now"
        subtitle="Check that location is on."
        trailing={
          <IconButton icon="refresh" color="primary" label="Try again" className="-mr-2" onPress={onRetry} />
        }
      />
    </Card>
  );
}
