// Lists the licence of each direct dependency, and of each package whose code is in a phone bundle.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { exportPhoneBundles } from "./export-bundles";

const OUTPUT_PATH = "lib/account/licenses.generated.json";

function readJson(path: string) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function listBundledPackageDirectories(): string[] {
  return exportPhoneBundles()
    .flatMap((bundle) => bundle.sourcePaths)
    .flatMap((source) => source.match(/(node_modules\/(@[^/]+\/)?[^/.][^/]*\/)+/)?.[0] ?? []);
}

function describePackage(directory: string) {
  const { name, license = "Custom license" } = readJson(join(directory, "package.json"));
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|copying|notice)/i.test(fileName))
    .map((fileName) => readFileSync(join(directory, fileName), "utf8").trim());
  // The files are wrapped for a terminal, which reads badly on a phone.
  const text = texts
    .join("\n\n")
    .replaceAll("\r", "")
    .replaceAll(/(?<=\S) *\n *(?=\S)/g, " ");
  return {
    name: String(name),
    license,
    // Hermes stores equal strings once, and most paragraphs are the same in many packages.
    paragraphs: (text || `${name} is distributed under the ${license} license.`).split("\n\n"),
  };
}

const directDirectories = Object.keys(readJson("package.json").dependencies).map(
  (name) => `node_modules/${name}/`,
);
const packages = [...new Set([...listBundledPackageDirectories(), ...directDirectories])].map(
  describePackage,
);
const uniquePackages = [...new Map(packages.map((entry) => [entry.name, entry])).values()];
uniquePackages.sort((first, second) => first.name.localeCompare(second.name, "en"));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(uniquePackages, null, 2)}\n`);
