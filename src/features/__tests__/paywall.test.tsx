import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';
import { STORE_TIMEOUT_MS } from '@/store/actions/billingActions';

import { advanceTimers, press, renderTestApp, showApp } from './renderApp';

async function renderPaywall(mode) {
  const app = await createTestApp();
  app.services.billing.setState({ mode });
  await showApp(app, '/peptides');
  await press('Add');
  return app;
}

test('a purchase continues to the Library Picker', async () => {
  await renderPaywall('succeed');

  await press('Subscribe for $19.99 a year');
  await press('Continue');

  expect(screen).toHavePathname('/library');
});

test('a purchase continues to the editor of the compound that was chosen', async () => {
  await renderTestApp({}, '/library');
  await press('NAD+');

  await press(/^Subscribe/);
  await press('Continue');

  expect(screen.getByRole('heading', { name: 'NAD+' })).toBeOnTheScreen();
});

test.each([
  ['fail', /didn’t go through/],
  ['pending', /waiting for approval/],
])('a purchase in %s mode says so and unlocks nothing', async (mode, expectedMessage) => {
  const app = await renderPaywall(mode);

  await press(/^Subscribe/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.state.settings.proActive).toBe(false);
});

test('a restore with no purchase says that none was found', async () => {
  await renderPaywall('succeed');

  await press('Restore purchases');

  expect(screen.getByText(/No Pro purchase was found/)).toBeOnTheScreen();
});

test('Retry loads the offerings once the store is reachable', async () => {
  const app = await renderPaywall('unreachable');
  app.services.billing.setState({ mode: 'succeed' });

  await press('Retry');

  expect(screen.getByRole('radio', { name: 'Lifetime' })).toHaveTextContent(/\$49\.99/);
});

test('a store that never answers shows Retry after the timeout', async () => {
  const app = await createTestApp();
  app.services.billing.getOfferings = () => new Promise(() => {});
  await showApp(app, '/paywall');

  await advanceTimers(STORE_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Today names the protocols that a lapse paused', async () => {
  const app = await createTestApp({ isPro: true });
  app.addProtocol({}, 'TB-500');
  app.services.billing.setState({ mode: 'lapse' });

  await showApp(app);

  expect(screen.getByText(/Pro has ended, so TB-500 is paused/)).toBeOnTheScreen();
});

test('Today says when Pro will drop from the fifth day without the store', async () => {
  const app = await createTestApp({ isPro: true });
  app.services.billing.setState({ mode: 'unreachable' });
  await app.moveClockTo('2027-03-05T08:00');

  await showApp(app);

  expect(screen.getByText(/can’t be reached.*Mar 8/)).toBeOnTheScreen();
});

test('Delete all data needs a second confirmation, and returns to first launch', async () => {
  const app = await renderTestApp({}, '/settings');
  await press('Delete all data');
  await press('Continue');
  expect(app.state.protocols).toHaveLength(1);

  await press('Delete everything');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(app.state.protocols).toEqual([]);
});
