import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

export function listModuleDirectories(): string[] {
  const modulesDirectory = path.join(PROJECT_DIRECTORY, "modules");
  return readdirSync(modulesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(modulesDirectory, entry.name));
}

/** The absolute paths of the files under `directory` that end in `suffix`. A missing directory has none. */
export function listFiles(directory: string, suffix: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

export async function withTemporaryDirectory(task: (directory: string) => void | Promise<void>) {
  const directory = mkdtempSync(path.join(tmpdir(), "ringwell-native-"));
  try {
    await task(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
