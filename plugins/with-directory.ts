import type { ConfigPlugin } from "expo/config-plugins";

export const withDirectory: ConfigPlugin = (config) => config;
