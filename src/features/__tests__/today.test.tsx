import { act, screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';

import {
  advanceTimers,
  enterText,
  moveClock,
  press,
  relaunchApp,
  renderTestApp,
  showApp,
} from './renderApp';

describe('the countdown', () => {
  test.each([
    ['2027-03-01T05:41', 'Next injection in', '2h 19m'],
    ['2027-03-01T08:00', 'Your scheduled dose is', 'Due now'],
    ['2027-03-01T09:00', 'Your scheduled dose is', 'Due now'],
    ['2027-03-01T09:01', 'Overdue by', '1h 1m'],
  ])('at %s reads "%s %s"', async (dateTime, label, headline) => {
    const app = await renderTestApp({ now: '2027-03-01T05:00' });

    await moveClock(app, dateTime);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(headline)).toBeOnTheScreen();
  });

  test('runs to 03:30 for a 02:30 dose that daylight saving skips', async () => {
    const app = await renderTestApp({
      now: '2027-03-14T01:00',
      protocol: { timesOfDay: ['02:30'] },
    });

    await moveClock(app, '2027-03-14T03:10');

    expect(screen.getByText('20m')).toBeOnTheScreen();
  });

  test('keeps a 01:30 dose due through the hour that daylight saving repeats', async () => {
    const app = await renderTestApp({
      now: '2027-11-07T01:10',
      protocol: { timesOfDay: ['01:30'] },
    });

    act(() => app.services.clock.advanceMinutes(60));
    await advanceTimers();

    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  test('says that all is done once the last dose of the day is logged', async () => {
    await renderTestApp();

    await press(/^Log BPC-157/);

    expect(screen.getByText(/^All done today/)).toBeOnTheScreen();
  });

  test('says that nothing is due on a day with no dose', async () => {
    await renderTestApp({ protocol: { scheduleType: 'weekdays', weekdays: [4] } });

    expect(screen.getByText(/^Nothing due today/)).toBeOnTheScreen();
  });

  test('ticks without a query or a change to the store', async () => {
    const app = await renderTestApp({ now: '2027-03-01T05:00' });
    const stateBefore = app.state;
    const statements = [];
    app.services.database.onStatement = (statement) => statements.push(statement);

    await moveClock(app, '2027-03-01T05:01');

    expect(screen.getByText('2h 59m')).toBeOnTheScreen();
    expect(statements).toEqual([]);
    expect(app.state).toBe(stateBefore);
  });
});

test('Undo returns a logged dose to pending', async () => {
  const app = await renderTestApp();
  const rowsBefore = app.dumpRows();
  await press(/^Log BPC-157/);

  await press('Undo');

  expect(screen.getByRole('button', { name: /^Log BPC-157/ })).toBeOnTheScreen();
  expect(app.dumpRows()).toEqual(rowsBefore);
});

test('the second tap of a double tap does not reach another row', async () => {
  const app = await renderTestApp({ protocol: { timesOfDay: ['08:00', '20:00'] } });
  const position = { pageX: 340, pageY: 300 };

  await press(/^Log BPC-157, Today, 8:00.AM/, 'button', position);
  await press(/^Log BPC-157, Today, 8:00.PM/, 'button', position);

  expect(app.getProtocol().injectedCount).toBe(1);
});

test('a logged dose is still logged after a relaunch', async () => {
  const app = await renderTestApp();
  await press(/^Log BPC-157/);

  await relaunchApp(app);

  expect(screen.getByRole('button', { name: 'On time' })).toHaveTextContent(/^BPC-157/);
});

test('a failed log says so and leaves the dose pending', async () => {
  const app = await renderTestApp();
  app.services.database.failNextStatement(/^update "dose_items"/);

  await press(/^Log BPC-157/);

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Log BPC-157/ })).toBeOnTheScreen();
});

test('the first log is celebrated briefly', async () => {
  await renderTestApp();

  await press(/^Log BPC-157/);

  expect(screen.getByText('First log')).toBeOnTheScreen();
  await advanceTimers(5000);
  expect(screen.queryByText('First log')).toBeNull();
});

test('a banner opens the alarm settings when exact alarms are not allowed', async () => {
  const app = await createTestApp();
  app.services.notifier.options.allowsExactAlarms = false;
  await showApp(app);

  await press('Allow alarms');

  expect(app.services.notifier.openedSettings).toEqual(['exactAlarms']);
});

describe('a notification', () => {
  async function createAppWithFiredReminder() {
    const app = await createTestApp({ now: '2027-03-01T07:59' });
    await app.moveClockTo('2027-03-01T08:00');
    return { app, request: app.services.notifier.listDelivered()[0] };
  }

  test('whose Log button launches the app logs the dose', async () => {
    const { app, request } = await createAppWithFiredReminder();
    await app.close();
    app.services.notifier.respond(request, 'log');

    await showApp(app);

    expect(screen.getByText('Logged · +15 XP')).toBeOnTheScreen();
  });

  test('whose body is tapped opens that dose', async () => {
    const { app, request } = await createAppWithFiredReminder();
    await showApp(app, '/history');

    act(() => app.services.notifier.respond(request, 'open'));

    expect(screen.getByRole('radio', { name: /^Today, 8:00/, checked: true })).toBeOnTheScreen();
  });

  test('whose Skip button is tapped over another tab shows Today', async () => {
    const { app, request } = await createAppWithFiredReminder();
    await showApp(app, '/history');

    act(() => app.services.notifier.respond(request, 'skip'));
    await advanceTimers();

    expect(screen).toHavePathname('/');
  });

  test('keeps a note that is being typed in the Log sheet', async () => {
    const { app, request } = await createAppWithFiredReminder();
    await showApp(app);
    await press('Log an extra or past dose');
    enterText('Note', 'After the gym');

    act(() => app.services.notifier.respond(request, 'open'));
    await advanceTimers();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After the gym');
  });

  test('whose Skip button is tapped over an unchanged Log sheet closes it and offers Undo', async () => {
    const { app, request } = await createAppWithFiredReminder();
    await showApp(app);
    await press('Log an extra or past dose');

    act(() => app.services.notifier.respond(request, 'skip'));
    await advanceTimers();

    expect(screen.queryByRole('button', { name: 'Save dose' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('about a vial that launches the app opens the vial', async () => {
    const app = await createTestApp({ vial: { useBy: '2027-03-04' } });
    await app.moveClockTo('2027-03-01T10:00');
    const request = app.services.notifier
      .listDelivered()
      .find(({ target }) => target.kind === 'vial');
    await app.close();
    app.services.notifier.respond(request, 'open');

    await showApp(app);

    expect(screen).toHavePathname(`/protocols/${app.getProtocol().id}/vial`);
  });
});

test('a widget link opens its dose', async () => {
  const app = await createTestApp();

  await showApp(app, `/?doseItemId=${app.getNextDoseId()}`);

  expect(screen.getByRole('heading', { name: 'Log BPC-157' })).toBeOnTheScreen();
});
