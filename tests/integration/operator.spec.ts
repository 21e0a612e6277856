import { subMinutes } from "date-fns";

import { startKamailio } from "../../server/dev/operator/kamailio";
import { readSipGateway } from "../../server/src/operator/gateways";
import { signSipAccount } from "../../server/src/operator/sip-credentials";
import { startApiServer } from "../support/browser/api-server";
import {
  createToneMicrophone,
  listRecordedTones,
  turnOnAutoRecord,
  waitForRecordedAudio,
} from "../support/browser/call-audio";
import { startCoturn } from "../support/browser/coturn";
import { expect, test } from "../support/browser/fixtures";
import { dialFromKeypad, openWifiPhone, setUpHomeWifi, verifySubscriber } from "../support/browser/operator";
import { getNumber } from "../support/browser/video";

const CALLER_TONE_HZ = 400;
const CALLEE_TONE_HZ = 1_000;

let kamailio;
let coturn;
let apiServer;

// With relay-only ICE, coturn stands in for the gateway's media anchor, and every media address is on loopback.
test.beforeAll(async () => {
  [kamailio, coturn] = await Promise.all([startKamailio("server"), startCoturn()]);
  apiServer = await startApiServer({
    environment: { ...kamailio.environment, ...coturn.environment, TURN_RELAY_ONLY: "true" },
  });
});
test.afterAll(() => Promise.all([apiServer?.stop(), kamailio?.stop(), coturn?.stop()]));

const listCallStates = (phone) =>
  phone.evaluateOnPhone(({ runtime }) => runtime.calls.store.getState().calls.map(({ state }) => state));
const listLogEntries = (phone) =>
  phone.evaluateOnPhone(({ runtime }) => runtime.callLog.readEntries(undefined, 10));

function openSubscriber(openPhone, toneHz) {
  return openWifiPhone(openPhone, {
    apiUrl: apiServer.url,
    hasSampleData: false,
    preparePage: createToneMicrophone(toneHz),
  });
}

async function ringCallee(openPhone) {
  const [caller, callee] = await Promise.all(
    [CALLER_TONE_HZ, CALLEE_TONE_HZ].map((toneHz) => openSubscriber(openPhone, toneHz)),
  );
  await dialFromKeypad(caller, getNumber(callee));
  await expect(callee.getByText("Incoming Wi-Fi call")).toBeVisible();
  return { caller, callee };
}

test("both phones' recordings of a Wi-Fi call hold both sides, each in its channel", async ({
  openPhone,
}) => {
  const { caller, callee } = await ringCallee(openPhone);
  await Promise.all([caller, callee].map(turnOnAutoRecord));

  await callee.pressButton("Answer");
  await waitForRecordedAudio(caller, 5);
  await caller.pressButton("End call");

  const tonesHz = [CALLER_TONE_HZ, CALLEE_TONE_HZ];
  expect(await listRecordedTones(caller, tonesHz)).toEqual({
    left: [CALLER_TONE_HZ],
    right: [CALLEE_TONE_HZ],
  });
  expect(await listRecordedTones(callee, tonesHz)).toEqual({
    left: [CALLEE_TONE_HZ],
    right: [CALLER_TONE_HZ],
  });
});

test("a hold reaches the other party, and the call then resumes", async ({ openPhone }) => {
  const { caller, callee } = await ringCallee(openPhone);
  await callee.pressButton("Answer");
  await expect.poll(() => listCallStates(caller)).toEqual(["active"]);
  const readDirection = () =>
    callee.evaluateOnPhone(
      ({ runtime: { calls, operator } }) =>
        operator.getPeerConnection(calls.store.getState().calls[0].id).getTransceivers()[0].currentDirection,
    );

  await caller.evaluateOnPhone(({ runtime: { calls } }) =>
    calls.getTransport("sip").holdCall(calls.store.getState().calls[0].id),
  );
  await expect.poll(readDirection).toBe("recvonly");
  await caller.pressButton("Resume call");

  await expect.poll(readDirection).toBe("sendrecv");
});

test("a call stays connected when it is held and resumed at once", async ({ openPhone }) => {
  const { caller, callee } = await ringCallee(openPhone);
  await callee.pressButton("Answer");
  await expect.poll(() => listCallStates(caller)).toEqual(["active"]);

  const directions = await caller.evaluateOnPhone(async ({ runtime: { calls, operator } }) => {
    const [{ id }] = calls.store.getState().calls;
    const connection = operator.getPeerConnection(id);
    const readNextDirection = () =>
      new Promise((resolve) => {
        connection.onsignalingstatechange = () =>
          connection.signalingState === "stable" && resolve(connection.getTransceivers()[0].currentDirection);
      });
    await calls.getTransport("sip").holdCall(id);
    await calls.getTransport("sip").resumeCall(id);
    return [await readNextDirection(), await readNextDirection()];
  });

  expect(directions).toEqual(["sendonly", "sendrecv"]);
  expect(await listCallStates(callee)).toEqual(["active"]);
});

test("a declined call is logged on both phones", async ({ openPhone }) => {
  const { caller, callee } = await ringCallee(openPhone);

  await callee.pressButton("Decline");

  await expect(caller.getByText(/declined/i)).toBeVisible();
  await expect
    .poll(() => listLogEntries(callee))
    .toMatchObject([{ transport: "sip", direction: "rejected", number: getNumber(caller) }]);
});

test("a call that the caller cancels is missed", async ({ openPhone }) => {
  const { caller, callee } = await ringCallee(openPhone);

  await caller.pressButton("End call");

  await expect.poll(() => listLogEntries(callee)).toMatchObject([{ transport: "sip", direction: "missed" }]);
});

test("a call that the gateway cannot route offers the mobile network", async ({ openPhone }) => {
  const caller = await openSubscriber(openPhone, CALLER_TONE_HZ);

  await dialFromKeypad(caller, "2025550190");

  await expect(caller.page.getByRole("button", { name: "Call on mobile network" })).toBeVisible();
});

test("expired credentials are refused, and new ones then register", async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: true, apiUrl: apiServer.url });
  const expiredCredentials = signSipAccount(
    readSipGateway(kamailio.environment),
    getNumber(phone),
    subMinutes(new Date(), 61),
  );
  const headers = { "Access-Control-Allow-Origin": "*" };
  await phone.page.route("**/operator/sip-credentials", (route) =>
    route.fulfill({ json: expiredCredentials, headers }),
  );
  await verifySubscriber(phone);

  await setUpHomeWifi(phone);
  await expect(phone.getByText("Can’t connect over Wi-Fi")).toBeVisible();
  await phone.page.unrouteAll();
  await phone.pressButton("Try again");

  await expect(phone.getByText("Calls use Wi-Fi")).toBeVisible();
});
