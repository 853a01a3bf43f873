import type { Page } from '@playwright/test';

import { TOURS } from './screens';
import { COLOR_SCHEMES } from './screens/tour';
import type { AppDriver } from './support/AppDriver';
import { test } from './support/test';

const MAX_HEIGHT = 2400;
const HIDE_FOCUS_RING = '* { outline: none !important; }';

/** The app scrolls inside the viewport, so Playwright's `fullPage` option has no effect. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

async function captureBothThemes(app: AppDriver, pathPrefix: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await app.page.emulateMedia({ colorScheme });
    await app.waitUntilIdle();
    await app.page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, style: HIDE_FOCUS_RING });
  }
}

for (const { name, launch, walk } of TOURS) {
  test(name, async ({ app, page, viewport }) => {
    if (!viewport) throw new Error('The screenshots project has no viewport.');
    await app.launch(launch);

    await walk(app, async (stateName, options) => {
      const pathPrefix = `screenshots/${viewport.width}/${name}-${stateName}`;
      await captureBothThemes(app, pathPrefix);
      if (!options?.isLong) return;
      const height = Math.min(MAX_HEIGHT, viewport.height + (await measureOverflow(page)));
      await page.setViewportSize({ ...viewport, height });
      await captureBothThemes(app, `${pathPrefix}-full`);
      await page.setViewportSize(viewport);
    });
  });
}
