import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';

import { enterText, press, renderTestApp, showApp } from './renderApp';

const OPEN_SHEET = 'Log an extra or past dose';

test('no site is preselected, even after one was used', async () => {
  const app = await createTestApp();
  app.logExtraDose({ site: 'thighLeft' });
  await showApp(app);

  await press(OPEN_SHEET);

  expect(screen.queryByRole('radio', { name: /^(Left|Right|Other)/, checked: true })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Left thigh' })).toHaveTextContent(/Today/);
});

test('the pending dose nearest to now is preselected', async () => {
  const app = await createTestApp({ protocol: { timesOfDay: ['08:00', '12:00'] } });
  await app.moveClockTo('2027-03-01T11:30');
  await showApp(app);

  await press(OPEN_SHEET);

  expect(screen.getByRole('radio', { name: /^Today, 12:00/ })).toBeChecked();
});

test('an extra dose saves its amount, site and note, and leaves the scheduled dose', async () => {
  const app = await renderTestApp();
  await press(OPEN_SHEET);
  await press('Extra dose', 'radio');
  enterText('Amount', ' 0,25 ');
  await press(/^Right arm/, 'radio');
  enterText('Note', '<b>50%</b>');

  await press('Save dose');

  expect(app.listItems().filter(({ status }) => status === 'injected')).toMatchObject([
    { kind: 'extra', amount: 0.25, site: 'armRight', notes: '<b>50%</b>', xpAwarded: 5 },
  ]);
});

test('marking a missed dose injected starts from its scheduled time', async () => {
  const app = await createTestApp();
  await app.moveClockTo('2027-03-01T21:00');
  await showApp(app);

  await press('I injected it');

  expect(screen.getByRole('button', { name: /^When: Today, 8:00.AM/ })).toBeOnTheScreen();
});

test('the sheet says when the peptide was last injected', async () => {
  const app = await createTestApp();
  app.logNextDose();
  await app.moveClockTo('2027-03-02T08:00');
  await showApp(app);

  await press(OPEN_SHEET);

  expect(screen.getByText(/^Last injected: Yesterday, 8:00.AM/)).toBeOnTheScreen();
});

test('an entry can be changed to skipped', async () => {
  const app = await renderTestApp();
  await press(/^Log BPC-157/);
  await press(/Add site/);

  await press('Skipped', 'radio');
  await press('Save changes');

  expect(app.getItemAt('2027-03-01T08:00')).toMatchObject({ status: 'skipped', xpAwarded: 0 });
});

test('a failed save keeps the sheet and its note', async () => {
  const app = await renderTestApp();
  await press(OPEN_SHEET);
  enterText('Note', 'After the gym');
  app.services.database.failNextStatement(/^update "dose_items"/);

  await press('Save dose');

  expect(screen.getByText(/wasn’t saved/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the gym');
});

test('switching the vial off logs without taking a dose', async () => {
  const app = await renderTestApp({ vial: { totalDoses: 10 } });
  await press(OPEN_SHEET);

  await press(/Leaves 9 of 10 doses/, 'switch');
  await press('Save dose');

  expect(app.getProtocol()).toMatchObject({ injectedCount: 1, openVial: { dosesRemaining: 10 } });
});
