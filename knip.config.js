/** @type {import("knip").KnipConfig} */
module.exports = {
  ignore: ["lib/api/schema.generated.ts"],
  ignoreExportsUsedInFile: { interface: true, type: true },
  // System programs that .ci/run installs.
  ignoreBinaries: ["kotlinc", "ktlint", "turnserver", "kamailio", "weed"],
  workspaces: {
    ".": {
      entry: [
        "benchmarks/*.{ts,tsx,js}",
        "benchmarks/screens/*.ts",
        "benchmarks/support/{*.js,*-page.ts,*-process.ts}",
        "scripts/*.ts",
        "tests/**/*.spec.ts",
      ],
      // Gradle and Metro read the face model from this package by path.
      ignoreDependencies: ["@mediapipe/face_detection"],
    },
    // Expo loads these itself when it bundles for a browser.
    dev: {
      entry: ["*.config.js"],
      ignoreDependencies: ["@expo/metro-runtime", "react-dom", "react-native-web"],
    },
    server: {
      entry: [
        "benchmarks/*.benchmark.ts",
        "src/*/tables.ts",
        "tests/support/complaint-server.ts",
        "benchmarks/support/baseline-server.ts",
        "dev/today/generate-media.ts",
      ],
    },
  },
};
