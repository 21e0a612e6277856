import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect } from "@playwright/test";

const HOST = "127.0.0.1";

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Starts coturn on loopback. `environment` holds the settings that make the server issue credentials for it. */
export async function startCoturn() {
  const port = await findFreePort();
  const secret = randomUUID();
  const directory = await mkdtemp(path.join(tmpdir(), "ringwell-coturn-"));
  const child = spawn(
    "turnserver",
    [
      ...["-n", "--no-cli", "--no-tls", "--no-dtls", "--log-file=stdout", "--realm=ringwell.test"],
      ...[
        `--listening-ip=${HOST}`,
        `--listening-port=${port}`,
        `--relay-ip=${HOST}`,
        "--allow-loopback-peers",
      ],
      ...["--denied-peer-ip=0.0.0.0-255.255.255.255", `--allowed-peer-ip=${HOST}`],
      ...["--use-auth-secret", `--static-auth-secret=${secret}`],
      ...[`--pidfile=${path.join(directory, "pid")}`, `--db=${path.join(directory, "database")}`],
    ],
    { stdio: "ignore" },
  );
  await once(child, "spawn");
  const exited = once(child, "exit");
  await expect(async () => {
    const socket = connect(port, HOST);
    await once(socket, "connect");
    socket.destroy();
  }).toPass({ timeout: 30_000 });

  async function stop() {
    child.kill("SIGKILL");
    await exited;
    await rm(directory, { recursive: true });
  }
  return { environment: { TURN_URLS: `turn:${HOST}:${port}`, TURN_SECRET: secret }, stop };
}
