import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("profile", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: "+14155550187" });
  await phone.navigateTo("Profile");
  await phone.getByText("Display name").click();
  await phone.page.getByRole("textbox", { name: "Display name" }).fill("Mina Reyes");
  await captureScreen(phone, "profile-name");
  await phone.pressButton("Save");
  await captureScreen(phone, "profile");
  await phone.pressButton("Sign out");
  await captureScreen(phone, "profile-sign-out");
  await phone.pressButton("Cancel");
  await phone.pressButton("Delete account");
  await captureScreen(phone, "profile-deletion");
});

test("profile as a guest", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Account");
  await captureScreen(phone, "account-guest");
  await phone.navigateTo("Profile");
  await captureScreen(phone, "profile-signed-out");
});

test("a moderator with a long name, offline", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.setNetworkType("none");
  await phone.evaluateOnPhone(({ runtime }, user) => runtime.session.updateUser(user), {
    ...phone.credentials.user,
    role: "moderator",
    displayName: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff Y",
  });
  await phone.navigateTo("Account");
  await captureScreen(phone, "account-moderator");
  await phone.navigateTo("Profile");
  await captureScreen(phone, "profile-long-name");
  await phone.pressButton("Delete account");
  await phone.pressButton("Delete my account");
  await expect(phone.getByText("Can’t reach Ringwell. Try again.")).toBeVisible();
  await captureScreen(phone, "profile-deletion-offline");
});

test("about", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("About");
  await captureScreen(phone, "about");
  await phone.pressButton("Open-source licenses");
  await captureScreen(phone, "licenses");
  await phone.getByText("@expo/vector-icons").click();
  await captureScreen(phone, "license");
});
