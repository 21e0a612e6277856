import { act, fireEvent, screen } from "@testing-library/react-native";

import { createProblem } from "@/dev/fakes/api/fake-server";

import { installFakeClock, MAYA_NUMBER, waitSeconds } from "../recordings/support";
import { pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

const MAYA_TITLE = "(415) 555-0142";

installFakeClock();

function createMessage(id = "message-1") {
  return {
    id,
    senderNumber: MAYA_NUMBER,
    mediaUrl: "/media/clip",
    durationSec: 8,
    heardAt: null,
    createdAt: new Date().toISOString(),
  };
}

async function renderWithInbox({ messages = [], isRegistered = true, ...options } = {}) {
  const sentBodies = [];
  const findMessage = ({ params }) => messages.find(({ id }) => id === params.id);
  function addRoutes({ api }) {
    api.setHandler("GET /voice-messages", () => ({ items: messages, nextCursor: null }));
    api.setHandler("GET /voice-messages/unheard", () => ({
      items: messages
        .filter(({ heardAt }) => !heardAt)
        .map(({ senderNumber }) => ({ senderNumber, unheardCount: 1 })),
    }));
    api.setHandler(
      "PUT /voice-messages/{id}/heard",
      (request) => void (findMessage(request).heardAt = new Date().toISOString()),
    );
    api.setHandler(
      "DELETE /voice-messages/{id}",
      (request) => void messages.splice(messages.indexOf(findMessage(request)), 1),
    );
    api.setHandler("POST /voice-messages", ({ body }) => sentBodies.push(body) && createMessage());
    api.setHandler(
      "GET /media/{id}",
      () => new Response("clip", { headers: { "Content-Type": "audio/mp4" } }),
    );
    api.setHandler("GET /video-registrations/{number}", () => ({ isRegistered }));
  }
  const phone = await renderApp({ user: true, prepare: addRoutes, route: "VoiceMessages", ...options });

  async function receiveMessage() {
    messages.push(createMessage("new-message"));
    act(() => phone.simulatePush({ type: "voice-message.received", data: messages.at(-1) }));
    await waitSeconds(1);
  }
  return { ...phone, sentBodies, receiveMessage };
}

function renderCompose(options = {}) {
  return renderWithInbox({ route: "VoiceMessageCompose", params: { number: MAYA_NUMBER }, ...options });
}

async function recordSeconds(seconds) {
  await pressButton("Start recording");
  await waitSeconds(seconds);
}

describe("the inbox", () => {
  test("asks a guest to sign in", async () => {
    await renderWithInbox({ user: null });

    expect(await screen.findByText("Sign in to send and receive voice messages.")).toBeVisible();
  });

  test("plays a message and removes its badge", async () => {
    const { audioPlayer } = await renderWithInbox({ messages: [createMessage()] });
    expect(await screen.findByText("New")).toBeVisible();

    await pressButton(`Play message from ${MAYA_TITLE}`);

    expect(await screen.findByText("No new messages")).toBeVisible();
    await waitSeconds(1);
    expect(screen.queryByText("New")).toBeNull();
    expect(audioPlayer.output).toMatchObject({ isPlaying: true, fileUri: expect.stringMatching(/\.m4a$/) });
  });

  test("keeps a message unheard when its download fails", async () => {
    const { api } = await renderWithInbox({ messages: [createMessage()] });
    await screen.findByText("New");
    act(() => api.setReachable(false));

    await pressButton(`Play message from ${MAYA_TITLE}`);

    expect(await screen.findByText("Can’t reach Ringwell. Try again.")).toBeVisible();
    expect(screen.getByText("New")).toBeVisible();
  });

  test("calls the sender back", async () => {
    const { telephony } = await renderWithInbox({ messages: [createMessage()] });
    fireEvent.press(await screen.findByText(MAYA_TITLE));

    await pressButton("Call back");
    await waitSeconds(1);

    expect(telephony.history.placedNumbers).toEqual([MAYA_NUMBER]);
  });

  test("deletes a message after a confirmation", async () => {
    await renderWithInbox({ messages: [createMessage()] });
    fireEvent.press(await screen.findByText(MAYA_TITLE));

    await pressButton("Delete message");
    await pressButton("Delete");

    expect(await screen.findByText("No voice messages")).toBeVisible();
  });

  test("alerts the user to a new message", async () => {
    const { receiveMessage } = await renderWithInbox({ route: null });

    await receiveMessage();

    expect(screen.getByText(`New voice message from ${MAYA_TITLE}`)).toBeVisible();
  });

  test("opens from a new message's notification", async () => {
    const { receiveMessage, messageNotifier, device } = await renderWithInbox({ route: null });
    await receiveMessage();

    await act(async () => device.simulateLink(messageNotifier.notifications[0].link));

    expect(await screen.findByText("1 new message")).toBeVisible();
    expect(messageNotifier.notifications).toEqual([]);
  });

  test("lists a blocked sender's message without an alert or a count", async () => {
    const { runtime, receiveMessage, messageNotifier } = await renderWithInbox();
    await act(() => runtime.lists.addNumbers("blockedNumbers", [MAYA_NUMBER]));

    await receiveMessage();

    expect(await screen.findByText("Blocked")).toBeVisible();
    expect(screen.getByText("No new messages")).toBeVisible();
    expect(screen.queryByText(/New voice message/)).toBeNull();
    expect(messageNotifier.notifications).toEqual([]);
  });
});

describe("a new message", () => {
  test("stops recording at 60 s", async () => {
    const { audioFiles } = await renderCompose();

    await recordSeconds(70);

    const [file] = audioFiles.bytesByUri.values();
    expect(screen.getByText("Stopped at the 60-second limit")).toBeVisible();
    expect((file.length - 44) / 32_000).toBe(60);
  });

  test("is sent after a review, and leaves no file", async () => {
    const { sentBodies, fileUploader, audioFiles } = await renderCompose();
    await recordSeconds(3);
    await pressButton("Stop recording");

    await pressButton("Send");
    await screen.findByText("Voice message sent");
    await waitSeconds(1);

    expect(sentBodies).toEqual([{ recipientNumber: MAYA_NUMBER, mediaId: fileUploader.uploads[0].id }]);
    expect(audioFiles.bytesByUri.size).toBe(0);
  });

  test("is kept after a failure, and sent again without a second upload", async () => {
    const { api, fileUploader } = await renderCompose();
    await recordSeconds(3);
    await pressButton("Stop recording");
    api.setHandler("POST /voice-messages", () => createProblem(500, "internal_error"));
    await pressButton("Send");
    await screen.findByText("Something went wrong. Try again.");

    api.setHandler("POST /voice-messages", () => createMessage());
    await pressButton("Send");

    expect(await screen.findByText("Voice message sent")).toBeVisible();
    expect(fileUploader.uploads).toHaveLength(1);
  });

  test("is stopped and kept when the phone rings", async () => {
    const { ringFrom, audioFiles } = await renderCompose();
    await recordSeconds(3);

    await ringFrom(MAYA_NUMBER);
    await waitSeconds(5);

    expect([...audioFiles.bytesByUri.values()].map((file) => file.length)).toEqual([44 + 3 * 32_000]);
  });

  test("is stopped and kept when another screen covers it", async () => {
    const { navigateTo, audioFiles } = await renderCompose();
    await recordSeconds(3);

    await navigateTo("VoiceMessages");
    await waitSeconds(5);

    expect([...audioFiles.bytesByUri.values()].map((file) => file.length)).toEqual([44 + 3 * 32_000]);
  });

  test("is not sent when it is discarded during its upload", async () => {
    const { sentBodies, fileUploader } = await renderCompose();
    fileUploader.behavior.durationMs = 60_000;
    await recordSeconds(3);
    await pressButton("Stop recording");
    await pressButton("Send");

    await pressButton("Back");
    await pressButton("Discard");
    await waitSeconds(60);

    expect(sentBodies).toEqual([]);
  });

  test("is not discarded without a confirmation", async () => {
    await renderCompose();
    await recordSeconds(3);

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Discard" })).toBeVisible();
  });

  test.each([
    { options: { isRegistered: false }, expected: "Not on Ringwell yet" },
    { options: { permissions: { microphone: "denied" } }, expected: "Permission needed" },
  ])("shows “$expected” in place of the recorder", async ({ options, expected }) => {
    await renderCompose(options);

    expect(await screen.findByText(expected)).toBeVisible();
  });
});
