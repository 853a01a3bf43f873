import { addProtocol, startsWith } from '../support/steps';
import { expect, test } from '../support/test';

test('a new user adds a protocol, is reminded, logs it and finds it after a reload', async ({
  app,
}) => {
  await app.launch({ scenario: 'fresh', time: '07:00' });
  await app.tap('I understand');
  await app.tap('Turn on reminders');
  await app.tap('Add peptide');
  await addProtocol(app, 'BPC-157');
  await expect(app.getText('1h 0m')).toBeVisible();

  await app.pressPanelButtons('To next notification', 'To next notification');
  await expect(app.getText('Due now')).toBeVisible();
  await app.expectFiredNotificationCount(2);

  await app.tap(startsWith('Log BPC-157'));
  await expect(app.getText('Logged · +15 XP')).toBeVisible();
  await app.pressPanelButtons('+1 hour');
  await app.expectFiredNotificationCount(0);

  await app.reload();
  await expect(app.getButton(/^BPC-157.*8:15.*On time$/)).toBeVisible();
});

test('a trip west keeps the logged dose and adds no second one', async ({ app }) => {
  await app.launch({ scenario: 'free', time: '12:00' });
  await app.tap(startsWith('Log BPC-157'));

  await app.pressPanelButtons('America/Los_Angeles');

  await expect(app.getText('1d 3h')).toBeVisible();
  await expect(app.getByRole('img', '1 of 1 doses logged today')).toBeVisible();
});
