import { withPlugins, type ConfigPlugin } from "expo/config-plugins";

const MICROPHONE_PERMISSION =
  "Ringwell uses the microphone for calls, call recordings, voice messages and voice commands.";

export const withRecordings: ConfigPlugin = (config) =>
  withPlugins(config, [["expo-audio", { microphonePermission: MICROPHONE_PERMISSION }]]);
