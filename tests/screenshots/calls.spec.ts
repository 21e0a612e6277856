import { expect, test } from "../support/browser/fixtures";
import { LONG_NAME, saveContact } from "../support/browser/calls";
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
  {
    name: "spoofed",
    dialString: "+16695550190",
    expected: /May be spoofed/,
    fields: { carrierVerification: "failed" },
  },
  {
    name: "contact",
    dialString: "+14155550142",
    expected: "Mobile · (415) 555-0142",
    fields: { carrierVerification: "passed" },
  },
  { name: "low-score", dialString: "+16465550199", expected: /Spam score 52/ },
  { name: "unknown", dialString: "+442079460958", expected: "Unknown" },
  { name: "hidden", dialString: "", expected: "Private number" },
];

/** The ended screen closes itself before a capture can finish. */
function keepEndedScreenOpen(phone) {
  return phone.evaluateOnPhone(({ runtime }) => void (runtime.calls.dismissEndedCall = () => {}));
}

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
  await expect(phone.getByText("Answering puts your current call on hold")).toBeVisible();
  await captureScreen(phone, "call-waiting");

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
  await keepEndedScreenOpen(phone);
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

test("a caller with a long name", async ({ openPhone }) => {
  const phone = await openPhone();
  await saveContact(phone, LONG_NAME, "+12025550188");
  await phone.ringFrom("+12025550188", { carrierVerification: "passed" });
  await captureScreen(phone, "call-incoming-long-name");

  await phone.pressButton("Answer");
  await captureScreen(phone, "call-active-long-name");
});

test("a flagged call on hold, and its audio routes", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.ringFrom("+12025550173", {
    audioRoute: "bluetooth",
    availableAudioRoutes: ["earpiece", "speaker", "bluetooth"],
  });
  await phone.pressButton("Answer");
  await phone.pressButton("More");
  await phone.pressButton("Hold");
  await captureScreen(phone, "call-on-hold");

  await phone.pressButton("Bluetooth");
  await captureScreen(phone, "call-audio-routes");
});

test("an outgoing call with a wait", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => runtime.keypad.openKeypad("4155550126;456#"));
  await phone.pressButton("Call");
  await expect(phone.getByText("Harbor Dental")).toBeVisible();
  await captureScreen(phone, "call-dialing");

  await phone.evaluateOnPhone(({ fakes }) => fakes.telephony.simulateRemoteAnswer());
  await expect(phone.getByText("Send these tones?")).toBeVisible();
  await captureScreen(phone, "call-post-dial");
});
