import { expect, test } from "../support/browser/fixtures";

test("the simulator panel rings the phone from a typed number", async ({ openPhone }) => {
  const phone = await openPhone({ showsSimulator: true });
  await phone.pressButton("Open simulator");
  await phone.page.getByLabel("Caller’s number").fill("(415) 555-0142");

  await phone.pressButton("Ring");

  await expect(phone.page.getByRole("heading", { name: "Maya Alvarez" })).toBeVisible();
});

test("a second tab takes over the phone when the first one closes", async ({ openPhone }) => {
  const { page } = await openPhone();
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await expect(secondPage.getByText("This phone is open in another tab")).toBeVisible();

  await page.close();

  await expect(secondPage.getByRole("tab", { name: "Keypad" })).toBeVisible();
});
