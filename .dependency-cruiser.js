function forbidImport(name, from, to, exceptTo) {
  return { name, severity: "error", from: { path: from }, to: { path: to, pathNot: exceptTo } };
}

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: "no-cycles",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    { name: "no-unresolved", severity: "error", from: {}, to: { couldNotResolve: true } },
    forbidImport("constants-are-leaves", "^constants/", "^(app|components|hooks|lib)/"),
    forbidImport("lib-has-no-ui", "^(lib|adapters)/", "^(app|components|hooks)/"),
    forbidImport("shared-ui-has-no-screens", "^(components|hooks)/", "^app/"),
    forbidImport(
      "adapters-only-in-entries",
      "^(app|components|hooks|lib|constants)/",
      "^(adapters|modules)/",
    ),
    forbidImport(
      "no-dev-in-product",
      "^(index\\.ts|app/|components/|hooks/|lib/|adapters/|constants/|server/src/)",
      "^(server/)?dev/",
    ),
    forbidImport(
      "no-server-in-app",
      "^(index\\.ts|app/|components/|hooks/|lib/|adapters/|constants/)",
      "^server/",
    ),
    forbidImport("only-the-score-in-dev", "^dev/", "^server/", "^server/src/reputation/score\\.ts$"),
    forbidImport("no-app-in-server", "^server/", "^(app|components|hooks|lib|adapters|constants|dev)/"),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "(^|/)(\\.cache|\\.expo|dev/public)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
    },
  },
};
