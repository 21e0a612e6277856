import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = ".cache/phone-bundles";
const PLATFORMS = ["android", "ios"];

export interface PhoneBundle {
  platform: string;
  bundlePath: string;
  /** The modules in the bundle, from its source map. Each path starts at the repository's root with a slash. */
  sourcePaths: string[];
}

/** Exports the phone entry for both platforms, as a release build does. */
export function exportPhoneBundles(): PhoneBundle[] {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync(
    "npx",
    ["expo", "export", ...platformArgs, ...bytecodeArgs, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
    {
      env: { EXPO_PUBLIC_API_URL: "https://api.example.com", ...process.env },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );

  return PLATFORMS.map((platform) => {
    const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
    const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
    if (!mapName) throw new Error(`${directory} has no source map`);
    const mapPath = path.join(directory, mapName);
    return {
      platform,
      bundlePath: mapPath.replace(/\.map$/, ""),
      sourcePaths: JSON.parse(readFileSync(mapPath, "utf8")).sources,
    };
  });
}
