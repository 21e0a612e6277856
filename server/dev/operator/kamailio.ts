import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { setTimeout } from "node:timers/promises";

import getPort from "get-port";

const CONFIG_PATH = "dev/operator/kamailio.cfg";
const HOST = "127.0.0.1";
const DOMAIN = "sip.ringwell.test";
const POLL_INTERVAL_MS = 100;

/** Starts Kamailio from PATH on a free loopback port. `environment` holds the server's settings for it. */
export async function startKamailio(serverDirectory: string) {
  const address = `${HOST}:${await getPort({ host: HOST })}`;
  const secret = randomBytes(24).toString("hex");
  const runtimeDirectory = await mkdtemp(join(tmpdir(), "ringwell-kamailio-"));
  const definitions = [`LISTEN_ADDRESS=tcp:${address}`, `SIP_DOMAIN="${DOMAIN}"`, `SIP_SECRET="${secret}"`];
  const child = spawn(
    "kamailio",
    [
      "-DD",
      "-f",
      resolve(serverDirectory, CONFIG_PATH),
      "-Y",
      runtimeDirectory,
      ...definitions.flatMap((text) => ["-A", text]),
    ],
    { stdio: ["ignore", "ignore", "pipe"] },
  );
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));
  await once(child, "spawn");
  const exit = once(child, "exit");

  while (!(await fetch(`http://${address}`).catch(() => undefined))) {
    if (child.exitCode !== null) throw new Error(`Kamailio exited with ${child.exitCode}: ${errorOutput}`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  return {
    environment: { SIP_WEBSOCKET_URL: `ws://${address}`, SIP_DOMAIN: DOMAIN, SIP_SECRET: secret },
    async stop() {
      child.kill();
      await exit;
      await rm(runtimeDirectory, { recursive: true });
    },
  };
}
