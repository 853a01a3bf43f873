import { startsWith } from '../support/steps';
import { expect, test } from '../support/test';

const DOSE_ROW = startsWith('BPC-157 250');
const LOG_BUTTON = startsWith('Log BPC-157');

test.beforeEach(({ app }) => app.launch({ scenario: 'free', time: '12:00' }));

test('Undo returns a logged dose to pending', async ({ app }) => {
  await app.tap(LOG_BUTTON);

  await app.tap('Undo');

  await expect(app.getText('Due now')).toBeVisible();
  await expect(app.getButton(LOG_BUTTON)).toBeVisible();
});

test('a double tap on Log logs once and does not open the row beneath it', async ({ app }) => {
  await app.doubleTap(LOG_BUTTON);

  await expect(app.getText('Logged · +15 XP')).toBeVisible();
  await expect(app.getButton(DOSE_ROW)).toHaveText(/On time$/);
  await expect(app.sheet).toBeHidden();
});

test('a double tap on Save dose adds one entry and leaves the tab unchanged', async ({ app }) => {
  await app.openSheet('Log an extra or past dose');
  await app.choose('Extra dose');

  await app.doubleTap('Save dose');

  await expect(app.getButton(/Extra$/)).toHaveCount(1);
  await expect(app.getByRole('tab', 'Today')).toHaveAttribute('aria-selected', 'true');
});

test('the Log sheet saves the chosen site', async ({ app }) => {
  await app.openSheet(DOSE_ROW);
  await app.choose(startsWith('Left thigh'));

  await app.tap('Save dose');

  await app.openTab('History');
  await expect(app.getButton(DOSE_ROW)).toContainText('Left thigh');
});

test('Save dose stays in view when the Log sheet is taller than the window', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await app.openSheet(DOSE_ROW);

  await expect(app.getButton('Save dose')).toBeInViewport({ ratio: 1 });
});

test('an unchanged Log sheet closes on a tap outside it', async ({ app, page }) => {
  await app.openSheet(DOSE_ROW);

  await page.mouse.click(20, 20);

  await expect(app.sheet).toBeHidden();
});

test('an unchanged Log sheet closes on a swipe down', async ({ app }) => {
  await app.openSheet(DOSE_ROW);

  await app.swipe(app.sheet.getByRole('heading'), { x: 0, y: 500 });

  await expect(app.sheet).toBeHidden();
});

test('a changed Log sheet keeps its text when the user declines to discard', async ({ app }) => {
  await app.openSheet(DOSE_ROW);
  await app.getField('Note').fill('After the gym');

  await app.tap('Close');
  await app.tap('Keep editing');

  await expect(app.getField('Note')).toHaveValue('After the gym');
});

test('discarding a changed Log sheet leaves the dose pending', async ({ app }) => {
  await app.openSheet(DOSE_ROW);
  await app.getField('Note').fill('After the gym');

  await app.tap('Close');
  await app.tap('Discard');

  await expect(app.sheet).toBeHidden();
  await expect(app.getButton(LOG_BUTTON)).toBeVisible();
});
