import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createPage, DENTIST, renderDirectory } from "./support";

const BANNER_TEXT = /results are sorted by relevance/;

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText("Search businesses"), text);
}

test("lists the nearest businesses first when location is allowed", async () => {
  const handlers = { "GET /businesses": () => createPage([{ ...DENTIST, distanceM: 480 }]) };
  const { listRequests } = await renderDirectory({ tab: "Directory", handlers });

  expect(await screen.findByRole("button", { name: /^Harbor Dental, verified, .*0\.3 mi$/ })).toBeVisible();
  expect(listRequests("GET /businesses")).toMatchObject([
    { query: { sort: "distance", lat: "37.7936", lon: "-122.3965" } },
  ]);
});

test("keeps relevance order and shows a banner when Nearest is chosen without location", async () => {
  const { listRequests } = await renderDirectory({ tab: "Directory", permissions: { location: "denied" } });

  fireEvent.press(screen.getByRole("radio", { name: "Nearest" }));

  expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
  expect(listRequests("GET /businesses").at(-1).query).toEqual({ q: "", sort: "relevance" });
});

test("sorts by distance once location is allowed from the banner", async () => {
  await renderDirectory({ tab: "Directory", permissions: { location: "denied" } });
  fireEvent.press(screen.getByRole("radio", { name: "Nearest" }));

  fireEvent.press(await screen.findByRole("button", { name: "Allow" }));

  expect(await screen.findByText("Nearest first")).toBeVisible();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test("falls back to relevance when the phone cannot find its position", async () => {
  await renderDirectory({ tab: "Directory", prepare: ({ location }) => location.setSwitchedOn(false) });

  expect(await screen.findByText(/Can’t find your location/)).toBeVisible();
  expect(await screen.findByText(DENTIST.name)).toBeVisible();
});

describe("when the app resumes an hour later", () => {
  async function resumeLater(changeLocation) {
    const phone = await renderDirectory({ tab: "Directory" });
    await screen.findByText("Nearest first");
    changeLocation(phone.location);
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3_600_000);
    act(() => phone.device.simulateResume());
    return phone;
  }
  afterEach(() => jest.restoreAllMocks());

  test("searches from the new position", async () => {
    const { listRequests } = await resumeLater((location) =>
      location.setPosition({ lat: 37.5, lon: -122.2 }),
    );

    await waitFor(() => expect(listRequests("GET /businesses").at(-1).query.lat).toBe("37.5000"));
  });

  test("does not sort by the old position if the new one cannot be found", async () => {
    await resumeLater((location) => location.setSwitchedOn(false));

    expect(await screen.findByText(/Can’t find your location/)).toBeVisible();
  });
});

test("filters by every category of the chosen group", async () => {
  const { listRequests } = await renderDirectory({ tab: "Directory" });

  fireEvent.press(screen.getByRole("radio", { name: "Food" }));

  await waitFor(() =>
    expect(listRequests("GET /businesses").at(-1).query.category).toBe("restaurant,cafe,bar,bakery"),
  );
});

test("offers to add a business that the search did not find, under the typed name", async () => {
  const handlers = { "GET /businesses": ({ query }) => createPage(query.q ? [] : [DENTIST]) };
  await renderDirectory({ tab: "Directory", handlers });
  await screen.findByText(DENTIST.name);
  typeQuery("Slack Tide");

  fireEvent.press(await screen.findByRole("button", { name: "Add this business" }));

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Slack Tide");
});

test("shows a listing's new name when the server announces it", async () => {
  let business = DENTIST;
  const { api } = await renderDirectory({
    tab: "Directory",
    handlers: { "GET /businesses": () => createPage([business]) },
  });
  await screen.findByText(DENTIST.name);

  business = { ...DENTIST, name: "Bay Dental" };
  act(() => api.sendEvent({ type: "business.updated", data: business }));

  expect(await screen.findByText("Bay Dental")).toBeVisible();
});

test("offers the recently viewed businesses while the server is unreachable", async () => {
  const { api, runtime } = await renderDirectory({ tab: "Directory" });
  await screen.findByText(DENTIST.name);
  await act(() => runtime.directory.recentBusinesses.addBusiness({ ...DENTIST, name: "Viewed Dental" }));

  act(() => api.setReachable(false));
  typeQuery("bank");

  expect(await screen.findByText("Viewed Dental")).toBeVisible();
});

test("credits OpenStreetMap below its listings", async () => {
  const handlers = { "GET /businesses": () => createPage([{ ...DENTIST, isFromOpenStreetMap: true }]) };

  await renderDirectory({ tab: "Directory", handlers });

  expect(await screen.findByText("© OpenStreetMap contributors")).toBeVisible();
});
