import { expect, test } from "vitest";

import { createVideoGateways } from "../../src/video/gateways";
import { createIceConfiguration } from "../../src/video/turn-credentials";
import { startActiveCall } from "./support";

const environment = {
  TURN_URLS: "turn:127.0.0.1:3478, turns:127.0.0.1:5349",
  TURN_SECRET: "test-secret-test-secret-test-secret",
};
const now = new Date("2027-01-01T00:00:00Z");

test("signs a username that expires in ten minutes", () => {
  const { turnSettings } = createVideoGateways(environment);

  expect(createIceConfiguration(turnSettings, "user", now).iceServers).toEqual([
    {
      urls: ["turn:127.0.0.1:3478", "turns:127.0.0.1:5349"],
      username: "1798762200:user",
      // printf 1798762200:user | openssl dgst -sha1 -hmac "$TURN_SECRET" -binary | base64
      credential: "iCGMuIGe83zzS+lXyt/Y+m//uG8=",
    },
  ]);
});

test("issues no ICE server when TURN is not configured", () => {
  const { turnSettings } = createVideoGateways({});

  expect(createIceConfiguration(turnSettings, "user", now).iceServers).toEqual([]);
});

test("restricts ICE to the relay when TURN_RELAY_ONLY is set", () => {
  const { turnSettings } = createVideoGateways({ ...environment, TURN_RELAY_ONLY: "true" });

  expect(createIceConfiguration(turnSettings, "user", now).iceTransportPolicy).toBe("relay");
});

test("names TURN_SECRET when only TURN_URLS is set", () => {
  expect(() => createVideoGateways({ TURN_URLS: environment.TURN_URLS })).toThrow("Set TURN_SECRET");
});

test("renews credentials for a participant", async () => {
  const { caller, callId } = await startActiveCall(createVideoGateways(environment));

  const { body } = await caller.client.get(`/video-calls/${callId}/ice-configuration`).expect(200);

  expect(body.iceServers[0].username).toContain(caller.id);
});

test("gives no credentials to a user outside the call", async () => {
  const { server, callId } = await startActiveCall(createVideoGateways(environment));
  const user = await server.createUser();

  expect((await user.client.get(`/video-calls/${callId}/ice-configuration`)).status).toBe(404);
});
