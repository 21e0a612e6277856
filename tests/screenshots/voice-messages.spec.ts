import { createTestNumber, test } from "../support/browser/fixtures";
import {
  addLongNameContact,
  LONG_NAME_NUMBER,
  MAYA_NUMBER,
  sendVoiceMessage,
} from "../support/browser/recordings";
import { captureScreen, captureWithText } from "../support/browser/screenshots";

const REGISTERED_NUMBER = "+14155550171";
const BLOCKED_NUMBER = "+14155550173";

const leavePending = () => {};

function createMessage(senderNumber, fields = {}) {
  const createdAt = new Date(Date.now() - 26 * 3_600_000).toISOString();
  return {
    id: senderNumber,
    senderNumber,
    mediaUrl: "",
    durationSec: 42,
    heardAt: null,
    createdAt,
    ...fields,
  };
}

test("the inbox", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("VoiceMessages");
  await captureWithText(phone, "No voice messages", "voice-messages-empty");

  for (const signedInAs of ["+14155550143", MAYA_NUMBER]) {
    await sendVoiceMessage(await openPhone({ signedInAs }), phone.credentials.user.authSubject);
  }
  await phone.pressButton("Play message from Maya Alvarez");
  await captureWithText(phone, "1 new message", "voice-messages-inbox");
  await phone.pressButton("Delete message");
  await captureWithText(phone, "Delete this voice message?", "voice-messages-delete");
});

test("the inbox with unusual senders and a failed refresh", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await addLongNameContact(phone);
  await phone.evaluateOnPhone(
    ({ runtime }, number) => runtime.lists.addNumbers("blockedNumbers", [number]),
    BLOCKED_NUMBER,
  );
  const items = [
    createMessage(LONG_NAME_NUMBER),
    createMessage(BLOCKED_NUMBER),
    createMessage(MAYA_NUMBER, { heardAt: new Date().toISOString() }),
  ];
  await phone.page.route("**/voice-messages", (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  const unheardCounts = [{ senderNumber: LONG_NAME_NUMBER, unheardCount: 1 }];
  await phone.page.route("**/unheard", (route) => route.fulfill({ json: { items: unheardCounts } }));
  await phone.navigateTo("VoiceMessages");
  await phone.getByText(/^Maximiliana/).click();

  await phone.setNetworkType("none");
  await phone.evaluateOnPhone(({ runtime }) => runtime.recordings.voiceMessages.invalidateQueries());
  await captureWithText(phone, "Can’t check for new messages.", "voice-messages-stale");
});

test("the inbox without messages to show", async ({ openPhone }) => {
  const guest = await openPhone();
  await guest.navigateTo("VoiceMessages");
  await captureWithText(guest, /receive voice messages/, "voice-messages-signed-out");
  await guest.navigateTo("VoiceMessageCompose", { number: REGISTERED_NUMBER });
  await captureWithText(guest, "Sign in to send voice messages.", "voice-message-signed-out");

  const phone = await openPhone({ signedInAs: true });
  await phone.page.route("**/voice-messages", leavePending);
  await phone.navigateTo("VoiceMessages");
  await captureScreen(phone, "voice-messages-loading");
  await phone.pressButton("Back");
  await phone.setNetworkType("none");
  await phone.evaluateOnPhone(({ runtime }) => runtime.queryClient.cancelQueries());
  await phone.navigateTo("VoiceMessages");
  await captureWithText(phone, "Can’t reach Ringwell", "voice-messages-offline");
});

test("a new message", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await phone.navigateTo("VoiceMessageCompose", { number: REGISTERED_NUMBER });
  await captureWithText(phone, /Tap to record/, "voice-message-ready");
  await phone.pressButton("Start recording");
  await captureWithText(phone, /00:(0[5-9]|[1-5]\d)/, "voice-message-recording");
  await phone.pressButton("Stop recording");
  await captureWithText(phone, /Listen back/, "voice-message-review");
  await phone.pressButton("Back");
  await captureWithText(phone, "Discard this message?", "voice-message-discard");
  await phone.pressButton("Keep it");

  await phone.setNetworkType("none");
  await phone.pressButton("Send");
  await captureWithText(phone, /Can’t reach Ringwell/, "voice-message-failed");
  await phone.setNetworkType("wifi");
  await phone.page.route("**/voice-messages", leavePending);
  await phone.pressButton("Send");
  await captureScreen(phone, "voice-message-sending");
});

test("a message that cannot be recorded", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, permissions: { microphone: "denied" } });
  await phone.navigateTo("VoiceMessageCompose", { number: createTestNumber() });
  await captureWithText(phone, "Not on Ringwell yet", "voice-message-unregistered");
  await phone.navigateTo("VoiceMessageCompose", { number: REGISTERED_NUMBER });
  await captureWithText(phone, /to record voice messages/, "voice-message-permission");
});

test("a message to a long name, with a failing microphone", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  await addLongNameContact(phone);
  await phone.page.route("**/video-registrations/*", (route) =>
    route.fulfill({ json: { isRegistered: true } }),
  );
  await phone.evaluateOnPhone(({ runtime }) => {
    runtime.services.voiceRecorder.startRecording = () =>
      Promise.reject(new Error("The microphone is in use"));
  });
  await phone.navigateTo("VoiceMessageCompose", { number: LONG_NAME_NUMBER });
  await phone.pressButton("Start recording");
  await captureWithText(phone, /microphone didn’t work/, "voice-message-microphone-failed");

  await phone.ringFrom(MAYA_NUMBER);
  await phone.pressButton("Answer");
  await phone.evaluateOnPhone(({ fakes }) => fakes.device.simulateBackButton());
  await captureWithText(phone, "You’re on a call", "voice-message-in-call");
});
