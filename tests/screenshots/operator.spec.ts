import { addDays } from "date-fns";

import { DEV_BASIC_PLAN_NUMBER, DEV_NON_SUBSCRIBER_NUMBER } from "../../server/dev/operator/numbers";
import { expect, test } from "../support/browser/fixtures";
import {
  dialFromKeypad,
  openWifiPhone,
  simulateSipEvent,
  verifySubscriber,
} from "../support/browser/operator";
import { captureScreen } from "../support/browser/screenshots";

async function captureText(phone, text, name) {
  await phone.getByText(text).first().scrollIntoViewIfNeeded();
  await captureScreen(phone, `operator-${name}`);
}

function setRemainingDays(phone, remainingDays) {
  return phone.evaluateOnPhone(
    ({ runtime: { session } }, subscriberExpiresAt) =>
      session.updateUser({ ...session.store.getState().user, subscriberExpiresAt }),
    addDays(new Date(), remainingDays).toISOString(),
  );
}

test("operator verification", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("OperatorServices");
  await captureText(phone, "Verify your subscription", "unverified");
  await phone.pressButton("Text me a code");
  await captureText(phone, "Turn on mobile data to verify", "refused-on-wifi");
  await phone.setNetworkType("cellular");
  await phone.pressButton("Text me a code");
  await phone.page.getByLabel("Verification code").fill("000000");
  await phone.pressButton("Verify");
  await captureText(phone, "That code is wrong", "wrong-code");
});

test("operator services without a subscription", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_NON_SUBSCRIBER_NUMBER });
  await phone.setNetworkType("cellular");
  await phone.navigateTo("OperatorServices");
  await phone.pressButton("Text me a code");
  await captureText(phone, "isn’t on our network", "not-subscriber");
  await phone.evaluateOnPhone(({ runtime }) => runtime.session.signOut());
  await captureText(phone, "Sign in to continue", "signed-out");
});

test("operator services of a subscriber", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await verifySubscriber(phone);
  await expect(phone.getByText("Verified. You can")).toHaveCount(0);
  await captureText(phone, "Wi-Fi calling is off", "verified");
  await phone.page.getByRole("switch", { name: "Home Wi-Fi calling" }).click();
  await captureText(phone, "Connected now", "home-setup");
  await phone.setNetworkType("cellular");
  await captureText(phone, "Join your home network", "home-setup-no-wifi");
  await phone.setNetworkType("wifi");
  await phone.pressButton("This is my home");
  await captureText(phone, "Calls use Wi-Fi", "at-home");
  await phone.evaluateOnPhone(({ fakes }) => {
    fakes.sip.store.setState({ registrationResult: "refused" });
    fakes.device.simulateResume();
  });
  await captureText(phone, "Can’t connect", "gateway-failed");
  await phone.page.getByRole("switch", { name: "Ring when Ringwell is closed" }).click();
  await captureText(phone, "Verified until", "background-calls");
});

test("operator services near expiry, on a basic plan", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_BASIC_PLAN_NUMBER, platform: "ios" });
  await verifySubscriber(phone);
  await expect(phone.getByText("Verified. You can")).toHaveCount(0);
  await captureText(phone, "Verified until", "basic-plan-ios");
  await setRemainingDays(phone, 9);
  await captureText(phone, "Verification expires in", "expiring");
  await phone.pressButton("Back");
  await phone.openTab("Recents");
  await captureText(phone, "Your subscriber verification expires", "reminder");
  await setRemainingDays(phone, -1);
  await phone.pressButton("Verify");
  await captureText(phone, "Verify again to get", "expired");
});

test("operator services while the plan is slow, then unavailable", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  const pendingRoutes = [];
  await phone.page.route("**/operator/plan", (route) => void pendingRoutes.push(route));
  await verifySubscriber(phone);
  await captureText(phone, "Your plan", "plan-loading");
  await phone.setNetworkType("none");
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureText(phone, "Your plan didn’t load", "plan-offline");
});

test("operator services without permissions, then abroad", async ({ openPhone }) => {
  const phone = await openPhone({
    signedInAs: true,
    permissions: { location: "denied", microphone: "denied" },
  });
  await verifySubscriber(phone);
  await phone.evaluateOnPhone(({ runtime }) => runtime.operator.settings.save({ isRoamingEnabled: true }));
  await expect(phone.getByText("Verified. You can")).toHaveCount(0);
  await captureText(phone, "Allow the microphone", "microphone-permission");
  await phone.evaluateOnPhone(({ fakes }) =>
    fakes.networkIdentity.store.setState({ wifiName: null, mobileRegion: "FR" }),
  );
  await phone.pressButton("Allow");
  await captureText(phone, "away from your operator", "abroad");
  await phone.navigateTo("HomeWifi");
  await captureText(phone, "Permission needed", "home-setup-permission");
  await phone.pressButton("Allow");
  await captureText(phone, "Can’t see the network’s name", "home-setup-no-name");
});

test("Wi-Fi calls", async ({ openPhone }) => {
  const phone = await openWifiPhone(openPhone);
  await phone.evaluateOnPhone(({ fakes }) => void fakes.sip.simulateIncomingCall("+14155550142"));
  await captureText(phone, "Incoming Wi-Fi call", "call-incoming");
  await phone.pressButton("Decline");
  await dialFromKeypad(phone, "4155550142");
  await simulateSipEvent(phone, { type: "accepted" });
  await captureText(phone, "Wi-Fi call", "call-active");
  await simulateSipEvent(phone, { type: "ended", endedBy: "error" });
  await captureText(phone, "Call on mobile network", "call-failed");
});
