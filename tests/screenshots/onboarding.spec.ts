import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

const STEPS = [
  { name: "welcome", action: "Get started" },
  { name: "role", action: "Set as default" },
  { name: "required", action: "Allow access" },
  { name: "notifications", action: "Allow notifications" },
  { name: "sms", action: "Allow SMS" },
  { name: "location", action: "Allow location" },
  { name: "storage", action: "Allow storage" },
  { name: "microphone", action: "Allow microphone" },
  { name: "camera", action: "Allow camera" },
  { name: "nearby-devices", action: "Allow nearby devices" },
];

test("onboarding", async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone({ skipsOnboarding: false });
  for (const { name, action } of STEPS) {
    await expect(phone.page.getByRole("button", { name: action })).toBeVisible();
    await captureScreen(phone, `onboarding-${name}`);
    await phone.pressButton(action);
  }
});

test("onboarding on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ skipsOnboarding: false, platform: "ios" });
  await phone.pressButton("Get started");
  await captureScreen(phone, "onboarding-required-ios");
  await phone.pressButton("Allow access");
  await captureScreen(phone, "onboarding-call-directory");
});

test("blocking screen", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { contacts: "denied", callLog: "blocked" } });
  await captureScreen(phone, "onboarding-blocked");
});

test("permissions", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { sms: "denied", location: "blocked" } });
  await phone.navigateTo("Permissions");
  await captureScreen(phone, "permissions");
});

test("permissions on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("Permissions");
  await captureScreen(phone, "permissions-ios");
});
