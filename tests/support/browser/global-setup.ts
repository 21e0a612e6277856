import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

import { startApiServer } from "./api-server";

const BUILD_DIRECTORY = path.resolve(".cache/web");

/** React's development build reports misuse in the console, which fails a test. Benchmarks time the production build. */
async function buildDevEntry() {
  const env = { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  const args = ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", BUILD_DIRECTORY];
  if (!process.env.PRODUCTION_WEB_BUILD) args.push("--dev");
  await promisify(execFile)("npx", args, { cwd: "dev", env });
}

/** Builds and serves the dev entry, and starts the real server. `REUSE_WEB_BUILD=1` keeps the last build. */
export default async function startServers() {
  if (!process.env.REUSE_WEB_BUILD) await buildDevEntry();
  const apiServer = await startApiServer();
  const appServer = createServer(sirv(BUILD_DIRECTORY)).listen(0, "127.0.0.1");
  await once(appServer, "listening");

  process.env.TEST_API_URL = apiServer.url;
  process.env.TEST_APP_URL = `http://127.0.0.1:${appServer.address().port}`;
  return async () => {
    appServer.close();
    await apiServer.stop();
  };
}
