import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { runInTemporaryDirectory } from "../../src/media/temporary-directory";

/** Returns the file that ffmpeg writes for `ffmpegArguments`. */
export function renderAudio(fileName, ffmpegArguments) {
  return runInTemporaryDirectory((directory) => {
    execFileSync("ffmpeg", ["-loglevel", "error", ...ffmpegArguments, fileName], { cwd: directory });
    return readFile(join(directory, fileName));
  });
}
