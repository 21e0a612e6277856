import { test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

test("profile", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: "+14155550187" });
  await phone.navigateTo("Profile");
  await phone.getByText("Display name").click();
  await phone.page.getByRole("textbox", { name: "Display name" }).fill("Mina Reyes");
  await captureScreen(phone, "profile-name");
  await phone.pressButton("Save");
  await captureScreen(phone, "profile");
  await phone.navigateTo("Account");
  await captureScreen(phone, "account-named");
  await phone.pressButton("Back");
  await phone.pressButton("Delete account");
  await captureScreen(phone, "profile-deletion");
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
