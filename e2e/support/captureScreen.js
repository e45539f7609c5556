import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getText } from './actions.js';
import { OUTPUT_DIRECTORY } from './environment.js';

const NARROW_VIEWPORT = { width: 320, height: 640 };
// Covers image fades, sheet entry and list measurement, which signal no completion.
const SETTLE_DELAY_MS = 400;
// The rules that also hold for native views. The rest concern web pages.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';

async function saveScreenshot(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', `${name}.png`) });
}

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/**
 * Waits for `readyText` (`Loading` for a skeleton), saves `output/screenshots/<name>.png` and checks accessibility.
 * `includeNarrow` also saves the screen at 320 points wide.
 */
export async function captureScreen(page, name, { readyText, includeNarrow = false }) {
  await getText(page, readyText)
    .or(page.getByRole('progressbar', { name: readyText }))
    .first()
    .waitFor();
  await saveScreenshot(page, name);
  expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);

  if (includeNarrow) {
    const viewport = page.viewportSize();
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, `${name}-320`);
    await page.setViewportSize(viewport);
  }
}
