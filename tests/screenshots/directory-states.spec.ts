import { DEV_MODERATOR_NUMBER } from "../../server/dev/logins";
import { interceptPath, openBusiness, serveItems, waitForMap } from "../directory/browser-steps";
import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

const LONG_NAME = "Port Alder Waterfront Family Dentistry, Orthodontics and Implant Surgery Center";
const BUSINESS = {
  id: "00000000-0000-4000-8000-000000000001",
  name: LONG_NAME,
  number: "+16695550181",
  category: "dentist",
  address: "Suite 1400, The Old Customs House, 1200 North Harborside Boulevard, Port Alder",
  lat: 37.7954,
  lon: -122.3988,
  verified: true,
  isFromOpenStreetMap: true,
  updatedAt: "2027-01-04T10:00:00.000Z",
};
const BUSINESS_PATH = `/businesses/${BUSINESS.id}`;

/** Leaves the request pending. */
function holdRequest() {}

function createProblemHandler(status, code) {
  return (route) => route.fulfill({ status, contentType: "application/problem+json", json: { code } });
}

test("an 80-character name", async ({ openPhone }) => {
  const phone = await openPhone();
  await serveItems(phone, "/businesses", [{ ...BUSINESS, distanceM: 290 }]);
  await interceptPath(phone, BUSINESS_PATH, (route) => route.fulfill({ json: BUSINESS }));
  await phone.openTab("Directory");
  await expect(phone.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(phone, "directory-long-name");
  await phone.getByText(LONG_NAME).click();
  await waitForMap(phone);
  await captureScreen(phone, "business-long-name");
  await phone.pressButton("Directions");
  await expect(phone.page.getByRole("button", { name: "Start" })).toBeVisible();
  await captureScreen(phone, "directions-long-name");
});

test("a search that is loading or has failed", async ({ openPhone }) => {
  const phone = await openPhone();
  await interceptPath(phone, "/businesses", holdRequest);
  await phone.openTab("Directory");
  await captureScreen(phone, "directory-loading");
  await interceptPath(phone, "/businesses", createProblemHandler(500, "internal_error"));
  await phone.page.getByRole("radio", { name: "Food" }).click();
  await expect(phone.getByText("That didn’t load")).toBeVisible();
  await captureScreen(phone, "directory-error");
});

test("a business that is loading, unreachable or removed", async ({ openPhone }) => {
  const phone = await openPhone();
  await interceptPath(phone, BUSINESS_PATH, holdRequest);
  await phone.navigateTo("Business", { businessId: BUSINESS.id });
  await captureScreen(phone, "business-loading");
  await interceptPath(phone, BUSINESS_PATH, (route) => route.abort());
  await expect(phone.getByText("Can’t reach Ringwell")).toBeVisible();
  await captureScreen(phone, "business-offline");
  await interceptPath(phone, BUSINESS_PATH, createProblemHandler(404, "business_not_found"));
  await phone.pressButton("Try again");
  await expect(phone.getByText("No longer listed")).toBeVisible();
  await captureScreen(phone, "business-removed");
});

test("a route that is loading", async ({ openPhone }) => {
  const phone = await openPhone();
  await interceptPath(phone, "/route", holdRequest);
  await openBusiness(phone, "Harbor Dental");
  await phone.pressButton("Directions");
  await waitForMap(phone);
  await captureScreen(phone, "directions-loading");
});

test("a user without edits or a role", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("MyEdits");
  await expect(phone.getByText("No suggestions yet")).toBeVisible();
  await captureScreen(phone, "my-edits-empty");
  await phone.navigateTo("Moderation");
  await captureScreen(phone, "moderation-refused");
});

test("a queue that is loading", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_MODERATOR_NUMBER });
  await interceptPath(phone, "/moderation/queue", holdRequest);
  await phone.navigateTo("Moderation");
  await captureScreen(phone, "moderation-loading");
});

test("an empty queue and audit log", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_MODERATOR_NUMBER });
  await serveItems(phone, "/moderation/queue", []);
  await serveItems(phone, "/moderation/decisions", []);
  await phone.navigateTo("Moderation");
  await expect(phone.getByText("All caught up")).toBeVisible();
  await captureScreen(phone, "moderation-empty");
  await phone.pressButton("Past decisions");
  await expect(phone.getByText("No decisions yet")).toBeVisible();
  await captureScreen(phone, "moderation-log-empty");
});

test("the audit log", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_MODERATOR_NUMBER });
  const record = {
    decision: "approve",
    moderatorId: phone.credentials.user.id,
    createdAt: BUSINESS.updatedAt,
  };
  const dispute = { kind: "dispute", subject: "+12025550173", before: { score: 70 }, after: { score: 0 } };
  await serveItems(phone, "/moderation/decisions", [
    { ...record, ...dispute, id: "1", note: "The clinic’s reminder line. I called it back." },
    { ...record, id: "2", kind: "edit", before: BUSINESS, after: { ...BUSINESS, number: "+16695550182" } },
    { ...record, id: "3", kind: "edit", decision: "reject", subject: "+16695550183", moderatorId: null },
  ]);
  await phone.navigateTo("AuditLog");
  await expect(phone.getByText("Label cleared")).toBeVisible();
  await captureScreen(phone, "moderation-log");
});
