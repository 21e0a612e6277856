import { expect, test } from "../support/browser/fixtures";
import {
  dialFromKeypad,
  openWifiPhone,
  simulateSipEvent,
  verifySubscriber,
} from "../support/browser/operator";

const listCellularCalls = (phone) =>
  phone.evaluateOnPhone(({ fakes }) => fakes.telephony.store.getState().calls.map((call) => call.dialString));

test("acceptance check 8: verification on Wi-Fi is refused with the mobile-data message", async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.setNetworkType("wifi");
  await phone.navigateTo("Account");
  await phone.getByText("Operator services").click();

  await phone.pressButton("Text me a code");

  await expect(phone.getByText("Turn on mobile data to verify")).toBeVisible();
  await expect(phone.page.getByLabel("Verification code")).toHaveCount(0);
});

test("a verified subscriber sees their rate plan", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });

  await verifySubscriber(phone);

  await expect(phone.getByText("Unlimited Plus")).toBeVisible();
});

test("a Wi-Fi call that fails can be placed on the mobile network", async ({ openPhone }) => {
  const phone = await openWifiPhone(openPhone);
  await dialFromKeypad(phone, "2025550190");
  await simulateSipEvent(phone, { type: "ended", endedBy: "remote", statusCode: 503 });

  await phone.pressButton("Call on mobile network");

  await expect.poll(() => listCellularCalls(phone)).toEqual(["2025550190"]);
});

test("an emergency call uses the mobile network while Wi-Fi calling is on", async ({ openPhone }) => {
  const phone = await openWifiPhone(openPhone);

  await dialFromKeypad(phone, "911");

  await expect.poll(() => listCellularCalls(phone)).toEqual(["911"]);
});
