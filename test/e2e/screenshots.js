import { createEmptyDataset, createExtremeDataset, createFullDataset } from './scenes/datasets.js';
import { SCREEN_SCENES } from './scenes/screens.js';
import {
  ALL_SCENES,
  scaleText,
  VIEWPORTS,
  visitScenes,
  waitForContent,
} from './scenes/visitScenes.js';
import { test } from './support/fixtures.js';

// Writes screenshots/<state>/<size>/<scene>.png. SCENES is a pattern that selects scenes by name.

const SCENE_PATTERN = new RegExp(process.env.SCENES ?? '');
// Lets images decode and lists lay themselves out again after a resize.
const PAINT_DELAY_MS = 300;

const mockApi = (handleRoute) => (page) => page.route('**/api/**', handleRoute);

async function disconnectNetwork(page) {
  await waitForContent(page);
  await page.context().setOffline(true);
}

async function enlargeText(page) {
  await waitForContent(page);
  await page.waitForTimeout(PAINT_DELAY_MS);
  await scaleText(page, 1.3);
}

const DEMO_STATES = {
  full: { scenes: ALL_SCENES },
  extreme: { scenes: ALL_SCENES, createDataset: createExtremeDataset },
  'large-text': { scenes: ALL_SCENES, enterState: enlargeText },
  offline: { scenes: ALL_SCENES, enterState: disconnectNetwork },
  loading: {
    preparePage: mockApi(() => {}),
    enterState: (page) => page.getByRole('heading').first().waitFor(),
  },
  failed: { preparePage: mockApi((route) => route.fulfill({ status: 500, json: {} })) },
};

function captureScenes(state, { scenes = SCREEN_SCENES, enterState = waitForContent, ...options }) {
  return visitScenes(
    { ...options, scenes: scenes.filter(({ name }) => SCENE_PATTERN.test(name)) },
    async (page, scene) => {
      await enterState(page);
      for (const viewport of Object.values(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(PAINT_DELAY_MS);
        await page.screenshot({
          path: `screenshots/${state}/${viewport.width}x${viewport.height}/${scene.name}.png`,
        });
      }
      await page.context().setOffline(false);
    },
  );
}

for (const [state, { createDataset = createFullDataset, ...options }] of Object.entries(
  DEMO_STATES,
)) {
  test(`captures the ${state} state`, async ({ server, demo, openApp }) => {
    await captureScenes(state, { ...options, openApp, dataset: await createDataset(server, demo) });
  });
}

test('captures the empty state', async ({ server, openApp }) => {
  await captureScenes('empty', { openApp, dataset: await createEmptyDataset(server) });
});
