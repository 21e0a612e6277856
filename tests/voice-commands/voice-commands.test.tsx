import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { renderApp } from "../support/render-app";

const NUMBER = "+14155550142";
const contacts = [
  createSampleContact("Maya Alvarez", NUMBER),
  createSampleContact("Daniel Park", "+14155550143"),
  createSampleContact("Daniel Reyes", "+14155550144"),
];

const isListening = (phone) => phone.speech.store.getState().isListening;
const getCallStates = (phone) => phone.telephony.store.getState().calls.map(({ state }) => state);

async function sayPhrase(phone, phrase) {
  await waitFor(() => expect(isListening(phone)).toBe(true));
  await act(async () => phone.speech.simulatePhrase(phrase));
}

describe("while ringing", () => {
  async function startRinging(options = {}, dialString = NUMBER) {
    const phone = await renderApp({ contacts, ...options });
    await phone.ringFrom(dialString);
    return phone;
  }

  test("“answer” answers and ends the listening", async () => {
    const phone = await startRinging();

    await sayPhrase(phone, "Answer");

    expect(getCallStates(phone)).toEqual(["active"]);
    expect(isListening(phone)).toBe(false);
  });

  test("“decline with” sends the saved text of the reply", async () => {
    const phone = await startRinging();

    await sayPhrase(phone, "decline with i am driving.");

    expect(getCallStates(phone)).toEqual([]);
    expect(await phone.sms.getMessages(NUMBER, 5)).toMatchObject([{ direction: "out", text: "I'm driving" }]);
  });

  test("keeps listening after silence", async () => {
    const phone = await startRinging();

    await sayPhrase(phone, null);
    await sayPhrase(phone, "answer");

    expect(getCallStates(phone)).toEqual(["active"]);
  });

  test.each([
    { dialString: NUMBER, phrase: "don't answer", expected: /Didn’t catch that/ },
    { dialString: NUMBER, phrase: "call Daniel Park", expected: /Didn’t catch that/ },
    { dialString: NUMBER, phrase: "decline with go away", expected: /isn’t one of your quick replies/ },
    { dialString: "", phrase: "decline with I'm driving", expected: /hidden number/ },
  ])("“$phrase” from “$dialString” only shows a message", async ({ dialString, phrase, expected }) => {
    const phone = await startRinging({}, dialString);

    await sayPhrase(phone, phrase);

    expect(screen.getByText(expected)).toBeVisible();
    expect(getCallStates(phone)).toEqual(["ringing"]);
  });

  test.each([
    { options: { permissions: { microphone: "denied" } }, expected: /need the microphone/ },
    { options: { prepare: ({ speech }) => speech.setAvailable(false) }, expected: /aren’t available/ },
  ])("says $expected instead of listening", async ({ options, expected }) => {
    const phone = await startRinging(options);

    expect(await screen.findByText(expected)).toBeVisible();
    expect(isListening(phone)).toBe(false);
  });

  test("says so when the recognizer fails", async () => {
    const phone = await startRinging();
    await waitFor(() => expect(isListening(phone)).toBe(true));

    await act(async () => phone.speech.simulateFailure());

    expect(screen.getByText(/can’t listen right now/)).toBeVisible();
  });

  test("does not listen to a call in progress when a second one rings", async () => {
    const phone = await startRinging();
    await sayPhrase(phone, "answer");

    await phone.ringFrom("+14155550143");

    expect(await screen.findByText("Daniel Park")).toBeVisible();
    expect(isListening(phone)).toBe(false);
  });
});

describe("on the Keypad", () => {
  async function startListening(savedContacts = contacts) {
    const phone = await renderApp({ contacts: savedContacts });
    await userEvent.press(await screen.findByRole("button", { name: "Call by voice" }));
    return phone;
  }

  test("calls the only match", async () => {
    const phone = await startListening();

    await sayPhrase(phone, "Call Maya");

    await waitFor(() => expect(phone.telephony.history.placedNumbers).toEqual([NUMBER]));
  });

  test("several matches ask which one", async () => {
    const phone = await startListening();

    await sayPhrase(phone, "call Daniel");

    expect(screen.getByText("Which one?")).toBeVisible();
    expect(phone.telephony.history.placedNumbers).toEqual([]);
  });

  test("a spoken name chooses among the matches", async () => {
    const phone = await startListening();
    await sayPhrase(phone, "call Daniel");

    await sayPhrase(phone, "Reyes");

    await waitFor(() => expect(phone.telephony.history.placedNumbers).toEqual(["+14155550144"]));
  });

  test("a full name chooses the match that another one contains", async () => {
    const phone = await startListening([...contacts, createSampleContact("Maya", "+14155550145")]);
    await sayPhrase(phone, "call Maya");

    await sayPhrase(phone, "Maya");

    await waitFor(() => expect(phone.telephony.history.placedNumbers).toEqual(["+14155550145"]));
  });

  test.each([
    { phrase: "Maya", expected: "That isn’t a command" },
    { phrase: "call Zoe", expected: "No contact by that name" },
  ])("“$phrase” calls nobody", async ({ phrase, expected }) => {
    const phone = await startListening();

    await sayPhrase(phone, phrase);

    expect(screen.getByText(expected)).toBeVisible();
    expect(phone.telephony.history.placedNumbers).toEqual([]);
  });

  test("closing the sheet releases the microphone", async () => {
    const phone = await startListening();
    await waitFor(() => expect(isListening(phone)).toBe(true));

    await userEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(isListening(phone)).toBe(false);
  });
});
