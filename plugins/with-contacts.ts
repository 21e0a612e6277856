import type { ConfigPlugin } from "expo/config-plugins";

export const withContacts: ConfigPlugin = (config) => config;
