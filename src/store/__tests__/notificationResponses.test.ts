import { createTestApp } from './createTestApp';

/** An app whose 08:00 reminder has just fired. */
async function createRemindedApp(options) {
  const app = await createTestApp({ now: '2027-03-01T07:00', ...options });
  await app.moveClockTo('2027-03-01T08:00');
  const [request] = app.services.notifier.listDelivered();
  const doseItemId = request.target.doseItemId;
  return {
    app,
    doseItemId,
    respond: (action) => app.services.notifier.respond(request, action),
    getStatus: () => app.getItem(doseItemId).status,
  };
}

test.each([
  ['log', 'injected'],
  ['skip', 'skipped'],
])('the %s button makes the item %s and shows Today', async (action, status) => {
  const { app, respond, getStatus } = await createRemindedApp();

  respond(action);

  expect([getStatus(), app.state.navigationTarget]).toEqual([status, { kind: 'today' }]);
});

test('a tap on the body opens the item and logs nothing', async () => {
  const { app, doseItemId, respond, getStatus } = await createRemindedApp();

  respond('open');

  expect(app.state.navigationTarget).toEqual({ kind: 'dose', doseItemId });
  expect(getStatus()).toBe('pending');
});

test('a response that launches the app is applied, and can be undone', async () => {
  const { app, respond, getStatus } = await createRemindedApp();
  await app.close();

  respond('log');
  await app.relaunch('2027-03-01T08:01');
  const statusAfterLaunch = getStatus();
  app.actions.undo();

  expect([statusAfterLaunch, getStatus()]).toEqual(['injected', 'pending']);
});

test('a response that is delivered again after Undo and a relaunch is ignored', async () => {
  const { app, respond, getStatus } = await createRemindedApp();
  respond('log');
  app.actions.undo();
  await app.close();

  respond('log');
  await app.relaunch();

  expect([getStatus(), app.state.navigationTarget]).toEqual(['pending', null]);
});

test('a response does not change an item that is already recorded', async () => {
  const { app, respond, getStatus } = await createRemindedApp();
  app.logNextDose();

  respond('skip');

  expect(getStatus()).toBe('injected');
});

test('a response logs a missed item as late', async () => {
  const { app, doseItemId, respond } = await createRemindedApp();
  await app.close();

  respond('log');
  await app.relaunch('2027-03-01T21:00');

  expect(app.getItem(doseItemId)).toMatchObject({ status: 'injected', onTime: false });
});

test('a response for a deleted protocol shows Today without an error', async () => {
  const { app, respond } = await createRemindedApp();
  app.actions.deleteProtocol(app.getProtocol().id);

  respond('log');

  expect([app.state.navigationTarget, app.state.toast.tone]).toEqual([
    { kind: 'today' },
    'success',
  ]);
});

test.each([
  [false, 'pending'],
  [true, 'injected'],
])(
  'with a second dose due and showNamesInReminders %p, Log leaves the item %s',
  async (showNamesInReminders, status) => {
    const { app, respond, getStatus } = await createRemindedApp({ isPro: true });
    app.addProtocol({}, 'TB-500');
    app.actions.updatePreferences({ showNamesInReminders });

    respond('log');

    expect([getStatus(), app.state.navigationTarget]).toEqual([status, { kind: 'today' }]);
  },
);

test('a tap on a vial notification opens the vial', async () => {
  const app = await createTestApp({ vial: {} });
  const requests = await app.listNotifications();

  app.services.notifier.respond(
    requests.find(({ target }) => target.kind === 'vial'),
    'open',
  );

  expect(app.state.navigationTarget).toEqual({ kind: 'vial', protocolId: app.getProtocol().id });
});
