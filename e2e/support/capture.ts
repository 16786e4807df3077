import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/devServer';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  textScale?: number;
}

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const LIGHT: Variant = { name: 'light', colorScheme: 'light', viewport: STANDARD_VIEWPORT };
const DARK: Variant = { name: 'dark', colorScheme: 'dark', viewport: STANDARD_VIEWPORT };
const SMALL: Variant = {
  ...LIGHT,
  name: 'small',
  viewport: { width: 360, height: 640 },
  textScale: 1.3,
};
const LARGE: Variant = { ...LIGHT, name: 'large', viewport: { width: 430, height: 932 } };
const VARIANTS = [LIGHT, DARK, SMALL, ...(process.env.SCREENSHOT_SIZES === 'all' ? [LARGE] : [])];

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These concern a web page's keyboard scrolling and title, which a phone screen does not have.
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'document-title'];
const TRANSITION_DURATION_MS = 300;

/** Scales text as the system text size does, leaving icon fonts alone. Runs in the page. */
function scaleText(scale: number): void {
  const rules = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .filter((element) => !/ionicons|material/i.test(getComputedStyle(element).fontFamily))
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute('data-scaled-text', String(index));
      return `[data-scaled-text="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
  const style = document.createElement('style');
  style.id = 'scaled-text';
  style.textContent = rules.join('\n');
  document.head.append(style);
}

function resetTextScale(): void {
  document.getElementById('scaled-text')?.remove();
  for (const element of document.querySelectorAll('[data-scaled-text]')) {
    element.removeAttribute('data-scaled-text');
  }
}

/**
 * A click during a sheet's entry makes Playwright scroll the sheet's clipping container, which no
 * finger can do. Runs in the page.
 */
function resetClippedScroll(): void {
  for (const element of document.querySelectorAll('*')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
      element.scrollTop = 0;
    }
  }
}

async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  // A map redraws its tiles and pins after a change of color scheme or size.
  await expect(page.locator('[data-idle=false]').filter({ visible: true })).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
  });
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.evaluate(resetTextScale);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await waitForLayout(page);
  if (variant.textScale) {
    await page.evaluate(scaleText, variant.textScale);
    await waitForLayout(page);
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, to merge results from frames that the app lacks.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html.slice(0, 300)}`),
  );
}

/** Writes screenshots/<name>-<variant>.png. An accessibility violation fails the test at its end. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(resetClippedScroll);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const fileName = `${name}-${variant.name}.png`;
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', fileName),
      animations: 'disabled',
    });
    if (variant.viewport === STANDARD_VIEWPORT) {
      expect.soft(await findAccessibilityViolations(page), `Violations in ${fileName}`).toEqual([]);
    }
  }
  await applyVariant(page, LIGHT);
}
