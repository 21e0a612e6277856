import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceSeconds } from "./support";

export function waitSeconds(seconds) {
  return act(() => advanceSeconds(seconds));
}

/** Presses a control, and lets the promises that the press started settle. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitSeconds(0);
}

export const pressButton = (name) => pressControl("button", name);
export const pressSwitch = (name) => pressControl("switch", name);
