import { expect, test } from "../support/browser/fixtures";
import { choosePhoto, createCameraPhoto } from "../support/browser/photo";
import { captureScreen } from "../support/browser/screenshots";

function selectChoice({ page }, name) {
  return page.getByRole("radio", { name, exact: true }).click();
}

test("gallery", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Themes");
  await selectChoice(phone, "Dusk");
  await captureScreen(phone, "themes");
  await phone.pressButton("Preview");
  await captureScreen(phone, "themes-preview");
  await phone.pressButton("Close preview");
  await selectChoice(phone, "Daylight");
  await selectChoice(phone, "Ink");
  await phone.pressButton("Preview");
  await captureScreen(phone, "themes-preview-light");
  await phone.pressButton("Close preview");
  await selectChoice(phone, "Mine");
  await captureScreen(phone, "themes-signed-out");
  await phone.pressButton("Create");
  await captureScreen(phone, "theme-editor-signed-out");
});

test("the gallery on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("Themes");
  await captureScreen(phone, "themes-ios");
});

test("own themes that are loading or unreachable", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.page.route("**/themes", () => {});
  await phone.navigateTo("Themes");
  await selectChoice(phone, "Mine");
  await captureScreen(phone, "themes-loading");
  await phone.page.route("**/themes", (route) => route.abort());
  await expect(phone.getByText("Can’t reach Ringwell")).toBeVisible();
  await captureScreen(phone, "themes-offline");
});

test("a contact's theme", async ({ openPhone }) => {
  const phone = await openPhone();
  const contactId = await phone.evaluateOnPhone(async ({ runtime }) => {
    await runtime.addressBook.firstLoad;
    return runtime.addressBook.store.getState().findContact("+14155550142").contact.id;
  });
  await phone.navigateTo("Themes", { contactId });
  await selectChoice(phone, "Daylight");
  await selectChoice(phone, "Balloons");
  await phone.pressButton("Apply Balloons");
  await captureScreen(phone, "themes-contact");
  await phone.ringFrom("+14155550142");
  await captureScreen(phone, "themes-ringing");
  await phone.pressButton("Answer");
  await captureScreen(phone, "themes-in-call");
});

test("editor", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("Themes");
  await selectChoice(phone, "Mine");
  await captureScreen(phone, "themes-none");
  await phone.pressButton("Create");
  await captureScreen(phone, "theme-editor-start");
  await choosePhoto(phone, await createCameraPhoto());
  await selectChoice(phone, "Gold");
  await selectChoice(phone, "Square");
  await captureScreen(phone, "theme-editor");
  await phone.page.getByRole("textbox", { name: "Name" }).fill("Summer at the lake");
  await phone.page.route("**/media", (route) => route.abort(), { times: 1 });
  await phone.pressButton("Save and apply");
  await expect(phone.getByText("Can’t reach Ringwell. Try again.")).toBeVisible();
  await captureScreen(phone, "theme-editor-failed");
  await phone.pressButton("Save and apply");
  await phone.page.getByRole("radio", { name: "Summer at the lake, in use" }).waitFor();
  await captureScreen(phone, "themes-own");
  await phone.pressButton("Edit Summer at the lake");
  await selectChoice(phone, "Navy");
  await captureScreen(phone, "theme-editor-edit");
});
