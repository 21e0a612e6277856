import { act, screen } from "@testing-library/react-native";

import { RESEND_DELAY_SEC } from "@/app/sign-in/resend-button";
import { DEV_CODE } from "@/dev/logins";

import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

afterEach(() => jest.restoreAllMocks());

async function requestCode(number, options = {}) {
  const app = await renderApp({ route: "SignIn", ...options });
  await typeText("Mobile number", number);
  await pressButton("Send code");
  return app;
}

test("signs in with the texted code, and keeps the session across a restart", async () => {
  const { restartRuntime } = await requestCode("(415) 555-0188");
  await typeText("Six-digit code", DEV_CODE);

  await pressButton("Verify");
  await screen.findByText("You’re signed in.");

  expect((await restartRuntime()).session.store.getState().user.authSubject).toBe("+14155550188");
});

test("explains a wrong code", async () => {
  await requestCode("(415) 555-0188");
  await typeText("Six-digit code", "000000");

  await pressButton("Verify");

  expect(await screen.findByText("That code is wrong or has expired.")).toBeVisible();
});

test("asks for a full number", async () => {
  await requestCode("555-0188");

  expect(await screen.findByText("Enter the full number, with its area code.")).toBeVisible();
});

test("says Try again when the server is down", async () => {
  await requestCode("(415) 555-0188", { prepare: ({ api }) => api.setReachable(false) });

  expect(await screen.findByText("Can’t reach Ringwell. Try again.")).toBeVisible();
});

test("offers to send the code again at once if sending it again failed", async () => {
  const { api } = await requestCode("(415) 555-0188");
  await screen.findByText("Enter your code");
  const getTime = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getTime() + RESEND_DELAY_SEC * 1_000);
  api.setReachable(false);

  await pressButton("Send again");
  await screen.findByText("Can’t reach Ringwell. Try again.");

  expect(screen.getByRole("button", { name: "Send again" })).toBeEnabled();
});

test("leaves another screen open when the sign-in finishes after the user went back", async () => {
  const { api, navigateTo } = await requestCode("(415) 555-0188");
  let answerRequest;
  api.setHandler("POST /auth/verify", () => new Promise((resolve) => (answerRequest = resolve)));
  await typeText("Six-digit code", DEV_CODE);
  await pressButton("Verify");
  await pressButton("Back");
  await navigateTo("AllowList");

  await act(async () => answerRequest(api.createCredentials()));
  await screen.findByText("You’re signed in.");

  expect(screen.getByText("No allowed numbers")).toBeVisible();
});
