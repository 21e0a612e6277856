import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { createCapturedLog } from "../support/captured-log";
import { expectProblem } from "../support/problems";
import { getReputation, SPAM_NUMBER } from "../support/reports";
import { startTestServer } from "../support/test-server";

describe("errors", () => {
  test("are problem documents", async () => {
    const { guest } = await startTestServer();

    const { type, body } = await guest.get("/missing");

    expect(type).toBe("application/problem+json");
    expect(body).toEqual({ title: "Not Found", status: 404, code: "not_found", detail: expect.any(String) });
  });

  test("name the invalid field", async () => {
    const { guest } = await startTestServer();

    const { body } = await guest.post("/auth/verify").send({ number: SPAM_NUMBER, code: "12" });

    expect(body.detail).toBe("body.code: must be six digits");
  });

  test("refuse a malformed path", async () => {
    const { guest } = await startTestServer();

    expectProblem(await guest.get("/reputation/%E0%A4%A"), 400, "invalid_request");
  });

  test("keep an internal failure's query out of the response and the log", async () => {
    const { logger, lines } = createCapturedLog();
    const { guest, database } = await startTestServer({ logger });
    await database.execute(sql`drop table number_reputations`);

    const response = await guest.get(`/reputation/${SPAM_NUMBER}`);

    expectProblem(response, 500, "internal_error");
    expect(JSON.parse(lines[0])).toMatchObject({
      requestId: response.headers["x-request-id"],
      msg: "Request failed",
    });
    expect(response.text + lines.join("")).not.toMatch(/2025550190|number_reputations/);
  });
});

describe("limits", () => {
  test.each([
    { name: "malformed JSON", text: "{", status: 400, detail: "JSON" },
    {
      name: "a body over 32 kB",
      text: JSON.stringify({ number: "1".repeat(33_000) }),
      status: 413,
      detail: "large",
    },
    { name: "deep nesting", text: "[".repeat(10_000) + "]".repeat(10_000), status: 400, detail: "8 levels" },
  ])("refuse $name", async ({ text, status, detail }) => {
    const { guest } = await startTestServer();

    const { body } = await guest.post("/auth/code").type("json").send(text);

    expect(body).toMatchObject({ status, detail: expect.stringContaining(detail) });
  });

  test("refuse requests past the rate of an IP address", async () => {
    const server = await startTestServer({ environment: { REQUESTS_PER_ADDRESS_PER_MINUTE: "1" } });
    await getReputation(server);

    expectProblem(await server.guest.get(`/reputation/${SPAM_NUMBER}`), 429, "rate_limited");
  });
});

describe("request IDs", () => {
  test("appear in the response and in the log, with the route pattern", async () => {
    const { logger, lines } = createCapturedLog();
    const { guest } = await startTestServer({ logger });

    const { headers } = await guest.get(`/reputation/${SPAM_NUMBER}`);

    await expect
      .poll(() => JSON.parse(lines[0]))
      .toMatchObject({
        requestId: headers["x-request-id"],
        route: "/reputation/:number",
        status: 200,
      });
  });

  test.each([
    { requestId: randomUUID(), expected: true },
    { requestId: SPAM_NUMBER, expected: false },
  ])("are taken from the proxy only if they are UUIDs: $expected", async ({ requestId, expected }) => {
    const { guest } = await startTestServer();

    const { headers } = await guest.get("/health").set("X-Request-Id", requestId);

    expect(headers["x-request-id"] === requestId).toBe(expected);
  });
});

test("logs a request that the client abandons with status 499", async () => {
  const { logger, lines } = createCapturedLog();
  const controller = new AbortController();
  const findRoute = () => new Promise(() => controller.abort());
  const { url } = await startTestServer({ logger, router: { findRoute } });

  await expect(fetch(`${url}/route?from=1,1&to=2,2`, { signal: controller.signal })).rejects.toThrow();

  await expect.poll(() => JSON.parse(lines[0])).toMatchObject({ route: "/route", status: 499 });
});

describe("metrics", () => {
  test("count requests by route pattern, and open sockets", async () => {
    const server = await startTestServer({ environment: { METRICS_PORT: "0" } });
    await getReputation(server);
    await server.openSocket();

    const text = await (await fetch(`${server.metricsUrl}/metrics`)).text();

    expect(text).toContain('duration_seconds_count{method="GET",route="/reputation/:number",status="200"} 1');
    expect(text).toContain("ringwell_open_sockets 1");
  });

  test("are not served on the API's port", async () => {
    const { guest } = await startTestServer({ environment: { METRICS_PORT: "0" } });

    expectProblem(await guest.get("/metrics"), 404, "not_found");
  });
});
