import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeMap } from "@/adapters/directory/native-map";
import { convertToRegion } from "@/lib/maps/projection";

const SIZE = { width: 390, height: 400 };
const CAMERA = { center: { lat: 37.7, lon: -122.4 }, zoom: 15 };
const TILE_SERVER = { minZoom: 12, maxZoom: 17, isOffline: false };

const mockAnimateToRegion = jest.fn();

jest.mock("@/adapters/directory/tile-cache", () => ({
  tileCacheDirectory: { uri: "file:///cache/" },
  seedTileCache: async () => {},
}));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: (props) => <View testID="layer-tiles" {...props} />,
    Marker: () => <View testID="layer-marker" />,
    Polyline: () => <View testID="layer-route" />,
  };
});

function renderMap(initialProps = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const createMap = (props) => (
    <QueryClientProvider client={queryClient}>
      <NativeMap size={SIZE} tileServer={TILE_SERVER} tileBundle={null} camera={CAMERA} {...props} />
    </QueryClientProvider>
  );
  render(createMap(initialProps));
  return { updateMap: (props) => screen.rerender(createMap(props)) };
}

function sendMapEvent(name, ...payload) {
  fireEvent(screen.getByTestId("map"), name, ...payload);
}

afterEach(() => {
  mockAnimateToRegion.mockClear();
  jest.restoreAllMocks();
});

test("moves to a camera that changed before the map was ready", () => {
  const { updateMap } = renderMap();
  updateMap({ camera: { ...CAMERA, center: { lat: 37.8, lon: -122.4 } } });

  sendMapEvent("mapReady");

  expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ latitude: 37.8 }, expect.any(Number)]]);
});

test("gives Apple's map no region before the operator's tiles replace it", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  renderMap();

  expect(screen.getByTestId("map").props.initialRegion).toBeUndefined();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test("appends the route after the markers, which appear before it", () => {
  renderMap({ pin: CAMERA.center, userPosition: CAMERA.center, route: [CAMERA.center] });

  expect(screen.getAllByTestId(/^layer-/).map((layer) => layer.props.testID)).toEqual([
    "layer-tiles",
    "layer-marker",
    "layer-marker",
    "layer-route",
  ]);
});

test("limits a pinch to one level past the most detailed tiles", () => {
  let camera = CAMERA;
  renderMap({ onCameraChange: (getNextCamera) => (camera = getNextCamera(camera)) });

  sendMapEvent("touchStart");
  sendMapEvent("regionChangeComplete", convertToRegion({ ...CAMERA, zoom: 21 }, SIZE));

  expect(camera.zoom).toBe(18);
});

test("enters offline mode once the bundled tiles are in the cache", async () => {
  renderMap({ tileServer: { ...TILE_SERVER, isOffline: true }, tileBundle: {} });

  expect(screen.getByTestId("layer-tiles")).toHaveProp("offlineMode", false);
  await waitFor(() => expect(screen.getByTestId("layer-tiles")).toHaveProp("offlineMode", true));
});
