import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CreateBucketCommand, PutObjectCommand, S3Client } from "@aws-sdk/client-s3";
import getPort from "get-port";
import { afterAll, beforeAll, vi } from "vitest";

import { createMediaGateways } from "../../src/media/gateways";
import { testStoreBehavior } from "../media/store-behavior";
import { startTestServer } from "../support/test-server";

const BUCKET = "ringwell";
const credentials = { accessKeyId: "test-key", secretAccessKey: "test-secret" };
const PORT_OPTIONS = ["master", "volume", "filer", "s3"].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

let directory;
let seaweed;
let endpoint;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), "ringwell-seaweedfs-"));
  const identity = {
    name: "test",
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ["Admin", "Read", "Write"],
  };
  await writeFile(join(directory, "s3.json"), JSON.stringify({ identities: [identity] }));
  const ports = await Promise.all(PORT_OPTIONS.map(() => getPort({ host: "127.0.0.1" })));
  seaweed = spawn(
    "weed",
    [
      [
        "server",
        "-s3",
        "-s3.config=s3.json",
        "-s3.port.iceberg=0",
        "-dir=.",
        "-ip=127.0.0.1",
        "-ip.bind=127.0.0.1",
      ],
      ["-master.volumeSizeLimitMB=64", "-master.telemetry=false", "-volume.max=20", "-volume.minFreeSpace=0"],
      PORT_OPTIONS.map((name, index) => `-${name}=${ports[index]}`),
    ].flat(),
    { cwd: directory, stdio: "ignore" },
  );
  await once(seaweed, "spawn");
  endpoint = `http://127.0.0.1:${ports[PORT_OPTIONS.indexOf("s3.port")]}`;

  const client = new S3Client({ endpoint, region: "us-east-1", credentials, forcePathStyle: true });
  const waitOptions = { timeout: 55_000, interval: 500 };
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: BUCKET })), waitOptions);
  await vi.waitFor(
    () => client.send(new PutObjectCommand({ Bucket: BUCKET, Key: "probe", Body: "1" })),
    waitOptions,
  );
});

afterAll(async () => {
  if (seaweed.kill("SIGKILL")) await once(seaweed, "exit");
  await rm(directory, { recursive: true });
});

testStoreBehavior(() =>
  startTestServer(
    createMediaGateways({
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    }),
  ),
);
