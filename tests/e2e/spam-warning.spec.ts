import { DEV_CODE } from "../../server/dev/logins";
import { createCredentials, createTestNumber, expect, test } from "../support/browser/fixtures";

async function signIn(phone) {
  await phone.pressButton("Account");
  await phone.pressButton("Sign in");
  await phone.page.getByLabel("Mobile number").fill(createTestNumber());
  await phone.pressButton("Send code");
  await phone.page.getByLabel("Six-digit code").fill(DEV_CODE);
  await phone.pressButton("Verify");
  await expect(phone.getByText("You’re signed in.")).toBeVisible();
  await phone.pressButton("Back");
}

/** Declines a call from `number`, and reports it from Recents. */
async function reportAsScam(phone, number) {
  await phone.ringFrom(number);
  await phone.pressButton("Decline");
  await phone.openTab("Recents");
  await phone.page
    .getByRole("button", { name: /Declined/ })
    .first()
    .click();
  await phone.pressButton("Report");
  await phone.page.getByRole("radio", { name: /^Scam/ }).click();
  await phone.pressButton("Send report");
}

async function reportThroughApi(request, number, reporterCount) {
  for (let index = 0; index < reporterCount; index += 1) {
    const { token } = await createCredentials();
    const options = { data: { number, category: "scam" }, headers: { Authorization: `Bearer ${token}` } };
    await expect(await request.post(`${process.env.TEST_API_URL}/reports`, options)).toBeOK();
  }
}

async function fetchScore(request, number) {
  const response = await request.get(`${process.env.TEST_API_URL}/reputation/${number}`);
  return (await response.json()).score;
}

test("acceptance check 2: three users report a number, and its next call shows the scam warning on another phone", async ({
  openPhone,
  request,
}) => {
  const number = createTestNumber();
  const recipient = await openPhone();
  for (const expectedScore of [30, 52, 70]) {
    const reporter = await openPhone({ hasSampleData: false });
    await signIn(reporter);
    await reportAsScam(reporter, number);
    await expect.poll(() => fetchScore(request, number)).toBe(expectedScore);
  }

  await recipient.ringFrom(number);

  await expect(recipient.page.getByRole("heading", { name: "Likely scam" })).toBeVisible();
  await expect(recipient.getByText("3 reports, most of them for scams")).toBeVisible();
});

test("acceptance check 3: a saved contact with a score over 90 shows no warning", async ({
  openPhone,
  request,
}) => {
  const number = createTestNumber();
  await reportThroughApi(request, number, 5);
  expect(await fetchScore(request, number)).toBe(92);
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => runtime.offlineList.refreshList());
  await phone.navigateTo("ContactEdit", { number, name: "Rosa Lind" });
  await phone.pressButton("Save");
  await expect
    .poll(() =>
      phone.evaluateOnPhone(
        ({ runtime }, dialString) => Boolean(runtime.addressBook.store.getState().findContact(dialString)),
        number,
      ),
    )
    .toBe(true);

  await phone.ringFrom(number);

  await expect(phone.page.getByRole("heading", { name: "Rosa Lind" })).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Answer" })).toBeVisible();
  await expect(phone.getByText(/Likely scam|Spam score/)).toHaveCount(0);
});

test("an open Number Detail follows other users' reports live", async ({ openPhone, request }) => {
  const number = createTestNumber();
  const phone = await openPhone();
  await phone.navigateTo("NumberDetail", { dialString: number });
  await expect(phone.getByText("No spam reports")).toBeVisible();

  await reportThroughApi(request, number, 3);

  await expect(phone.getByText("3 reports in 90 days")).toBeVisible();
});

test("a guest's report reaches the server after sign-in", async ({ openPhone, request }) => {
  const number = createTestNumber();
  const phone = await openPhone({ hasSampleData: false });
  await reportAsScam(phone, number);
  await phone.pressButton("Back");
  expect(await fetchScore(request, number)).toBe(0);

  await signIn(phone);

  await expect.poll(() => fetchScore(request, number)).toBe(30);
});

test("a swiped-away call stays deleted after a restart", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Recents");
  // This card moves the rows down when it appears.
  await expect(phone.getByText(/spam calls stopped/)).toBeVisible();
  await phone.getByText("Private number").hover();
  const { y } = await phone.getByText("Private number").boundingBox();

  await phone.page.mouse.move(300, y + 10);
  await phone.page.mouse.down();
  await phone.page.mouse.move(40, y + 10, { steps: 12 });
  await phone.page.mouse.up();
  await expect(phone.getByText("1 call deleted")).toBeVisible();
  await phone.page.reload();
  await phone.openTab("Recents");

  await expect(phone.getByText("Scam 86").first()).toBeVisible();
  await expect(phone.getByText("Private number")).toHaveCount(0);
});

test("a call rings over an open sheet, which keeps its note", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("NumberDetail", { dialString: createTestNumber() });
  await phone.pressButton("Report");
  await phone.page.getByLabel("Note (optional)").fill("Asked for my PIN");

  await phone.ringFrom(createTestNumber());
  await phone.pressButton("Decline");

  await expect(phone.page.getByLabel("Note (optional)")).toHaveValue("Asked for my PIN");
});
