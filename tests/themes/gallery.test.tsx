import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";

const contact = createSampleContact("Maya Alvarez", "+14155550142");
const BLOSSOM_TEXT = { color: "#3B1024" };
const WHITE_TEXT = { color: "#FFFFFF" };

async function applyBlossom(options = {}) {
  const phone = await renderApp({ route: "Themes", contacts: [contact], ...options });
  await pressControl("radio", "Daylight");
  await pressControl("radio", "Blossom");
  await pressButton("Apply Blossom");
  return phone;
}

test("a guest applies a built-in theme offline, and the next call shows it", async () => {
  const { ringFrom } = await applyBlossom({ prepare: ({ network }) => network.setNetworkType("none") });

  await ringFrom("+14155550142");

  expect(await screen.findByText("Answer")).toHaveStyle(BLOSSOM_TEXT);
});

test("the applied theme outlasts a restart", async () => {
  const { restartRuntime } = await applyBlossom();

  const { today } = await restartRuntime();

  expect(today.themeSelection.store.getState().appliedThemeId).toBe("blossom");
});

test.each([
  { caller: "the contact", number: "+14155550142", expected: BLOSSOM_TEXT },
  { caller: "someone else", number: "+14155550143", expected: WHITE_TEXT },
])("with a contact's theme, a call from $caller has the text $expected", async ({ number, expected }) => {
  const { ringFrom } = await applyBlossom({ params: { contactId: contact.id } });

  await ringFrom(number);

  expect(await screen.findByText("Answer")).toHaveStyle(expected);
});

test("Reset returns a contact to the applied theme", async () => {
  const { ringFrom } = await applyBlossom({ params: { contactId: contact.id } });

  await pressButton("Reset");
  await ringFrom("+14155550142");

  expect(await screen.findByText("Answer")).toHaveStyle(WHITE_TEXT);
});

test("a spam warning replaces the theme", async () => {
  const { ringFrom } = await applyBlossom({
    prepare: ({ api }) => api.addReports("+12025550173", "scam", 3),
  });

  await ringFrom("+12025550173");

  expect(await screen.findByText("Likely scam")).toHaveStyle(WHITE_TEXT);
});

test("the preview steps to the next theme and applies it", async () => {
  await renderApp({ route: "Themes" });

  await pressButton("Preview");
  await pressButton("Next theme");
  await act(async () => fireEvent.press(within(screen.getByLabelText("Theme preview")).getByText("Apply")));

  expect(await screen.findByRole("radio", { name: "Ember, in use" })).toBeVisible();
});

test("says on iOS that a cellular call shows no theme", async () => {
  await renderApp({ route: "Themes", platform: "ios" });

  expect(await screen.findByText(/themes show only on calls that Ringwell carries/)).toBeVisible();
});
