import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, UrlTile, type Region } from "react-native-maps";

import { FIXED_COLORS, PALETTES } from "@/constants/tokens";
import { convertToCamera, convertToRegion, zoomCamera } from "@/lib/maps/projection";
import type { Position } from "@/lib/services/location";
import type { MapCamera, MapSurfaceProps } from "@/lib/services/maps";

import { seedTileCache, tileCacheDirectory } from "./tile-cache";

const CAMERA_ANIMATION_MS = 400;
/** On iOS the library also caches the body of an error response, so a tile is requested again sooner. */
const TILE_MAX_AGE_SEC = { android: 30 * 86_400, ios: 3_600 };

function convertToCoordinate({ lat, lon }: Position) {
  return { latitude: lat, longitude: lon };
}

/** react-native-maps with the vendor's base map off, showing only the operator's tiles. */
export function NativeMap({
  size,
  tileServer,
  tileBundle,
  camera,
  onCameraChange,
  pin,
  userPosition,
  route,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const hasShownCameraRef = useRef(false);
  const isMovedByUserRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const { isLoading: isSeedingCache } = useQuery({
    queryKey: ["tile-cache"],
    queryFn: tileBundle ? () => seedTileCache(tileBundle).then(() => null) : skipToken,
    staleTime: Infinity,
  });
  const isAndroid = Platform.OS === "android";
  const isInteractive = onCameraChange !== undefined;

  useEffect(() => {
    // Android drops a camera move that is requested before the map is ready.
    if (!isMapReady || camera === reportedCameraRef.current) return;
    const durationMs = isAndroid || hasShownCameraRef.current ? CAMERA_ANIMATION_MS : 0;
    hasShownCameraRef.current = true;
    isMovedByUserRef.current = false;
    mapRef.current?.animateToRegion(convertToRegion(camera, size), durationMs);
  }, [camera, size, isMapReady, isAndroid]);

  /** Takes over the camera when a drag starts, so that the next position update does not move the map back. */
  function handleDrag() {
    isMovedByUserRef.current = true;
    onCameraChange?.((current) => current);
  }

  // Apple Maps does not say whether a gesture moved the map, so a touch marks the next move as the user's.
  function handleRegionChange(region: Region) {
    if (!isMovedByUserRef.current) return;
    const shownCamera = convertToCamera(region, size);
    const allowedCamera = zoomCamera(shownCamera, 0, tileServer);
    // After a pinch past the tiles' zoom range, the effect moves the map back into it.
    reportedCameraRef.current = allowedCamera.zoom === shownCamera.zoom ? allowedCamera : null;
    onCameraChange?.(() => allowedCamera);
  }

  return (
    <MapView
      ref={mapRef}
      style={size}
      // The library mounts the tiles only once Apple's map has started to load, which must not be the user's area.
      initialRegion={isAndroid ? convertToRegion(camera, size) : undefined}
      mapType={isAndroid ? "none" : "standard"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onTouchStart={() => (isMovedByUserRef.current = true)}
      onPanDrag={handleDrag}
      onRegionChangeComplete={handleRegionChange}
    >
      {/* Children are in the order in which they appear: Android overwrites the one at an inserted child's index. */}
      <UrlTile
        urlTemplate={tileServer.urlTemplate}
        maximumNativeZ={tileServer.maxZoom}
        tileCachePath={tileCacheDirectory.uri}
        tileCacheMaxAge={TILE_MAX_AGE_SEC[isAndroid ? "android" : "ios"]}
        // A change of mode reloads the tiles, which then include the seeded ones.
        offlineMode={tileServer.isOffline && !isSeedingCache}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {pin && <Marker coordinate={convertToCoordinate(pin)} pinColor={FIXED_COLORS.end} />}
      {userPosition && (
        <Marker coordinate={convertToCoordinate(userPosition)} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={styles.userDot} />
        </Marker>
      )}
      {route && (
        <Polyline
          coordinates={route.map(convertToCoordinate)}
          strokeColor={PALETTES.light.primary}
          strokeWidth={6}
        />
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  userDot: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    backgroundColor: PALETTES.light.primary,
  },
});
