import { parseFile } from "music-metadata";
import sharp from "sharp";

import { ProblemError } from "../http/problem";
import { MAX_AUDIO_DURATION_MS, MAX_IMAGE_PIXEL_COUNT } from "./limits";
import type { ReceivedFile } from "./receive-file";

export type FileProperties = { width: number; height: number } | { durationMs: number; channelCount: number };

function createUnsupportedError(detail: string): ProblemError {
  return new ProblemError(415, "unsupported_media_type", detail);
}

async function inspectImage(filePath: string): Promise<FileProperties> {
  const image = sharp(filePath, { limitInputPixels: MAX_IMAGE_PIXEL_COUNT });
  // Decoding a thumbnail reads the whole file, which finds truncation that the header does not show.
  const [{ width, height }] = await Promise.all([image.metadata(), image.resize(8).raw().toBuffer()]).catch(
    () => {
      throw createUnsupportedError(`file must be a complete JPEG of at most ${MAX_IMAGE_PIXEL_COUNT} pixels`);
    },
  );
  return { width, height };
}

async function inspectAudio(
  filePath: string,
  { contentType, sizeBytes }: ReceivedFile,
): Promise<FileProperties> {
  const { format } = await parseFile(filePath, { duration: true, skipCovers: true }).catch(() => {
    throw createUnsupportedError(`file is not readable as ${contentType}`);
  });
  const { codec = "", duration, bitrate, numberOfChannels: channelCount, hasVideo } = format;
  const isWav = contentType === "audio/wav";
  if (hasVideo || !(isWav ? codec === "PCM" && bitrate : codec.includes("AAC"))) {
    throw createUnsupportedError("file must hold only PCM audio in WAV or AAC audio in M4A");
  }
  if (!duration || (channelCount !== 1 && channelCount !== 2)) {
    throw createUnsupportedError("file must hold audio in one or two channels");
  }

  // A WAV header can understate the duration; the size cannot.
  const durationMs = Math.round(1000 * (isWav && bitrate ? (sizeBytes * 8) / bitrate : duration));
  if (durationMs > MAX_AUDIO_DURATION_MS) {
    const detail = `file must last at most ${MAX_AUDIO_DURATION_MS} ms, received ${durationMs}`;
    throw new ProblemError(413, "audio_too_long", detail);
  }
  return { durationMs, channelCount };
}

/** Reads a received file's dimensions or duration, and throws a 413 or 415 if it is not usable. */
export function inspectFile(filePath: string, file: ReceivedFile): Promise<FileProperties> {
  return file.contentType === "image/jpeg" ? inspectImage(filePath) : inspectAudio(filePath, file);
}
