import { waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { listRequests } from "../support/interactions";
import { startTestPhone } from "../support/test-phone";

afterEach(() => jest.useRealTimers());

test("clears the session when the server refuses the token", async () => {
  const { runtime, api, secureStorage } = await startTestPhone({ user: true });
  api.revokeTokens();

  await expect(runtime.api.GET("/me")).rejects.toMatchObject({ status: 401 });

  expect(runtime.session.store.getState().user).toBeNull();
  expect(await secureStorage.getItem("session")).toBeNull();
});

test("removes the user's reports when the server says that their account is deleted", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  await runtime.reports.reportNumber({ number: "+12025550143", category: "scam", note: "" });
  api.deleteUser(runtime.session.store.getState().user);

  await expect(runtime.api.GET("/me")).rejects.toMatchObject({ status: 401 });

  await waitFor(() => expect(runtime.reports.store.getState().reports).toEqual([]));
});

test("keeps the session when a captive portal answers 401", async () => {
  const { runtime, api } = await startTestPhone({ user: true });
  api.setHandler(
    "GET /me",
    () => new Response("<html>", { status: 401, headers: { "Content-Type": "text/html" } }),
  );

  await expect(runtime.api.GET("/me")).rejects.toThrow("Received status 401");

  expect(runtime.session.store.getState().user).not.toBeNull();
});

test("renews a token that is more than a day old", async () => {
  const { runtime, device } = await startTestPhone({ user: true });
  const oldToken = runtime.session.store.getState().token;
  jest.useFakeTimers({ now: addDays(Date.now(), 2), advanceTimers: true });

  device.simulateResume();

  await waitFor(() => expect(runtime.session.store.getState().token).not.toBe(oldToken));
});

test("does not renew a token from today", async () => {
  const { api } = await startTestPhone({ user: true });

  await waitFor(() => expect(listRequests(api, "GET /me")).not.toEqual([]));

  expect(listRequests(api, "POST /auth/refresh")).toEqual([]);
});
