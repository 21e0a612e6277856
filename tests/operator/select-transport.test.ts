import fc from "fast-check";

import { selectTransport } from "@/lib/operator/select-transport";

const NUMBER = "(202) 555-0143";
const homeNetwork = { wifiName: "Maple Street", position: { lat: 37.79, lon: -122.4 } };
const atHome = {
  homeRegion: "US",
  isSubscriber: true,
  hasMicrophoneAccess: true,
  networkType: "wifi",
  isRegistered: true,
  isHomeEnabled: true,
  isRoamingEnabled: true,
  homeNetwork,
  ...homeNetwork,
  mobileRegion: "US",
};
const abroad = { wifiName: "Hotel", position: null, mobileRegion: "FR" };

test.each([
  { situation: "at home", changes: {}, expected: "sip" },
  {
    situation: "at home, 200 m from the saved position",
    changes: { position: { lat: 37.7918, lon: -122.4 } },
    expected: "sip",
  },
  { situation: "at home without a position", changes: { position: null }, expected: "sip" },
  {
    situation: "on a network of the same name 1 km away",
    changes: { position: { lat: 37.799, lon: -122.4 } },
    expected: "cellular",
  },
  { situation: "on a neighbour's network", changes: { wifiName: "Next door" }, expected: "cellular" },
  { situation: "at home with home calling off", changes: { isHomeEnabled: false }, expected: "cellular" },
  { situation: "at home while the gateway is down", changes: { isRegistered: false }, expected: "cellular" },
  { situation: "on mobile data", changes: { networkType: "cellular" }, expected: "cellular" },
  { situation: "without verification", changes: { isSubscriber: false }, expected: "cellular" },
  { situation: "without microphone access", changes: { hasMicrophoneAccess: false }, expected: "cellular" },
  { situation: "abroad", changes: abroad, expected: "sip" },
  { situation: "abroad in airplane mode", changes: { ...abroad, mobileRegion: null }, expected: "sip" },
  { situation: "abroad before registration", changes: { ...abroad, isRegistered: false }, expected: "sip" },
  {
    situation: "abroad with roaming calls off",
    changes: { ...abroad, isRoamingEnabled: false },
    expected: "cellular",
  },
])("selects $expected $situation", ({ changes, expected }) => {
  expect(selectTransport(NUMBER, { ...atHome, ...changes })).toBe(expected);
});

test.each([
  { dialString: "*123#", expected: "cellular" },
  { dialString: "*672025550143", expected: "cellular" },
  { dialString: "611", expected: "cellular" },
  { dialString: "2025550143;456#", expected: "cellular" },
  { dialString: "2025550143,123", expected: "sip" },
  { dialString: "+442079460123", expected: "sip" },
])("selects $expected for $dialString at home", ({ dialString, expected }) => {
  expect(selectTransport(dialString, atHome)).toBe(expected);
});

test("selects cellular for an emergency number under any conditions", () => {
  const conditions = fc.record({
    homeRegion: fc.constantFrom("US", "KR", "DE", "GB", "AU"),
    isRegistered: fc.boolean(),
    isHomeEnabled: fc.boolean(),
    mobileRegion: fc.constantFrom("US", "FR", null),
  });

  fc.assert(
    fc.property(
      fc.constantFrom("911", "112", "999", "000", "119", "9-1-1", "911,1"),
      conditions,
      (dialString, changes) => {
        expect(selectTransport(dialString, { ...atHome, ...changes })).toBe("cellular");
      },
    ),
    { seed: 6 },
  );
});
