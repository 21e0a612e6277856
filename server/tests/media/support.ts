import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";

import sharp from "sharp";

import { createSampleWav } from "../../dev/media/sample-audio";
import { createDirectoryStore } from "../../src/media/directory-store";
import { createTemporaryDirectory } from "../support/temporary-directory";
import { startTestServer } from "../support/test-server";

/** A test server with its own media directory. `listStoredFiles` returns the IDs of the files in it. */
export async function startMediaServer(options = {}) {
  const directory = await createTemporaryDirectory();
  const server = await startTestServer({ mediaStore: createDirectoryStore(directory), ...options });

  async function listStoredFiles() {
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  }
  return { ...server, listStoredFiles };
}

export function uploadFile(user, content, filename = randomUUID()) {
  return user.client.post("/media").attach("file", content, filename);
}

/** Uploads a WAV file, and returns `{ id, mediaUrl }`. */
export async function uploadAudio(user, shape = {}) {
  return (await uploadFile(user, createSampleWav({ durationSec: 2, ...shape })).expect(201)).body;
}

export function createImage(width = 108, height = 192) {
  return sharp({ create: { width, height, channels: 3, background: "teal", noise: { type: "gaussian" } } });
}
