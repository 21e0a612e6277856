const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");

/** The Metro configuration of the phone entry and of the dev entry, which has its own `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.sourceExts.push("sql");
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    configPath: path.join(REPOSITORY_ROOT, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
