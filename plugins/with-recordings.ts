import type { ConfigPlugin } from "expo/config-plugins";

export const withRecordings: ConfigPlugin = (config) => config;
