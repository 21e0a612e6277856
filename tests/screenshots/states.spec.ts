import { DEV_MODERATOR_NUMBER } from "../../server/dev/logins";
import { interceptPath } from "../directory/browser-steps";
import { chooseFile } from "../support/browser/files";
import { createCredentials, expect, test } from "../support/browser/fixtures";
import {
  captureQueryError,
  captureQueryLoading,
  captureSkeleton,
} from "../support/browser/query-screenshots";
import { MAYA_NUMBER, recordCall, WITH_CLOCK } from "../support/browser/recordings";
import { captureWithText } from "../support/browser/screenshots";

const leavePending = () => {};

/** Answers `path` with a page of `items`, and leaves the request for the next page pending. */
function serveFirstPage(phone, path, items) {
  return interceptPath(phone, path, (route) => {
    const isFirstPage = !new URL(route.request().url()).searchParams.has("cursor");
    if (isFirstPage) return route.fulfill({ json: { items, nextCursor: "next" } });
  });
}

test("contacts without the permission", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Contacts");
  // Refusing the permission itself opens the onboarding's screen for required permissions instead.
  await phone.evaluateOnPhone(async ({ runtime: { addressBook } }) => {
    await addressBook.firstLoad;
    addressBook.store.setState({ status: "permissionNeeded" });
  });
  await captureWithText(phone, /Allow Contacts to see/, "contacts-permission");
});

test("the contact picker without contacts", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.navigateTo("AddToContact", { number: MAYA_NUMBER });
  await captureWithText(phone, "Add a contact", "contact-picker-empty");
});

test("a contact form that is loading or unreadable", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => {
    const pendingRead = new Promise((_resolve, reject) => (globalThis.rejectRead = reject));
    runtime.services.contacts.getRecord = () => pendingRead;
  });
  await phone.navigateTo("ContactEdit", { contactId: "contact-Maya Alvarez" });
  await captureSkeleton(phone, "contact-edit-loading");
  await phone.page.evaluate(() => globalThis.rejectRead(new Error("The contact is unreadable")));
  await captureWithText(phone, "That didn’t load", "contact-edit-error");
});

test("a contact import that is half done, then fails in part", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime: { services } }) => {
    const { createContact } = services.contacts;
    const pendingWrite = new Promise((_resolve, reject) => (globalThis.rejectWrite = reject));
    services.contacts.createContact = (record) => {
      services.contacts.createContact = () => pendingWrite;
      return createContact(record);
    };
  });
  await phone.navigateTo("ContactImport");
  const content = ["Ada Moreno", "Theo Lang"]
    .map((name) => `BEGIN:VCARD\nVERSION:3.0\nFN:${name}\nEND:VCARD\n`)
    .join("");
  await chooseFile(phone, "Choose a file", { name: "contacts.vcf", content });
  await phone.pressButton("Add 2 contacts");
  await captureWithText(phone, "Adding contacts", "contact-import-progress");
  await phone.page.evaluate(() => globalThis.rejectWrite(new Error("The storage is full")));
  await captureWithText(phone, "1 contact added", "contact-import-partial");
});

test("filters of Recents that match no call", async ({ openPhone }) => {
  const phone = await openPhone({ hasSampleData: false });
  await phone.openTab("Recents");
  await phone.page.getByRole("radio", { name: "Missed" }).click();
  await captureWithText(phone, "No missed calls", "recents-missed-empty");
  await phone.page.getByRole("radio", { name: "Recorded" }).click();
  await captureWithText(phone, "No recorded calls", "recents-recorded-empty");
});

test("a conversation that is loading or unreadable", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Conversation", { number: MAYA_NUMBER });
  await captureQueryLoading(phone, "messages", "conversation-loading");
  await captureQueryError(phone, "messages", "conversation-error");
});

test("a conversation in a build that cannot read SMS", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.evaluateOnPhone(({ runtime }) => (runtime.services.capabilities.readsSms = false));
  await phone.navigateTo("Conversation", { number: MAYA_NUMBER });
  await captureWithText(phone, /^Replies and earlier messages/, "conversation-no-history");
});

test("in-call messages with a number that cannot receive SMS", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.ringFrom("*86");
  await phone.pressButton("Answer");
  await phone.pressButton("Messages");
  await captureWithText(phone, "No number to text", "call-messages-no-number");
});

test("a recording whose transcript or row is loading or unreadable", async ({ openPhone }) => {
  const phone = await openPhone(WITH_CLOCK);
  const { id } = await recordCall(phone, 20);
  await phone.evaluateOnPhone(
    ({ runtime }, recordingId) =>
      runtime.recordings.library.updateRecording(recordingId, { transcriptStatus: "done" }),
    id,
  );
  await phone.navigateTo("Recording", { recordingId: id });
  await captureQueryLoading(phone, "segments", "recording-transcript-loading");
  await captureQueryError(phone, "segments", "recording-transcript-error");
  await captureQueryError(phone, "one", "recording-error");
});

test("a search of recordings that is loading or has failed", async ({ openPhone }) => {
  const phone = await openPhone(WITH_CLOCK);
  await recordCall(phone, 20);
  await phone.navigateTo("Recordings");
  await phone.page.getByRole("searchbox").fill("table");
  await captureQueryLoading(phone, "table", "recordings-search-loading");
  await captureQueryError(phone, "table", "recordings-search-error");
});

test("the video preview without the microphone permission", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, permissions: { microphone: "denied" } });
  await phone.navigateTo("VideoPreview", { number: (await createCredentials()).user.authSubject });
  await captureWithText(phone, /so that they can hear you/, "video-microphone-permission");
});

test("the weather while it loads", async ({ openPhone }) => {
  const phone = await openPhone({ permissions: { location: "denied" } });
  await phone.openTab("Today");
  await expect(phone.getByText("Slow Morning")).toBeVisible();
  await interceptPath(phone, "/today", leavePending);
  await phone.pressButton("Allow location");
  await captureSkeleton(phone, "today-weather-loading");
});

test("moderation as a guest", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.navigateTo("Moderation");
  await captureWithText(phone, "Sign in to continue", "moderation-signed-out");
});

test("edits and decisions that are loading", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: DEV_MODERATOR_NUMBER });
  await interceptPath(phone, "/moderation/decisions", leavePending);
  await interceptPath(phone, "/directory-edits", leavePending);
  await phone.navigateTo("AuditLog");
  await captureSkeleton(phone, "moderation-log-loading");
  await phone.navigateTo("MyEdits");
  await captureSkeleton(phone, "my-edits-loading");
});

test("the directory while its next page loads", async ({ openPhone }) => {
  const phone = await openPhone();
  const business = {
    id: "1",
    name: "Ferry Lane Coffee",
    number: "+16695550181",
    category: "cafe",
    address: "12 Ferry Lane",
    distanceM: 90,
  };
  await serveFirstPage(phone, "/businesses", [business]);
  await phone.openTab("Directory");
  await expect(phone.getByText(business.name)).toBeVisible();
  await captureSkeleton(phone, "directory-next-page");
});

test("the inbox while its next page loads", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true });
  const createdAt = new Date().toISOString();
  await serveFirstPage(phone, "/voice-messages", [
    { id: "1", senderNumber: MAYA_NUMBER, mediaUrl: "", durationSec: 42, heardAt: createdAt, createdAt },
  ]);
  await phone.navigateTo("VoiceMessages");
  await expect(phone.getByText("No new messages")).toBeVisible();
  await captureSkeleton(phone, "voice-messages-next-page");
});

test("a screen that throws while it renders", async ({ openPhone }) => {
  const phone = await openPhone();
  // React logs the error that the boundary catches, and that error is this test's input.
  phone.page.removeAllListeners("console");
  await phone.navigateTo("Clip", { track: null });
  await captureWithText(phone, "Something went wrong", "screen-failure");
});
