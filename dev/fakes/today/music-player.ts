import type { MusicPlayer, PlaybackStatus } from "@/lib/services/music-player";

export function createFakeMusicPlayer() {
  let current: { url: string; status: PlaybackStatus; onStatus(status: PlaybackStatus): void } | null = null;

  /** Reports a change as the system would, for example from the lock screen or at a track's end. */
  function simulateStatus(changes: Partial<PlaybackStatus>): void {
    if (!current) return;
    current.status = { ...current.status, ...changes };
    current.onStatus(current.status);
  }

  const player: MusicPlayer = {
    startPlayback({ url, durationSec }, onStatus) {
      current = {
        url,
        onStatus,
        status: { state: "playing", positionSec: 0, durationSec: durationSec ?? 0 },
      };
      onStatus(current.status);
      return {
        play: () => simulateStatus({ state: "playing" }),
        pause: () => simulateStatus({ state: "paused" }),
        seekTo: async (positionSec) => simulateStatus({ positionSec }),
        release: () => void (current = null),
      };
    },
  };

  return {
    ...player,
    simulateStatus,
    getPlayingUrl: () => (current?.status.state === "playing" ? current.url : null),
  };
}
