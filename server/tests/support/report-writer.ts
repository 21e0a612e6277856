import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import supertest from "supertest";
import { vi } from "vitest";

import { SPAM_NUMBER } from "./reports";

const WRITER_COUNT = 8;
const RETRY_DELAY_MS = 50;

/**
 * Reports SPAM_NUMBER once as each of `users`, and calls `injectFault` once a quarter are acknowledged. Like
 * the app's outbox, it repeats a report only until it is acknowledged. Returns the failed attempts' outcomes.
 */
export async function reportThroughFault(users, getServerUrl, injectFault) {
  const queue = [...users];
  const failures = [];
  let acknowledgedCount = 0;

  async function deliverReport({ token }) {
    const body = { number: SPAM_NUMBER, category: "scam", idempotencyKey: randomUUID() };
    for (;;) {
      const request = supertest(getServerUrl()).post("/reports").auth(token, { type: "bearer" }).send(body);
      const outcome = await request.then(
        ({ status }) => status,
        ({ code }) => code,
      );
      if (outcome === 201) return;
      failures.push(outcome);
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function runWriter() {
    while (queue.length > 0) {
      await deliverReport(queue.pop());
      acknowledgedCount += 1;
    }
  }

  const fault = vi
    .waitUntil(() => acknowledgedCount >= users.length / 4, { timeout: 30_000, interval: 1 })
    .then(injectFault);
  await Promise.all([fault, ...Array.from({ length: WRITER_COUNT }, runWriter)]);
  return failures;
}
