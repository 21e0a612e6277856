import { DEV_MODERATOR_NUMBER } from "../../server/dev/logins";
import { projectPoint } from "../../server/dev/maps/town-plan";
import { movePhone, openBusiness, searchDirectory, waitForMap } from "../directory/browser-steps";
import { expect, test } from "../support/browser/fixtures";

/** The names of the listed businesses, from top to bottom. */
function readResultNames({ page }) {
  return page
    .getByRole("button", { name: /^Call .+/ })
    .evaluateAll((buttons) =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((button) => button.ariaLabel.slice("Call ".length)),
    );
}

async function fetchResultNames(query) {
  const response = await fetch(`${process.env.TEST_API_URL}/businesses?${query}`);
  return (await response.json()).items.map((business) => business.name);
}

/** Scrolls the list on screen down until `isRendered` resolves to true. */
async function scrollUntil({ page }, isRendered) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await isRendered()).toBe(true);
  }).toPass();
}

async function decideQueueItem(moderator, title, decisionLabel) {
  await moderator.navigateTo("Moderation");
  const card = moderator.page.getByRole("group", { name: title });
  await scrollUntil(moderator, () => card.isVisible());
  await card.getByRole("button", { name: decisionLabel }).click();
  await moderator.pressButton("Confirm");
  await expect(card).toBeHidden();
}

/** Opens the business on `author`, and suggests `address` for it. */
async function suggestAddress(author, name, address) {
  await openBusiness(author, name);
  await author.page.getByRole("button", { name: "Suggest an edit" }).click();
  const addressField = author.page.getByLabel("Address (optional)");
  await addressField.fill(address);
  await author.pressButton("Send suggestion");
  await expect(addressField).toBeHidden();
}

test("acceptance check 4: without location, sorting by distance gives relevance order and a banner", async ({
  openPhone,
}) => {
  const phone = await openPhone({ permissions: { location: "denied" } });
  const relevanceOrder = await fetchResultNames("q=pizza");
  expect(relevanceOrder).not.toEqual(
    await fetchResultNames("q=pizza&sort=distance&lat=37.7936&lon=-122.3965"),
  );
  await phone.openTab("Directory");
  await searchDirectory(phone, "pizza");

  await phone.page.getByRole("radio", { name: "Nearest" }).click();

  await expect(phone.getByText("Location is off, so results are sorted by relevance.")).toBeVisible();
  await expect.poll(() => readResultNames(phone)).toEqual(relevanceOrder);
});

test("acceptance check 5: Directions shows a route line, time and distance", async ({ openPhone }) => {
  const phone = await openPhone();
  await openBusiness(phone, "Copper Kettle Coffee");

  await phone.pressButton("Directions");

  await expect(phone.page.getByTestId("route-line")).toBeInViewport({ ratio: 1 });
  await expect(phone.getByText("Walk 7 min · 0.3 mi")).toBeVisible();
  await waitForMap(phone);
});

test("guides to the door after a wrong turn", async ({ openPhone }) => {
  const phone = await openPhone();
  await openBusiness(phone, "Copper Kettle Coffee");
  await phone.pressButton("Directions");
  await phone.pressButton("Start");
  await expect(phone.getByText("Turn right onto Harbor Avenue")).toBeVisible();

  await movePhone(phone, projectPoint([-1, 0.6]));
  await expect(phone.getByText("Turn left onto Main Street")).toBeVisible();
  await movePhone(phone, projectPoint([-1.6, 3]));

  await expect(phone.getByText("You’ve arrived")).toBeVisible();
});

test("loads further results while scrolling", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { location: "denied" } });
  const firstPageNames = await fetchResultNames("");
  const hasLaterResult = async () =>
    (await readResultNames(phone)).some((name) => !firstPageNames.includes(name));
  await phone.openTab("Directory");

  await scrollUntil(phone, hasLaterResult);

  expect(await hasLaterResult()).toBe(true);
});

test("an edit that a moderator approves appears live on another phone", async ({ openPhone }) => {
  const [author, moderator, viewer] = await Promise.all([
    openPhone({ signedInAs: true }),
    openPhone({ signedInAs: DEV_MODERATOR_NUMBER }),
    openPhone(),
  ]);
  await openBusiness(viewer, "The Salty Lantern");
  await suggestAddress(author, "The Salty Lantern", "9 Lantern Walk");
  await author.navigateTo("MyEdits");
  await expect(author.getByText("1 of 3 people")).toBeVisible();

  await decideQueueItem(moderator, "The Salty Lantern", "Approve");

  await expect(viewer.getByText("9 Lantern Walk", { exact: true })).toBeVisible();
  await expect(author.getByText("Approved")).toBeVisible();
});

test("a moderator's decision appears in the audit log", async ({ openPhone }) => {
  const moderator = await openPhone({ signedInAs: DEV_MODERATOR_NUMBER });
  await suggestAddress(await openPhone({ signedInAs: true }), "Maya's Kitchen", "7 Ledger Row");
  await decideQueueItem(moderator, "Maya's Kitchen", "Approve");

  await moderator.pressButton("Past decisions");

  await expect(moderator.getByText("7 Ledger Row", { exact: true })).toBeVisible();
});

test("a new listing gets the position that its author dragged under the pin", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  const { page } = phone;
  await phone.navigateTo("BusinessEdit", { name: "Kite Loft", number: "+16695550196" });
  await phone.pressButton("Category: Choose a category");
  await page.getByRole("radio", { name: "Shop" }).click();
  await phone.pressButton("Location: Place the pin");
  await waitForMap(phone);

  await page.mouse.move(150, 200);
  await page.mouse.down();
  await page.mouse.move(150, 400, { steps: 20 });
  await page.mouse.up();
  await phone.pressButton("Use this spot");
  const [response] = await Promise.all([
    page.waitForResponse("**/directory-edits"),
    phone.pressButton("Send suggestion"),
  ]);

  // At zoom 17, 200 points are 0.0017° of latitude here.
  expect((await response.json()).proposed).toMatchObject({
    lat: expect.closeTo(37.7953, 3),
    lon: expect.closeTo(-122.3965, 5),
  });
});

test("the Keypad lists the business whose number is being dialed", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.evaluateOnPhone(({ runtime }) => runtime.keypad.openKeypad("6695550192"));

  await expect(phone.getByText("Copper Kettle Coffee")).toBeVisible();
});

test("Number Detail shows a verified business that is also reported as possibly spoofed", async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.navigateTo("NumberDetail", { dialString: "+16695550190" });

  await expect(phone.getByText("Possibly spoofed")).toBeVisible();
  await expect(phone.getByText("Bank · 172 Anchor Street").first()).toBeVisible();
});
