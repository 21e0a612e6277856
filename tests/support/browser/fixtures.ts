import { randomInt } from "node:crypto";

import { test as baseTest, expect } from "@playwright/test";

import { DEV_CODE } from "../../../server/dev/logins";

export { expect };

/** React Navigation draws an inactive tab behind the active one, with a negative z-index. */
const OUTSIDE_INACTIVE_TAB = ':not([style*="z-index: -1"] *)';

/** A valid number that no other test or sample uses. */
export function createTestNumber() {
  return `+1628${randomInt(600, 700)}${randomInt(1_000, 10_000)}`;
}

/** Signs `number` in through the API, and returns `{ token, user }`. */
export async function createCredentials(number = createTestNumber(), apiUrl = process.env.TEST_API_URL) {
  const headers = { "Content-Type": "application/json" };
  const postJson = (path, body) =>
    fetch(apiUrl + path, { method: "POST", headers, body: JSON.stringify(body) });
  let response;
  // A code works once, so a worker that signs in as the same number at the same time can use it up.
  await expect(async () => {
    await postJson("/auth/code", { number });
    response = await postJson("/auth/verify", { number, code: DEV_CODE });
    expect(response.status).toBe(200);
  }).toPass({ timeout: 30_000 });
  return response.json();
}

/** Console messages that describe the test environment, not the app. */
const ENVIRONMENT_MESSAGE_PATTERNS = [
  // Chromium logs each request and socket that a test refuses or takes offline.
  /^Failed to load resource|^WebSocket connection to/,
  // Chromium's software renderer and MediaPipe log their WebGL status.
  /GPU stall due to ReadPixels|gl_context\w*\.cc/,
  // The tests turn reduced motion on, and serve the build without Metro, which expo-sqlite's inspector needs.
  /Reduced motion setting is enabled|^Failed to initialize devtools client/,
];

function isAppWarning(message) {
  return (
    ["warning", "error"].includes(message.type()) &&
    !ENVIRONMENT_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))
  );
}

function createPhone(page, credentials) {
  /** Runs `callback({ fakes, runtime, navigationRef, setFontScale }, argument)` in the page. */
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
    /** Inactive tabs and covered screens stay in the page, so this matches only the text that a user sees. */
    getByText: (text, options?) =>
      page.getByText(text, options).and(page.locator(OUTSIDE_INACTIVE_TAB)).filter({ visible: true }),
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
 * An uncaught error, or a console warning or error, on any phone fails the test.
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
