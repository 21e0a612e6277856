import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";

import { OperatorError } from "../../config/operator-error";

/** Valhalla writes one directory for each level of its road hierarchy. Level 2 holds local streets. */
export function isRoutingGraph(directory: string): boolean {
  return existsSync(join(directory, "2"));
}

async function runValhallaTool(tool: string, config: object, extractPath: string, isVerbose: boolean) {
  const toolArguments = [
    "--no",
    "--",
    "valhalla",
    tool,
    "--inline-config",
    JSON.stringify(config),
    extractPath,
  ];
  const [exitCode] = await once(
    spawn("npx", toolArguments, { stdio: isVerbose ? "inherit" : "ignore" }),
    "close",
  );
  if (exitCode !== 0) {
    throw new OperatorError(
      `valhalla ${tool} failed on ${extractPath}. Valhalla needs Linux, or macOS on Arm.`,
    );
  }
}

/** Builds the graph of an .osm.pbf extract. `outputDirectory` appears only when the graph is complete. */
export async function buildRoutingGraph(
  extractPath: string,
  outputDirectory: string,
  { isVerbose = false } = {},
) {
  if (!existsSync(extractPath)) throw new OperatorError(`${extractPath} does not exist.`);
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0) {
    throw new OperatorError(
      `${outputDirectory} is not empty. Name a new directory, since a server may be reading it.`,
    );
  }
  await mkdir(dirname(outputDirectory), { recursive: true });
  const workDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  const tileDirectory = join(workDirectory, "tiles");
  const config = {
    logging: { type: isVerbose ? "std_out" : "" },
    mjolnir: { tile_dir: tileDirectory, admin: join(workDirectory, "admins.sqlite") },
  };

  try {
    // Country borders tell Valhalla which side of the road to drive on.
    await runValhallaTool("build_admins", config, extractPath, isVerbose);
    await runValhallaTool("build_tiles", config, extractPath, isVerbose);
    if (!isRoutingGraph(tileDirectory))
      throw new OperatorError(`${extractPath} is damaged or holds no roads.`);
    await rename(tileDirectory, outputDirectory);
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}
