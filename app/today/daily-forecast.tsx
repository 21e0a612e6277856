import { LinearGradient } from "expo-linear-gradient";
import type { CountryCode } from "libphonenumber-js";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { joinDetails } from "@/lib/text/format";
import { formatTemperature, getConditionLabel, type listUpcomingDays } from "@/lib/today/weather";

import { WeatherIcon } from "./weather-icon";

const MIN_SHOWN_PRECIPITATION_PERCENT = 20;

interface DailyForecastProps {
  days: ReturnType<typeof listUpcomingDays>;
  region: CountryCode;
}

/** One row a day, with its range of temperatures on a scale that all days share. */
export function DailyForecast({ days, region }: DailyForecastProps) {
  const minC = Math.min(...days.map((day) => day.lowC));
  const maxC = Math.max(...days.map((day) => day.highC));

  return days.map(({ date, label, condition, lowC, highC, precipitationPercent }) => {
    const low = formatTemperature(lowC, region);
    const high = formatTemperature(highC, region);
    const chance =
      (precipitationPercent ?? 0) >= MIN_SHOWN_PRECIPITATION_PERCENT && `${precipitationPercent}%`;
    const description = joinDetails(
      label,
      getConditionLabel(condition, true),
      chance && `${chance} chance of precipitation`,
      `${low} to ${high}`,
    );
    return (
      <View
        key={date}
        accessible
        aria-label={description}
        className="min-h-11 flex-row items-center gap-2 px-4"
      >
        <Text color="white" className="w-12 font-medium" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <View className="w-10 items-center">
          <WeatherIcon condition={condition} isDay size={26} />
          {chance && (
            <Text variant="caption" color="white" className="-mt-0.5" maxFontSizeMultiplier={1.1}>
              {chance}
            </Text>
          )}
        </View>
        <Text color="white" className="w-9 text-right" maxFontSizeMultiplier={1.2}>
          {low}
        </Text>
        <View className="h-1.5 flex-1 flex-row rounded-full bg-black/20">
          <View style={{ flex: lowC - minC }} />
          <LinearGradient
            colors={["#8FE3F5", "#FFD60A"]}
            end={{ x: 1, y: 0 }}
            start={{ x: 0, y: 0 }}
            style={{ flex: highC - lowC, minWidth: 6, borderRadius: 3 }}
          />
          <View style={{ flex: maxC - highC }} />
        </View>
        <Text color="white" className="w-9 text-right font-semibold" maxFontSizeMultiplier={1.2}>
          {high}
        </Text>
      </View>
    );
  });
}
