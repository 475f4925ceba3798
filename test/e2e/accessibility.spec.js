import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { createExtremeDataset, createFullDataset } from './scenes/datasets.js';
import { INTERACTION_SCENES } from './scenes/interactions.js';
import { SCREEN_SCENES } from './scenes/screens.js';
import { scaleText, VIEWPORTS, visitScenes, waitForContent } from './scenes/visitScenes.js';
import { test } from './support/fixtures.js';

const CONTROLS =
  'button, a, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=link], [role=slider]';
// Allows for subpixel rounding of a 44-point target.
const MIN_TARGET_PIXELS = 43.5;

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

const listSmallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimum) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimum)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_PIXELS,
    );

// Filter chips scroll sideways, so they may extend past the screen.
const listOffscreenTexts = (page) =>
  page
    .locator('[dir=auto]:not([role=radiogroup] *)')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
        .map((text) => text.textContent),
    );

test.describe.configure({ timeout: 900_000 });

for (const [groupName, scenes] of Object.entries({
  screens: SCREEN_SCENES,
  'sheets and steps': INTERACTION_SCENES,
})) {
  test(`all ${groupName} pass axe and have 44-point targets`, async ({ server, demo, openApp }) => {
    const dataset = await createFullDataset(server, demo);

    await visitScenes({ openApp, dataset, scenes }, async (page, { name }) => {
      await waitForContent(page);
      expect
        .soft([...(await listSeriousFindings(page)), ...(await listSmallTargets(page))], name)
        .toEqual([]);
    });
  });
}

test('long values in large text stay on a small screen', async ({ server, demo, openApp }) => {
  const dataset = await createExtremeDataset(server, demo);

  await visitScenes({ openApp, dataset, scenes: SCREEN_SCENES }, async (page, { name }) => {
    await page.setViewportSize(VIEWPORTS.small);
    await waitForContent(page);
    await scaleText(page, 1.3);
    await expect.poll(() => listOffscreenTexts(page), name).toEqual([]);
  });
});
