import type { ConfigPlugin } from "expo/config-plugins";

export const withVideo: ConfigPlugin = (config) => config;
