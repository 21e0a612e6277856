const path = require("node:path");

const { FIXED_COLORS, FONT_SIZES, PALETTES } = require("./constants/tokens.ts");

function createVariables(palette) {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));
}

const schemeColors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["app", "components", "dev/simulator", "dev/stand-ins"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: {
        ...schemeColors,
        ...FIXED_COLORS,
        // Tailwind's base styles colour placeholders with gray-400.
        gray: { 400: schemeColors.muted },
      },
      fontSize: FONT_SIZES,
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": createVariables(PALETTES.dark) },
      }),
  ],
};
