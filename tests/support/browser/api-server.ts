import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { dropDatabase, replaceDatabaseName } from "../../../server/dev/databases";
import { devEnvironment } from "../../../server/dev/environment";

/** Starts the dev server on a free port and a new database. `entry` and `environment` replace the defaults. */
export async function startApiServer({ entry = "dev/main.ts", environment = {} } = {}) {
  const databaseUrl = replaceDatabaseName(devEnvironment.DATABASE_URL, `ringwell_e2e_${randomUUID()}`);
  const child = spawn(process.execPath, ["--import", "tsx", entry], {
    cwd: "server",
    env: { ...process.env, PORT: "0", DATABASE_URL: databaseUrl, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      const address = line.match(/listening on (\S+)/)?.[1];
      if (address) resolve(address);
      else if (line.includes('"level":50')) console.error(line);
    });
    void exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  async function stopServer() {
    child.kill("SIGKILL");
    await exited;
    await dropDatabase(databaseUrl);
  }
  return { url, databaseUrl, stop: stopServer };
}
