import { expect, test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";

const INCOMING_CALLS = [
  { name: "scam", dialString: "+12025550173", expected: "Likely scam" },
  {
    name: "loan",
    dialString: "+12125550147",
    expected: "Likely loan offer",
    fields: { carrierVerification: "failed" },
  },
  { name: "business", dialString: "+14155550126", expected: "Verified business · Dentist" },
  { name: "spoofed", dialString: "+16695550190", expected: /may be spoofed/ },
  {
    name: "contact",
    dialString: "+14155550142",
    expected: "Mobile · (415) 555-0142",
    fields: { carrierVerification: "passed" },
  },
  { name: "low-score", dialString: "+16465550199", expected: /Spam score 52/ },
  { name: "hidden", dialString: "", expected: "Private number" },
];

for (const { name, dialString, expected, fields } of INCOMING_CALLS) {
  test(`incoming call: ${name}`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.ringFrom(dialString, fields);
    await expect(phone.getByText(expected)).toBeVisible();
    await captureScreen(phone, `call-incoming-${name}`);
  });
}

test("two calls and a conference", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.ringFrom("+14155550143");
  await phone.pressButton("Answer");
  await captureScreen(phone, "call-active");

  await phone.pressButton("Keypad");
  for (const digit of "42") await phone.pressButton(digit);
  await captureScreen(phone, "call-tones");

  await phone.ringFrom("+14155550142");
  await phone.pressButton("Answer");
  await captureScreen(phone, "call-held");

  await phone.pressButton("Merge");
  await phone.pressButton("More");
  await captureScreen(phone, "call-conference");

  await phone.page.getByRole("button", { name: /Open Ringwell/ }).click();
  await captureScreen(phone, "call-return-bar");
});

test("the question after a short call", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.ringFrom("+12025550192");
  await phone.pressButton("Answer");
  await phone.pressButton("End call");
  await expect(phone.getByText("Was this spam?")).toBeVisible();
  await captureScreen(phone, "call-ended");
});

test("the SIM picker", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ fakes }) =>
    fakes.telephony.store.setState({
      sims: [
        { id: "sim-1", label: "Personal" },
        { id: "sim-2", label: "Work" },
      ],
    }),
  );
  await phone.pressButton("Call Maya Alvarez");
  await expect(phone.getByText("Call with")).toBeVisible();
  await captureScreen(phone, "call-sim-picker");
});
