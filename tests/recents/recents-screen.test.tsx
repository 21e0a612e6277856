import { act, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { createLogEntry, insertLogEntries, readLogEntries } from "../support/call-log";
import { listRequests, longPressButton, pressButton, pressControl, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

const MAYA = "+14155550142";
const contacts = [createSampleContact("Maya Álvarez", "(510) 555-0100", "(415) 555-0142")];

/** Shows Recents with one entry for each of `columnSets`, the first of them the newest. */
async function renderRecents(columnSets, options = {}) {
  const app = await renderApp({ contacts, ...options });
  const startTime = new Date().setHours(12, 0, 0, 0);
  const entries = columnSets.map((columns, index) =>
    createLogEntry({ startedAt: startTime - index * 1_000, ...columns }),
  );
  await insertLogEntries(app.runtime, entries);
  await app.navigateTo("Tabs", { screen: "Recents" });
  return { ...app, entries };
}

function swipeRow(entry, translationX) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ];
  return act(async () => {
    screen.getByTestId(`row-${entry.id}`).props.onStartShouldSetResponderCapture();
    fireGestureHandler(getByGestureTestId("swipe-to-delete"), events);
  });
}

test("groups repeated calls under the contact's name", async () => {
  await renderRecents([{ dialString: MAYA }, { dialString: "4155550142", direction: "out" }]);

  expect(await screen.findByRole("button", { name: /^Maya Álvarez, 2 calls/ })).toBeVisible();
});

test("starts a new group on another day", async () => {
  await renderRecents([
    { dialString: MAYA },
    { dialString: MAYA, startedAt: subDays(Date.now(), 1).getTime() },
  ]);

  expect(await screen.findAllByText("Maya Álvarez")).toHaveLength(2);
  expect(screen.getByText("Yesterday")).toBeVisible();
});

test("never groups hidden callers or offers to call them back", async () => {
  await renderRecents([
    { dialString: "" },
    { dialString: "-1" },
    { dialString: "", presentation: "restricted" },
  ]);

  expect(await screen.findAllByText("Private number")).toHaveLength(3);
  expect(screen.queryByRole("button", { name: "Call Private number" })).toBeNull();
});

test("shows the stored score as a badge, without a lookup", async () => {
  const { api } = await renderRecents([{ spamScore: 86, spamCategory: "scam", reportCount: 13 }]);

  expect(await screen.findByText("Scam 86")).toBeVisible();
  expect(listRequests(api, "GET /reputation/+")).toEqual([]);
});

test.each([
  {
    columns: { direction: "rejected", screeningAction: "block", screeningReason: "blockedPrefix" },
    expected: "Blocked · Blocked prefix",
  },
  {
    columns: { direction: "missed", screeningAction: "silence", screeningReason: "notInContacts" },
    expected: "Silenced · Not in your contacts",
  },
])("names the rule of a stopped call: $expected", async ({ columns, expected }) => {
  await renderRecents([columns]);

  expect(await screen.findByText(expected)).toBeVisible();
});

test("offers Always allow on a stopped call's row", async () => {
  const { runtime } = await renderRecents([
    { direction: "rejected", screeningAction: "block", screeningReason: "blockedPrefix" },
  ]);

  await pressButton("Always allow (202) 555-0143");
  await pressButton("Always allow");

  await waitFor(() => expect(runtime.lists.store.getState().allowedNumbers).toContain("+12025550143"));
});

test("shows the SIM of a call, and nothing for a removed SIM", async () => {
  const sims = [
    { id: "sim-1", label: "Personal" },
    { id: "sim-2", label: "Work" },
  ];
  await renderRecents([{ simId: "sim-2" }, { dialString: MAYA, simId: "removed" }], {
    prepare: ({ telephony }) => telephony.store.setState({ sims }),
  });

  expect(await screen.findByText("Incoming · Work")).toBeVisible();
  expect(screen.getByText("Mobile")).toBeVisible();
});

test.each([
  { filter: "Missed", columns: { direction: "missed" } },
  { filter: "Recorded", columns: { recordingId: "recording" } },
])("the $filter filter leaves only matching calls", async ({ filter, columns }) => {
  await renderRecents([{ dialString: MAYA }, columns]);
  await screen.findByText("Maya Álvarez");

  await pressControl("radio", filter);

  await waitFor(() => expect(screen.queryByText("Maya Álvarez")).toBeNull());
  expect(screen.getByText("(202) 555-0143")).toBeVisible();
});

test.each(["alvarez", "(415) 555", "+1415"])("finds %s beyond the first page", async (searchText) => {
  await renderRecents(
    [...Array(200).fill({}), { dialString: MAYA }].map((columns, index) => ({
      direction: index % 2 ? "in" : "missed",
      ...columns,
    })),
  );
  await pressButton("Search calls");

  await typeText("Search calls", searchText);

  expect(await screen.findByText("Maya Álvarez")).toBeVisible();
});

test("treats % in a search as text", async () => {
  await renderRecents([{}]);
  await pressButton("Search calls");

  await typeText("Search calls", "%");

  expect(await screen.findByText("No matching calls")).toBeVisible();
});

test("deletes a row on a long swipe", async () => {
  const { entries } = await renderRecents([{ dialString: MAYA }]);
  await screen.findByText("Maya Álvarez");

  await swipeRow(entries[0], -200);

  expect(await screen.findByText("No calls yet")).toBeVisible();
});

test("keeps a row after a short swipe", async () => {
  const { entries, runtime } = await renderRecents([{ dialString: MAYA }]);
  await screen.findByText("Maya Álvarez");

  await swipeRow(entries[0], -40);

  expect(await readLogEntries(runtime)).toHaveLength(1);
});

test("restores a deleted row on Undo", async () => {
  const { entries } = await renderRecents([{ dialString: MAYA }]);
  await screen.findByText("Maya Álvarez");
  await swipeRow(entries[0], -200);
  await screen.findByText("No calls yet");

  await pressButton("Undo");

  expect(await screen.findByText("Maya Álvarez")).toBeVisible();
});

test("deletes several selected rows", async () => {
  const { runtime } = await renderRecents([{ dialString: MAYA }, {}, { dialString: "+13125550118" }]);
  await longPressButton(/^Maya Álvarez, /);
  await pressButton(/^\(202\) 555-0143, /);

  await pressButton("Delete selected");

  expect(await readLogEntries(runtime)).toMatchObject([{ number: "+13125550118" }]);
});

test("keeps a row selected when its caller calls again", async () => {
  const { runtime, entries } = await renderRecents([{ dialString: MAYA }]);
  await longPressButton(/^Maya Álvarez, /);

  await insertLogEntries(runtime, [
    createLogEntry({ dialString: MAYA, startedAt: entries[0].startedAt + 1_000 }),
  ]);

  expect(await screen.findByRole("button", { name: /^Selected, Maya Álvarez, 2 calls/ })).toBeVisible();
});

test("explains that a hidden caller cannot be called back or reported", async () => {
  await renderRecents([{ dialString: "" }]);

  await pressButton(/^Private number, /);

  expect(screen.getByText(/you can’t call back or report it/)).toBeVisible();
});

test("shows the subscriber verification reminder above an empty log", async () => {
  await renderRecents([], { user: { subscriberExpiresAt: subDays(Date.now(), 1).toISOString() } });
  await screen.findByText("No calls yet");

  expect(screen.getByText("Your subscriber verification has expired")).toBeVisible();
});
