import { resolve } from "node:path";

import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import { createDirectoryStore } from "./directory-store";
import { createS3Store } from "./s3-store";
import type { MediaStore } from "./store";

export interface MediaGateways {
  mediaStore: MediaStore;
}

const directorySettingsSchema = z.object({
  MEDIA_DIRECTORY: z.string().default("media").describe("the directory that holds uploaded files"),
});

const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).describe("the address of the S3-compatible store"),
  S3_REGION: z.string().default("us-east-1").describe("the store's region"),
  S3_BUCKET: z.string().describe("the name of an existing private bucket"),
  S3_ACCESS_KEY_ID: z.string().describe("the access key ID for S3_BUCKET"),
  S3_SECRET_ACCESS_KEY: z.string().describe("the secret access key for S3_BUCKET"),
});

export function createMediaGateways(environment: Environment): MediaGateways {
  if (!environment.S3_ENDPOINT && !environment.S3_BUCKET) {
    const { MEDIA_DIRECTORY } = readSettings(directorySettingsSchema, environment);
    return { mediaStore: createDirectoryStore(resolve(MEDIA_DIRECTORY)) };
  }
  const settings = readSettings(s3SettingsSchema, environment);
  return {
    mediaStore: createS3Store({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      bucket: settings.S3_BUCKET,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
  };
}
