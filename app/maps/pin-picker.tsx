import { useInfiniteQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Overlay } from "@/components/ui/overlay";
import { Text } from "@/components/ui/text";
import { getSearchQueryOptions } from "@/lib/directory/businesses";
import { useRuntime } from "@/lib/runtime/context";
import type { Position } from "@/lib/services/location";

import { MapButton } from "./map-button";
import { MapPanel } from "./map-panel";
import { MapView } from "./map-view";
import { usePosition } from "./use-position";

const REGION_ZOOM = 5;
const WORLD_CENTER: Position = { lat: 0, lon: 0 };

interface PinPickerProps {
  initialPosition: Position | null;
  onPick(position: Position): void;
  onClose(): void;
}

/** Lets the user drag the map under a fixed pin. It is open while it is mounted. */
export function PinPicker({ initialPosition, onPick, onClose }: PinPickerProps) {
  const { api } = useRuntime();
  const insets = useSafeAreaInsets();
  const { position: userPosition } = usePosition();
  const [pickedPosition, setPickedPosition] = useState<Position>();
  const knownPosition = initialPosition ?? userPosition;
  // Without a position, any listing puts the map in the home country.
  const anyListing = useInfiniteQuery({
    ...getSearchQueryOptions(api, { query: "", limit: 1 }),
    enabled: !knownPosition,
  });
  const position = pickedPosition ?? knownPosition;

  return (
    <Overlay label="Place the pin" onBack={onClose}>
      <GestureHandlerRootView>
        <View className="flex-1 bg-surface">
          <MapView
            label="Map with a pin in the middle"
            focus={[knownPosition ?? anyListing.data?.pages[0]?.items[0] ?? WORLD_CENTER]}
            maxFocusZoom={knownPosition ? undefined : REGION_ZOOM}
            userPosition={userPosition}
            isInteractive
            isAbovePanel
            onPickPosition={setPickedPosition}
            className="flex-1"
          />
          <View className="absolute left-3" style={{ top: insets.top + 12 }}>
            <MapButton icon="close" label="Close" onPress={onClose} />
          </View>
          <MapPanel className="gap-1 px-5 pt-4">
            <Text role="heading" variant="title">
              Place the pin
            </Text>
            <Text color="muted">Move the map until the pin is on the entrance.</Text>
            <Button
              label="Use this spot"
              className="mb-4 mt-3"
              isDisabled={!position}
              onPress={() => position && onPick({ lat: position.lat, lon: position.lon })}
            />
          </MapPanel>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}
