import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { createSampleContact } from "@/dev/sample-data/contacts";

import { pressButton, typeText } from "../support/interactions";
import { renderApp } from "../support/render-app";
import {
  addTranscriptionRoutes,
  connectCall,
  endCall,
  installFakeClock,
  MAYA_NUMBER,
  recordCall,
  waitSeconds,
} from "./support";

installFakeClock();

async function openRecording({ user = true, transcription = {} } = {}) {
  const phone = await renderApp({ user, contacts: [createSampleContact("Maya Alvarez", MAYA_NUMBER)] });
  const server = Object.assign(addTranscriptionRoutes(phone.api), transcription);
  const recording = await act(() => recordCall(phone, { durationSec: 12 }));
  await phone.navigateTo("Recording", { recordingId: recording.id });
  return { ...phone, server };
}

async function openTranscript(options = {}) {
  const phone = await openRecording(options);
  await pressButton("Get transcript");
  await waitSeconds(5);
  return phone;
}

const searchTranscript = (query) => typeText("Search this transcript", query);

describe("Recordings", () => {
  test("explains how to make the first recording", async () => {
    await renderApp({ route: "Recordings" });

    expect(await screen.findByText("No recordings yet")).toBeVisible();
  });

  test("shows the storage used", async () => {
    const phone = await openRecording();

    await phone.navigateTo("Recordings");

    expect(await screen.findByText("1 recording · 0.77 MB used")).toBeVisible();
  });

  test("finds a recording by the caller's name", async () => {
    const phone = await openRecording();
    await phone.navigateTo("Recordings");

    await typeText("Search recordings", "alvarez");

    expect(await screen.findByText("1 recording")).toBeVisible();
  });

  test("opens a transcript at the word that was found across recordings", async () => {
    const phone = await openTranscript();
    await phone.navigateTo("Recordings");

    await typeText("Search recordings", "cafe");
    fireEvent.press(await screen.findByText(/at the café/));

    expect(await screen.findByRole("button", { selected: true, name: /at the café/ })).toBeVisible();
  });
});

describe("the player", () => {
  test("plays at the selected speed", async () => {
    const { audioPlayer } = await openRecording();

    await pressButton("Speed 1×");
    await pressButton("Play recording");

    expect(audioPlayer.output).toMatchObject({ isPlaying: true, speed: 1.5 });
  });

  test("starts from a position that was chosen before playing", async () => {
    const { audioPlayer } = await openRecording();

    await pressButton("Forward 10 seconds");
    await pressButton("Play recording");

    expect(audioPlayer.output).toMatchObject({ isPlaying: true, positionSec: 10 });
  });

  test("releases the audio when the phone rings, so that the system cannot resume it", async () => {
    const { audioPlayer, ringFrom } = await openRecording();
    await pressButton("Play recording");

    await ringFrom(MAYA_NUMBER);

    expect(audioPlayer.output).toMatchObject({ isPlaying: false, fileUri: null });
  });

  test("resumes at the position where a call interrupted it", async () => {
    const phone = await openRecording();
    await pressButton("Play recording");
    await pressButton("Forward 10 seconds");
    await act(async () => endCall(phone, await connectCall(phone)));
    await waitSeconds(10);

    await pressButton("Play recording");

    expect(phone.audioPlayer.output).toMatchObject({ isPlaying: true, positionSec: 10 });
  });

  test("does not change the audio output during a call", async () => {
    const phone = await openRecording();
    await pressButton("Switch to earpiece");

    await act(() => connectCall(phone));

    expect(phone.audioPlayer.output.usesEarpiece).toBe(true);
  });

  test("returns to the speaker after a call", async () => {
    const phone = await openRecording();
    await pressButton("Switch to earpiece");

    await act(async () => endCall(phone, await connectCall(phone)));

    expect(phone.audioPlayer.output.usesEarpiece).toBe(false);
  });

  test("seeks to the end of a drag that leaves the waveform", async () => {
    await openRecording();
    const slider = await screen.findByRole("slider", { name: "Playback position" });
    fireEvent(slider, "layout", { nativeEvent: { layout: { width: 120 } } });

    fireEvent(slider, "responderGrant", { nativeEvent: { pageX: 40, locationX: 10 } });
    fireEvent(slider, "responderRelease", { nativeEvent: { pageX: 90, locationX: 3 } });

    expect(slider).toHaveAccessibilityValue({ now: 6 });
  });

  test("stops when the user leaves", async () => {
    const { audioPlayer } = await openRecording();
    await pressButton("Play recording");

    await pressButton("Back");

    expect(audioPlayer.output.fileUri).toBeNull();
  });

  test("shares the audio under a dated name", async () => {
    const { files } = await openRecording();

    await pressButton("Share recording");

    expect(files.sharedFiles).toEqual([
      { mimeType: "audio/wav", uri: expect.stringMatching(/Call-[\d-]+\.wav$/) },
    ]);
  });

  test("offers no transcript of a recording whose file is missing", async () => {
    const phone = await renderApp({ user: true });
    const recording = await act(() => recordCall(phone));
    phone.audioFiles.bytesByUri.clear();

    await phone.navigateTo("Recording", { recordingId: recording.id });

    expect(await screen.findByText("The audio is missing")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Get transcript" })).toBeNull();
  });

  test("deletes the recording after a confirmation", async () => {
    const { audioFiles } = await openRecording();

    await pressButton("Delete recording");
    await pressButton("Delete");

    expect(await screen.findByText("Recording deleted")).toBeVisible();
    expect(audioFiles.bytesByUri.size).toBe(0);
  });
});

describe("the transcript", () => {
  test("asks a guest to sign in", async () => {
    await openRecording({ user: false });

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
  });

  test("says so when the server makes none", async () => {
    await openRecording({ transcription: { isAvailable: false } });

    expect(await screen.findByText("Transcripts are unavailable")).toBeVisible();
  });

  test("can be retried after it failed", async () => {
    const { server } = await openTranscript({ transcription: { status: "failed" } });
    await waitSeconds(120);
    server.status = "done";

    await pressButton("Try again");
    await waitSeconds(5);

    expect(await screen.findByText("Thursday suits me.")).toBeVisible();
  });

  test("can be cancelled while the server works on it", async () => {
    await openTranscript({ transcription: { status: "queued" } });

    await pressButton("Cancel transcript");

    expect(await screen.findByRole("button", { name: "Get transcript" })).toBeVisible();
  });

  test("takes the player's space while the keyboard is open", async () => {
    await openTranscript();

    act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: {} }));
    const playButton = screen.queryByRole("button", { name: "Play recording" });
    act(() => DeviceEventEmitter.emit("keyboardDidHide", {}));

    expect(playButton).toBeNull();
  });

  test("highlights every match", async () => {
    await openTranscript();

    await searchTranscript("thursday");

    expect(screen.getAllByTestId("search-match")).toHaveLength(2);
  });

  test("steps to the next match", async () => {
    await openTranscript();
    await searchTranscript("thursday");

    await pressButton("Next match");

    expect(screen.getByRole("button", { selected: true, name: /See you on Thursday/ })).toBeVisible();
  });

  test("plays from a tapped bubble", async () => {
    const { audioPlayer } = await openTranscript();

    await pressButton(/See you on Thursday/);

    expect(audioPlayer.output).toMatchObject({ isPlaying: true, positionSec: 2 });
  });

  test("says that the speakers of a mono recording could not be separated", async () => {
    await openTranscript({ transcription: { segments: [{ speaker: null, startMs: 0, text: "Hello" }] } });

    expect(await screen.findByText(/speakers couldn’t be separated/)).toBeVisible();
  });
});
