import { ExpoSpeechRecognitionModule as recognizer, type SetCategoryOptions } from "expo-speech-recognition";
import pLimit from "p-limit";
import { Platform } from "react-native";

import type { ListenOptions, SpeechService } from "@/lib/services/speech";

/** Below Android 13 the library only prefers offline recognition, and the system may upload the audio. */
const MIN_ON_DEVICE_API_LEVEL = 33;
const SILENT_ERRORS = ["aborted", "no-speech", "speech-timeout"];

/** The library's default mode, "measurement", outlasts the session and lowers the volume of playback. */
const IOS_AUDIO_CATEGORY: SetCategoryOptions = {
  category: "playAndRecord",
  categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
  mode: "default",
};

/** An English locale that the device recognizes without a server, preferably its own. */
async function findOnDeviceLocale(): Promise<string | undefined> {
  if (Platform.OS === "android" && Platform.Version < MIN_ON_DEVICE_API_LEVEL) return undefined;
  if (!recognizer.supportsOnDeviceRecognition()) return undefined;
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale.match(/^en-[A-Z]{2}/)?.[0];
  const { installedLocales } = await recognizer.getSupportedLocales({});
  if (deviceLocale && installedLocales.includes(deviceLocale)) return deviceLocale;
  // iOS also lists the locales that need a server, and reports on-device support only for the device's own.
  return Platform.OS === "android" ? installedLocales.find((locale) => locale.startsWith("en-")) : undefined;
}

function recognizeUtterance(locale: string, { expectedPhrases, signal }: ListenOptions) {
  return new Promise<string | null>((resolve, reject) => {
    let transcript: string | null = null;
    const abortSession = () => recognizer.abort();
    const subscriptions = [
      // iOS starts asynchronously, and opens the microphone even after an earlier abort.
      recognizer.addListener("audiostart", () => {
        if (signal.aborted) abortSession();
        else signal.addEventListener("abort", abortSession);
      }),
      // iOS 18 can follow the final result with an empty one.
      recognizer.addListener("result", ({ isFinal, results }) => {
        if (isFinal) transcript ??= results[0]?.transcript || null;
      }),
      // On iOS, no "end" follows a failure to create the recognizer.
      recognizer.addListener("error", ({ error, message }) => {
        if (SILENT_ERRORS.includes(error)) return;
        removeListeners();
        reject(new Error(`Recognition failed (${error}): ${message}`));
      }),
      recognizer.addListener("end", () => {
        removeListeners();
        resolve(signal.aborted ? null : transcript);
      }),
    ];

    function removeListeners(): void {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener("abort", abortSession);
    }

    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: false,
      maxAlternatives: 1,
      contextualStrings: expectedPhrases,
      iosCategory: IOS_AUDIO_CATEGORY,
    });
  });
}

export function createSpeechService(): SpeechService {
  // The module's events carry no session ID, so a session starts only after the previous one has ended.
  const enqueue = pLimit(1);
  let cachedLocale: string | undefined;

  async function getLocale(): Promise<string | undefined> {
    cachedLocale ??= await findOnDeviceLocale();
    return cachedLocale;
  }

  return {
    isAvailable: async () => (await getLocale()) !== undefined,
    captureUtterance: (options) =>
      enqueue(async () => {
        const locale = await getLocale();
        if (!locale) throw new Error("No on-device recognizer supports English");
        return options.signal.aborted ? null : recognizeUtterance(locale, options);
      }),
  };
}
