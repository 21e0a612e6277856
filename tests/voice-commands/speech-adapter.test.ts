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

/** Starts a session, and returns once the adapter has called the module. */
async function startSession({ service = createService(), controller = new AbortController() } = {}) {
  const expectedCallCount = recognizer.start.mock.calls.length + 1;
  const pendingUtterance = service.captureUtterance(createOptions(controller));
  await waitFor(() => expect(recognizer.start).toHaveBeenCalledTimes(expectedCallCount));
  return { pendingUtterance, controller, service };
}

function emitResult(...transcripts) {
  recognizer.emit("result", { isFinal: true, results: transcripts.map((transcript) => ({ transcript })) });
}

afterEach(() => recognizer.emit("end", null));

test("requires on-device recognition", async () => {
  await startSession();

  expect(recognizer.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: true }]]);
});

test("an empty result after the final one keeps the transcript", async () => {
  const { pendingUtterance } = await startSession();

  emitResult("answer");
  emitResult();
  recognizer.emit("end", null);

  expect(await pendingUtterance).toBe("answer");
});

test("rejects on an error that no end event follows", async () => {
  const { pendingUtterance } = await startSession();

  recognizer.emit("error", { error: "not-allowed", message: "No recognizer" });

  await expect(pendingUtterance).rejects.toThrow("not-allowed");
});

test("an abort during the start waits until the microphone is open", async () => {
  const { controller } = await startSession();
  controller.abort();
  expect(recognizer.abort).not.toHaveBeenCalled();

  recognizer.emit("audiostart", {});

  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test("the end of an aborted session does not end the next one", async () => {
  const { service, controller, pendingUtterance: abortedUtterance } = await startSession();
  recognizer.emit("audiostart", {});
  controller.abort();
  const nextUtterance = service.captureUtterance(createOptions());

  recognizer.emit("end", null);
  await waitFor(() => expect(recognizer.start).toHaveBeenCalledTimes(2));
  emitResult("answer");
  recognizer.emit("end", null);

  expect([await abortedUtterance, await nextUtterance]).toEqual([null, "answer"]);
});
