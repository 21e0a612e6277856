import { createFakeAudioFiles } from "@/dev/fakes/recordings/audio-files";
import { createDraft } from "@/lib/voice-messages/draft";

/** `recorder` has the callbacks that the draft gave to the voice recorder. */
async function startDraft(stop = async () => "draft.m4a") {
  const startRecording = jest.fn(async () => ({ stop }));
  const draft = createDraft({ voiceRecorder: { startRecording }, audioFiles: createFakeAudioFiles() });
  await draft.startRecording();
  return { draft, recorder: startRecording.mock.calls[0][0] };
}

const flushPromises = () => new Promise(setImmediate);

test("stops at 60 s when the recorder passes its own limit", async () => {
  const { draft, recorder } = await startDraft();

  recorder.onProgress({ durationSec: 60.1, levelDb: -20 });
  await flushPromises();

  expect(draft.store.getState()).toMatchObject({ phase: "recorded", durationSec: 60 });
});

test("resets the timer when the recorder fails", async () => {
  const { draft, recorder } = await startDraft(() =>
    Promise.reject(new Error("The media server has crashed")),
  );
  recorder.onProgress({ durationSec: 12, levelDb: -20 });

  recorder.onEnded();
  await flushPromises();

  expect(draft.store.getState()).toEqual({ phase: "failed", durationSec: 0, levels: [], fileUri: null });
});
