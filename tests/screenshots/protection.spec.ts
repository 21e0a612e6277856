import { createTestNumber, expect, test } from "../support/browser/fixtures";
import { captureQueryLoading, captureSkeleton } from "../support/browser/query-screenshots";
import { captureScreen, captureWithText } from "../support/browser/screenshots";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz y Fernández Montgomery";

async function checkNumber(phone, number, expectedText) {
  await phone.page.getByLabel("Phone number").fill(number);
  await phone.pressButton("Check");
  await expect(phone.getByText(expectedText)).toBeVisible();
}

function reportNumbers(phone, numbers) {
  return phone.evaluateOnPhone(async ({ runtime }, [scamNumber, loanNumber]) => {
    await runtime.reports.reportNumber({ number: scamNumber, category: "scam", note: "" });
    await runtime.reports.reportNumber({ number: loanNumber, category: "loan", note: "" });
  }, numbers);
}

test("spam protection", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("SpamProtection");
  await captureScreen(phone, "protection");

  await phone.getByText("Offline list").scrollIntoViewIfNeeded();
  await captureScreen(phone, "protection-rules");

  await phone.page.getByRole("button", { name: /^Hidden numbers/ }).click();
  await captureScreen(phone, "protection-action");
});

test("spam protection without calls", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.navigateTo("SpamProtection");
  await captureScreen(phone, "protection-empty");

  await phone.navigateTo("BlockList");
  await captureScreen(phone, "protection-block-list-empty");

  await phone.page.getByRole("radio", { name: "Prefixes" }).click();
  await captureWithText(phone, "No blocked prefixes", "protection-prefixes-empty");
});

test("spam protection on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("SpamProtection");
  await captureScreen(phone, "protection-ios");

  await phone.navigateTo("CheckNumber");
  await checkNumber(phone, "(202) 555-0173", "It would ring with a warning");
  await captureScreen(phone, "protection-ios-check");
});

test("lists", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(async ({ runtime, fakes }, name) => {
    const [contact] = await fakes.contacts.getContacts();
    fakes.contacts.setContacts([{ ...contact, name, phones: [{ label: "mobile", number: "+13125550111" }] }]);
    const numbers = Array.from({ length: 10 }, (_, index) => `+1312555010${index}`);
    await runtime.lists.addNumbers("blockedNumbers", [
      ...numbers,
      "+33199001234",
      "+12025550173",
      "+13125550111",
    ]);
    await runtime.lists.addNumbers("blockedPrefixes", ["+1900", "+44"]);
  }, LONG_NAME);
  await phone.navigateTo("BlockList");
  await captureScreen(phone, "protection-block-list");

  await phone.page.getByRole("searchbox").fill("999");
  await captureScreen(phone, "protection-block-list-no-matches");

  await phone.page.getByRole("radio", { name: "Prefixes" }).click();
  await captureScreen(phone, "protection-prefixes");

  await phone.pressButton("Block a prefix");
  await phone.page.getByLabel("Numbers that start with").fill("+1");
  await phone.pressButton("Block");
  await captureScreen(phone, "protection-add-prefix");

  await phone.pressButton("Close");
  await phone.navigateTo("AllowList");
  await captureScreen(phone, "protection-allow-list-empty");

  await phone.evaluateOnPhone(({ runtime }) =>
    runtime.lists.addNumbers("allowedNumbers", ["+12125550147", "+14155550126"]),
  );
  await captureScreen(phone, "protection-allow-list");
});

test("check a number", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("CheckNumber");
  await captureScreen(phone, "protection-check-empty");

  await checkNumber(phone, "(202) 555-0173", "It would ring with a warning");
  await captureScreen(phone, "protection-check");

  await phone.setNetworkType("none");
  await checkNumber(phone, "(312) 555-0109", /uses only what is on your phone/);
  await captureScreen(phone, "protection-check-offline");
});

test("my reports as a guest", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("MyReports");
  await captureScreen(phone, "protection-reports-empty");

  await reportNumbers(phone, ["+12025550173", "+12125550147"]);
  await captureScreen(phone, "protection-reports-guest");
});

test("my reports without a connection", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.setNetworkType("none");
  await phone.navigateTo("MyReports");
  await expect(phone.page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(phone, "protection-reports-error");

  await reportNumbers(phone, [createTestNumber(), createTestNumber()]);
  await captureScreen(phone, "protection-reports-offline");

  await phone.page
    .getByRole("button", { name: /^Withdraw report on/ })
    .first()
    .click();
  await captureScreen(phone, "protection-reports-withdraw");
});

test("the chart while it loads", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("SpamProtection");
  await captureQueryLoading(phone, "stopped-counts", "protection-loading");
});

test("a check that is loading or has failed", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => {
    const pendingCheck = new Promise((_resolve, reject) => (globalThis.rejectCheck = reject));
    runtime.screener.checkParty = () => pendingCheck;
  });
  await phone.navigateTo("CheckNumber");
  await phone.page.getByLabel("Phone number").fill("(202) 555-0173");
  await phone.pressButton("Check");
  await captureSkeleton(phone, "protection-check-loading");
  await phone.page.evaluate(() => globalThis.rejectCheck(new Error("The database is unreadable")));
  await captureWithText(phone, "That didn’t load", "protection-check-error");
});

test("my reports while they load", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.page.route("**/reports", () => {});
  await phone.navigateTo("MyReports");
  await captureSkeleton(phone, "protection-reports-loading");
});
