import { pipeline } from "node:stream/promises";

import type { Response } from "express";

/** Streams `content` as the body. A client that disconnects, as a player does when it seeks, is not a failure. */
export async function sendStream(response: Response, content: AsyncIterable<Uint8Array>): Promise<void> {
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}
