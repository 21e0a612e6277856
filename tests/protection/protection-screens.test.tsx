import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { createLogEntry, insertLogEntries } from "../support/call-log";
import { listRequests, pressButton, pressControl, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

const NUMBER = "+12025550143";

async function checkNumber(navigateTo, number) {
  await navigateTo("CheckNumber");
  await typeText("Phone number", number);
  await pressButton("Check");
}

async function blockPrefix(prefix) {
  await pressControl("radio", "Prefixes");
  await pressButton("Block a prefix");
  await typeText("Numbers that start with", prefix);
  await pressButton("Block");
}

test("applies the action chosen for a category", async () => {
  const { navigateTo } = await renderApp({
    route: "SpamProtection",
    prepare: ({ api }) => api.addReports(NUMBER, "ads", 3),
  });
  await pressButton(/^Ads/);
  await pressControl("radio", /^Silence/);

  await checkNumber(navigateTo, "202 555 0143");

  expect(await screen.findByText("It would be silenced")).toBeVisible();
});

test("blocks numbers under a prefix typed in national form", async () => {
  const { navigateTo } = await renderApp({ route: "BlockList" });
  await blockPrefix("(202)");

  await checkNumber(navigateTo, NUMBER);

  expect(await screen.findByText("This number starts with a prefix that you blocked.")).toBeVisible();
});

test("lets a contact under a blocked prefix ring", async () => {
  const { navigateTo } = await renderApp({
    route: "BlockList",
    contacts: [createSampleContact("Maya", NUMBER)],
  });
  await blockPrefix("202");

  await checkNumber(navigateTo, NUMBER);

  expect(await screen.findByText("It would ring")).toBeVisible();
});

test("unblocks a number from the block list", async () => {
  const { runtime } = await renderApp({ route: "BlockList" });
  await act(() => runtime.lists.addNumbers("blockedNumbers", [NUMBER]));

  await pressButton("Unblock (202) 555-0143");

  expect(await screen.findByText("No blocked numbers")).toBeVisible();
});

test.each([
  { query: "(202) 555-0143", expectedCount: 1 },
  { query: "Maya", expectedCount: 0 },
])("a search of the block list for $query finds $expectedCount", async ({ query, expectedCount }) => {
  const { runtime } = await renderApp({ route: "BlockList" });
  const otherNumbers = Array.from({ length: 9 }, (_, index) => `+1312555010${index}`);
  await act(() => runtime.lists.addNumbers("blockedNumbers", [...otherNumbers, NUMBER]));

  await typeText("Search by number", query);

  expect(screen.queryAllByRole("button", { name: /^Unblock/ })).toHaveLength(expectedCount);
});

test("undoing a block puts an allowed number back on the allow list", async () => {
  const { runtime } = await renderApp({ route: "NumberDetail", params: { dialString: NUMBER } });
  await act(() => runtime.lists.addNumbers("allowedNumbers", [NUMBER]));
  await pressButton("Block");

  await pressButton("Undo");

  await waitFor(() => expect(runtime.lists.store.getState().allowedNumbers).toEqual(new Set([NUMBER])));
});

test("saves the warning threshold from Settings", async () => {
  const { restartRuntime } = await renderApp({ route: "Settings" });

  await act(async () => fireEvent(screen.getByLabelText("Warning threshold"), "slidingComplete", 80));

  expect((await restartRuntime()).screeningSettings.getState().spamThreshold).toBe(80);
});

test("explains the chart until a call has been stopped", async () => {
  await renderApp({ route: "SpamProtection" });

  expect(await screen.findByText("No calls stopped")).toBeVisible();
});

test("counts stopped calls by week", async () => {
  const { runtime } = await renderApp({ route: "SpamProtection" });
  const blocked = { direction: "rejected", screeningAction: "block" };

  await insertLogEntries(runtime, [
    createLogEntry(blocked),
    createLogEntry({ direction: "missed", screeningAction: "silence" }),
    createLogEntry({ direction: "in", screeningAction: "silence" }),
    createLogEntry({ ...blocked, startedAt: subDays(Date.now(), 8).getTime() }),
  ]);

  expect(await screen.findByText("2 calls stopped")).toBeVisible();
  expect(screen.getByLabelText(/^Week from .*: 1 call$/)).toBeVisible();
});

test("lists a report that is still in the outbox", async () => {
  const { runtime } = await renderApp({
    route: "MyReports",
    user: true,
    prepare: ({ api }) => api.setReachable(false),
  });

  await act(() => runtime.reports.reportNumber({ number: NUMBER, category: "loan", note: "" }));

  expect(await screen.findByText(/^Waiting to send/)).toBeVisible();
});

test.each(["active", "removed"])(
  "withdraws a report from another phone whose status is %s",
  async (status) => {
    const serverReport = {
      id: "1",
      number: NUMBER,
      category: "scam",
      note: null,
      status,
      createdAt: new Date().toISOString(),
    };
    const prepare = ({ api }) =>
      api.setHandler("GET /reports", () => ({ items: [serverReport], nextCursor: null }));
    const { api } = await renderApp({ route: "MyReports", user: true, prepare });

    await pressButton("Withdraw report on (202) 555-0143");
    await pressButton("Withdraw");

    await waitFor(() => expect(listRequests(api, `DELETE /reports/${NUMBER}`)).toHaveLength(1));
  },
);
