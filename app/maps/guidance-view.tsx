import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { FILL_CLASSES } from "@/components/ui/tone-classes";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/tokens";
import { useBackHandler } from "@/hooks/use-back-handler";
import { useNow } from "@/hooks/use-now";
import type { Business } from "@/lib/directory/businesses";
import { formatTravelTime, MANEUVER_ICONS, type Route, type TravelMode } from "@/lib/maps/route";
import { cn } from "@/lib/styles/cn";
import { formatTime, joinDetails } from "@/lib/text/format";

import { MapPanel } from "./map-panel";
import { MapView } from "./map-view";
import { useFormatDistance } from "./use-format-distance";
import { useGuidance } from "./use-guidance";

const CLOCK_INTERVAL_MS = 15_000;
const FOLLOW_ZOOMS = { walking: 17, driving: 16 };
const INSTRUCTION_INSETS = { top: 100, right: 0, bottom: 0, left: 0 };

interface Instruction {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
}

function InstructionCard({ icon, tone, title, text }: Instruction) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View
      accessible
      className={cn(
        "absolute inset-x-3 top-3 flex-row items-center gap-4 rounded-3xl px-5 py-4 shadow-md",
        FILL_CLASSES[tone],
      )}
    >
      <Icon name={icon} size={44} color="on-fill" />
      <View className="flex-1">
        <Text variant="headline" color="on-fill" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="label" color="on-fill" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      </View>
    </View>
  );
}

interface GuidanceViewProps {
  business: Business;
  route: Route;
  mode: TravelMode;
  onEnd(): void;
  onArrive(): void;
}

export function GuidanceView({ business, route, mode, onEnd, onArrive }: GuidanceViewProps) {
  const formatDistance = useFormatDistance();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { position, progress, hasRerouteFailed, hasLostPosition } = useGuidance(route, business, mode);
  const { nextStep, hasArrived, remainingDistanceM, remainingDurationS } = progress;
  useBackHandler(true, onEnd);

  function getInstruction(): Instruction {
    if (hasArrived || !nextStep)
      return { icon: "place", tone: "success", title: "You’ve arrived", text: business.name };
    if (hasLostPosition) {
      return {
        icon: "location-off",
        tone: "warning",
        title: "No location",
        text: "Turn location on, then start again",
      };
    }
    if (progress.isOffRoute) {
      const text = hasRerouteFailed
        ? "Can’t get a new route. Head back to the blue line"
        : "Finding a new route…";
      return { icon: "alt-route", tone: "warning", title: "Off route", text };
    }
    const title = formatDistance(progress.distanceToNextStepM);
    return { icon: MANEUVER_ICONS[nextStep.maneuver], tone: "primary", title, text: nextStep.instruction };
  }

  return (
    <View className="flex-1 bg-surface">
      <MapView
        label={`Map following you to ${business.name}`}
        focus={[position]}
        focusInsets={INSTRUCTION_INSETS}
        maxFocusZoom={FOLLOW_ZOOMS[mode]}
        pin={business}
        userPosition={position}
        route={hasArrived ? undefined : progress.remainingPoints}
        isInteractive
        isAbovePanel
        className="flex-1"
      />
      <InstructionCard {...getInstruction()} />
      <MapPanel>
        <View className="flex-row items-center gap-3 py-4 pl-5 pr-4">
          {hasArrived ? (
            <Button label="Done" className="flex-1" onPress={onArrive} />
          ) : (
            <>
              <View accessible className="flex-1">
                <Text variant="title" color="success">
                  {formatTravelTime(remainingDurationS)}
                </Text>
                <Text color="muted">
                  {joinDetails(
                    formatDistance(remainingDistanceM),
                    formatTime(now + remainingDurationS * 1_000),
                  )}
                </Text>
              </View>
              <Button label="End" variant="tinted" tone="danger" className="px-8" onPress={onEnd} />
            </>
          )}
        </View>
      </MapPanel>
    </View>
  );
}
