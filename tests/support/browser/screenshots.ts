import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ["dark", "light"];
const LAYOUT_DELAY_MS = 250;
const ACCESSIBILITY_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
];

async function listAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page }).withRules(ACCESSIBILITY_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(-160)}`));
}

/**
 * Saves `screenshots/NAME.SCHEME.WIDTH.png` in both schemes and at both widths, and fails the test on an
 * unlabelled control or low contrast. It leaves the page light and 390 wide.
 */
export async function captureScreen({ page }, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    // Chromium drops the colour scheme's change event if a render that the resize caused reads the new value first.
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
      if (viewport.width === 390)
        expect.soft(await listAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
