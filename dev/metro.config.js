const path = require("node:path");

const { publishFaceModel } = require("./stand-ins/video/publish-face-model");

const config = require("../scripts/create-metro-config")(__dirname);

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

publishFaceModel(path.join(__dirname, "public"));

module.exports = config;
