import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';

import {
  enterText,
  moveClock,
  openProtocolDetail,
  openProtocolEditor,
  pickDateTime,
  press,
  relaunchApp,
  renderFreshInstall,
  renderTestApp,
  showApp,
} from './renderApp';

// The clock starts on Monday 1 March 2027 at 08:00, and the default protocol is daily at 08:00.

function listDoseNotifications(requests, doseItemId) {
  return requests.filter(({ target }) => target.doseItemId === doseItemId);
}

test('acceptance 1: a fresh install reaches an empty Today with the Add button', async () => {
  await renderFreshInstall();

  await press('I understand');
  await press('Turn on reminders');

  expect(screen.getByText('Add your first peptide')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add peptide' })).toBeOnTheScreen();
});

test('acceptance 2: 250 mcg on Monday and Thursday at 08:00 is due only then', async () => {
  const app = await renderTestApp({ protocol: null, now: '2027-03-01T07:00' });

  await openProtocolEditor();
  enterText('Amount', '250');
  await press('mcg', 'radio');
  await press('Monday', 'checkbox');
  await press('Thursday', 'checkbox');
  await press('Save');

  expect(screen.getByText('250 mcg · 8:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Thu, Mar 4, 8:00 AM')).toBeOnTheScreen();
  expect(app.listPendingTimes()).toEqual([
    '2027-03-01T08:00',
    '2027-03-04T08:00',
    '2027-03-08T08:00',
    '2027-03-11T08:00',
  ]);
});

test('acceptance 3: Add opens the Paywall for a free user with one protocol', async () => {
  await renderTestApp({}, '/peptides');

  await press('Add');

  expect(screen).toHavePathname('/paywall');
  expect(screen.getByText(/free plan tracks one peptide/)).toBeOnTheScreen();
});

describe('acceptance 4: a dose with 3 follow-ups at 15 minutes', () => {
  const options = {
    now: '2027-03-01T07:59',
    protocol: { followUpCount: 3, followUpSpacingMin: 15 },
  };

  test('fires four notifications', async () => {
    const app = await renderTestApp(options);

    await moveClock(app, '2027-03-01T11:00');

    const fireTimes = app.services.notifier.firedRequests.map((request) =>
      app.getFireTime(request),
    );
    expect(fireTimes.map((time) => time.slice(11))).toEqual(['08:00', '08:15', '08:30', '08:45']);
  });

  test('is injected for 15 XP by Log, which cancels the remaining notifications', async () => {
    const app = await renderTestApp(options);
    const doseItemId = app.getNextDoseId();
    await moveClock(app, '2027-03-01T08:20');
    expect(listDoseNotifications(app.services.notifier.listPending(), doseItemId)).toHaveLength(2);

    await press(/^Log BPC-157/);

    expect(screen.getByText('Logged · +15 XP')).toBeOnTheScreen();
    expect(app.getItem(doseItemId).status).toBe('injected');
    expect(listDoseNotifications(app.services.notifier.listPending(), doseItemId)).toEqual([]);
  });
});

test('acceptance 5: every 36 hours is next due 36 hours after its start', async () => {
  await renderTestApp({ protocol: null });
  await openProtocolEditor();
  enterText('Amount', '1');
  await press('Every X hours', 'radio');
  enterText('Hours between doses', '36');
  await press('Save');

  await openProtocolDetail();

  expect(screen.getByRole('button', { name: /^Next due/ })).toHaveTextContent(
    /^Tomorrow, 8:00.PM.*in 1d 12h/,
  );
});

test('acceptance 6: a 5 on, 2 off cycle has no doses on days 6 and 7', async () => {
  await renderTestApp({ protocol: { cycleOnDays: 5, cycleOffDays: 2 } });

  await openProtocolDetail();

  const offDays = screen.getAllByLabelText(/: off day$/).map((day) => day.props['aria-label']);
  expect(offDays).toEqual([
    'Sat, Mar 6: off day',
    'Sun, Mar 7: off day',
    'Sat, Mar 13: off day',
    'Sun, Mar 14: off day',
  ]);
  expect(screen.getAllByLabelText(/Mar \d+: 8:00.AM$/)).toHaveLength(10);
});

test('acceptance 7: two logs finish a protocol of two injections', async () => {
  const app = await renderTestApp({ protocol: { finishAfterCount: 2 } });

  await press(/^Log BPC-157/);
  await moveClock(app, '2027-03-02T08:00');
  await press(/^Log BPC-157/);

  await press('Peptides', 'tab');
  expect(screen.getByRole('button', { name: 'Finished' })).toHaveTextContent(/^BPC-157/);
  expect(app.listPendingTimes()).toEqual([]);
});

describe('acceptance 8: a vial with 3 doses left', () => {
  const options = { vial: { totalDoses: 10, dosesRemaining: 3 } };

  test('has 2 left and a warning after a log', async () => {
    await renderTestApp(options);

    await press(/^Log BPC-157/);

    expect(screen.getByText('BPC-157 is running low')).toBeOnTheScreen();
    expect(screen.getByText('2 doses left in this vial.')).toBeOnTheScreen();
  });

  test('has 3 left again when that log is deleted', async () => {
    await renderTestApp(options);
    await press(/^Log BPC-157/);

    await press(/Add site/);
    await press('Delete entry');

    await openProtocolDetail();
    expect(screen.getByText('3 of 10 doses left')).toBeOnTheScreen();
  });
});

test('acceptance 9: a dose 13 hours old is missed on reopening, and adherence drops', async () => {
  const app = await renderTestApp();
  await press(/^Log BPC-157/);
  await press('Progress', 'tab');
  expect(screen.getByLabelText(/^Adherence: 100%/)).toBeOnTheScreen();

  await relaunchApp(app, '2027-03-02T21:00');

  expect(screen.getByRole('button', { name: 'Missed' })).toHaveTextContent(/^BPC-157/);
  await press('Progress', 'tab');
  expect(screen.getByLabelText(/^Adherence: 50%/)).toBeOnTheScreen();
});

test('acceptance 10: the Log sheet refuses a time tomorrow', async () => {
  const app = await renderTestApp();
  await press('Log an extra or past dose');

  await pickDateTime(/^When/, { date: '2027-03-02' });
  await press('Save dose');

  expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
  expect(app.getProtocol().injectedCount).toBe(0);
});

test('acceptance 11: Pro features remain after a relaunch in airplane mode', async () => {
  const app = await createTestApp({ vial: { totalDoses: 10 } });
  await app.close();
  app.services.billing.setState({ mode: 'unreachable' });

  await showApp(app);

  await openProtocolDetail();
  expect(app.state.isStoreUnreachable).toBe(true);
  expect(screen.getByText('10 of 10 doses left')).toBeOnTheScreen();
});

describe('acceptance 12: with notifications denied', () => {
  test('Today has a banner that opens the system settings', async () => {
    const app = await renderTestApp({ permission: 'denied' });

    await press('Open Settings');

    expect(screen.getByText(/Reminders are off/)).toBeOnTheScreen();
    expect(app.services.notifier.openedSettings).toEqual(['app']);
  });

  test('logging still works', async () => {
    await renderTestApp({ permission: 'denied' });

    await press(/^Log BPC-157/);

    expect(screen.getByRole('button', { name: 'On time' })).toHaveTextContent(/^BPC-157/);
  });
});
