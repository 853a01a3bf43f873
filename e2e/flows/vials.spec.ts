import type { AppDriver } from '../support/AppDriver';
import { openProtocol, startFirstVial, startsWith } from '../support/steps';
import { expect, test } from '../support/test';

async function logAndAdvanceOneDay(app: AppDriver): Promise<void> {
  await app.tap(startsWith('Log BPC-157'));
  await app.pressPanelButtons('+1 day');
}

test('a vial is opened, runs low, empties, is replaced and expires', async ({ app }) => {
  await app.launch({ scenario: 'pro', time: '12:00' });
  await openProtocol(app, 'BPC-157');
  const vialCard = app.getButton(startsWith('Current vial'));

  await startFirstVial(app, 3, 6);
  await expect(vialCard).toContainText('3 of 3 doses left');

  await logAndAdvanceOneDay(app);
  await expect(vialCard).toContainText('2 doses left in this vial.');

  await logAndAdvanceOneDay(app);
  await app.tap(startsWith('Log BPC-157'));
  await expect(vialCard).toContainText('This vial is empty.');

  await app.tap('Start new vial');
  await app.tap('Start vial');
  await expect(vialCard).toContainText('3 of 3 doses left');

  await app.pressPanelButtons('+1 week');
  await expect(vialCard).toContainText('This vial expired.');

  await app.tap(startsWith('Log BPC-157'));
  await app.tap(vialCard);
  await expect(app.getText('2 of 3')).toBeVisible();
  await expect(app.getButton(/3 of 3 used.*Used up/)).toBeVisible();
});
