import { fireEvent, render, screen } from "@testing-library/react-native";

import { NativeMap } from "@/adapters/directory/native-map";

const mockAnimateToRegion = jest.fn();

jest.mock("@/adapters/directory/tile-cache", () => ({ tileCacheDirectory: { uri: "file:///cache/" } }));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, onMapReady }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" onMapReady={onMapReady} />;
  }
  return { __esModule: true, default: MapView, UrlTile: View };
});

function createMap(lat) {
  const camera = { center: { lat, lon: -122.4 }, zoom: 15 };
  return <NativeMap size={{ width: 390, height: 400 }} tileServer={{}} camera={camera} />;
}

test("moves to a camera that changed before the map was ready", () => {
  render(createMap(37.7));
  screen.rerender(createMap(37.8));
  mockAnimateToRegion.mockClear();

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(mockAnimateToRegion.mock.calls).toMatchObject([[{ latitude: 37.8 }, expect.any(Number)]]);
});
