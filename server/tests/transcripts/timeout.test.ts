import { once } from "node:events";
import { setImmediate } from "node:timers/promises";

import { expect, test } from "vitest";

import { runWithTimeout } from "../../src/transcripts/timeout";

async function waitForAbortReason(signal) {
  await once(signal, "abort");
  return signal.reason;
}

test("times out after a garbage collection", async () => {
  const reason = runWithTimeout(new AbortController().signal, 100, waitForAbortReason);

  await setImmediate();
  globalThis.gc();

  expect((await reason).name).toBe("TimeoutError");
});

test("aborts with the caller's signal", async () => {
  const controller = new AbortController();
  const reason = runWithTimeout(controller.signal, 60_000, waitForAbortReason);

  controller.abort("shutdown");

  expect(await reason).toBe("shutdown");
});
