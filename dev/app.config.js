const { version } = require("../package.json");

/** The dev entry only bundles JavaScript. A phone dev build takes its native project from the parent's configuration. */
module.exports = {
  name: "Ringwell",
  slug: "ringwell",
  version,
  scheme: "ringwell",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  extra: { apiPort: process.env.PORT ?? 3000 },
  web: { favicon: "../assets/icons/splash.png" },
};
