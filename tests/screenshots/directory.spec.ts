import { projectPoint } from "../../server/dev/maps/town-plan";
import { DEV_MODERATOR_NUMBER } from "../../server/dev/logins";
import { SAMPLE_EDITOR_NUMBERS } from "../../server/dev/moderation/seed";
import {
  interceptPath,
  movePhone,
  openBusiness,
  searchDirectory,
  waitForMap,
} from "../directory/browser-steps";
import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

async function captureMapScreen(phone, name) {
  await waitForMap(phone);
  await captureScreen(phone, name);
}

test("directory search", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Directory");
  await expect(phone.getByText("Ferry Lane Coffee")).toBeVisible();
  await captureScreen(phone, "directory-nearby");
  await searchDirectory(phone, "coffee");
  await captureScreen(phone, "directory-results");
  await searchDirectory(phone, "xylophones");
  await captureScreen(phone, "directory-empty");
});

test("directory without location or network", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { location: "denied" } });
  await phone.openTab("Directory");
  await phone.page.getByRole("radio", { name: "Nearest" }).click();
  await searchDirectory(phone, "pizza");
  await captureScreen(phone, "directory-no-location");
  await openBusiness(phone, "Harbor Dental");
  await phone.pressButton("Directions");
  await captureMapScreen(phone, "directions-no-location");
  await phone.pressButton("Back");
  await phone.pressButton("Back");
  await phone.setNetworkType("none");
  await phone.page.getByRole("searchbox", { name: "Search businesses" }).fill("bank");
  await expect(phone.getByText("Recently viewed")).toBeVisible();
  await captureScreen(phone, "directory-offline");
});

test("business and directions", async ({ openPhone }) => {
  const phone = await openPhone();
  await openBusiness(phone, "Copper Kettle Coffee");
  await captureMapScreen(phone, "business");
  await phone.pressButton("Directions");
  await expect(phone.getByText("Walk west on Ferry Lane")).toBeVisible();
  await captureMapScreen(phone, "directions");
  await phone.pressButton("Start");
  await movePhone(phone, projectPoint([0, 1.8]));
  await captureMapScreen(phone, "directions-guidance");
  await movePhone(phone, projectPoint([-1.6, 3]));
  await expect(phone.getByText("You’ve arrived")).toBeVisible();
  await captureMapScreen(phone, "directions-arrived");
});

test("guidance off the route", async ({ openPhone }) => {
  const phone = await openPhone();
  await openBusiness(phone, "Copper Kettle Coffee");
  await phone.pressButton("Directions");
  await phone.pressButton("Start");
  await interceptPath(phone, "/route", (route) => route.abort());
  await movePhone(phone, projectPoint([-1, 0.6]));
  await expect(phone.getByText("Can’t get a new route")).toBeVisible();
  await captureMapScreen(phone, "directions-off-route");
});

test("directions from outside the map", async ({ openPhone }) => {
  const phone = await openPhone();
  await movePhone(phone, { lat: 38.2, lon: -122 });
  await openBusiness(phone, "Harbor Dental");
  await phone.pressButton("Directions");
  await expect(phone.getByText("Directions unavailable")).toBeVisible();
  await captureMapScreen(phone, "directions-unavailable");
});

test("suggestions", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: SAMPLE_EDITOR_NUMBERS[0] });
  await phone.navigateTo("MyEdits");
  await expect(phone.getByText("2 of 3 people")).toBeVisible();
  await captureScreen(phone, "my-edits");
  await phone.navigateTo("BusinessEdit", {});
  await phone.pressButton("Send suggestion");
  await captureScreen(phone, "business-add-errors");
  await phone.pressButton("Category: Choose a category");
  await captureScreen(phone, "business-add-category");
  await phone.pressButton("Close");
  await phone.pressButton("Location: Place the pin");
  await captureMapScreen(phone, "business-add-pin");
});

test("a guest's suggestion", async ({ openPhone }) => {
  const phone = await openPhone();
  await openBusiness(phone, "Maya's Kitchen");
  await phone.page.getByRole("button", { name: "Suggest an edit" }).click();
  await captureMapScreen(phone, "business-edit");
  await phone.navigateTo("MyEdits");
  await captureScreen(phone, "my-edits-signed-out");
});

test("moderation", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_MODERATOR_NUMBER });
  await openBusiness(phone, "Port Alder Credit Union");
  await expect(phone.getByText("Possibly spoofed")).toBeVisible();
  await captureMapScreen(phone, "business-spoofed");
  await phone.navigateTo("Moderation");
  await expect(phone.getByText("Disputed label").first()).toBeVisible();
  await captureScreen(phone, "moderation");
  await phone
    .getByText("Already live")
    .first()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen(phone, "moderation-review");
  await phone.page.getByRole("button", { name: "Undo" }).first().click();
  await captureScreen(phone, "moderation-decision");
});

test("the directory on other screens", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => runtime.keypad.openKeypad("669555019"));
  await expect(phone.getByText(" · (669) 555-019").first()).toBeVisible();
  await captureScreen(phone, "keypad-businesses");
  await phone.navigateTo("NumberDetail", { dialString: "+16695550190" });
  await expect(phone.getByText("Possibly spoofed")).toBeVisible();
  await captureScreen(phone, "number-detail-business");
});
