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
  turnEnvironment: async ({ browser: _browser }, provideFixture) => {
    const coturn = await startCoturn();
    await provideFixture({ ...coturn.environment, TURN_RELAY_ONLY: "true" });
    await coturn.stop();
  },
  apiUrl: async ({ turnEnvironment }, provideFixture) => {
    const server = await startApiServer({ environment: turnEnvironment });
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
function gatherCandidates(page, turnEnvironment, issuedAt) {
  const { turnSettings } = createVideoGateways(turnEnvironment);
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

test("coturn grants a relay for current credentials", async ({ page, turnEnvironment }) => {
  const { candidateTypes } = await gatherCandidates(page, turnEnvironment, new Date());

  expect(candidateTypes).toContain("relay");
});

test("coturn refuses expired credentials", async ({ page, turnEnvironment }) => {
  const issuedAt = subMinutes(new Date(), TURN_CREDENTIAL_LIFETIME_MIN + 1);

  const { candidateTypes, errorCodes } = await gatherCandidates(page, turnEnvironment, issuedAt);

  expect(candidateTypes).toEqual([]);
  expect(errorCodes).toContain(401);
});
