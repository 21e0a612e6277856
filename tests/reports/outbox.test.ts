import { waitFor } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { listRequests } from "../support/interactions";
import { startTestPhone } from "../support/test-phone";

const NUMBER = "+12025550143";
const REPORT = { number: NUMBER, category: "scam", note: "" };

const countRows = (runtime) => runtime.outbox.store.getState().rows.length;

test("holds a guest's report, and sends it after sign-in", async () => {
  const { runtime, api } = await startTestPhone();
  await runtime.reports.reportNumber(REPORT);
  expect(listRequests(api, "POST /reports")).toEqual([]);

  await runtime.session.saveCredentials(api.createCredentials());

  await waitFor(() => expect(api.getReputation(NUMBER).reportCount).toBe(1));
});

test("sends an offline report when the network returns, even after a restart", async () => {
  const { runtime, api, network, restartRuntime } = await startTestPhone({ user: true });
  network.setNetworkType("none");
  await runtime.reports.reportNumber(REPORT);
  await restartRuntime();

  network.setNetworkType("cellular");

  await waitFor(() => expect(api.getReputation(NUMBER).reportCount).toBe(1));
});

test("retries with the same idempotency key and time", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  api.setHandler("POST /reports", () => createProblem(503, "service_unavailable"));
  await runtime.reports.reportNumber(REPORT);

  await expect(runtime.outbox.flushRows()).rejects.toMatchObject({ status: 503 });

  const [first, second] = listRequests(api, "POST /reports");
  expect(second.body).toEqual({ ...first.body, sentAt: expect.any(String) });
});

test("never sends one user's report as another user", async () => {
  const { runtime, api, network } = await startTestPhone({ user: true });
  network.setNetworkType("none");
  await runtime.reports.reportNumber(REPORT);
  await runtime.session.signOut();
  await runtime.session.saveCredentials(api.createCredentials());

  network.setNetworkType("wifi");
  await runtime.outbox.flushRows();

  expect(listRequests(api, "POST /reports")).toEqual([]);
});

test("drops a report that the server refuses for good", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  api.setHandler("POST /reports", () => createProblem(400, "own_number"));

  await runtime.reports.reportNumber(REPORT);

  await waitFor(() => expect(countRows(runtime)).toBe(0));
});

test("sends nothing for a report that a guest withdrew", async () => {
  const { runtime } = await startTestPhone();
  await runtime.reports.reportNumber(REPORT);

  await runtime.reports.withdrawReport(NUMBER);

  expect(countRows(runtime)).toBe(0);
});

test("leaves no report after an offline report and its withdrawal", async () => {
  const { runtime, api, network } = await startTestPhone({ user: true });
  network.setNetworkType("none");
  await runtime.reports.reportNumber(REPORT);
  await runtime.reports.withdrawReport(NUMBER);

  network.setNetworkType("wifi");

  await waitFor(() => expect(countRows(runtime)).toBe(0));
  expect(api.getReputation(NUMBER).reportCount).toBe(0);
});

test("does not send a withdrawal that a later report superseded", async () => {
  const { runtime, api, network } = await startTestPhone({ user: true });
  network.setNetworkType("none");
  await runtime.reports.withdrawReport(NUMBER);
  await runtime.reports.reportNumber(REPORT);

  network.setNetworkType("wifi");
  await runtime.outbox.flushRows();

  expect(listRequests(api, "DELETE /reports")).toEqual([]);
  expect(api.getReputation(NUMBER).reportCount).toBe(1);
});

test("sends a withdrawal while an earlier report waits for the daily quota", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  api.setHandler("POST /reports", () => createProblem(429, "report_quota_exceeded"));
  await runtime.reports.reportNumber(REPORT);

  await runtime.reports.withdrawReport("+12025550144");
  await runtime.outbox.flushRows();

  expect(listRequests(api, "DELETE /reports/+12025550144")).toHaveLength(1);
  expect(runtime.outbox.store.getState().rows).toMatchObject([{ number: NUMBER }]);
});

test("withdraws a shared report at the next sign-in when it was withdrawn after a sign-out", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  const credentials = runtime.session.store.getState();
  await runtime.reports.reportNumber(REPORT);
  await runtime.outbox.flushRows();
  await runtime.session.signOut();
  await runtime.reports.withdrawReport(NUMBER);

  await runtime.session.saveCredentials(credentials);
  await runtime.outbox.flushRows();

  expect(api.getReputation(NUMBER).reportCount).toBe(0);
});

test("sends a signed-out user's report when that user signs in again", async () => {
  const { runtime, api, network } = await startTestPhone({ user: true });
  const credentials = runtime.session.store.getState();
  network.setNetworkType("none");
  await runtime.reports.reportNumber(REPORT);
  await runtime.session.signOut();
  network.setNetworkType("wifi");

  await runtime.session.saveCredentials(credentials);
  await runtime.outbox.flushRows();

  expect(api.getReputation(NUMBER).reportCount).toBe(1);
});

test("removes a user's rows when their account is deleted", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  api.setHandler("POST /reports", () => createProblem(503, "service_unavailable"));
  await runtime.reports.reportNumber(REPORT);

  api.sendEvent({ type: "session.ended", data: {} });

  await waitFor(() => expect(countRows(runtime)).toBe(0));
});

test("does not withdraw a signed-out user's report as the next user", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  await runtime.reports.reportNumber(REPORT);
  await runtime.outbox.flushRows();
  await runtime.session.signOut();
  await runtime.reports.withdrawReport(NUMBER);

  await runtime.session.saveCredentials(api.createCredentials());
  await runtime.outbox.flushRows();

  expect(listRequests(api, "DELETE /reports")).toEqual([]);
});
