import { defineConfig } from "vitest/config";

const sharedOptions = {
  globalSetup: "./tests/support/global-setup.ts",
  testTimeout: 60_000,
  hookTimeout: 120_000,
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
