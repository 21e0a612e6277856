import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, UrlTile, type Region } from "react-native-maps";

import { FIXED_COLORS, PALETTES } from "@/constants/tokens";
import { convertToCamera, convertToRegion } from "@/lib/maps/projection";
import type { Position } from "@/lib/services/location";
import type { MapCamera, MapSurfaceProps } from "@/lib/services/maps";

import { tileCacheDirectory } from "./tile-cache";

const CAMERA_ANIMATION_MS = 400;
const TILE_MAX_AGE_SEC = 30 * 86_400;

function convertToCoordinate({ lat, lon }: Position) {
  return { latitude: lat, longitude: lon };
}

/** react-native-maps with the vendor's base map off, showing only the operator's tiles. */
export function NativeMap({
  size,
  tileServer,
  camera,
  onCameraChange,
  pin,
  userPosition,
  route,
}: MapSurfaceProps) {
  const mapRef = useRef<MapView>(null);
  const reportedCamera = useRef<MapCamera>(null);
  const isMovedByUser = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const isInteractive = onCameraChange !== undefined;

  useEffect(() => {
    // Android drops a camera move that is requested before the map is ready.
    if (!isMapReady || camera === reportedCamera.current) return;
    isMovedByUser.current = false;
    mapRef.current?.animateToRegion(convertToRegion(camera, size), CAMERA_ANIMATION_MS);
  }, [camera, size, isMapReady]);

  // Apple Maps does not say whether a gesture moved the map, so a touch marks the next move as the user's.
  function handleRegionChange(region: Region) {
    if (!isMovedByUser.current) return;
    const nextCamera = convertToCamera(region, size);
    reportedCamera.current = nextCamera;
    onCameraChange?.(() => nextCamera);
  }

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialRegion={convertToRegion(camera, size)}
      mapType={Platform.OS === "android" ? "none" : "standard"}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onTouchStart={() => (isMovedByUser.current = true)}
      onPanDrag={() => (isMovedByUser.current = true)}
      onRegionChangeComplete={handleRegionChange}
    >
      <UrlTile
        urlTemplate={tileServer.urlTemplate}
        maximumNativeZ={tileServer.maxZoom}
        tileCachePath={tileCacheDirectory.uri}
        tileCacheMaxAge={TILE_MAX_AGE_SEC}
        offlineMode={tileServer.isOffline}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {route && (
        <Polyline
          coordinates={route.map(convertToCoordinate)}
          strokeColor={PALETTES.light.primary}
          strokeWidth={6}
        />
      )}
      {pin && <Marker coordinate={convertToCoordinate(pin)} pinColor={FIXED_COLORS.end} />}
      {userPosition && (
        <Marker coordinate={convertToCoordinate(userPosition)} anchor={{ x: 0.5, y: 0.5 }}>
          <View style={styles.userDot} />
        </Marker>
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
