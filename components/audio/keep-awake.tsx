import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while mounted, because expo-audio pauses playback and recording when the screen locks. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
