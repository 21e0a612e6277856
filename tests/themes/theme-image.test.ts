import { createFakeThemeFiles } from "@/dev/fakes/today/theme-files";
import { renderThemeImage } from "@/lib/themes/theme-image";

function createServices(bytesAtFullQuality) {
  return {
    imageEditor: {
      renderJpeg: async (_uri, { quality }) => ({
        bytes: new Uint8Array(Math.round(bytesAtFullQuality * quality)),
      }),
    },
    themeFiles: createFakeThemeFiles(),
  };
}

test.each([
  { bytesAtFullQuality: 1_000_000, expected: 880_000 },
  { bytesAtFullQuality: 3_000_000, expected: 1_500_000 },
])(
  "uses the best quality that fits 2 MB, from $bytesAtFullQuality bytes",
  async ({ bytesAtFullQuality, expected }) => {
    const { bytes } = await renderThemeImage(createServices(bytesAtFullQuality), "photo", undefined);

    expect(bytes.length).toBe(expected);
  },
);

test("rejects an image that fits at no quality", async () => {
  await expect(renderThemeImage(createServices(9_000_000), "photo", undefined)).rejects.toThrow(/exceeds/);
});
