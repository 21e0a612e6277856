import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { MainRoot } from "@/app/roots/main-root";
import { createSampleContact } from "@/dev/sample-data/contacts";

import { createLogEntry, insertLogEntries } from "../support/call-log";
import { listRequests, longPressButton, pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { startTestPhone } from "../support/test-phone";

async function typeDigits(digits) {
  for (const digit of digits) await pressButton(digit);
}

test("formats the number as it is typed", async () => {
  await renderApp();

  await typeDigits("4155550");

  expect(screen.getByText("(415) 555-0")).toBeVisible();
});

test("shows the contact that the keys spell", async () => {
  await renderApp({ contacts: [createSampleContact("Maya Alvarez", "(415) 555-0142")] });

  await typeDigits("6292");

  expect(await screen.findByText("Maya Alvarez")).toBeVisible();
});

test.each([
  { key: "0", expected: "5+" },
  { key: "Star", expected: "5," },
  { key: "Pound", expected: "5;" },
])("types $expected on a long press of $key", async ({ key, expected }) => {
  await renderApp();
  await typeDigits("5");

  await longPressButton(key);

  expect(screen.getByText(expected)).toBeVisible();
});

test("calls voicemail on a long press of 1", async () => {
  const { telephony } = await renderApp();

  await longPressButton("1");

  expect(telephony.history.placedNumbers).toEqual(["*86"]);
});

test("pastes a number from the clipboard", async () => {
  const { device } = await renderApp();
  await device.writeClipboard("Tel. 415.555.0142");

  await pressButton("Paste");

  expect(screen.getAllByText("(415) 555-0142")[0]).toBeVisible();
});

test("brings back the last dialed number when Call is pressed with no input", async () => {
  const { runtime } = await renderApp();
  await insertLogEntries(runtime, [createLogEntry({ direction: "out", dialString: "2025550143,12" })]);

  await pressButton("Call");

  expect(runtime.keypad.store.getState().input).toBe("2025550143,12");
});

test("fills the keypad from a tel: link without dialing", async () => {
  const { device, telephony } = await renderApp({ tab: "Recents" });

  await act(async () => device.simulateLink("tel:+12025550143"));

  expect(screen.getByText("+1 202 555 0143")).toBeVisible();
  expect(telephony.history.placedNumbers).toEqual([]);
});

test("dials a service code unchanged and sends it to no server", async () => {
  const { device, telephony, api } = await renderApp();
  await act(async () => device.simulateLink("tel:*123*1%23"));

  await pressButton("Call");

  expect(telephony.history.placedNumbers).toEqual(["*123*1#"]);
  expect(JSON.stringify(api.requests)).not.toContain("123*");
});

test("sends an emergency call straight to the phone system while signed out and offline", async () => {
  const { telephony, api } = await renderApp({ prepare: ({ network }) => network.setNetworkType("none") });
  await typeDigits("911");

  await pressButton("Call");

  expect(telephony.history.placedNumbers).toEqual(["911"]);
  expect(listRequests(api, "GET /reputation")).toEqual([]);
});

test("asks before dialing a flagged number", async () => {
  const { telephony } = await renderApp({ prepare: ({ api }) => api.addReports("+12025550173", "scam", 3) });
  await typeDigits("2025550173");

  await pressButton("Call");
  expect(telephony.history.placedNumbers).toEqual([]);
  await pressButton("Call anyway");

  expect(telephony.history.placedNumbers).toEqual(["2025550173"]);
});

test("places one call on a double tap", async () => {
  const { telephony } = await renderApp();
  await typeDigits("4155550142");
  const callButton = screen.getByRole("button", { name: "Call" });

  await act(async () => {
    fireEvent.press(callButton);
    fireEvent.press(callButton);
  });

  expect(telephony.history.placedNumbers).toEqual(["4155550142"]);
});

test("places the call when the call log cannot be read", async () => {
  const { runtime, telephony } = await renderApp();
  jest.spyOn(runtime.callLog, "readHistory").mockRejectedValue(new Error("disk I/O error"));
  await typeDigits("4155550142");

  await pressButton("Call");

  expect(telephony.history.placedNumbers).toEqual(["4155550142"]);
});

test("lists more matching contacts than fit above the dial pad", async () => {
  const names = ["Maya A", "Maya B", "Maya C", "Maya D", "Maya E"];
  await renderApp({ contacts: names.map((name, index) => createSampleContact(name, `415555010${index}`)) });

  await typeDigits("629");

  expect(await screen.findByText("Maya E")).toBeVisible();
});

test("fills the keypad from the link that opens the main root of a running app", async () => {
  const { runtime, device } = await startTestPhone();
  device.subscribeToLinks = (listener) => {
    listener("tel:+12025550143");
    return () => {};
  };

  render(<MainRoot getRuntime={async () => runtime} />);

  expect(await screen.findByText("+1 202 555 0143")).toBeVisible();
});

test.each([
  { savedNumber: "(202) 555-0143 ext. 12", expected: "2025550143,12" },
  { savedNumber: "*123*1#", expected: "*123*1#" },
  { savedNumber: "1-202-555-01GD", expected: "12025550143" },
])("dials the saved number $savedNumber as $expected", async ({ savedNumber, expected }) => {
  const { telephony } = await renderApp({ contacts: [createSampleContact("Maya", savedNumber)] });
  await typeDigits("6292");

  await pressButton("Call Maya");

  expect(telephony.history.placedNumbers).toEqual([expected]);
});

test("shrinks the keys to the height that is left for the Keypad", async () => {
  await renderApp();
  const digit = await screen.findByText("5");

  fireEvent(digit, "layout", { nativeEvent: { layout: { height: 420 } } });

  expect(digit).toHaveStyle({ fontSize: 21 });
});
