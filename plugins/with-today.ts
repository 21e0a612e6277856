import type { ConfigPlugin } from "expo/config-plugins";

export const withToday: ConfigPlugin = (config) => config;
