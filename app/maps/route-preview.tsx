import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useDialer } from "@/hooks/use-dialer";
import { getErrorMessage } from "@/lib/api/error-message";
import { describeBusiness, type Business } from "@/lib/directory/businesses";
import {
  formatTravelTime,
  ROUTE_ERROR_MESSAGES,
  suggestTravelMode,
  TRAVEL_MODES,
  type Route,
  type TravelMode,
} from "@/lib/maps/route";
import { useRuntime } from "@/lib/runtime/context";
import { joinDetails } from "@/lib/text/format";

import { DirectionsNotice } from "./directions-notice";
import { MapButton } from "./map-button";
import { MapPanel } from "./map-panel";
import { MapView } from "./map-view";
import { RouteStepRow } from "./route-step-row";
import { useFormatDistance } from "./use-format-distance";
import { usePosition } from "./use-position";
import { useRoutes } from "./use-routes";

/** Clears the Back button, the pin's height, the zoom buttons and the map's credit. */
const ROUTE_INSETS = { top: 72, right: 84, bottom: 64, left: 80 };

interface RoutePreviewProps {
  business: Business;
  onStart(route: Route, mode: TravelMode): void;
}

export function RoutePreview({ business, onStart }: RoutePreviewProps) {
  const navigation = useNavigation();
  const { maps, device } = useRuntime().services;
  const formatDistance = useFormatDistance();
  const placeCall = useDialer();
  const runAction = useAction();
  const { position, isLocating, permission, refreshPosition } = usePosition();
  const routes = useRoutes(position, business);
  const [chosenMode, setChosenMode] = useState<TravelMode>();
  const mode = chosenMode ?? suggestTravelMode(position, business);
  const { data: route, error, refetch } = routes[mode];

  const isUnavailable = !route && !isLocating && (!position || error !== null);

  const openMapsApp = () => runAction(device.openUrl(maps.buildDirectionsUrl(business, mode)));

  function describeMode(candidate: TravelMode): string {
    const { data } = routes[candidate];
    const { label } = TRAVEL_MODES[candidate];
    if (!data) return label;
    return joinDetails(
      `${label} ${formatTravelTime(data.durationS)}`,
      candidate === mode && formatDistance(data.distanceM),
    );
  }

  function renderRouteStatus() {
    if (!isUnavailable) return <ListSkeleton rowCount={2} />;
    if (!permission.isGranted) {
      const action = { label: "Allow location", onPress: permission.requestPermission };
      return <DirectionsNotice reason="Ringwell needs your location to find a route." action={action} />;
    }
    if (!position) {
      const action = { label: "Try again", onPress: refreshPosition };
      return (
        <DirectionsNotice
          reason="Your phone can’t find its location. Check that location is on."
          action={action}
        />
      );
    }

    const action = { label: "Try again", onPress: () => void refetch() };
    return <DirectionsNotice reason={getErrorMessage(error, ROUTE_ERROR_MESSAGES)} action={action} />;
  }

  const modeChips = position && (
    <ChipRow>
      {(["walking", "driving"] as const).map((candidate) => (
        <Chip
          key={candidate}
          icon={TRAVEL_MODES[candidate].icon}
          label={describeMode(candidate)}
          isSelected={candidate === mode}
          onPress={() => setChosenMode(candidate)}
        />
      ))}
    </ChipRow>
  );

  return (
    <View className="flex-1 bg-surface">
      <MapView
        label={route ? `Map of the route to ${business.name}` : `Map showing ${business.name}`}
        focus={route ? [...route.points, route.origin, business] : [business]}
        focusInsets={route ? ROUTE_INSETS : undefined}
        pin={business}
        userPosition={position}
        route={route?.points}
        isInteractive
        isAbovePanel
        className="flex-1"
      />
      <View className="absolute left-3 top-3">
        <MapButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      </View>
      <MapPanel className={isUnavailable ? "max-h-[60%]" : "h-[46%] min-h-[290px]"}>
        <View className="flex-row items-center pb-1.5 pl-5 pr-2 pt-4">
          <View className="flex-1">
            <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {business.name}
            </Text>
            <Text variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {describeBusiness(business)}
            </Text>
          </View>
          {route && (
            <IconButton icon="open-in-new" label="Open in maps app" color="primary" onPress={openMapsApp} />
          )}
        </View>
        {route ? (
          <FlashList
            data={route.steps}
            renderItem={({ item }) => <RouteStepRow step={item} />}
            ListHeaderComponent={modeChips}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        ) : (
          <ScrollView>
            {modeChips}
            {renderRouteStatus()}
          </ScrollView>
        )}
        <View className="flex-row gap-2 px-4 py-3">
          {route ? (
            <Button label="Start" icon="navigation" className="flex-1" onPress={() => onStart(route, mode)} />
          ) : (
            <Button
              label="Maps"
              accessibilityLabel="Open in maps app"
              icon="open-in-new"
              className="flex-1 px-2"
              onPress={openMapsApp}
            />
          )}
          <Button
            label="Call"
            icon="call"
            variant="tinted"
            className="flex-1"
            onPress={() => placeCall(business.number)}
          />
        </View>
      </MapPanel>
    </View>
  );
}
