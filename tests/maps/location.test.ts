import { getCurrentPositionAsync, watchPositionAsync } from "expo-location";

import { location } from "@/adapters/common/location";

jest.mock("expo-location", () => ({
  Accuracy: {},
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 37.8, longitude: -122.4 } })),
  watchPositionAsync: jest.fn(),
}));

test("reads the position without Android's settings dialog", async () => {
  await location.getPosition();

  expect(getCurrentPositionAsync.mock.calls).toMatchObject([[{ mayShowUserSettingsDialog: false }]]);
});

test("reports an error that iOS sends after the updates have started", async () => {
  const onError = jest.fn();
  await location.watchPosition(jest.fn(), onError);
  const [, , sendError] = watchPositionAsync.mock.lastCall;

  sendError("Location services are disabled");

  expect(onError).toHaveBeenCalled();
});
