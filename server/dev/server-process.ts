import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from "node:fs";
import { mkdir, mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

import type { Environment } from "../src/config/settings";
import { devEnvironment } from "./environment";

const POLL_INTERVAL_MS = 25;

/** The dev secrets, production's logging, and an SMSC address that is contacted only when a code is sent. */
const processEnvironment = {
  ...devEnvironment,
  PORT: "0",
  CORS_ORIGIN: "",
  LOG_LEVEL: "info",
  SMPP_URL: "smpp://127.0.0.1:2775",
  SMPP_SYSTEM_ID: "ringwell",
  SMPP_PASSWORD: "dev-only",
};

/** Runs `npm run build` into a new directory under `dist/`, and returns that directory. The caller removes it. */
export async function buildProductionServer(): Promise<string> {
  await mkdir("dist", { recursive: true });
  const outputDirectory = await mkdtemp("dist/build-");
  await promisify(execFile)("npm", ["run", "build", "--", `--outdir=${outputDirectory}`]);
  return outputDirectory;
}

/** Runs Node with `nodeArguments`, for tests and benchmarks. Resolves when the process logs its `url`. */
export async function startServerProcess(nodeArguments: string[], environment: Environment) {
  const directory = mkdtempSync(join(tmpdir(), "ringwell-server-"));
  const logPath = join(directory, "server.log");
  const logFile = openSync(logPath, "w");
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...processEnvironment, MEDIA_DIRECTORY: join(directory, "media"), ...environment },
    stdio: ["ignore", logFile, logFile],
  });
  closeSync(logFile);
  const exit = once(child, "exit");
  const readLog = () => readFileSync(logPath, "utf8");

  /** Sends `signal`, and returns the exit code. */
  async function stopProcess(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    await exit;
    rmSync(directory, { recursive: true, force: true });
    return child.exitCode;
  }

  for (;;) {
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    const log = readLog();
    const url = /"url":"([^"]+)"/.exec(log)?.[1];
    if (url) return { url, readLog, stopProcess };
    if (hasExited) throw new Error(`The server exited with code ${await stopProcess()}: ${log}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
