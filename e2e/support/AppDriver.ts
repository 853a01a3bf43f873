import { expect, type Locator, type Page } from '@playwright/test';

import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_MS } from '@/design/doubleTap';

import type { FakeBillingMode } from '../../dev/fakeBilling';
import type { ScenarioName } from '../../dev/scenarios';

const LAUNCH_TIMEOUT_MS = 90_000;
const IDLE_INTERVAL_MS = 120;
const PRESS_MS = 20;

export interface LaunchOptions {
  scenario: ScenarioName;
  /** The time of day on Monday 11 January 2027. */
  time?: string;
  path?: string;
  permission?: 'denied';
  billing?: FakeBillingMode;
  database?: 'failing';
}

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Point = { x: number; y: number };

/** Operates the browser preview. A string name must match in full. */
export class AppDriver {
  /** While set, the app is expected to report errors. */
  isFaultInjected = false;
  readonly sheet: Locator;
  private lastTap: Point | null = null;

  constructor(readonly page: Page) {
    this.sheet = this.getByRole('dialog', 'Log sheet');
  }

  async launch({ time = '09:41', path = '/', ...params }: LaunchOptions): Promise<void> {
    this.isFaultInjected = params.billing !== undefined || params.database !== undefined;
    await this.page.goto(
      `${path}?${new URLSearchParams({ ...params, now: `2027-01-11T${time}` })}`,
    );
    await this.waitForLaunch();
  }

  async reload(): Promise<void> {
    // The preview writes its database to the cache storage, which runs its operations in order.
    await this.page.evaluate(async () => void (await (await caches.open('dosemark')).keys()));
    await this.page.reload();
    await this.waitForLaunch();
  }

  getByRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  getField(label: string): Locator {
    return this.getByRole('textbox', label);
  }

  /** Leaves out the screens behind the current one, which stay mounted. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Taps a control, or the button of that name, without tripping the app's double-tap guard. */
  async tap(target: Name | Locator, clickCount = 1): Promise<void> {
    const control =
      typeof target === 'string' || target instanceof RegExp ? this.getButton(target) : target;
    await control.hover();
    const point = await this.getCenter(control);
    const { x, y } = this.lastTap ?? { x: Infinity, y: Infinity };
    if (Math.hypot(point.x - x, point.y - y) <= 2 * DOUBLE_TAP_DISTANCE) {
      // A timer in the page fires after the guard's earlier one, however slow the machine is.
      await this.page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), DOUBLE_TAP_MS);
    }
    await control.click({ clickCount, delay: PRESS_MS });
    this.lastTap = point;
  }

  async doubleTap(target: Name | Locator): Promise<void> {
    await this.tap(target, 2);
  }

  async choose(name: Name): Promise<void> {
    await this.tap(this.getByRole('radio', name));
  }

  async openTab(name: 'Today' | 'Peptides' | 'History' | 'Progress'): Promise<void> {
    await this.tap(this.getByRole('tab', name));
  }

  async openSheet(target: Name | Locator): Promise<void> {
    await this.tap(target);
    await this.waitForSheet();
  }

  /** A click on a sheet that is still rising makes Playwright scroll its clipped container. */
  async waitForSheet(): Promise<void> {
    await expect(this.sheet.getByRole('heading')).toBeInViewport();
    await this.waitUntilIdle();
  }

  /** Drags from the center of `origin`, by default to the left. */
  async swipe(origin: Locator, offset: Point = { x: -150, y: 0 }): Promise<void> {
    await origin.hover();
    const { x, y } = await this.getCenter(origin);
    await this.page.mouse.down();
    await this.page.mouse.move(x + offset.x, y + offset.y, { steps: 10 });
    await this.page.mouse.up();
    await this.waitUntilIdle();
  }

  /** Presses the dev panel's buttons in order. Of several with one label, it takes the first. */
  async pressPanelButtons(...labels: string[]): Promise<void> {
    const panel = this.getByRole('complementary', 'Dev panel');
    await this.page.keyboard.press('Backquote');
    for (const name of [...labels, 'Close panel']) {
      await panel.getByRole('button', { name, exact: true }).first().dispatchEvent('click');
    }
  }

  async expectFiredNotificationCount(count: number): Promise<void> {
    await this.page.keyboard.press('Backquote');
    await expect(this.getByRole('group', `Fired notifications (${count})`)).toBeAttached();
    await this.page.keyboard.press('Backquote');
  }

  /** Resolves once no animation runs, other than a spinner, and the DOM has stopped changing. */
  async waitUntilIdle(): Promise<void> {
    await this.page.evaluate(async (intervalMs) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      const isRunning = (animation: Animation): boolean =>
        animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;
      while (hasChanged || document.getAnimations().some(isRunning)) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, intervalMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    }, IDLE_INTERVAL_MS);
  }

  private async waitForLaunch(): Promise<void> {
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  private async getCenter(control: Locator): Promise<Point> {
    const box = await control.boundingBox();
    if (!box) throw new Error(`${control} has no bounding box.`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }
}
