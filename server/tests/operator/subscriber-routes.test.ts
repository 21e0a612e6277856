import { subDays } from "date-fns";
import { describe, expect, test } from "vitest";

import { DEV_BASIC_PLAN_NUMBER, DEV_NON_SUBSCRIBER_NUMBER } from "../../dev/operator/numbers";
import { startTestServer } from "../support/test-server";

const createSubscriber = (server, columns = {}) =>
  server.createUser({ subscriberVerifiedAt: new Date(), ...columns });

describe.each([
  { method: "get", path: "/operator/plan" },
  { method: "post", path: "/operator/sip-credentials" },
])("$path", ({ method, path }) => {
  test.each([
    { verification: "never verified", subscriberVerifiedAt: null, expected: 403 },
    { verification: "verified 179 days ago", subscriberVerifiedAt: subDays(new Date(), 179), expected: 200 },
    { verification: "verified 180 days ago", subscriberVerifiedAt: subDays(new Date(), 180), expected: 403 },
  ])("answers $expected to a user $verification", async ({ subscriberVerifiedAt, expected }) => {
    const { client } = await createSubscriber(await startTestServer(), { subscriberVerifiedAt });

    expect((await client[method](path)).status).toBe(expected);
  });

  test("revokes the verification of a user who has left the operator", async () => {
    const { client } = await createSubscriber(await startTestServer(), {
      authSubject: DEV_NON_SUBSCRIBER_NUMBER,
    });

    expect((await client[method](path)).body.code).toBe("not_subscriber");
    expect((await client.get("/me")).body.isSubscriber).toBe(false);
  });
});

test("returns the plan of the user's own number", async () => {
  const { client } = await createSubscriber(await startTestServer(), { authSubject: DEV_BASIC_PLAN_NUMBER });

  const { body } = await client.get("/operator/plan");

  expect(body).toMatchObject({ name: "Essentials", hasFreeDomesticCalls: false });
});

test("binds SIP credentials to the user's number, for one hour", async () => {
  const server = await startTestServer({ startTime: new Date(1_800_000_000_000) });
  const { client, authSubject } = await createSubscriber(server, {
    subscriberVerifiedAt: new Date(1_800_000_000_000),
  });

  const { body } = await client.post("/operator/sip-credentials");

  expect(body).toMatchObject({
    uri: `sip:${authSubject}@sip.invalid`,
    username: `1800003600:${authSubject}@sip.invalid`,
    expiresInSec: 3_600,
  });
});

test("reports a server without a SIP gateway", async () => {
  const { client } = await createSubscriber(await startTestServer({ sipGateway: undefined }));

  expect((await client.post("/operator/sip-credentials")).body.code).toBe("sip_not_configured");
});

test.each([
  { subscriberVerifiedAt: new Date(), expected: 200 },
  { subscriberVerifiedAt: null, expected: 403 },
])(
  "answers $expected to a request for a Wi-Fi call's TURN credentials",
  async ({ subscriberVerifiedAt, expected }) => {
    const { client } = await createSubscriber(await startTestServer(), { subscriberVerifiedAt });

    expect((await client.get("/operator/ice-configuration")).status).toBe(expected);
  },
);
