import { act, screen, waitFor } from "@testing-library/react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { readLogEntries } from "../support/call-log";
import { listRequests, pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";

const MAYA = "+14155550142";
const JONAH = "+14155550143";
const TWO_SIMS = [
  { id: "sim-1", label: "Personal" },
  { id: "sim-2", label: "Work" },
];
const contacts = [createSampleContact("Maya", MAYA), createSampleContact("Jonah", JONAH)];

async function answerCallFrom(dialString) {
  const app = await renderApp({ contacts });
  const callId = await app.ringFrom(dialString);
  await pressButton("Answer");
  return { ...app, callId };
}

async function dialLink({ device }, dialString) {
  await act(async () => device.simulateLink(`tel:${dialString}`));
  await pressButton("Call");
}

function getCallStates({ telephony }) {
  return Object.fromEntries(telephony.store.getState().calls.map((call) => [call.dialString, call.state]));
}

test("mutes the call", async () => {
  await answerCallFrom(MAYA);

  await pressControl("switch", "Mute");

  expect(screen.getByRole("switch", { name: "Mute" })).toBeChecked();
});

test("sends a tone for each key", async () => {
  const { telephony } = await answerCallFrom(MAYA);
  await pressButton("Keypad");

  await pressButton("4");
  await pressButton("Pound");

  expect(telephony.history.sentTones).toEqual(["4", "#"]);
});

test("opens the keypad when the system requests it", async () => {
  const { telephony, callId } = await answerCallFrom(MAYA);

  await act(async () => telephony.simulateCallUpdate(callId, { dialpadRequestedAt: Date.now() }));

  expect(screen.getByRole("button", { name: "Hide keypad" })).toBeVisible();
});

test("hides the requested keypad on Hide keypad", async () => {
  const { telephony, callId } = await answerCallFrom(MAYA);
  await act(async () => telephony.simulateCallUpdate(callId, { dialpadRequestedAt: Date.now() }));

  await pressButton("Hide keypad");

  expect(screen.getByRole("switch", { name: "Mute" })).toBeVisible();
});

test("shows the audio route that the system reports", async () => {
  const { telephony, callId } = await answerCallFrom(MAYA);
  await pressControl("switch", "Speaker");

  await act(async () =>
    telephony.simulateCallUpdate(callId, {
      audioRoute: "bluetooth",
      availableAudioRoutes: ["earpiece", "speaker", "bluetooth"],
    }),
  );
  await pressButton("Bluetooth");

  expect(screen.getByRole("radio", { name: "Bluetooth" })).toBeChecked();
});

test("declining a waiting call ends only that call", async () => {
  const app = await answerCallFrom(MAYA);
  await app.ringFrom(JONAH);

  await pressButton("Decline");

  expect(getCallStates(app)).toEqual({ [MAYA]: "active" });
});

test("answering a waiting call holds the first", async () => {
  const app = await answerCallFrom(MAYA);
  await app.ringFrom(JONAH);

  await pressButton("Answer");

  expect(getCallStates(app)).toEqual({ [MAYA]: "held", [JONAH]: "active" });
});

test("offers Merge only when the call permits it", async () => {
  const app = await answerCallFrom(MAYA);
  await pressButton("More");
  await pressButton("Add call");
  await dialLink(app, JONAH);
  expect(screen.queryByRole("button", { name: "Merge" })).toBeNull();

  await act(async () => app.telephony.simulateRemoteAnswer());
  await pressButton("Merge");

  expect(screen.getByText("Conference call")).toBeVisible();
});

test("keeps the first call controllable after a swap and the end of the second", async () => {
  const app = await answerCallFrom(MAYA);
  const secondCallId = await app.ringFrom(JONAH);
  await pressButton("Answer");
  await pressButton("Swap");
  await act(async () => app.telephony.simulateRemoteHangUp(secondCallId));

  await pressButton("End call");

  expect(getCallStates(app)).toEqual({});
});

test("keeps the first call controllable after a second is added, swapped and ended", async () => {
  const app = await answerCallFrom(MAYA);
  await pressButton("More");
  await pressButton("Add call");
  await dialLink(app, JONAH);
  await act(async () => app.telephony.simulateRemoteAnswer());
  await pressButton("Swap");
  await pressButton("Swap");
  await pressButton("End call");

  await pressButton("Resume call");

  expect(getCallStates(app)).toEqual({ [MAYA]: "active" });
});

test("offers Resume while both calls are on hold", async () => {
  const app = await answerCallFrom(MAYA);
  await app.ringFrom(JONAH);
  await pressButton("Answer");

  await pressButton("More");
  await pressButton("Hold");

  expect(screen.getByRole("button", { name: "Resume call" })).toBeVisible();
});

test("stays on the call screen if the user does not unlock for Add call", async () => {
  const { callPresenter } = await answerCallFrom(MAYA);
  await act(async () => callPresenter.store.setState({ acceptsUnlock: false }));

  await pressButton("More");
  await pressButton("Add call");

  expect(screen.getByRole("button", { name: "End call" })).toBeVisible();
});

test("continues the call after Back, with a bar that returns to it", async () => {
  const { device } = await answerCallFrom(MAYA);

  await act(async () => device.simulateBackButton());
  await pressButton("Return to call");

  expect(screen.getByRole("button", { name: "End call" })).toBeVisible();
});

test("opens on a call that was answered before JavaScript started", async () => {
  const screening = {
    decision: { action: "allow", reason: "contact" },
    contactName: "Maya",
    reputation: null,
  };
  await renderApp({
    contacts,
    prepare: ({ telephony }) => telephony.answerCall(telephony.simulateIncomingCall(MAYA, { screening })),
  });

  expect(await screen.findByRole("button", { name: "End call" })).toBeVisible();
});

test("logs the SIM that the user picks", async () => {
  const app = await renderApp({ prepare: ({ telephony }) => telephony.store.setState({ sims: TWO_SIMS }) });
  await dialLink(app, MAYA);

  await pressButton("Work");

  await waitFor(async () => expect(await readLogEntries(app.runtime)).toMatchObject([{ simId: "sim-2" }]));
});

test("ends the attempt, and logs nothing, when the SIM picker is closed", async () => {
  const app = await renderApp({ prepare: ({ telephony }) => telephony.store.setState({ sims: TWO_SIMS }) });
  await dialLink(app, MAYA);

  await pressButton("Close");

  expect(getCallStates(app)).toEqual({});
  expect(await readLogEntries(app.runtime)).toEqual([]);
});

test("keeps the typed number when the SIM picker is closed", async () => {
  const app = await renderApp({ prepare: ({ telephony }) => telephony.store.setState({ sims: TWO_SIMS }) });
  await dialLink(app, MAYA);

  await pressButton("Close");

  expect(app.runtime.keypad.store.getState().input).toBe(MAYA);
});

test("looks up only the base number of a dial string with a pause and a wait", async () => {
  const app = await renderApp();

  await dialLink(app, "2025550143,123;456%23");

  expect(listRequests(app.api, "GET /reputation/+").map(({ target }) => target)).toEqual([
    "GET /reputation/+12025550143",
  ]);
});

test("asks before it sends the digits after a wait", async () => {
  const app = await renderApp();
  await dialLink(app, "2025550143,123;456%23");
  await act(async () => app.telephony.simulateRemoteAnswer());
  expect(app.telephony.history.sentTones).toEqual([]);

  await pressButton("Send");

  expect(app.telephony.history.sentTones.join("")).toBe("456#");
});

test("reports an unknown number with one tap after a short call", async () => {
  const { runtime } = await answerCallFrom("+12025550143");
  await pressButton("End call");

  await pressButton("Yes, report");

  await waitFor(() =>
    expect(runtime.outbox.store.getState().rows).toMatchObject([{ number: "+12025550143" }]),
  );
});

test("does not ask about spam after a call from a contact", async () => {
  await answerCallFrom(MAYA);

  await pressButton("End call");

  expect(screen.getByText(/^Call ended/)).toBeVisible();
  expect(screen.queryByText("Was this spam?")).toBeNull();
});

test("does not ask about spam after a call from an allowed number", async () => {
  const { runtime } = await answerCallFrom("+12025550143");
  await act(() => runtime.lists.addNumbers("allowedNumbers", ["+12025550143"]));

  await pressButton("End call");

  expect(screen.getByText(/^Call ended/)).toBeVisible();
  expect(screen.queryByText("Was this spam?")).toBeNull();
});

test("tells a guest that their one-tap report stays on the phone", async () => {
  await answerCallFrom("+12025550143");
  await pressButton("End call");

  await pressButton("Yes, report");

  expect(await screen.findByText(/^Reported on this phone/)).toBeVisible();
});
