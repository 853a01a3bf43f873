import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';
import { createTestServices } from '@/store/__tests__/createTestServices';

import { press, renderApp, renderFreshInstall, renderTestApp, showApp } from './renderApp';

test('the disclaimer is not asked again once accepted', async () => {
  const services = await renderFreshInstall();
  await press('I understand');
  screen.unmount();

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Turn on reminders' })).toBeOnTheScreen();
});

test('a link does not get around the disclaimer', async () => {
  await renderApp(await createTestServices(), { initialUrl: '/library' });

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('refusing the permission at first launch leads to Today with the settings banner', async () => {
  const services = await renderFreshInstall();
  services.notifier.options.permissionAnswer = 'denied';

  await press('I understand');
  await press('Turn on reminders');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a database that fails to migrate offers a retry, which opens it with its data', async () => {
  const app = await createTestApp();
  await app.close();
  app.services.database.failNextStatement(/__drizzle_migrations/);
  await showApp(app);
  expect(screen.getByText('Your logbook didn’t open')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByRole('button', { name: /^Log BPC-157/ })).toBeOnTheScreen();
});

test.each([
  '/nowhere',
  '/protocols/unknown',
  '/protocols/unknown/edit',
  '/protocols/unknown/vial',
  '/vials/unknown',
  '/legal/unknown',
])('%s shows the not-found screen', async (url) => {
  await renderTestApp({ isPro: true }, url);

  expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
});
