import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { checkAndroidProject, checkSmsHistoryIsRemoved } from "./android-project";
import { PROJECT_DIRECTORY, withTemporaryDirectory } from "./files";
import { checkIosProject } from "./ios-project";

/** What app.config.ts and its plugins read. */
const PREBUILD_INPUTS = [
  "package.json",
  "tsconfig.json",
  "app.config.ts",
  "assets",
  "constants",
  "modules",
  "plugins",
];

function runPrebuild(directory: string, options: string[] = [], settings: Record<string, string> = {}): void {
  const expoPath = path.join(PROJECT_DIRECTORY, "node_modules/.bin/expo");
  const env = {
    ...process.env,
    CI: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    RINGWELL_READ_SMS: "true",
    ...settings,
  };
  execFileSync(expoPath, ["prebuild", "--no-install", ...options], { cwd: directory, env, stdio: "inherit" });
}

/** Generates both native projects in a copy, because `expo prebuild` also edits package.json. */
export function checkPrebuild(): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));

    runPrebuild(directory);
    await checkAndroidProject(directory);
    checkIosProject(directory);

    // A second run on the same projects shows that the plugins are idempotent.
    runPrebuild(directory, ["--no-clean"], { RINGWELL_READ_SMS: "false" });
    await checkSmsHistoryIsRemoved(directory);
    checkIosProject(directory);
  });
}
