import type { ConfigPlugin } from "expo/config-plugins";

export const withOperator: ConfigPlugin = (config) => config;
