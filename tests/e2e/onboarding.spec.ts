import { expect, test } from "../support/browser/fixtures";

test("acceptance check 1: with SMS denied in onboarding, the Keypad opens and the SMS panel needs permission", async ({
  openPhone,
}) => {
  const phone = await openPhone({ skipsOnboarding: false });
  await phone.evaluateOnPhone(({ fakes }) => (fakes.permissions.promptAnswers.sms = "denied"));
  const optionalNames = [
    "notifications",
    "SMS",
    "location",
    "storage",
    "microphone",
    "camera",
    "nearby devices",
  ];

  for (const name of ["Get started", "Set as default", "Allow access"]) await phone.pressButton(name);
  for (const name of optionalNames) await phone.pressButton(`Allow ${name}`);
  await expect(phone.page.getByRole("tab", { name: "Keypad", selected: true })).toBeVisible();

  await phone.ringFrom("+14155550142");
  await phone.pressButton("Answer");
  await phone.pressButton("Messages");
  await expect(phone.getByText("Permission needed")).toBeVisible();
});

test("onboarding resumes at its step after a restart", async ({ openPhone }) => {
  const phone = await openPhone({ skipsOnboarding: false });
  for (const name of ["Get started", "Not now", "Allow access", "Allow notifications"])
    await phone.pressButton(name);
  await expect(phone.getByText("See messages beside your calls")).toBeVisible();

  await phone.page.reload();

  await expect(phone.getByText("See messages beside your calls")).toBeVisible();
});
