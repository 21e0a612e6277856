import { readFile } from "node:fs/promises";

import { expect, test } from "../support/browser/fixtures";

test("the export is a ZIP file with the account's records", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("Profile");

  const [download] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.getByText("Export my data").click(),
  ]);

  // The archive's entries are stored without compression.
  const archive = await readFile(await download.path(), "latin1");
  expect(archive).toMatch(/^PK/);
  expect(archive).toContain(phone.credentials.user.authSubject);
});

test("deleting the account signs the user's other phone out at once", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  const otherPhone = await openPhone();
  await otherPhone.evaluateOnPhone(
    ({ runtime }, credentials) =>
      new Promise((resolve) => {
        runtime.events.onEvent("authenticated", resolve);
        void runtime.session.saveCredentials(credentials);
      }),
    phone.credentials,
  );
  await otherPhone.navigateTo("Profile");
  await phone.navigateTo("Profile");

  await phone.pressButton("Delete account");
  await phone.pressButton("Delete my account");

  await expect(phone.getByText("Your account is deleted")).toBeVisible();
  await expect(otherPhone.getByText("Sign in to continue")).toBeVisible();
});
