import { DEV_CODE } from "../../../dev/logins";
import { expect } from "./fixtures";

/** Verifies the signed-in user on mobile data, returns to Wi-Fi, and leaves Operator services open. */
export async function verifySubscriber(phone) {
  await phone.setNetworkType("cellular");
  await phone.navigateTo("OperatorServices");
  await phone.pressButton("Text me a code");
  await phone.page.getByLabel("Verification code").fill(DEV_CODE);
  await phone.pressButton("Verify");
  await expect(phone.getByText("Roaming calls", { exact: true })).toBeVisible();
  await phone.setNetworkType("wifi");
}

export async function setUpHomeWifi(phone) {
  await phone.page.getByRole("switch", { name: "Home Wi-Fi calling" }).click();
  await phone.pressButton("This is my home");
}

/** Opens a phone whose user is verified and registered for Wi-Fi calls at home. */
export async function openWifiPhone(openPhone, options = {}) {
  const phone = await openPhone({ signedInAs: true, ...options });
  await verifySubscriber(phone);
  await setUpHomeWifi(phone);
  await expect(phone.getByText("Calls use Wi-Fi")).toBeVisible();
  return phone;
}

export async function dialFromKeypad(phone, dialString) {
  await phone.evaluateOnPhone(({ runtime }, text) => runtime.keypad.openKeypad(text), dialString);
  await phone.pressButton("Call");
}

/** Sends `event` from the far end of the simulated gateway's one session. */
export async function simulateSipEvent(phone, event) {
  await phone.page.waitForFunction(
    () => globalThis.ringwell.fakes.sip.store.getState().sessions.length === 1,
  );
  await phone.evaluateOnPhone(
    ({ fakes }, sipEvent) => fakes.sip.store.getState().sessions[0].simulateEvent(sipEvent),
    event,
  );
}
