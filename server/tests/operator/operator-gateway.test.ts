import express from "express";
import { expect, test } from "vitest";

import { findSampleRatePlan } from "../../dev/operator/rate-plans";
import { createOperatorGateways } from "../../src/operator/gateways";
import { createHttpOperatorGateway } from "../../src/operator/operator-gateway";
import { startUpstreamServer } from "../support/upstream-server";

const NUMBER = "+14155550142";

async function startOperatorApi(sendResponse, options = {}) {
  const requests = [];
  const app = express().use(express.json(), ({ path, headers, body }, response) => {
    requests.push({ path, authorization: headers.authorization, body });
    sendResponse(response);
  });
  const baseUrl = `${await startUpstreamServer(app)}/v1/`;
  return { requests, gateway: createHttpOperatorGateway({ baseUrl, token: "api-token", ...options }) };
}

test("looks up a subscriber's plan with the bearer token", async () => {
  const plan = findSampleRatePlan(NUMBER);
  const { gateway, requests } = await startOperatorApi((response) => response.json({ plan }));

  expect(await gateway.findRatePlan(NUMBER)).toEqual(plan);
  expect(requests).toEqual([
    { path: "/v1/subscribers/lookup", authorization: "Bearer api-token", body: { number: NUMBER } },
  ]);
});

test("returns null for another operator's number", async () => {
  const { gateway } = await startOperatorApi((response) => response.json({ plan: null }));

  expect(await gateway.findRatePlan(NUMBER)).toBeNull();
});

test("asks whether an address belongs to the number's data session", async () => {
  const { gateway, requests } = await startOperatorApi((response) => response.json({ isMatch: false }));

  expect(await gateway.hasMobileDataSession(NUMBER, "192.0.2.7")).toBe(false);
  expect(requests[0]).toMatchObject({ path: "/v1/data-sessions/match", body: { ipAddress: "192.0.2.7" } });
});

test.each([
  { failure: "a 404", sendResponse: (response) => response.sendStatus(404), expected: "status 404" },
  { failure: "a body without a plan", sendResponse: (response) => response.json({}), expected: "plan" },
])("rejects on $failure instead of reporting a non-subscriber", async ({ sendResponse, expected }) => {
  const { gateway } = await startOperatorApi(sendResponse);

  await expect(gateway.findRatePlan(NUMBER)).rejects.toThrow(expected);
});

test("times out on an API that does not answer", async () => {
  const { gateway } = await startOperatorApi(() => {}, { timeoutMs: 50 });

  await expect(gateway.findRatePlan(NUMBER)).rejects.toThrow("timeout");
});

test("creates no gateway without settings", () => {
  expect(createOperatorGateways({})).toEqual({ operatorGateway: undefined, sipGateway: undefined });
});

test("names the missing settings of a partly configured SIP gateway", () => {
  expect(() => createOperatorGateways({ SIP_WEBSOCKET_URL: "wss://sip.example.com" })).toThrow(
    /Set SIP_DOMAIN .* Set SIP_SECRET/,
  );
});
