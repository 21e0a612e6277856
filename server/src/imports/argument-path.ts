import { resolve } from "node:path";

/** npm runs a script in its package's directory, and records the directory that the operator ran it from. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}
