import { defineConfig } from "vitest/config";

const sharedOptions = {
  globalSetup: "./tests/support/global-setup.ts",
  testTimeout: 60_000,
  hookTimeout: 120_000,
  execArgv: ["--expose-gc"],
  expect: { poll: { timeout: 30_000 } },
  // On Node 20, the S3 client warns that its later versions will need Node 22.
  env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: "true" },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: "unit",
          include: ["tests/**/*.test.ts"],
          exclude: ["tests/integration"],
        },
      },
      { test: { ...sharedOptions, name: "integration", include: ["tests/integration/**/*.test.ts"] } },
    ],
  },
});
