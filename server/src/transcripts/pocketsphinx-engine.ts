import { readFile, writeFile } from "node:fs/promises";
import { devNull } from "node:os";
import { join } from "node:path";

import { runInTemporaryDirectory } from "../media/temporary-directory";
import { runProgram } from "./run-program";
import type { SpeechEngine } from "./speech-engine";
import { WAV_HEADER_SIZE_BYTES } from "./wav";

/** Each output line is `text (utteranceId score)`; the utterance ID is the clip's index. */
const HYPOTHESIS_PATTERN = /^(.*)\((\d+) -?\d+\)$/gm;

/** `modelDirectory` has the layout of Debian's pocketsphinx-en-us package. */
export function createPocketsphinxEngine(modelDirectory: string): SpeechEngine {
  return {
    recognizeClips: (clipPaths, signal) =>
      runInTemporaryDirectory(async (directory) => {
        const controlPath = join(directory, "clips");
        const hypothesesPath = join(directory, "hypotheses");
        await writeFile(
          controlPath,
          clipPaths.map((path, index) => `${path} 0 -1 ${index}\n`),
        );
        await runProgram(
          "pocketsphinx_batch",
          [
            ["-adcin", "yes", "-adchdr", String(WAV_HEADER_SIZE_BYTES), "-cepext", ""],
            ["-hmm", join(modelDirectory, "en-us"), "-lm", join(modelDirectory, "en-us.lm.bin")],
            ["-dict", join(modelDirectory, "cmudict-en-us.dict")],
            ["-ctl", controlPath, "-hyp", hypothesesPath, "-logfn", devNull],
          ].flat(),
          signal,
        );

        const hypotheses = (await readFile(hypothesesPath, "utf8")).matchAll(HYPOTHESIS_PATTERN);
        const textsByIndex = new Map([...hypotheses].map(([, text, index]) => [Number(index), text]));
        return clipPaths.map((_, index) => textsByIndex.get(index) ?? "");
      }),
  };
}
