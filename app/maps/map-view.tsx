import { useEffect, useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { fitCamera, zoomCamera, type Insets } from "@/lib/maps/projection";
import { useRuntime } from "@/lib/runtime/context";
import type { Position } from "@/lib/services/location";
import type { MapCamera, MapSize, MapSurfaceProps } from "@/lib/services/maps";
import { cn } from "@/lib/styles/cn";

import { MapButton } from "./map-button";
import { MapPin } from "./map-pin";
import { TileMap } from "./tile-map";
import { useTileServer } from "./use-tile-server";

const STREET_ZOOM = 17;
/** Offline, the map opens at most this many levels past the bundled tiles. */
const OFFLINE_ENLARGEMENT_LEVELS = 2;
const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

interface MapViewProps extends Pick<MapSurfaceProps, "pin" | "userPosition" | "route"> {
  /** What the map shows, for screen readers. */
  label: string;
  /** The map keeps these positions in view until the user moves it. */
  focus: Position[];
  focusInsets?: Insets;
  maxFocusZoom?: number;
  isInteractive?: boolean;
  /** Extends the map under the rounded corners of the `MapPanel` that follows it. */
  isAbovePanel?: boolean;
  /** Fixes a pin to the middle of the map, and reports the position under it once the user has moved the map. */
  onPickPosition?(position: Position | undefined): void;
  className?: string;
}

export function MapView({
  label,
  focus,
  focusInsets = NO_INSETS,
  maxFocusZoom = STREET_ZOOM,
  isInteractive = false,
  isAbovePanel = false,
  onPickPosition,
  className,
  ...overlays
}: MapViewProps) {
  const { NativeMap, tileBundle } = useRuntime().services.maps;
  const Surface = NativeMap ?? TileMap;
  const tileServer = useTileServer();
  const [size, setSize] = useState<MapSize>();
  const [userCamera, setUserCamera] = useState<MapCamera>();

  const offlineZoom =
    tileServer.isOffline && tileBundle ? tileBundle.maxZoom + OFFLINE_ENLARGEMENT_LEVELS : Infinity;
  const zoomRange = { minZoom: tileServer.minZoom, maxZoom: Math.min(maxFocusZoom, offlineZoom) };
  const focusCamera = size && fitCamera(focus, size, focusInsets, zoomRange);
  const camera = userCamera ?? focusCamera;

  useEffect(() => onPickPosition?.(userCamera?.center), [onPickPosition, userCamera]);

  function changeCamera(getNextCamera: (current: MapCamera) => MapCamera) {
    if (focusCamera) setUserCamera((current) => getNextCamera(current ?? focusCamera));
  }
  const zoomBy = (levelCount: number) =>
    changeCamera((current) => zoomCamera(current, levelCount, tileServer));

  return (
    <View className={cn(!isAbovePanel && "overflow-hidden", className)}>
      <View
        role="img"
        aria-label={label}
        className={cn(
          "absolute inset-x-0 top-0 overflow-hidden bg-muted-tint",
          // A native map has its vendor's logo at the bottom edge, which must stay visible.
          isAbovePanel && !NativeMap ? "-bottom-6" : "bottom-0",
          !isInteractive && "pointer-events-none",
        )}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && camera && (
          <Surface
            size={size}
            tileServer={tileServer}
            tileBundle={tileBundle}
            camera={camera}
            onCameraChange={isInteractive ? changeCamera : undefined}
            {...overlays}
          />
        )}
      </View>
      {size && onPickPosition && <MapPin point={{ x: size.width / 2, y: size.height / 2 }} />}
      {isInteractive && (
        <View className="absolute bottom-8 right-3 gap-2">
          {userCamera && (
            <MapButton
              icon="my-location"
              label="Recenter"
              color="primary"
              onPress={() => setUserCamera(undefined)}
            />
          )}
          <MapButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
          <MapButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
        </View>
      )}
      {tileServer.attribution !== "" && (
        <View className="pointer-events-none absolute bottom-1 right-1.5 rounded-md bg-surface px-1.5">
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {tileServer.attribution}
          </Text>
        </View>
      )}
    </View>
  );
}
