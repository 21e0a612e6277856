import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

jest.mock("@/app/recents/recents-screen", () => ({
  RecentsScreen() {
    throw new Error("RecentsScreen failed to render");
  },
}));
jest.mock("@/app/settings/settings-screen", () => ({
  SettingsScreen() {
    throw new Error("SettingsScreen failed to render");
  },
}));

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test("a screen that throws shows the failure screen", async () => {
  await renderApp({ tab: "Recents" });

  expect(screen.getByText("Something went wrong")).toBeVisible();
});

test("a pushed screen that throws can be left with Back", async () => {
  await renderApp({ route: "Settings" });

  await pressButton("Back");

  expect(screen.queryByText("Something went wrong")).toBeNull();
});

test("a call can be answered over a screen that threw", async () => {
  const { telephony, ringFrom } = await renderApp({ tab: "Recents" });

  await ringFrom("+12025550143");
  await pressButton("Answer");

  expect(telephony.store.getState().calls).toMatchObject([{ state: "active" }]);
});
