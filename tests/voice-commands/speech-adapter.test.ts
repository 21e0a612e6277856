import { waitFor } from "@testing-library/react-native";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";

import { createSpeechService } from "@/adapters/contacts/speech";

jest.mock("expo-speech-recognition", () => {
  const { EventEmitter } = jest.requireActual("node:events");
  const events = new EventEmitter();
  const module = {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
    emit: (name, event) => events.emit(name, event),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  return { ExpoSpeechRecognitionModule: module };
});

function createService({ apiLevel = 33, installedLocales = ["en-US"] } = {}) {
  jest.clearAllMocks();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  jest.mocked(recognizer.getSupportedLocales).mockResolvedValue({ locales: ["en-US"], installedLocales });
  return createSpeechService();
}

function createOptions(controller = new AbortController()) {
  return { expectedPhrases: [], signal: controller.signal };
}

test.each([
  { name: "below Android 13", device: { apiLevel: 32 } },
  { name: "without an installed English model", device: { installedLocales: ["fr-FR"] } },
])("never starts the recognizer $name", async ({ device }) => {
  await expect(createService(device).captureUtterance(createOptions())).rejects.toThrow(
    "No on-device recognizer",
  );
  expect(recognizer.start).not.toHaveBeenCalled();
});

test("requires on-device recognition, and resolves to the final transcript", async () => {
  const pendingUtterance = createService().captureUtterance(createOptions());
  await waitFor(() =>
    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ requiresOnDeviceRecognition: true }),
    ),
  );

  recognizer.emit("result", { isFinal: true, results: [{ transcript: "answer" }] });
  recognizer.emit("end", null);

  expect(await pendingUtterance).toBe("answer");
});

test("the end of an aborted session does not end the next one", async () => {
  const service = createService();
  const controller = new AbortController();
  const abortedUtterance = service.captureUtterance(createOptions(controller));
  await waitFor(() => expect(recognizer.start).toHaveBeenCalledTimes(1));
  controller.abort();
  const nextUtterance = service.captureUtterance(createOptions());

  recognizer.emit("end", null);
  await waitFor(() => expect(recognizer.start).toHaveBeenCalledTimes(2));
  recognizer.emit("result", { isFinal: true, results: [{ transcript: "answer" }] });
  recognizer.emit("end", null);

  expect([await abortedUtterance, await nextUtterance]).toEqual([null, "answer"]);
});
