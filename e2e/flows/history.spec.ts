import { startsWith } from '../support/steps';
import { expect, test } from '../support/test';

const ENTRY_ROW = /(On time|Early|Late|Extra|Skipped|Missed)$/;
const MAX_MOUNTED_ROW_COUNT = 60;

test.describe('a swiped entry', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ scenario: 'free', time: '12:00' });
    await app.tap(startsWith('Log BPC-157'));
    await app.openTab('History');
    await app.swipe(app.getButton(ENTRY_ROW));
  });

  test('can be edited', async ({ app }) => {
    await app.openSheet('Edit');
    await app.getField('Amount').fill('125');

    await app.tap('Save changes');

    await expect(app.getButton(ENTRY_ROW)).toContainText(/125\smcg/);
  });

  test('can be deleted', async ({ app }) => {
    await app.tap('Delete');

    await expect(app.getByRole('heading', 'No entries yet')).toBeVisible();
  });

  test('returns when its deletion is undone', async ({ app }) => {
    await app.tap('Delete');
    await expect(app.getText('Entry deleted')).toBeVisible();

    await app.tap('Undo');

    await expect(app.getButton(ENTRY_ROW)).toContainText('On time');
  });
});

test.describe('the filters', () => {
  test.beforeEach(({ app }) => app.launch({ scenario: 'demo', path: '/history' }));

  test('show one status', async ({ app }) => {
    await app.choose('Missed');

    const rows = app.getButton(ENTRY_ROW);
    await expect(rows.first()).toContainText('Missed');
    await expect(rows.filter({ hasNotText: 'Missed' })).toHaveCount(0);
  });

  test('show one peptide', async ({ app }) => {
    await app.tap(startsWith('Filter by peptide'));
    await app.tap('Tirzepatide');

    const rows = app.getButton(ENTRY_ROW);
    await expect(rows.first()).toContainText('Tirzepatide');
    await expect(rows.filter({ hasNotText: 'Tirzepatide' })).toHaveCount(0);
  });
});

test('a double tap does not reach the same control of the row that moves up', async ({ app }) => {
  await app.launch({ scenario: 'free', path: '/history' });
  await app.pressPanelButtons('+1 day', '+1 day');
  await app.choose('Missed');
  await expect(app.getButton(ENTRY_ROW)).toHaveCount(2);

  await app.doubleTap(app.getButton('I skipped it').first());

  await app.choose('All');
  await expect(app.getButton(ENTRY_ROW)).toHaveText([/Skipped$/, /Missed$/]);
});

test('a history of 50,000 entries loads page after page with few rows mounted', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'large', path: '/history' });
  const rows = app.getButton(ENTRY_ROW);
  await rows.first().hover();

  // December ends about 100 entries down, which is the third page.
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getByRole('heading', /December/).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
