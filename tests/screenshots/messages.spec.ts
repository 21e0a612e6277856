import { test } from "../support/browser/fixtures";
import { captureScreen } from "../support/browser/screenshots";
import { sayPhrase } from "../support/browser/speech";

const MAYA_NUMBER = "+14155550142";

test("conversation", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Conversation", { number: MAYA_NUMBER });
  await captureScreen(phone, "conversation");
});

test("an empty conversation and a failed message", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.navigateTo("Conversation", { number: MAYA_NUMBER });
  await captureScreen(phone, "conversation-empty");
  await phone.evaluateOnPhone(({ runtime }) => {
    runtime.services.sms.sendMessage = () => Promise.reject(new Error("No service"));
  });
  await phone.page.getByLabel("Text message").fill("Running ten minutes late, start without me");
  await phone.pressButton("Send");
  await captureScreen(phone, "conversation-not-sent");
});

test("quick replies", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("QuickReplies");
  await captureScreen(phone, "quick-replies");
  await phone.pressButton("Edit I'm driving");
  await captureScreen(phone, "quick-reply-edit");
  await phone.pressButton("Close");
  await phone.evaluateOnPhone(({ runtime }) => runtime.contacts.quickReplies.store.save({ replies: [] }));
  await captureScreen(phone, "quick-replies-empty");
});

test("message history", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("NumberDetail", { dialString: MAYA_NUMBER });
  await phone.getByText("Open conversation").scrollIntoViewIfNeeded();
  await captureScreen(phone, "message-history");
});

for (const status of ["granted", "denied"]) {
  test(`in-call messages, ${status}`, async ({ openPhone }) => {
    const phone = await openPhone({ permissions: { sms: status } });
    await phone.ringFrom(MAYA_NUMBER);
    await phone.pressButton("Answer");
    await phone.pressButton("Messages");
    await captureScreen(phone, `call-messages-${status}`);
  });
}

test("declining by voice or with a reply", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.ringFrom(MAYA_NUMBER);
  await sayPhrase(phone, "who is it");
  await captureScreen(phone, "voice-ringing-unrecognized");
  await phone.pressButton("Message");
  await captureScreen(phone, "quick-reply-sheet");
});

test("calling by voice", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.pressButton("Call by voice");
  await captureScreen(phone, "voice-listening");
  await sayPhrase(phone, "call Daniel");
  await captureScreen(phone, "voice-choices");
  await phone.pressButton("Close");
  await phone.evaluateOnPhone(({ fakes }) => fakes.speech.setAvailable(false));
  await phone.pressButton("Call by voice");
  await captureScreen(phone, "voice-unavailable");
});

test("calling by voice without the microphone", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { microphone: "denied" } });
  await phone.pressButton("Call by voice");
  await captureScreen(phone, "voice-permission");
});

test("conversation on iOS", async ({ openPhone }) => {
  const phone = await openPhone({ platform: "ios" });
  await phone.navigateTo("Conversation", { number: MAYA_NUMBER });
  await captureScreen(phone, "conversation-ios");
});
