import { openProtocol, startFirstVial } from '../support/steps';
import { expect, test } from '../support/test';

const LOGGED_ROW = /^BPC-157.*On time$/;

for (const path of ['/', '/progress', '/settings']) {
  test(`a reminder's Log button logs the dose and shows Today from ${path}`, async ({ app }) => {
    await app.launch({ scenario: 'free', path });

    await app.pressPanelButtons('To next notification', 'log');

    await expect(app.getByRole('tab', 'Today')).toHaveAttribute('aria-selected', 'true');
    await expect(app.getButton(LOGGED_ROW)).toBeVisible();
  });

  test(`a tap on a reminder opens its dose over ${path}`, async ({ app }) => {
    await app.launch({ scenario: 'free', path });

    await app.pressPanelButtons('To next notification', 'open');

    await expect(app.getByRole('heading', 'Log BPC-157')).toBeInViewport();
    await expect(app.getByRole('radio', /^Today, 12:00/)).toBeChecked();
  });
}

test("a reminder's Log button shows Today from a screen above another tab", async ({ app }) => {
  await app.launch({ scenario: 'free' });
  await openProtocol(app, 'BPC-157');

  await app.pressPanelButtons('To next notification', 'log');

  await expect(app.getByRole('tab', 'Today')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getButton(LOGGED_ROW)).toBeVisible();
});

test('a tap on a use-by notification opens the vial', async ({ app }) => {
  await app.launch({ scenario: 'pro' });
  await openProtocol(app, 'BPC-157');
  await startFirstVial(app, 10, 3);
  await app.tap('Back');

  await app.pressPanelButtons('To next notification', 'open');

  await expect(app.getByRole('heading', 'BPC-157 vial')).toBeVisible();
});
