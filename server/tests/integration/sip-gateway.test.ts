import { subMinutes } from "date-fns";
import { afterAll, beforeAll, expect, test } from "vitest";

import { startKamailio } from "../../dev/operator/kamailio";
import { readSipGateway } from "../../src/operator/gateways";
import { registerWithGateway } from "../operator/sip-register";
import { startTestServer } from "../support/test-server";

let kamailio;
beforeAll(async () => void (kamailio = await startKamailio(".")));
afterAll(() => kamailio.stop());

async function issueCredentials(issueTime = new Date()) {
  const server = await startTestServer({
    startTime: issueTime,
    sipGateway: readSipGateway(kamailio.environment),
  });
  const { client } = await server.createUser({ subscriberVerifiedAt: issueTime });
  return (await client.post("/operator/sip-credentials").expect(200)).body;
}

test("Kamailio accepts credentials that are 55 minutes old", async () => {
  const credentials = await issueCredentials(subMinutes(new Date(), 55));

  expect(await registerWithGateway(credentials)).toBe(200);
});

test("Kamailio refuses expired credentials", async () => {
  const credentials = await issueCredentials(subMinutes(new Date(), 61));

  expect(await registerWithGateway(credentials)).toBe(401);
});

test("Kamailio refuses expired credentials whose expiry was edited", async () => {
  const credentials = await issueCredentials(subMinutes(new Date(), 61));
  const username = credentials.username.replace(/^\d+/, (expiry) => Number(expiry) + 7_200);

  expect(await registerWithGateway({ ...credentials, username })).toBe(401);
});

test("Kamailio refuses credentials for another subscriber's number", async () => {
  const credentials = await issueCredentials();

  expect(await registerWithGateway({ ...credentials, uri: `sip:+14155550142@${credentials.domain}` })).toBe(
    403,
  );
});
