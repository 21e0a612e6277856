import { readdirSync, readFileSync } from "node:fs";

import { AR_ITEMS } from "@/lib/video/effects/ar-items";
import { AR_ITEM_BOUNDS } from "@/lib/video/effects/item-geometry";

const SOURCES_DIRECTORY = "assets/ar-items/sources";

test("the picker offers every drawing", () => {
  expect(AR_ITEMS.map(({ id }) => `${id}.svg`).sort()).toEqual(readdirSync(SOURCES_DIRECTORY).sort());
});

test.each(AR_ITEMS)("$id is drawn in the area that the frame processors map to the face", ({ id }) => {
  const viewBox = AR_ITEM_BOUNDS.map((value) => Math.round(100 * value)).join(" ");

  expect(readFileSync(`${SOURCES_DIRECTORY}/${id}.svg`, "utf8")).toContain(`viewBox="${viewBox}"`);
});
