import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";

import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from "@aws-sdk/client-s3";
import { pino } from "pino";

import type { MediaStore } from "./store";

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** A download holds its socket for as long as the phone reads. With the SDK's 50, slow phones would block the store. */
const AGENT_OPTIONS = { maxSockets: Infinity };

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Store(
  { endpoint, region, bucket, ...credentials }: S3Options,
  idleTimeoutMs = SOCKET_IDLE_TIMEOUT_MS,
): MediaStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    // Without a logger, the SDK prints a failed upload to the console. Callers log the error itself.
    logger: pino({ enabled: false }),
    // Several S3-compatible stores do not support the checksums that the SDK uses by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: idleTimeoutMs,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });

  return {
    async saveFile(id, sourcePath, sizeBytes) {
      const body = createReadStream(sourcePath);
      await client
        .send(new PutObjectCommand({ Bucket: bucket, Key: id, Body: body, ContentLength: sizeBytes }))
        .finally(() => body.destroy());
    },
    async readFile(id, range) {
      const { Body } = await client.send(
        new GetObjectCommand({
          Bucket: bucket,
          Key: id,
          Range: range && `bytes=${range.start}-${range.end}`,
        }),
      );
      return Body as Readable;
    },
    async deleteFile(id) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: id }));
    },
  };
}
