import assert from "node:assert/strict";
import { statSync } from "node:fs";

import { exportPhoneBundles } from "./export-bundles";

for (const { platform, bundlePath, sourcePaths } of exportPhoneBundles()) {
  assert(
    sourcePaths.includes("/app/roots/main-root.tsx"),
    `The ${platform} source map must list paths from the repository's root`,
  );
  const forbiddenPaths = sourcePaths.filter((sourcePath) => /^\/(dev|server|tests)\//.test(sourcePath));
  assert.deepEqual(forbiddenPaths, [], `The ${platform} bundle must hold no file of dev/, server/ or tests/`);

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sourcePaths.length} modules, ${sizeMb} MB, no development file`);
}
