import { setUpTests } from "react-native-reanimated";

// The test renderer has no layout, so FlashList and the safe area get a phone's measurements.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 68 }),
  };
});
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ isLoaded: () => true, loadAsync: async () => {} }));

// With Node's Buffer present, this library takes Expo's UTF-8-only TextDecoder for Node's. A phone has no Buffer.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = Buffer;
  return library;
});

setUpTests();
