import { createTestNumber, expect, test } from "../support/browser/fixtures";
import { sayPhrase } from "../support/browser/speech";

test("acceptance check 10: “decline with I'm driving” rejects the call and sends that SMS", async ({
  openPhone,
}) => {
  const phone = await openPhone({ hasSampleData: false });
  const number = createTestNumber();
  await phone.ringFrom(number);

  await sayPhrase(phone, "decline with I'm driving");

  await phone.openTab("Recents");
  await phone.getByText(/Declined/).click();
  await expect(phone.getByText("I'm driving")).toBeVisible();
  expect(await phone.evaluateOnPhone(({ fakes }) => fakes.sms.store.getState().messages)).toMatchObject([
    { number, direction: "out", text: "I'm driving" },
  ]);
});
