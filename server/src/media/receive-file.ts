import { createWriteStream } from "node:fs";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import busboy from "busboy";
import type { Request } from "express";
import { fileTypeFromBuffer } from "file-type";

import { ProblemError } from "../http/problem";
import { MAX_SIZE_BYTES } from "./limits";
import type { MediaContentType } from "./tables";

/** Covers the signature of every accepted type. */
const SIGNATURE_SIZE_BYTES = 64;

/** Phones label an audio-only MP4 with a video brand; `inspectFile` checks its tracks. */
const CONTENT_TYPES_BY_EXTENSION: Record<string, MediaContentType> = {
  jpg: "image/jpeg",
  wav: "audio/wav",
  m4a: "audio/mp4",
  mp4: "audio/mp4",
};

export interface ReceivedFile {
  contentType: MediaContentType;
  sizeBytes: number;
}

function createMalformedBodyError(): ProblemError {
  return new ProblemError(
    400,
    "invalid_request",
    'body must be complete multipart data with a file in "file"',
  );
}

async function detectContentType(signature: Buffer): Promise<MediaContentType> {
  const fileType = await fileTypeFromBuffer(signature).catch(() => undefined);
  const contentType = fileType && CONTENT_TYPES_BY_EXTENSION[fileType.ext];
  if (contentType) return contentType;
  const detail = `file must be JPEG, WAV or M4A, received ${fileType?.mime ?? "an unknown type"}`;
  throw new ProblemError(415, "unsupported_media_type", detail);
}

export function createFileTooLargeError(maxSizeBytes: number): ProblemError {
  return new ProblemError(413, "payload_too_large", `file must be at most ${maxSizeBytes} bytes`);
}

/** Resolves with the content of the `file` field as soon as it begins. */
function openFileField(request: Request): Promise<Readable> {
  return new Promise<Readable>((resolve, reject) => {
    const parser = busboy({ headers: request.headers, limits: { files: 1, fields: 0 } });
    parser.on("file", (fieldName, content) => {
      // An error can precede the reader, which still finds it on the stream.
      content.on("error", reject);
      if (fieldName === "file") resolve(content);
      else content.resume();
    });
    parser.on("error", reject).on("close", reject);
    request.on("error", (error) => parser.destroy(error)).pipe(parser);
  }).catch(() => {
    throw createMalformedBodyError();
  });
}

async function* readChunks(content: Readable): AsyncGenerator<Buffer> {
  try {
    yield* content;
  } catch {
    throw createMalformedBodyError();
  }
}

/**
 * Streams the multipart field `file` to `outputPath`. It throws at the first chunk that shows an unsupported
 * type or passes the type's size limit.
 */
export async function receiveFile(request: Request, outputPath: string): Promise<ReceivedFile> {
  let signature = Buffer.alloc(0);
  let contentType: MediaContentType | undefined;
  let sizeBytes = 0;

  async function* checkChunks(content: Readable) {
    for await (const chunk of readChunks(content)) {
      sizeBytes += chunk.length;
      if (!contentType) {
        signature = Buffer.concat([signature, chunk]);
        if (signature.length >= SIGNATURE_SIZE_BYTES) contentType = await detectContentType(signature);
      }
      if (contentType && sizeBytes > MAX_SIZE_BYTES[contentType]) {
        throw createFileTooLargeError(MAX_SIZE_BYTES[contentType]);
      }
      yield chunk;
    }
  }

  try {
    await pipeline(checkChunks(await openFileField(request)), createWriteStream(outputPath));
    return { contentType: contentType ?? (await detectContentType(signature)), sizeBytes };
  } finally {
    // Discards the rest of the body, so that a client that is still sending can read the response.
    request.unpipe().resume();
  }
}
