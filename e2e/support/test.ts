import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Those of a phone with a notch and a home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Provides `app`, and fails on a console error, a page error or an unexpected reported error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest) => {
    const app = new AppDriver(page);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      const text = message.text();
      // The preview's `reportError` writes a warning.
      const isReportedError = message.type() === 'warning' && /^\w*Error\b/.test(text);
      if (message.type() === 'error' || (isReportedError && !app.isFaultInjected))
        errors.push(text);
    });
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await runTest(app);

    expect(errors).toEqual([]);
  },
});

export { expect };
