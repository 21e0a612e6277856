import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";
import { serveToday } from "./sample-today";

async function playFirstTrack() {
  const phone = await renderApp({ tab: "Today", prepare: serveToday });
  fireEvent.press(await screen.findByRole("button", { name: "Play First" }));
  return phone;
}

test("shows the playing track in the mini player on other tabs", async () => {
  const { navigateTo } = await playFirstTrack();

  await navigateTo("Tabs", { screen: "Keypad" });

  expect(screen.getByRole("button", { name: "Open player: First" })).toBeVisible();
});

test("continues with the next audio track, past a video", async () => {
  const { musicPlayer } = await playFirstTrack();

  act(() => musicPlayer.simulateStatus({ state: "finished" }));

  expect(musicPlayer.getPlayingUrl()).toBe("https://music.test/Second");
});

test("pauses when a call rings", async () => {
  const { musicPlayer, ringFrom } = await playFirstTrack();

  await ringFrom("+14155550142");

  expect(musicPlayer.getPlayingUrl()).toBeNull();
});

test("cannot be resumed from the lock screen during a call", async () => {
  const { musicPlayer, ringFrom } = await playFirstTrack();
  await ringFrom("+14155550142");

  act(() => musicPlayer.simulateStatus({ state: "playing" }));

  expect(musicPlayer.getPlayingUrl()).toBeNull();
});

test("offers to try a failed track again", async () => {
  const { musicPlayer } = await playFirstTrack();
  act(() => musicPlayer.simulateStatus({ state: "failed" }));

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(musicPlayer.getPlayingUrl()).toBe("https://music.test/First");
});

test("gives way to a video", async () => {
  const { musicPlayer } = await playFirstTrack();

  fireEvent.press(screen.getByRole("button", { name: "Watch Clip" }));

  expect(await screen.findByLabelText("Playing https://music.test/Clip")).toBeVisible();
  expect(musicPlayer.getPlayingUrl()).toBeNull();
});
