const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@exodus/bytes",
  "@shopify/flash-list",
  "jose",
  "nativewind",
  "p-limit",
  "quick-lru",
  "react-error-boundary",
  "standard-navigation",
  "yocto-queue",
];

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["<rootDir>/tests"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 120_000,
  // React Native keeps its last immediate's handle. Passing a fake one to Node's clearImmediate hangs a later test.
  fakeTimers: { doNotFake: ["setImmediate", "clearImmediate"] },
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/jest-setup.ts"],
};
