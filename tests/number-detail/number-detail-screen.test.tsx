import { act, screen, waitFor } from "@testing-library/react-native";

import { createLogEntry, insertLogEntries } from "../support/call-log";
import { listRequests, pressButton, pressControl, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

const NUMBER = "+12025550143";

function renderDetail(options = {}, dialString = NUMBER) {
  return renderApp({ route: "NumberDetail", params: { dialString }, ...options });
}

async function sendReport(category) {
  await pressControl("radio", new RegExp(`^${category}`));
  await pressButton("Send report");
}

afterEach(() => jest.useRealTimers());

test("shows the label and the report count", async () => {
  await renderDetail({ prepare: ({ api }) => api.addReports(NUMBER, "loan", 4) });

  expect(await screen.findByText("Likely loan offer")).toBeVisible();
  expect(screen.getByText("4 reports in 90 days")).toBeVisible();
});

test("polls every 30 seconds while the socket is down", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { api, runtime } = await renderDetail();
  await screen.findByText("No spam reports");
  await act(async () => runtime.events.disconnect());
  api.addReports(NUMBER, "scam", 3);

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText("Likely scam")).toBeVisible();
});

test("sends a report with its category and note", async () => {
  const { api } = await renderDetail({ user: true });
  await pressButton("Report");
  await typeText("Note (optional)", " Asked for my PIN ");

  await sendReport("Scam");

  await waitFor(() =>
    expect(listRequests(api, "POST /reports")).toMatchObject([
      { body: { number: NUMBER, category: "scam", note: "Asked for my PIN" } },
    ]),
  );
});

test("labels the number at once after a guest's report", async () => {
  await renderDetail();
  await pressButton("Report");

  await sendReport("Survey");

  expect(await screen.findByText("Likely survey")).toBeVisible();
});

test("says that the label comes from the user's own report", async () => {
  await renderDetail();
  await pressButton("Report");

  await sendReport("Survey");

  expect(await screen.findByText("You reported it")).toBeVisible();
});

test("asks for a category before it sends a report", async () => {
  await renderDetail();
  await pressButton("Report");

  await pressButton("Send report");

  expect(await screen.findByText("Choose what kind of call it was.")).toBeVisible();
});

test("refuses a note over 200 characters", async () => {
  await renderDetail();
  await pressButton("Report");
  await typeText("Note (optional)", "a".repeat(201));

  await sendReport("Scam");

  expect(await screen.findByText("Keep the note to 200 characters.")).toBeVisible();
});

test("asks before it discards a typed note", async () => {
  await renderDetail();
  await pressButton("Report");
  await typeText("Note (optional)", "Asked for my PIN");

  await pressButton("Close");

  expect(screen.getByText("Discard changes?")).toBeVisible();
});

test.each(["0", "911", "*123#"])("does not offer to report %s", async (dialString) => {
  await renderDetail({}, dialString);

  expect(screen.getByRole("button", { name: "Save" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Report" })).toBeNull();
});

test("blocks and unblocks the number", async () => {
  await renderDetail();

  await pressButton("Block");
  expect(await screen.findByText("On your block list")).toBeVisible();
  await pressButton("Unblock");

  await waitFor(() => expect(screen.queryByText("On your block list")).toBeNull());
});

test("stops warning and queues a dispute after Not spam", async () => {
  const { runtime } = await renderDetail({ prepare: ({ api }) => api.addReports(NUMBER, "scam", 5) });

  await pressButton("Not spam?");

  expect(await screen.findByText("You trust this number")).toBeVisible();
  await waitFor(() =>
    expect(runtime.outbox.store.getState().rows).toMatchObject([{ request: { kind: "dispute" } }]),
  );
});

test("offers Always allow for a call that a rule stopped", async () => {
  const { runtime } = await renderDetail();
  await insertLogEntries(runtime, [
    createLogEntry({ direction: "rejected", screeningAction: "block", screeningReason: "international" }),
  ]);

  await pressButton("Always allow");

  await waitFor(() => expect(runtime.lists.store.getState().allowedNumbers).toContain(NUMBER));
});

test("offers Try again while the server is down", async () => {
  const { api } = await renderDetail({ prepare: ({ api }) => api.setReachable(false) });
  await screen.findByText("Can’t check reports");
  api.setReachable(true);

  await pressButton("Try again");

  expect(await screen.findByText("No spam reports")).toBeVisible();
});

test("does not show another user's unsent report as waiting", async () => {
  const { runtime, api } = await renderDetail({ user: true });
  await act(async () => api.setReachable(false));
  await act(() => runtime.reports.reportNumber({ number: NUMBER, category: "scam", note: "" }));
  await screen.findByText(/Your report will be sent/);

  await act(() => runtime.session.saveCredentials(api.createCredentials()));

  expect(screen.queryByText(/Your report will be sent/)).toBeNull();
});
