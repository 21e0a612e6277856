import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import pLimit from "p-limit";
import { Platform } from "react-native";

import type { ListenOptions, SpeechService } from "@/lib/services/speech";

/** Below Android 13 the library only prefers offline recognition, and the system may upload the audio. */
const MIN_ON_DEVICE_API_LEVEL = 33;
const SILENT_ERRORS = ["aborted", "no-speech", "speech-timeout"];

/** An English locale that the device recognizes without a server, preferably its own. */
async function findOnDeviceLocale(): Promise<string | undefined> {
  if (!recognizer.supportsOnDeviceRecognition()) return undefined;
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale.match(/^en-[A-Z]{2}/)?.[0];
  // On iOS the check above covers only the device's own locale.
  if (Platform.OS !== "android") return deviceLocale;
  if (Platform.Version < MIN_ON_DEVICE_API_LEVEL) return undefined;
  const { installedLocales } = await recognizer.getSupportedLocales({});
  return (
    installedLocales.find((locale) => locale === deviceLocale) ??
    installedLocales.find((locale) => locale.startsWith("en-"))
  );
}

function recognizeUtterance(locale: string, { expectedPhrases, signal }: ListenOptions) {
  return new Promise<string | null>((resolve, reject) => {
    let transcript: string | null = null;
    let failure: Error | null = null;
    const abort = () => recognizer.abort();
    const subscriptions = [
      recognizer.addListener("result", ({ isFinal, results }) => {
        if (isFinal) transcript = results[0]?.transcript || null;
      }),
      recognizer.addListener("error", ({ error, message }) => {
        if (!SILENT_ERRORS.includes(error)) failure = new Error(`Recognition failed (${error}): ${message}`);
      }),
      recognizer.addListener("end", () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener("abort", abort);
        if (signal.aborted) resolve(null);
        else if (failure) reject(failure);
        else resolve(transcript);
      }),
    ];
    signal.addEventListener("abort", abort);
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: false,
      maxAlternatives: 1,
      contextualStrings: expectedPhrases,
    });
  });
}

export function createSpeechService(): SpeechService {
  // The module's events carry no session ID, so a session starts only after the previous one has ended.
  const enqueue = pLimit(1);
  let locale: string | undefined;

  async function isAvailable(): Promise<boolean> {
    locale ??= await findOnDeviceLocale();
    return locale !== undefined;
  }

  return {
    isAvailable,
    captureUtterance: (options) =>
      enqueue(async () => {
        locale ??= await findOnDeviceLocale();
        if (!locale) throw new Error("No on-device recognizer supports English");
        return options.signal.aborted ? null : recognizeUtterance(locale, options);
      }),
  };
}
