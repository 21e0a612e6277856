import { execFileSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync("sh", [
      "-c",
      "command -v chromium || command -v chromium-browser || command -v google-chrome",
    ])
      .toString()
      .trim()
  );
}

export default defineConfig({
  globalSetup: "./tests/support/browser/global-setup.ts",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        "--autoplay-policy=no-user-gesture-required",
        "--allow-loopback-in-peer-connection",
        "--disable-features=WebRtcHideLocalIpsWithMdns",
        "--enable-unsafe-swiftshader",
      ],
    },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "integration", testDir: "tests/integration" },
    { name: "screenshots", testDir: "tests/screenshots", fullyParallel: true },
    { name: "benchmarks", testDir: "benchmarks", testMatch: "*.browser.ts", workers: 1 },
  ],
});
