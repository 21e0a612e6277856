import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the control, presses it, and lets the work that it starts settle. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function longPressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent(button, "longPress"));
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function listRequests(api, prefix) {
  return api.requests.filter(({ target }) => target.startsWith(prefix));
}
