import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useRuntime } from "@/lib/runtime/context";
import { formatDayAndTime, joinDetails } from "@/lib/text/format";
import {
  formatTemperature,
  formatWindSpeed,
  getConditionLabel,
  listUpcomingDays,
  listUpcomingHours,
  type Forecast,
} from "@/lib/today/weather";

import { DailyForecast } from "./daily-forecast";
import { WeatherIcon } from "./weather-icon";

const MAX_CURRENT_AGE_MS = 3_600_000;

/** White text reaches 4.5:1 on every colour. */
const SKY_COLORS = {
  sunny: ["#0046D5", "#1B6CE8"],
  overcast: ["#34486B", "#587096"],
  night: ["#0F1747", "#33399A"],
} as const;

function getSkyColors({ condition, isDay }: Forecast["current"]) {
  if (!isDay) return SKY_COLORS.night;
  return condition === "clear" || condition === "partlyCloudy" ? SKY_COLORS.sunny : SKY_COLORS.overcast;
}

interface WeatherCardProps {
  forecast: Forecast;
  fetchedAt: number;
  now: number;
}

export function WeatherCard({ forecast, fetchedAt, now }: WeatherCardProps) {
  const region = useRuntime().services.config.homeRegion;
  const [isExpanded, setIsExpanded] = useState(false);
  const { current } = forecast;
  const isOutdated = now - fetchedAt > MAX_CURRENT_AGE_MS;
  const hours = listUpcomingHours(forecast, now).map((hour, index) =>
    index === 0 && !isOutdated ? { ...hour, ...current } : hour,
  );
  const days = listUpcomingDays(forecast, now);
  const today = days.find((day) => day.isToday);
  const formatDegrees = (temperatureC: number) => formatTemperature(temperatureC, region);

  const details = joinDetails(
    current.apparentTemperatureC !== null && `Feels like ${formatDegrees(current.apparentTemperatureC)}`,
    current.windSpeedKmh !== null && `Wind ${formatWindSpeed(current.windSpeedKmh, region)}`,
    current.humidityPercent !== null && `Humidity ${current.humidityPercent}%`,
  );

  return (
    <View className="mx-4 overflow-hidden rounded-2xl">
      <LinearGradient
        colors={getSkyColors(current)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View accessible className="px-4 pt-3">
        <View className="flex-row items-center justify-between">
          <Text color="white" className="text-[60px] font-light leading-[68px]" maxFontSizeMultiplier={1.2}>
            {formatDegrees(current.temperatureC)}
          </Text>
          <WeatherIcon condition={current.condition} isDay={current.isDay} size={64} />
        </View>
        <Text color="white" className="font-medium">
          {joinDetails(
            getConditionLabel(current.condition, current.isDay),
            today && `High\u00A0${formatDegrees(today.highC)}`,
            today && `Low\u00A0${formatDegrees(today.lowC)}`,
          )}
        </Text>
        <Text variant="detail" color="white">
          {isOutdated ? `Measured: ${formatDayAndTime(fetchedAt)}` : details}
        </Text>
      </View>

      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-1 py-3">
        {hours.map(({ startsAt, label, condition, isDay, temperatureC }) => (
          <View
            key={startsAt}
            accessible
            aria-label={joinDetails(label, getConditionLabel(condition, isDay), formatDegrees(temperatureC))}
            className="min-w-[54px] items-center gap-1 px-2"
          >
            <Text variant="caption" color="white" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
            <WeatherIcon condition={condition} isDay={isDay} size={26} />
            <Text variant="detail" color="white" className="font-semibold" maxFontSizeMultiplier={1.5}>
              {formatDegrees(temperatureC)}
            </Text>
          </View>
        ))}
      </ScrollView>

      {days.length > 0 && (
        <View className="bg-black/15">
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="min-h-12 flex-row items-center justify-between px-4 active:opacity-70"
          >
            <Text variant="detail" color="white" className="font-semibold">
              {days.length}-day forecast
            </Text>
            <Icon name={isExpanded ? "expand-less" : "expand-more"} color="white" />
          </Pressable>
          {isExpanded && (
            <>
              <DailyForecast days={days} region={region} />
              <Text variant="caption" color="white" className="px-4 pb-3 pt-2">
                Weather data by Open-Meteo.com
              </Text>
            </>
          )}
        </View>
      )}
    </View>
  );
}
