import { startsWith } from '../support/steps';
import { expect, test } from '../support/test';

for (const path of ['/unknown', '/protocols/unknown']) {
  test(`${path} shows the not-found screen, which leads to Today`, async ({ app }) => {
    await app.launch({ scenario: 'free', path });
    await expect(app.getByRole('heading', 'There’s nothing here')).toBeVisible();

    await app.tap('Go to Today');

    await expect(app.getByRole('heading', 'Today')).toBeVisible();
  });
}

test('a launch that failed succeeds on retry with the data intact', async ({ app }) => {
  await app.launch({ scenario: 'free', database: 'failing' });
  await expect(app.getByRole('heading', 'Your logbook didn’t open')).toBeVisible();
  await app.pressPanelButtons('Database fails');

  await app.tap('Try again');

  await expect(app.getButton(startsWith('Log BPC-157'))).toBeVisible();
});
