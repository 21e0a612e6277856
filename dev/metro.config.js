const config = require("../scripts/create-metro-config")(__dirname);

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
