import path from "node:path";
import { parseArgs } from "node:util";

import { checkBridge } from "./bridge";
import { listModuleDirectories } from "./files";
import { lintKotlin, testKotlin } from "./kotlin";
import { checkPrebuild } from "./prebuild";

const { values, positionals } = parseArgs({
  options: { module: { type: "string" } },
  allowPositionals: true,
});

const allModules = listModuleDirectories();
const modules = allModules.filter(
  (directory) => !values.module || path.basename(directory) === values.module,
);

const CHECKS: Record<string, () => void | Promise<void>> = {
  bridge: () => modules.forEach(checkBridge),
  lint: () => lintKotlin(modules),
  test: () => testKotlin(allModules, modules),
  prebuild: checkPrebuild,
};

/** Runs the named checks, or all of them. */
async function runChecks(names: string[]): Promise<void> {
  if (modules.length === 0) throw new Error(`--module ${values.module} is not a directory in modules/`);
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const check = CHECKS[name];
    if (!check) throw new Error(`Check "${name}" is not one of ${Object.keys(CHECKS).join(", ")}`);
    console.log(`\n## ${name}`);
    await check();
  }
}

runChecks(positionals).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
