// Writes the sample pictures, music and video into media/. Needs ffmpeg: npx tsx dev/today/generate-media.ts
import { execFileSync } from "node:child_process";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { SAMPLE_MEDIA_DIRECTORY } from "./publisher";
import { SAMPLE_ARTICLES, SAMPLE_TRACK_DURATION_SEC, SAMPLE_TRACKS } from "./sample-content";

const SAMPLE_RATE = 22_050;
const CHORD_DURATION_SEC = 4;
const NOTE_DURATION_SEC = 2;
/** Semitones above the root note. */
const CHORDS = [
  [0, 7, 11, 16],
  [-3, 4, 7, 12],
  [-7, 0, 4, 9],
  [-5, 2, 7, 11],
];

function getThemeImagePath(themeId: string): string {
  return fileURLToPath(new URL(`../../../assets/themes/${themeId}.webp`, import.meta.url));
}

/** Returns mono 32-bit float samples of bell-like arpeggios. */
function synthesizeTrack(rootNote: number, notesPerSec: number): Float32Array {
  const samples = new Float32Array(SAMPLE_TRACK_DURATION_SEC * SAMPLE_RATE);
  const noteCount = (SAMPLE_TRACK_DURATION_SEC - NOTE_DURATION_SEC) * notesPerSec;
  for (let noteIndex = 0; noteIndex < noteCount; noteIndex += 1) {
    const startSec = noteIndex / notesPerSec;
    const chord = CHORDS[Math.floor(startSec / CHORD_DURATION_SEC) % CHORDS.length] ?? [];
    const frequency = 440 * 2 ** ((rootNote + (chord[noteIndex % chord.length] ?? 0) - 69) / 12);
    for (let offset = 0; offset < NOTE_DURATION_SEC * SAMPLE_RATE; offset += 1) {
      const timeSec = offset / SAMPLE_RATE;
      const phase = 2 * Math.PI * frequency * timeSec;
      const envelope = Math.min(timeSec * 100, 1) * Math.exp(-3 * timeSec);
      const index = Math.floor(startSec * SAMPLE_RATE) + offset;
      samples[index] =
        (samples[index] ?? 0) + 0.25 * envelope * Math.sin(phase + envelope * Math.sin(2 * phase));
    }
  }
  return samples;
}

function getVideoArguments(themeId: string): string[] {
  const panFilter = `scale=640:-2,crop=640:360:0:'(ih-360)*(0.3+0.5*t/${SAMPLE_TRACK_DURATION_SEC})',format=yuv420p`;
  return [
    "-loop",
    "1",
    "-i",
    getThemeImagePath(themeId),
    "-vf",
    panFilter,
    "-t",
    String(SAMPLE_TRACK_DURATION_SEC),
  ];
}

await mkdir(SAMPLE_MEDIA_DIRECTORY, { recursive: true });

for (const { themeId } of [...SAMPLE_ARTICLES, ...SAMPLE_TRACKS]) {
  if (!themeId) continue;
  await sharp(getThemeImagePath(themeId))
    .extract({ left: 0, top: 760, width: 1080, height: 900 })
    .resize(720)
    .toFile(join(SAMPLE_MEDIA_DIRECTORY, `${themeId}.webp`));
}

for (const { fileName, themeId, rootNote, notesPerSec } of SAMPLE_TRACKS) {
  const audioArguments = ["-f", "f32le", "-ar", String(SAMPLE_RATE), "-i", "pipe:0"];
  const videoArguments = fileName.endsWith(".mp4") ? [...getVideoArguments(themeId), "-crf", "32"] : [];
  const outputArguments = ["-b:a", "32k", "-loglevel", "error", "-y", join(SAMPLE_MEDIA_DIRECTORY, fileName)];
  execFileSync("ffmpeg", [...audioArguments, ...videoArguments, ...outputArguments], {
    input: synthesizeTrack(rootNote, notesPerSec),
  });
}
