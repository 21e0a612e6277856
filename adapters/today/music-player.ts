import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";

import { runInBackground } from "@/lib/runtime/background";
import type { MusicPlayer, PlaybackStatus } from "@/lib/services/music-player";

function getPlaybackState(status: AudioStatus): PlaybackStatus["state"] {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (status.playing) return "playing";
  return status.isBuffering || !status.isLoaded ? "loading" : "paused";
}

/** The mode is shared with recordings and voice messages, which change it. Lock screen controls need "doNotMix". */
function applyAudioMode(): void {
  runInBackground(
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
      shouldRouteThroughEarpiece: false,
      allowsRecording: false,
    }),
  );
}

export const musicPlayer: MusicPlayer = {
  startPlayback({ url, title, source, imageUrl }, onStatus) {
    applyAudioMode();
    // On iOS, a pause would otherwise deactivate the audio session, and with it the audio of a call.
    const player = createAudioPlayer({ uri: url }, { keepAudioSessionActive: true });
    const subscription = player.addListener("playbackStatusUpdate", (status) =>
      onStatus({
        state: getPlaybackState(status),
        positionSec: status.currentTime,
        durationSec: status.duration || 0,
      }),
    );
    player.setActiveForLockScreen(true, { title, artist: source, artworkUrl: imageUrl ?? undefined });
    player.play();

    return {
      play() {
        applyAudioMode();
        player.play();
      },
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec),
      release() {
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
