import { readFile } from "node:fs/promises";

import { createTestNumber, expect, test } from "../support/browser/fixtures";

const REPORT_NOTE = "Asked for my card number";

function reportNumber(phone) {
  const report = { number: createTestNumber(), category: "scam", note: REPORT_NOTE };
  return phone.evaluateOnPhone(({ runtime }, values) => runtime.reports.reportNumber(values), report);
}

async function deleteAccount(phone) {
  await phone.navigateTo("Profile");
  await phone.pressButton("Delete account");
  await phone.pressButton("Delete my account");
  await expect(phone.getByText("Your account is deleted")).toBeVisible();
}

/** Every key-value entry and every SQLite row of the phone, as one text. */
function readStoredData(phone) {
  return phone.evaluateOnPhone(async ({ runtime: { database } }) => {
    const tableNames = await database.values("select name from sqlite_master where type = 'table'");
    const rows = await Promise.all(tableNames.map(([name]) => database.values(`select * from ${name}`)));
    return JSON.stringify([{ ...localStorage }, rows]);
  });
}

async function expectNoTrace(phone, { id, authSubject }) {
  const pattern = new RegExp([id, authSubject.slice(-10), REPORT_NOTE].join("|"));
  await expect.poll(async () => (await readStoredData(phone)).match(pattern)?.[0]).toBeUndefined();
}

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

  await deleteAccount(phone);

  await expect(otherPhone.getByText("Sign in to continue")).toBeVisible();
});

test("deleting the account leaves no trace of the user on the phone", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, hasSampleData: false });
  await reportNumber(phone);
  expect(await readStoredData(phone)).toContain(REPORT_NOTE);

  await deleteAccount(phone);

  await expectNoTrace(phone, phone.credentials.user);
});

test("a phone that was offline during the deletion erases the user once it is online", async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: true, hasSampleData: false });
  const offlinePhone = await openPhone({ hasSampleData: false });
  await offlinePhone.setNetworkType("none");
  await offlinePhone.evaluateOnPhone(
    ({ runtime }, credentials) => runtime.session.saveCredentials(credentials),
    phone.credentials,
  );
  await reportNumber(offlinePhone);
  await deleteAccount(phone);

  await offlinePhone.setNetworkType("wifi");

  await expectNoTrace(offlinePhone, phone.credentials.user);
});
