import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";

import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from "@aws-sdk/client-s3";

import type { MediaStore } from "./store";

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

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
    // Several S3-compatible stores do not decode the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: idleTimeoutMs },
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
