import { readFileSync } from "node:fs";
import { join } from "node:path";

export function createPickedFile(content: string | Buffer, name = "file.txt") {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, size: bytes.length, readBytes: async () => bytes };
}

/** Runs a test only where SAMPLE_DATA_DIRECTORY names the public sample files. */
export const testWithSampleData = process.env.SAMPLE_DATA_DIRECTORY ? test : test.skip;

export function readSampleFile(path: string) {
  return createPickedFile(readFileSync(join(process.env.SAMPLE_DATA_DIRECTORY ?? "", path)));
}
