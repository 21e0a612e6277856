import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from "expo-audio";

import type { AudioPlayer, AudioPlayerStatus } from "@/lib/services/audio-player";

const STATUS_INTERVAL_MS = 200;

function getPlayerState(status: AudioStatus): AudioPlayerStatus["state"] {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  return status.playing ? "playing" : "paused";
}

export function createPhoneAudioPlayer(): AudioPlayer {
  let usesEarpiece = false;

  function applyAudioMode(): Promise<void> {
    return setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
      shouldRouteThroughEarpiece: usesEarpiece,
      // iOS offers the earpiece only to a session that may record.
      allowsRecording: usesEarpiece,
    });
  }

  return {
    async loadAudio(fileUri, onStatus) {
      await applyAudioMode();
      // On iOS, a pause would otherwise deactivate the audio session, and with it the audio of a call.
      const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
      const player = createAudioPlayer({ uri: fileUri }, options);
      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.isBuffering && !status.error) return;
        onStatus({ state: getPlayerState(status), positionSec: status.currentTime });
      });
      return {
        play: () => player.play(),
        pause: () => player.pause(),
        seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
        setSpeed: (speed) => player.setPlaybackRate(speed, "high"),
        release() {
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
    setEarpieceOutput(isEarpieceSelected) {
      usesEarpiece = isEarpieceSelected;
      return applyAudioMode();
    },
  };
}
