import { useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Path } from "react-native-svg";

import { usePalette } from "@/hooks/use-palette";
import { convertToScreen, panCamera, zoomCamera } from "@/lib/maps/projection";
import { formatRoutePath, projectRoute } from "@/lib/maps/route-path";
import type { MapSurfaceProps } from "@/lib/services/maps";

import { MapPin } from "./map-pin";
import { TileLayer } from "./tile-layer";

/** Turns light tiles dark and keeps their hues. */
const NIGHT_FILTER = "invert(0.88) hue-rotate(180deg) saturate(0.6) brightness(1.15)";

function createMapGesture({
  size,
  tileServer,
  onCameraChange: moveCamera,
}: Required<Pick<MapSurfaceProps, "size" | "tileServer" | "onCameraChange">>) {
  function zoomAround(x: number, y: number, levelCount: number) {
    const offset = { x: x - size.width / 2, y: y - size.height / 2 };
    moveCamera((current) => zoomCamera(current, levelCount, tileServer, offset));
  }

  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        moveCamera((current) => panCamera(current, { x: changeX, y: changeY })),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) => zoomAround(focalX, focalY, Math.log2(scaleChange))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(10)
      .onStart(({ x, y }) => zoomAround(x, y, 1)),
  );
}

/** The app's own map view, for where react-native-maps cannot run. */
export function TileMap({
  size,
  tileServer,
  tileBundle,
  camera,
  onCameraChange,
  pin,
  userPosition,
  route,
}: MapSurfaceProps) {
  const palette = usePalette();
  const isDark = useColorScheme() === "dark";
  const userPoint = userPosition && convertToScreen(userPosition, camera, size);
  const worldPoints = useMemo(() => route && projectRoute(route), [route]);
  const routePath = worldPoints && formatRoutePath(worldPoints, camera, size);

  const content = (
    <View collapsable={false} className="overflow-hidden" style={size}>
      <View className="absolute inset-0" style={isDark && { filter: NIGHT_FILTER }}>
        <TileLayer camera={camera} size={size} tileServer={tileServer} tileBundle={tileBundle} />
      </View>
      <View className="absolute inset-0">
        <Svg {...size}>
          {routePath ? (
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={routePath} stroke={palette.surface} strokeWidth={10} />
              <Path testID="route-line" d={routePath} stroke={palette.primary} strokeWidth={6} />
            </G>
          ) : null}
          {userPoint && (
            <G fill={palette.primary}>
              <Circle cx={userPoint.x} cy={userPoint.y} r={20} opacity={0.16} />
              <Circle cx={userPoint.x} cy={userPoint.y} r={9} stroke={palette.white} strokeWidth={3} />
            </G>
          )}
        </Svg>
      </View>
      {pin && <MapPin point={convertToScreen(pin, camera, size)} />}
    </View>
  );
  if (!onCameraChange) return content;
  return (
    <GestureDetector gesture={createMapGesture({ size, tileServer, onCameraChange })}>
      {content}
    </GestureDetector>
  );
}
