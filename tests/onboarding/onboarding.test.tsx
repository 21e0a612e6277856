import { act, screen } from "@testing-library/react-native";

import { createUniformStatuses } from "@/dev/fakes/system/permissions";

import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

/** A fresh install on which only `names` are left to ask for, past the welcome step. */
async function startOnboarding(names, options = {}) {
  const permissions = Object.fromEntries(names.map((name) => [name, "undetermined"]));
  const phone = await renderApp({ skipsOnboarding: false, permissions, ...options });
  await pressButton("Get started");
  return phone;
}

function changeInSystemSettings(phone, statuses) {
  return act(async () => {
    phone.permissions.store.setState(statuses);
    phone.device.simulateResume();
  });
}

test("asks for the role, then the required permissions, then each optional one", async () => {
  const phone = await renderApp({
    skipsOnboarding: false,
    permissions: createUniformStatuses("undetermined"),
  });
  const optionalNames = [
    "notifications",
    "SMS",
    "location",
    "storage",
    "microphone",
    "camera",
    "nearby devices",
  ];

  for (const name of ["Get started", "Set as default", "Allow access"]) await pressButton(name);
  for (const name of optionalNames) await pressButton(`Allow ${name}`);

  expect(await screen.findByRole("tab", { name: "Keypad", selected: true })).toBeVisible();
  expect(phone.permissions.store.getState()).toEqual(createUniformStatuses("granted"));
});

test("a skipped optional permission is not asked for again after a restart", async () => {
  const phone = await startOnboarding(["camera"]);

  await pressButton("Not now");
  const runtime = await act(phone.restartRuntime);

  expect(runtime.contacts.onboarding.getState().isComplete).toBe(true);
});

test("refusing a required permission blocks the app and offers system settings", async () => {
  const phone = await startOnboarding(["contacts", "camera"]);
  phone.permissions.promptAnswers.contacts = "blocked";

  await pressButton("Allow access");
  await pressButton("Open system settings");

  expect(phone.permissions.counts.systemSettingsOpened).toBe(1);
  expect(screen.queryByText("Allow camera")).toBeNull();
});

test("onboarding continues once a refused permission is granted in system settings", async () => {
  const phone = await startOnboarding(["contacts", "camera"]);
  phone.permissions.promptAnswers.contacts = "blocked";
  await pressButton("Allow access");

  await changeInSystemSettings(phone, { contacts: "granted" });

  expect(await screen.findByText("Allow camera")).toBeVisible();
});

test("a required permission that is revoked later blocks the app on resume", async () => {
  const phone = await renderApp();

  await changeInSystemSettings(phone, { callLog: "denied" });

  expect(await screen.findByText("Call log")).toBeVisible();
  expect(screen.queryByRole("tab")).toBeNull();
});

test("a call can be answered while the app is blocked", async () => {
  const phone = await renderApp({ permissions: { contacts: "blocked" } });
  await phone.ringFrom("+14155550142");

  await pressButton("Answer");

  expect(phone.telephony.store.getState().calls).toMatchObject([{ state: "active" }]);
});

test("iOS explains the call directory instead of the role", async () => {
  await startOnboarding([], {
    permissions: { dialerRole: "unavailable", phone: "unavailable", callLog: "unavailable" },
    platform: "ios",
  });

  expect(await screen.findByText("Label and block spam calls")).toBeVisible();
});

test("the Permissions screen says what a refused permission limits", async () => {
  await renderApp({ route: "Permissions", permissions: { sms: "denied" } });

  expect(await screen.findByText("Off. Limits message history and chat during a call")).toBeVisible();
});

test("the Permissions screen omits the permissions that iOS lacks", async () => {
  await renderApp({ route: "Permissions", platform: "ios" });

  expect(await screen.findByText("Camera")).toBeVisible();
  expect(screen.queryByText(/^(Storage|Nearby devices)$/)).toBeNull();
});

test("the Permissions screen asks for a refused permission again", async () => {
  const phone = await renderApp({ route: "Permissions", permissions: { sms: "denied" } });

  await pressButton("Allow: SMS");

  expect(phone.runtime.permissions.isGranted("sms")).toBe(true);
});
