import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

/** Creates a directory that is deleted after the current test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "ringwell-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
