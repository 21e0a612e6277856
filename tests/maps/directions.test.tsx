import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { DENTIST, renderDirectory } from "../directory/support";

function renderDirections(options = {}) {
  return renderDirectory({ route: "Directions", params: { businessId: DENTIST.id }, ...options });
}

/** The test renderer has no layout, and the map draws once it knows its size. */
function layOutMap() {
  fireEvent(screen.getByLabelText(/^Map /), "layout", {
    nativeEvent: { layout: { width: 390, height: 450 } },
  });
}

async function startGuidance() {
  const phone = await renderDirections();
  fireEvent.press(await screen.findByRole("button", { name: "Start" }));
  await screen.findByRole("button", { name: "End" });
  return { ...phone, movePhone: (lat, lon) => act(async () => phone.location.setPosition({ lat, lon })) };
}

test("shows the pin and “Directions unavailable” when routing fails", async () => {
  await renderDirections({ handlers: { "GET /route": () => createProblem(422, "outside_map") } });

  expect(await screen.findByText("Directions unavailable")).toBeVisible();
  layOutMap();
  expect(screen.getByTestId("map-pin")).toBeOnTheScreen();
  expect(screen.queryByTestId("route-line")).toBeNull();
});

test("finds the route once location is allowed", async () => {
  await renderDirections({ permissions: { location: "denied" } });

  fireEvent.press(await screen.findByRole("button", { name: "Allow location" }));

  expect(await screen.findByText("Turn left onto Pine Street")).toBeVisible();
});

test("hands the chosen travel mode to the phone's maps app", async () => {
  const { device } = await renderDirections();
  fireEvent.press(await screen.findByRole("radio", { name: /Drive/ }));

  fireEvent.press(await screen.findByRole("button", { name: "Open in maps app" }));

  expect(device.openedUrls).toEqual(["geo:37.7954,-122.3988?mode=driving"]);
});

test("advances to the next step after the turn", async () => {
  const { movePhone } = await startGuidance();
  expect(screen.getByText("Turn left onto Pine Street")).toBeVisible();

  await movePhone(37.7954, -122.397);

  expect(screen.getByText("Your destination is on the right")).toBeVisible();
});

test("requests a new route from where the user left the line", async () => {
  const { movePhone, listRequests } = await startGuidance();

  await movePhone(37.794, -122.395);

  await waitFor(() =>
    expect(listRequests("GET /route").at(-1).query).toMatchObject({
      from: "37.794,-122.395",
      mode: "walking",
    }),
  );
});

test("says so when a new route cannot be fetched", async () => {
  const { movePhone, api } = await startGuidance();
  act(() => api.setReachable(false));

  await movePhone(37.794, -122.395);

  expect(await screen.findByText(/Can’t get a new route/)).toBeVisible();
});

test("says so when location is switched off during guidance", async () => {
  const { location } = await startGuidance();

  act(() => location.setSwitchedOn(false));

  expect(screen.getByText("No location")).toBeVisible();
});

test("announces the arrival", async () => {
  const { movePhone } = await startGuidance();

  await movePhone(DENTIST.lat, DENTIST.lon);

  expect(screen.getByText("You’ve arrived")).toBeVisible();
});

test("draws bundled tiles and their credit without a network", async () => {
  const tileBundle = {
    info: { attribution: "© Survey", minZoom: 12, maxZoom: 17 },
    maxZoom: 12,
    findTile: (address) => (address === "12/655/1582" ? "bundled.png" : undefined),
  };
  const { network } = await renderDirections({ prepare: ({ maps }) => Object.assign(maps, { tileBundle }) });
  await act(async () => network.setNetworkType("none"));
  await screen.findByLabelText(/^Map /);

  layOutMap();

  expect(screen.UNSAFE_getAllByType(Image).map((tile) => tile.props.source)).toContain("bundled.png");
  expect(screen.getByText("© Survey")).toBeVisible();
});
