import { execFile } from "node:child_process";
import { chmod, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import getPort from "get-port";
import { onTestFinished } from "vitest";

/** PostgreSQL refuses to run as root. This is `nobody`. */
const UNPRIVILEGED_USER = process.getuid() === 0 ? { uid: 65_534, gid: 65_534 } : {};

/** Starts a PostgreSQL cluster of the current test's own, with `initdb` and `pg_ctl` from PATH. */
export async function startTestCluster() {
  const directory = await mkdtemp(join(tmpdir(), "ringwell-cluster-"));
  await chmod(directory, 0o777);
  const port = await getPort();
  const serverOptions = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;

  function runProgram(program, ...programArguments) {
    return promisify(execFile)(program, ["-D", "data", ...programArguments], {
      cwd: directory,
      ...UNPRIVILEGED_USER,
    });
  }
  const startCluster = () =>
    runProgram("pg_ctl", "start", "--log=postgres.log", `--options=${serverOptions}`);
  /** Stops without a checkpoint, so the next start recovers as it does after a crash. */
  const crashCluster = () => runProgram("pg_ctl", "stop", "--mode=immediate");

  await runProgram("initdb", "--username=postgres", "--auth=trust", "--locale=C.UTF-8", "--no-sync");
  await startCluster();
  onTestFinished(async () => {
    await crashCluster().finally(() => rm(directory, { recursive: true }));
  });
  return {
    getDatabaseUrl: (name) => `postgresql://postgres@127.0.0.1:${port}/${name}`,
    startCluster,
    crashCluster,
  };
}
