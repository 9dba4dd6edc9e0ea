import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { expect, test } from "@/e2e/support/test";
import { i18n } from "@/src/lib/i18n/i18n";

const VARIANTS = [
  { name: "dark", colorScheme: "dark", width: 390, height: 844 },
  { name: "narrow", colorScheme: "light", width: 320, height: 640 },
  { name: "light", colorScheme: "light", width: 390, height: 844 },
] as const;
const ANIMATION_DURATION_MS = 400;

interface SceneFixtures {
  language: string;
  /** Translates into the language of the running project. */
  t: TFunction;
  /** Saves the screen as screenshots/<language>/<name>.<variant>.png and checks it with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const scene = test.extend<SceneFixtures>({
  language: ({ locale }, provide) => provide(locale.slice(0, 2)),
  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
  captureScreen: ({ page, language }, provide) =>
    provide(async (name) => {
      const pathPrefix = `screenshots/${language}/${name}`;
      for (const { name: variant, colorScheme, width, height } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        await saveScreenshot(page, `${pathPrefix}.${variant}.png`);
      }
      expect.soft(await listSeriousViolations(page), `axe findings on ${name}`).toEqual([]);

      const restoreTextSize = await page.evaluateHandle(doubleTextSize);
      await saveScreenshot(page, `${pathPrefix}.large-text.png`);
      await restoreTextSize.evaluate((restore) => restore());
    }),
});

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // This rule concerns scrolling with a keyboard, which a phone's scroll views provide natively.
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Imitates a 200% system font scale, which browsers lack, up to the Text component's limit of 48.
 * Icons and tab labels do not scale on a phone either. Returns a function that undoes it.
 */
function doubleTextSize(): () => void {
  const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], span, input, textarea")]
    .filter((element) => !element.closest("[role=tablist]"))
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight, cssText: element.style.cssText };
    })
    .filter(({ fontFamily }) => !fontFamily.includes("MaterialDesignIcons"));

  for (const { element, fontSize, lineHeight } of elements) {
    const scale = Math.min(2, 48 / parseFloat(fontSize));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => elements.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}
