import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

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
 * Saves `screenshots/NAME.VARIANT.WIDTH.png`: light and dark at 320 and 390 wide, light at 430, and 200% text
 * at 390. It fails the test on an unlabelled control or low contrast, and leaves the page light and 390 wide.
 */
export async function captureScreen({ page, evaluateOnPhone }, name) {
  async function saveVariant(variant) {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${variant}.${page.viewportSize().width}.png` });
  }

  async function saveColorSchemes({ checksAccessibility }) {
    // Chromium drops the colour scheme's change event if a render that the resize caused reads the new value first.
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await saveVariant(colorScheme);
      if (checksAccessibility)
        expect.soft(await listAccessibilityFaults(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }

  await page.setViewportSize({ width: 320, height: 568 });
  await saveColorSchemes({ checksAccessibility: false });
  await page.setViewportSize({ width: 430, height: 932 });
  await saveVariant("light");
  await page.setViewportSize({ width: 390, height: 844 });
  await saveColorSchemes({ checksAccessibility: true });

  await evaluateOnPhone(({ setFontScale }) => setFontScale(2));
  await saveVariant("large-text");
  await evaluateOnPhone(({ setFontScale }) => setFontScale(1));
}

/** Captures the screen once it shows `text`. */
export async function captureWithText(phone, text, name) {
  await expect(phone.getByText(text).first()).toBeVisible();
  await captureScreen(phone, name);
}
