import type { ConfigPlugin } from "expo/config-plugins";

export const withSystem: ConfigPlugin = (config) => config;
