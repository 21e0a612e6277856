import { act, screen } from "@testing-library/react-native";

import { declineWithReply } from "@/lib/messages/send-message";

import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";

const NUMBER = "+14155550142";

async function sendText(text) {
  await typeText("Text message", text);
  await pressButton("Send");
}

function openConversation(options = {}) {
  return renderApp({ route: "Conversation", params: { number: NUMBER }, ...options });
}

async function startCall(options = {}) {
  const phone = await renderApp({
    prepare: ({ sms }) => sms.addMessage(NUMBER, "in", "Door code 4821"),
    ...options,
  });
  await phone.ringFrom(NUMBER);
  await pressButton("Answer");
  return phone;
}

describe("Number Detail", () => {
  const route = { route: "NumberDetail", params: { dialString: NUMBER } };

  test("shows only the messages of its number", async () => {
    function addMessages({ sms }) {
      sms.addMessage(NUMBER, "in", "See you at 7");
      sms.addMessage("+14155550143", "in", "Other thread");
    }
    await renderApp({ ...route, prepare: addMessages });

    expect(await screen.findByText("See you at 7")).toBeVisible();
    expect(screen.queryByText("Other thread")).toBeNull();
  });

  test("shows the history once the permission is allowed", async () => {
    const prepare = ({ sms }) => sms.addMessage(NUMBER, "in", "See you at 7");
    await renderApp({ ...route, prepare, permissions: { sms: "denied" } });
    expect(screen.queryByText("See you at 7")).toBeNull();

    await pressButton("Allow");

    expect(await screen.findByText("See you at 7")).toBeVisible();
  });
});

describe("conversation", () => {
  test("shows a message that arrives", async () => {
    const phone = await openConversation();

    await act(async () => phone.sms.addMessage(NUMBER, "in", "Running late"));

    expect(await screen.findByText("Running late")).toBeVisible();
  });

  test("a failed message stays in the field", async () => {
    const phone = await openConversation();
    jest.spyOn(phone.sms, "sendMessage").mockRejectedValue(new Error("no service"));

    await sendText("On my way");

    expect(await screen.findByText(/Not sent/)).toBeVisible();
    expect(screen.getByDisplayValue("On my way")).toBeVisible();
  });

  test.each([
    { name: "without the permission", options: { permissions: { sms: "denied" } } },
    {
      name: "on iOS",
      options: { platform: "ios" },
    },
  ])("opens the system composer $name", async ({ options }) => {
    const phone = await openConversation(options);

    await sendText("On my way");

    expect(phone.sms.composerDrafts).toEqual([{ number: NUMBER, text: "On my way" }]);
  });

  test("a build that cannot read messages shows what it sent, and reads nothing", async () => {
    const phone = await openConversation({ prepare: ({ capabilities }) => (capabilities.readsSms = false) });
    const getMessages = jest.spyOn(phone.sms, "getMessages");

    await sendText("On my way");

    expect(await screen.findByText("On my way")).toBeVisible();
    expect(getMessages).not.toHaveBeenCalled();
  });
});

describe("during a call", () => {
  test("the side panel sends a message to the caller", async () => {
    const phone = await startCall();
    await pressButton("Messages");

    await sendText("Thanks");

    expect((await phone.sms.getMessages(NUMBER, 1))[0]).toMatchObject({ direction: "out", text: "Thanks" });
  });

  test("messages stay hidden while the phone is locked", async () => {
    const phone = await startCall();
    await act(async () => phone.callPresenter.store.setState({ acceptsUnlock: false }));
    const getMessages = jest.spyOn(phone.sms, "getMessages");

    await pressButton("Messages");

    expect(screen.queryByLabelText("Text message")).toBeNull();
    expect(getMessages).not.toHaveBeenCalled();
  });

  test("a draft outlives the panel", async () => {
    await startCall();
    await pressButton("Messages");
    await typeText("Text message", "The address is");

    await pressButton("Close messages");
    await pressButton("Messages");

    expect(await screen.findByDisplayValue("The address is")).toBeVisible();
  });
});

describe("quick replies", () => {
  const getTexts = (runtime) =>
    runtime.contacts.quickReplies.store.getState().replies.map(({ text }) => text);

  test("a tapped reply declines the call and is sent without the SMS permission", async () => {
    const phone = await renderApp({ permissions: { sms: "denied" } });
    await phone.ringFrom(NUMBER);

    await pressButton("Message");
    await pressButton("I'm in a meeting");

    expect(phone.telephony.store.getState().calls).toEqual([]);
    expect(await phone.sms.getMessages(NUMBER, 5)).toMatchObject([{ text: "I'm in a meeting" }]);
  });

  test("an added reply survives a restart", async () => {
    const phone = await renderApp({ route: "QuickReplies" });

    await pressButton("Add a reply");
    await typeText("Reply", "x".repeat(70));
    await pressButton("Save");

    expect(getTexts(await act(phone.restartRuntime)).at(-1)).toBe("x".repeat(70));
  });

  test("refuses 71 characters", async () => {
    const { runtime } = await renderApp({ route: "QuickReplies" });

    await pressButton("Edit I'm driving");
    await typeText("Reply", "x".repeat(71));
    await pressButton("Save");

    expect(await screen.findByText("Use at most 70 characters")).toBeVisible();
    expect(getTexts(runtime)[0]).toBe("I'm driving");
  });

  test("moves a reply down", async () => {
    const { runtime } = await renderApp({ route: "QuickReplies" });

    await pressButton("Move down I'm driving");

    expect(getTexts(runtime).slice(0, 2)).toEqual(["I'm in a meeting", "I'm driving"]);
  });

  test("undo puts a deleted reply back at its index", async () => {
    const { runtime } = await renderApp({ route: "QuickReplies" });
    const expected = getTexts(runtime);
    await pressButton("Edit I'm in a meeting");
    await pressButton("Delete");
    expect(getTexts(runtime)).not.toContain("I'm in a meeting");

    await pressButton("Undo");

    expect(getTexts(runtime)).toEqual(expected);
  });
});

test("declines the call and opens the composer for Write your own", async () => {
  const { telephony, sms, ringFrom } = await renderApp();
  await ringFrom(NUMBER);
  await pressButton("Message");

  await pressButton("Write your own");

  expect(telephony.store.getState().calls).toEqual([]);
  expect(sms.composerDrafts).toEqual([{ number: NUMBER, text: "" }]);
});

test("keeps ringing when the unlock for Write your own is cancelled", async () => {
  const { telephony, callPresenter, ringFrom } = await renderApp();
  act(() => callPresenter.store.setState({ acceptsUnlock: false }));
  await ringFrom(NUMBER);
  await pressButton("Message");

  await pressButton("Write your own");

  expect(telephony.store.getState().calls).toMatchObject([{ state: "ringing" }]);
});

test("keeps ringing when a reply needs the composer and the unlock is cancelled", async () => {
  const { runtime, telephony, callPresenter, ringFrom } = await renderApp({ permissions: { sms: "denied" } });
  act(() => callPresenter.store.setState({ acceptsUnlock: false }));
  await ringFrom(NUMBER);
  const [call] = runtime.calls.store.getState().calls;

  await act(() =>
    declineWithReply(runtime, { ...call, capabilities: { canDeclineWithText: false } }, "Later"),
  );

  expect(telephony.store.getState().calls).toMatchObject([{ state: "ringing" }]);
});
