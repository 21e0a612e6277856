import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";

test("opens on the Keypad", async () => {
  await renderApp();

  expect(screen.getByRole("tab", { name: "Keypad" })).toBeSelected();
});
