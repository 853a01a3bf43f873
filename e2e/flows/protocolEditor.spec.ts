import type { AppDriver } from '../support/AppDriver';
import {
  openProtocol,
  openProtocolEditor,
  pickDateTime,
  startFirstVial,
  startsWith,
} from '../support/steps';
import { expect, test } from '../support/test';

async function saveTimeOfDay(app: AppDriver, time: string): Promise<void> {
  await openProtocolEditor(app, 'BPC-157');
  await pickDateTime(app, startsWith('Change 12:00'), { time });
  await app.tap('Save');
}

test('a double tap on Save adds one protocol', async ({ app }) => {
  await app.launch({ scenario: 'pro', path: '/peptides' });
  await app.tap('Add');
  await app.tap('Semaglutide');
  await app.getField('Amount').fill('1');
  await app.tap(app.getByRole('checkbox', 'Friday'));

  await app.doubleTap('Save');

  await expect(app.getByRole('tab', 'Peptides')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getButton(startsWith('Semaglutide'))).toHaveCount(1);
});

test.describe('leaving a changed editor', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ scenario: 'free' });
    await openProtocolEditor(app, 'BPC-157');
    await app.getField('Amount').fill('300');
    await app.tap('Back');
  });

  test('keeps the text when the user declines', async ({ app }) => {
    await app.tap('Keep editing');

    await expect(app.getField('Amount')).toHaveValue('300');
  });

  test('saves nothing when the user discards', async ({ app }) => {
    await app.tap('Discard');

    await expect(app.getText(startsWith('250 mcg · daily at'))).toBeVisible();
  });
});

test('moving a logged dose to a later time asks when to start', async ({ app }) => {
  await app.launch({ scenario: 'free', time: '12:10' });
  await app.tap(startsWith('Log BPC-157'));
  await saveTimeOfDay(app, '13:00');

  await app.tap(startsWith('Start Tomorrow'));

  await expect(app.getButton(/^Tomorrow, 1:00.*Next due/)).toBeVisible();
});

test("moving a pending dose to a past time asks whether to keep today's", async ({ app }) => {
  await app.launch({ scenario: 'free' });
  await saveTimeOfDay(app, '07:00');

  await app.tap('Remove from today');

  await expect(app.getButton(/^Tomorrow, 7:00.*Next due/)).toBeVisible();
});

test('a changed amount offers to recount the open vial', async ({ app }) => {
  await app.launch({ scenario: 'pro' });
  await openProtocol(app, 'BPC-157');
  await startFirstVial(app, 9, 28);
  await app.tap('Edit peptide');
  await app.getField('Amount').fill('500');
  await app.tap('Save');

  await app.tap('Recount to 4 of 4');

  await expect(app.getText('4 of 4 doses left')).toBeVisible();
});
