import type { AudioPlayer, AudioPlayerStatus } from "@/lib/services/audio-player";

/** `output` is what the user would hear. */
export function createFakeAudioPlayer() {
  const output = {
    fileUri: null as string | null,
    isPlaying: false,
    positionSec: 0,
    speed: 1,
    usesEarpiece: false,
  };
  let reportStatus: (status: AudioPlayerStatus) => void = () => {};

  function updateOutput(changes: Partial<typeof output>): void {
    Object.assign(output, changes);
    reportStatus({ state: output.isPlaying ? "playing" : "paused", positionSec: output.positionSec });
  }

  const player: AudioPlayer = {
    async loadAudio(fileUri, onStatus) {
      reportStatus = onStatus;
      Object.assign(output, { fileUri, positionSec: 0, speed: 1 });
      return {
        play: () => updateOutput({ isPlaying: true }),
        pause: () => updateOutput({ isPlaying: false }),
        seekTo: async (positionSec) => updateOutput({ positionSec }),
        setSpeed: (speed) => updateOutput({ speed }),
        release: () => void Object.assign(output, { fileUri: null, isPlaying: false }),
      };
    },
    setEarpieceOutput: async (usesEarpiece) => void Object.assign(output, { usesEarpiece }),
  };
  return { ...player, output, simulateStatus: (status: AudioPlayerStatus) => reportStatus(status) };
}
