import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import type { WeatherCondition } from "@/lib/today/weather";

const SUN_COLOR = "#FFD60A";
const MOON_COLOR = "#FFF1BF";
const WATER_COLOR = "#5AC8FA";
const CLOUD_PATH = "M14 36a9 9 0 0 1-1-17.9a12 12 0 0 1 22.9 1.5a8.2 8.2 0 0 1-.9 16.4Z";
const RAYS_PATH = "M24 3v5M24 40v5M3 24h5M40 24h5M9 9l3.5 3.5M35.5 35.5L39 39M9 39l3.5-3.5M35.5 12.5L39 9";

function renderStrokes(path: string, color: string) {
  return <Path d={path} stroke={color} strokeWidth={3.2} strokeLinecap="round" fill="none" />;
}

function renderSky(isDay: boolean) {
  if (!isDay) return <Path d="M21 7a17.5 17.5 0 1 0 20 21A14.5 14.5 0 0 1 21 7Z" fill={MOON_COLOR} />;
  return (
    <>
      <Circle cx={24} cy={24} r={10.5} fill={SUN_COLOR} />
      {renderStrokes(RAYS_PATH, SUN_COLOR)}
    </>
  );
}

/** What each condition draws under its cloud. */
const PRECIPITATION: Partial<Record<WeatherCondition, ReactNode>> = {
  fog: renderStrokes("M9 37h30M14 44h20", "#FFFFFF"),
  drizzle: renderStrokes("M17 37l-1 2M25 40l-1 2M33 37l-1 2", WATER_COLOR),
  rain: renderStrokes("M17 36l-3 8M25 36l-3 8M33 36l-3 8", WATER_COLOR),
  snow: renderStrokes("M15 37h.1M24 37h.1M33 37h.1M19.5 44h.1M28.5 44h.1", "#FFFFFF"),
  thunderstorm: <Path d="M25 24l-8 12h6l-2 11l10-14h-6l3-9Z" fill={SUN_COLOR} />,
};

interface WeatherIconProps {
  condition: WeatherCondition;
  isDay: boolean;
  size: number;
}

/** Drawn for a coloured background. The text beside it names the condition. */
export function WeatherIcon({ condition, isDay, size }: WeatherIconProps) {
  const precipitation = PRECIPITATION[condition];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {condition === "clear" && renderSky(isDay)}
      {condition === "partlyCloudy" && (
        <G transform={isDay ? "translate(16 2) scale(0.66)" : "translate(22 -1) scale(0.56)"}>
          {renderSky(isDay)}
        </G>
      )}
      {condition !== "clear" && (
        <Path
          d={CLOUD_PATH}
          fill="#FFFFFF"
          transform={precipitation ? "translate(0 -5)" : "translate(-2 3)"}
        />
      )}
      {precipitation}
    </Svg>
  );
}
