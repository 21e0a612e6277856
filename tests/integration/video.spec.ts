import { subMinutes } from "date-fns";

import { createVideoGateways } from "../../server/src/video/gateways";
import {
  createIceConfiguration,
  TURN_CREDENTIAL_LIFETIME_MIN,
} from "../../server/src/video/turn-credentials";
import { startApiServer } from "../support/browser/api-server";
import { startCoturn } from "../support/browser/coturn";
import { expect, test as baseTest } from "../support/browser/fixtures";
import { connectVideoCall, readCallStats, waitForNewFrame } from "../support/browser/video";

const test = baseTest.extend({
  coturn: async ({ browser: _browser }, provideFixture) => {
    const coturn = await startCoturn();
    await provideFixture(coturn);
    await coturn.stop();
  },
  apiUrl: async ({ coturn }, provideFixture) => {
    const server = await startApiServer({ environment: { ...coturn.environment, TURN_RELAY_ONLY: "true" } });
    await provideFixture(server.url);
    await server.stop();
  },
});

async function readSelectedCandidateTypes(phone) {
  const stats = await readCallStats(phone);
  const findById = (id) => stats.find((entry) => entry.id === id);
  const pair = findById(stats.find(({ type }) => type === "transport").selectedCandidatePairId);
  return [findById(pair.localCandidateId).candidateType, findById(pair.remoteCandidateId).candidateType];
}

/** Asks coturn for a relay with credentials that were issued at `issuedAt`. */
function gatherCandidates(page, coturn, issuedAt) {
  const { turnSettings } = createVideoGateways({ ...coturn.environment, TURN_RELAY_ONLY: "true" });
  return page.evaluate(
    async (configuration) => {
      const result = { candidateTypes: [], errorCodes: [] };
      const connection = new RTCPeerConnection(configuration);
      connection.onicecandidateerror = ({ errorCode }) => result.errorCodes.push(errorCode);
      connection.createDataChannel("probe");
      await new Promise((resolve) => {
        connection.onicecandidate = ({ candidate }) =>
          candidate ? result.candidateTypes.push(candidate.type) : resolve();
        void connection.setLocalDescription();
      });
      return result;
    },
    createIceConfiguration(turnSettings, "user", issuedAt),
  );
}

test("a relay-only video call carries frames both ways through coturn", async ({ apiUrl, openPhone }) => {
  const { caller, callee } = await connectVideoCall(openPhone, { apiUrl });

  for (const phone of [caller, callee]) {
    expect((await waitForNewFrame(phone)).width).toBeGreaterThan(0);
    expect(await readSelectedCandidateTypes(phone)).toEqual(["relay", "relay"]);
  }
});

test("a call reconnects after it loses its route", async ({ apiUrl, coturn, openPhone }) => {
  const { caller, callee } = await connectVideoCall(openPhone, { apiUrl });
  const readIceUsername = async () =>
    (await readCallStats(callee)).find(({ type }) => type === "transport").iceLocalUsernameFragment;
  const firstIceUsername = await readIceUsername();

  await coturn.restart();

  await expect.poll(readIceUsername).not.toBe(firstIceUsername);
  await Promise.all([waitForNewFrame(caller), waitForNewFrame(callee)]);
  await expect(caller.getByText("Reconnecting…")).toBeHidden();
});

test("coturn grants a relay for current credentials", async ({ page, coturn }) => {
  const { candidateTypes } = await gatherCandidates(page, coturn, new Date());

  expect(candidateTypes).toContain("relay");
});

test("coturn refuses expired credentials", async ({ page, coturn }) => {
  const issuedAt = subMinutes(new Date(), TURN_CREDENTIAL_LIFETIME_MIN + 1);

  const { candidateTypes, errorCodes } = await gatherCandidates(page, coturn, issuedAt);

  expect(candidateTypes).toEqual([]);
  expect(errorCodes).toContain(401);
});
