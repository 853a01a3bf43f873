import { text } from '@/i18n/text';

import { createTestApp } from './createTestApp';

const USER_TEXTS = ['Private blend', 'Private note', 'PRIVATE-LOT', 'gluteRight', '2027-03'];

async function createUsedApp() {
  const app = await createTestApp({ now: '2027-03-01T07:00', isPro: true, protocol: null });
  app.actions.updatePreferences({ showNamesInReminders: true, defaultUnit: 'IU' });
  app.addProtocol({}, 'Private blend');
  app.startVial({ lot: 'PRIVATE-LOT' });
  app.logExtraDose({ notes: 'Private note', site: 'gluteRight' });
  await app.moveClockTo('2027-03-01T08:20');
  return app;
}

function listStoredTexts(app) {
  const content = Buffer.from(app.services.database.exportBytes()).toString('latin1');
  return USER_TEXTS.filter((userText) => content.includes(userText));
}

test('leaves no user text in the database file', async () => {
  const app = await createUsedApp();
  const textsBefore = listStoredTexts(app);

  await app.actions.deleteAllData();

  expect([textsBefore, listStoredTexts(app)]).toEqual([USER_TEXTS, []]);
});

test('leaves no pending or delivered notification', async () => {
  const app = await createUsedApp();
  const { notifier } = app.services;

  await app.actions.deleteAllData();

  expect([...notifier.listPending(), ...notifier.listDelivered()]).toEqual([]);
});

test('leaves no widget content', async () => {
  const app = await createUsedApp();

  await app.actions.deleteAllData();

  expect(app.services.widgetPublisher.getTimeline()).toMatchObject([
    { content: { kind: 'message' } },
  ]);
});

test('returns to first launch with default settings and no rows', async () => {
  const app = await createUsedApp();

  await app.actions.deleteAllData();

  expect(app.state.settings).toMatchObject({
    disclaimerAccepted: false,
    onboardingCompleted: false,
    showNamesInReminders: false,
    defaultUnit: 'mg',
  });
  expect(Object.values(app.dumpRows()).flat()).toEqual([]);
});

test('keeps Pro while the store is unreachable', async () => {
  const app = await createUsedApp();
  app.services.billing.setState({ mode: 'unreachable' });

  await app.actions.deleteAllData();
  await app.relaunch();

  expect(app.state.settings.proActive).toBe(true);
});

test('removes the notifications on the next launch when the notifier fails', async () => {
  const app = await createUsedApp();
  const { options } = app.services.notifier;
  options.isFailing = true;
  await app.actions.deleteAllData();

  options.isFailing = false;
  await app.relaunch();

  expect(await app.listNotifications()).toEqual([]);
});

test('says so when the file cannot be rewritten', async () => {
  const app = await createUsedApp();
  app.services.database.failNextStatement(/vacuum/);

  await app.actions.deleteAllData();

  expect(app.state.toast).toEqual({ tone: 'error', message: text.errors.purgeFailed });
});
