import { act, fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { createSampleContact } from "@/dev/sample-data/contacts";
import { createCall } from "@/lib/calls/call";

import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { serveToday } from "./sample-today";

const HEADLINE = "Late <b>ferries</b>";
const NUMBER = "+14155550142";

async function openToday(options = {}) {
  const phone = await renderApp({ tab: "Today", prepare: serveToday, ...options });
  await screen.findByText(HEADLINE);
  return phone;
}

function saveCall({ runtime }, fields) {
  const call = createCall({
    id: `${Math.random()}`,
    transport: "cellular",
    direction: "in",
    dialString: NUMBER,
    state: "ended",
    ...fields,
  });
  return act(() =>
    runtime.callLog.saveCall(call, { contactId: null, reputation: fields.reputation ?? null }),
  );
}

describe("weather", () => {
  test("is requested for a coarse position", async () => {
    const { api } = await openToday();

    expect(api.requests.find(({ target }) => target === "GET /today").query).toEqual({
      lat: "37.8",
      lon: "-122.4",
    });
  });

  test("appears once the user allows location from its card", async () => {
    await openToday({ permissions: { location: "denied" } });

    await pressButton("Allow location");

    expect(await screen.findByText("61°")).toBeVisible();
  });

  test("leaves the other cards when the position is unknown", async () => {
    const { location } = await renderApp({ prepare: serveToday });
    jest.spyOn(location, "getPosition").mockRejectedValue(new Error("Location is off"));

    fireEvent.press(screen.getByRole("tab", { name: "Today" }));

    expect(await screen.findByText("No weather right now")).toBeVisible();
    expect(screen.getByText(HEADLINE)).toBeVisible();
  });
});

test("opens a headline in the browser", async () => {
  const { device } = await openToday();

  fireEvent.press(screen.getByText(HEADLINE));

  expect(device.openedUrls).toEqual(["https://news.test/ferries"]);
});

test("a corrupt cache is replaced by new cards", async () => {
  const cache = JSON.stringify({ cards: [null, { kind: "news" }], updatedAt: 1 });

  await renderApp({
    tab: "Today",
    prepare: (phone) => (serveToday(phone), phone.storage.setItem("today", cache)),
  });

  expect(await screen.findByText(HEADLINE)).toBeVisible();
});

describe("without the server", () => {
  test("the cards stay, with their time, when a refresh fails", async () => {
    const { api, runtime } = await openToday();

    api.setReachable(false);
    await act(() => runtime.queryClient.refetchQueries());

    expect(await screen.findByText(/Can’t refresh\. Last updated \d/)).toBeVisible();
    expect(screen.getByText(HEADLINE)).toBeVisible();
  });

  test("a first visit shows an error, and loads when the network returns", async () => {
    const { network } = await renderApp({
      tab: "Today",
      prepare: (phone) => (serveToday(phone), phone.network.setNetworkType("none")),
    });
    await screen.findByText("Can’t reach Ringwell");

    await act(async () => network.setNetworkType("wifi"));

    expect(await screen.findByText(HEADLINE)).toBeVisible();
  });
});

describe("reminders", () => {
  // Tomorrow's date stays within the coming week if midnight passes during the test.
  const tomorrow = addDays(new Date(), 1);
  const birthday = { month: tomorrow.getMonth() + 1, day: tomorrow.getDate() };

  test("list a missed call with a button that returns it", async () => {
    const phone = await openToday({ contacts: [createSampleContact("Maya Alvarez", NUMBER)] });
    await saveCall(phone, { endReason: "missed" });

    await pressButton("Call Maya Alvarez");

    expect(await phone.telephony.getCalls()).toMatchObject([{ direction: "out", dialString: NUMBER }]);
  });

  test("leave out a missed spam call", async () => {
    const phone = await openToday();
    const reputation = { number: NUMBER, score: 90, topCategory: "scam", reportCount: 9 };

    await saveCall(phone, { endReason: "missed", reputation });
    await saveCall(phone, { endReason: "missed", dialString: "+14155550143" });

    expect(await screen.findByText("(415) 555-0143")).toBeVisible();
    expect(screen.queryByText("(415) 555-0142")).toBeNull();
  });

  test("call the mobile number for a birthday", async () => {
    const phones = [
      { label: "Work fax", number: "+14155550143" },
      { label: "Mobile", number: NUMBER },
    ];
    const phone = await openToday({
      contacts: [{ ...createSampleContact("Maya Alvarez"), birthday, phones }],
    });

    await pressButton("Call Maya Alvarez");

    expect(phone.telephony.history.placedNumbers).toEqual([NUMBER]);
  });

  test("list a contact's birthday", async () => {
    await openToday({ contacts: [{ ...createSampleContact("Maya Alvarez", NUMBER), birthday }] });

    expect(screen.getByText(/^Birthday (today|tomorrow)/)).toBeVisible();
  });
});
