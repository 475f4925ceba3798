import { expect, test } from '@playwright/test';
import { INTERACTION_SCENES, performStep } from './interactions.js';
import { SCREEN_SCENES } from './screens.js';

const PLACEHOLDER = /:(\w+)/g;
const HIDE_DEV_PANEL = ':root { --strip-height: 0px } #panel { display: none }';

export const ALL_SCENES = [...SCREEN_SCENES, ...INTERACTION_SCENES];

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
};

export async function waitForContent(page) {
  await page.getByRole('heading').or(page.getByRole('log')).first().waitFor();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }).or(page.locator('[aria-busy=true]')),
  ).toHaveCount(0);
}

/** Imitates the phone's text size setting, which a browser doesn't have. */
export const scaleText = (page, factor) =>
  page.evaluate((scale) => {
    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
    const sizes = elements.map((element) => ({ ...getComputedStyle(element) }));
    elements.forEach((element, index) => {
      const { fontFamily, fontSize, lineHeight } = sizes[index];
      if (!fontFamily.startsWith('Figtree') || element.closest('[role=tab], [role=img]')) return;
      Object.assign(element.style, {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      });
    });
  }, factor);

/**
 * Opens each of `scenes` that `dataset` can fill, with nothing cached, and calls
 * `visit(page, scene)`. A scene that fails doesn't stop the rest.
 * `preparePage(page)` runs once per role, before its first scene.
 */
export async function visitScenes(
  { openApp, dataset: { actors, ids }, scenes, preparePage },
  visit,
) {
  const isFillable = ({ path }) => [...path.matchAll(PLACEHOLDER)].every(([, name]) => name in ids);
  for (const [role, actor] of Object.entries(actors)) {
    const roleScenes = scenes.filter((scene) => scene.role === role && isFillable(scene));
    if (roleScenes.length === 0) continue;
    const page = await openApp(actor, '/', { reducedMotion: 'reduce' });
    await waitForContent(page);
    await page.addInitScript(() =>
      Object.keys(localStorage)
        .filter((key) => !key.endsWith(':account'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await preparePage?.(page);

    for (const scene of roleScenes) {
      await test
        .step(scene.name, async () => {
          await page.setViewportSize(VIEWPORTS.regular);
          await page.goto(scene.path.replace(PLACEHOLDER, (placeholder, name) => ids[name]));
          await page.addStyleTag({ content: HIDE_DEV_PANEL });
          for (const step of scene.steps ?? []) await performStep(page, step);
          await visit(page, scene);
        })
        .catch((error) => expect.soft(error.message, scene.name).toBeUndefined());
    }
    await page.close();
  }
}
