const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "dev/public",
    "**/.cache",
    "**/.expo",
    "android",
    "ios",
    "lib/database/migrations",
    "**/*.generated.ts",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      // The compiler and dependency-cruiser check imports, much faster than these rules do.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/named": "off",
      "import/default": "off",
    },
  },
  {
    files: ["{adapters,app,components,hooks,lib}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "zod",
          message:
            "Import zod/v3. Metro would bundle all of zod 4's locales, and load it before a call rings.",
        },
        {
          name: "date-fns",
          message: "Import one function, such as date-fns/format. Metro would bundle all of them.",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  // These rules describe how Metro inlines variables, which does not apply outside the app.
  {
    files: ["server/**", "tests/**", "scripts/**", "benchmarks/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
]);
