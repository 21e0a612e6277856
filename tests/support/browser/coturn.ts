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

/** Runs turnserver until the returned function is called. It relays to loopback only. */
async function spawnTurnServer({ port, secret, directory }) {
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

  return async () => {
    child.kill("SIGKILL");
    await exited;
  };
}

/** Starts coturn on loopback. `environment` holds the settings that make the server issue credentials for it. */
export async function startCoturn() {
  const directory = await mkdtemp(path.join(tmpdir(), "ringwell-coturn-"));
  const options = { port: await findFreePort(), secret: randomUUID(), directory };
  let killProcess = await spawnTurnServer(options);

  return {
    environment: { TURN_URLS: `turn:${HOST}:${options.port}`, TURN_SECRET: options.secret },
    /** Drops every allocation, as a change of network does. */
    async restart() {
      await killProcess();
      killProcess = await spawnTurnServer(options);
    },
    async stop() {
      await killProcess();
      await rm(directory, { recursive: true });
    },
  };
}
