import fc from "fast-check";
import sharp from "sharp";

import { BUILT_IN_THEMES } from "@/lib/themes/built-in-themes.generated";
import { MEASUREMENT_SIZE } from "@/lib/themes/image-size";
import { calculateScrimOpacities, getScrimColor, listPixels, parseHexColor } from "@/lib/themes/scrim";
import { TEXT_COLORS } from "@/lib/themes/theme-form";

/** Written from WCAG 2.2, apart from the code under test. */
function calculateContrast(...colors) {
  const [darker, lighter] = colors
    .map((color) =>
      color.map((channel) => (channel <= 10 ? channel / 3294.6 : ((channel + 14.025) / 269.025) ** 2.4)),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

function findLowestContrast(pixels, textColor, opacity) {
  const [scrimChannel] = parseHexColor(getScrimColor(textColor));
  const coveredPixels = pixels.map((pixel) =>
    pixel.map((channel) => channel * (1 - opacity) + scrimChannel * opacity),
  );
  return Math.min(...coveredPixels.map((pixel) => calculateContrast(pixel, parseHexColor(textColor))));
}

test.each(TEXT_COLORS)("$name text reaches 4.5:1 on any photo", ({ value }) => {
  const channel = fc.integer({ min: 0, max: 255 });

  fc.assert(
    fc.property(fc.array(fc.tuple(channel, channel, channel), { minLength: 1 }), (pixels) => {
      const { scrimOpacity } = calculateScrimOpacities(pixels, value);

      expect(findLowestContrast(pixels, value, scrimOpacity)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test("a photo that is dark enough gets no scrim", () => {
  expect(calculateScrimOpacities([[20, 30, 60]], "#FFFFFF").scrimOpacity).toBe(0);
});

test("a bright spot in the middle dims a call only once it is answered", () => {
  const rows = Array.from({ length: 64 }, (_, row) => (row === 38 ? [255, 255, 255] : [0, 0, 0]));

  expect(calculateScrimOpacities(rows, "#FFFFFF")).toEqual({ ringingScrimOpacity: 0, scrimOpacity: 0.58 });
});

test.each(BUILT_IN_THEMES)(
  "the text of $name reaches 4.5:1 everywhere",
  async ({ id, textColor, scrimOpacity }) => {
    const bytes = await sharp(`assets/themes/${id}.webp`)
      .resize(MEASUREMENT_SIZE)
      .ensureAlpha()
      .raw()
      .toBuffer();

    expect(findLowestContrast(listPixels(bytes), textColor, scrimOpacity)).toBeGreaterThanOrEqual(4.5);
  },
);

test("there are at least 36 built-in themes", () => {
  expect(new Set(BUILT_IN_THEMES.map(({ id }) => id)).size).toBeGreaterThanOrEqual(36);
});
