import { setAudioModeAsync } from "expo-audio";

import { musicPlayer } from "@/adapters/today/music-player";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: () => ({ addListener() {}, setActiveForLockScreen() {}, play() {} }),
}));

test("restores background playback when music resumes after another player changed the audio mode", async () => {
  const playback = musicPlayer.startPlayback({ url: "https://music.test/First" }, () => {});
  await setAudioModeAsync({ shouldRouteThroughEarpiece: true });

  playback.play();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, shouldRouteThroughEarpiece: false }),
  );
});
