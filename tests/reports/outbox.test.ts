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
  expect(second.body).toEqual(first.body);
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

test("sends a report and its withdrawal in order", async () => {
  const { runtime, api, network } = await startTestPhone({ user: true });
  network.setNetworkType("none");
  await runtime.reports.reportNumber(REPORT);
  await runtime.reports.withdrawReport(NUMBER);

  network.setNetworkType("wifi");

  await waitFor(() => expect(countRows(runtime)).toBe(0));
  expect(api.getReputation(NUMBER).reportCount).toBe(0);
});
