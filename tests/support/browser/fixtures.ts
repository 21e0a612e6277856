import { randomInt } from "node:crypto";

import { test as baseTest, expect } from "@playwright/test";

import { DEV_CODE } from "../../../server/dev/logins";

export { expect };

/** A valid number that no other test or sample uses. */
export function createTestNumber() {
  return `+1628${randomInt(600, 700)}${randomInt(1_000, 10_000)}`;
}

/** Signs `number` in through the API, and returns `{ token, user }`. */
export async function createCredentials(number = createTestNumber(), apiUrl = process.env.TEST_API_URL) {
  const headers = { "Content-Type": "application/json" };
  await fetch(`${apiUrl}/auth/code`, { method: "POST", headers, body: JSON.stringify({ number }) });
  const response = await fetch(`${apiUrl}/auth/verify`, {
    method: "POST",
    headers,
    body: JSON.stringify({ number, code: DEV_CODE }),
  });
  expect(response.status).toBe(200);
  return response.json();
}

/** Chromium's software renderer and MediaPipe log their WebGL status at the warning level. */
function isAppWarning(message) {
  return (
    message.type() === "warning" && !/GPU stall due to ReadPixels|gl_context\w*\.cc/.test(message.text())
  );
}

function createPhone(page, credentials) {
  /** Runs `callback({ fakes, runtime, navigationRef }, argument)` in the page. */
  async function evaluateOnPhone(callback, argument?) {
    const handle = await page.waitForFunction(() => globalThis.ringwell);
    return handle.evaluate(callback, argument);
  }

  async function navigateTo(name, params?) {
    await page.waitForFunction(() => globalThis.ringwell?.navigationRef.isReady());
    await evaluateOnPhone(({ navigationRef }, route) => navigationRef.navigate(route.name, route.params), {
      name,
      params,
    });
  }

  return {
    page,
    credentials,
    evaluateOnPhone,
    navigateTo,
    openTab: (name) => page.getByRole("tab", { name }).click(),
    pressButton: (name) => page.getByRole("button", { name, exact: true }).click(),
    /** Screens below the current one stay in the page, so this matches only visible text. */
    getByText: (text, options?) => page.getByText(text, options).filter({ visible: true }),
    ringFrom: (dialString, fields = {}) =>
      evaluateOnPhone(
        ({ fakes }, call) => fakes.telephony.simulateIncomingCall(call.dialString, call.fields),
        { dialString, fields },
      ),
    setNetworkType: (networkType) =>
      evaluateOnPhone(({ fakes }, type) => fakes.network.setNetworkType(type), networkType),
  };
}

/**
 * `openPhone` opens the app in a new browser context, so each call is another phone. It takes `DevOptions`,
 * `signedInAs` (`true` or a number), `contextOptions`, and `preparePage`, which runs before the app loads.
 * An uncaught error or a console warning on any phone fails the test.
 */
export const test = baseTest.extend({
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const problems = [];

    async function openPhone({
      signedInAs = null,
      contextOptions = {},
      preparePage = async (_page) => {},
      ...overrides
    } = {}) {
      const options = {
        apiUrl: process.env.TEST_API_URL,
        skipsOnboarding: true,
        showsSimulator: false,
        ...overrides,
      };
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        timezoneId: "America/Los_Angeles",
        reducedMotion: "reduce",
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => problems.push(error.stack));
      page.on("console", (message) => isAppWarning(message) && problems.push(message.text()));

      await context.addInitScript((devOptions) => (globalThis.ringwellOptions = devOptions), options);
      await preparePage(page);
      await page.goto(process.env.TEST_APP_URL);
      const credentials =
        signedInAs && (await createCredentials(signedInAs === true ? undefined : signedInAs, options.apiUrl));
      const phone = createPhone(page, credentials);
      await phone.evaluateOnPhone(
        ({ runtime }, session) => session && runtime.session.saveCredentials(session),
        credentials,
      );
      return phone;
    }

    await provideFixture(openPhone);
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
