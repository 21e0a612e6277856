import { extractClips } from "./clips";
import type { Segment } from "./segment";
import type { SpeechEngine } from "./speech-engine";

export interface AudioFile {
  /** In a temporary directory, where the transcriber may write too. */
  path: string;
  channelCount: number;
  durationMs: number;
}

export interface Transcriber {
  /** Returns segments in order of time. */
  transcribeAudio(audio: AudioFile, signal: AbortSignal): Promise<Segment[]>;
}

export function createTranscriber(engine: SpeechEngine): Transcriber {
  return {
    async transcribeAudio({ path, channelCount }, signal) {
      const speakersByChannel: Segment["speaker"][] = channelCount === 2 ? ["me", "other"] : [null];
      const clips = [];
      for (const [channelIndex, speaker] of speakersByChannel.entries()) {
        const channelClips = await extractClips(path, channelIndex, signal);
        clips.push(...channelClips.map((clip) => ({ ...clip, speaker })));
      }

      const texts = await engine.recognizeClips(
        clips.map((clip) => clip.path),
        signal,
      );
      return clips
        .map(({ speaker, startMs }, index) => ({
          speaker,
          startMs,
          text: (texts[index] ?? "").replaceAll(/\s+/g, " ").trim(),
        }))
        .filter(({ text }) => text !== "")
        .sort((first, second) => first.startMs - second.startMs);
    },
  };
}
