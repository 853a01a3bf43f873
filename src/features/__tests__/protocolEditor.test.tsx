import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';

import {
  enterText,
  openProtocolDetail,
  openProtocolEditor,
  pickDateTime,
  press,
  renderTestApp,
  showApp,
} from './renderApp';

async function renderFilledEditor(options = {}) {
  const app = await renderTestApp({ protocol: null, ...options });
  await openProtocolEditor();
  enterText('Amount', '250');
  await press('Monday', 'checkbox');
  return app;
}

test('the amount starts empty', async () => {
  await renderTestApp({ protocol: null });

  await openProtocolEditor();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('the preview lists the first doses', async () => {
  await renderFilledEditor({ now: '2027-03-02T08:00' });

  expect(screen.getByText(/Mar 8.*Mar 15.*Mar 22 at 8:00.AM/)).toBeOnTheScreen();
});

test('an ambiguous amount is refused with both readings, and stays in its field', async () => {
  await renderFilledEditor();
  enterText('Amount', '1,000');

  await press('Save');

  expect(screen.getByText(/could mean 1000 or 1\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000');
});

test('a failed save says so and keeps the form', async () => {
  const app = await renderFilledEditor();
  app.services.database.failNextStatement(/^insert into "protocols"/);

  await press('Save');

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
});

test('leaving a changed form asks first', async () => {
  await renderFilledEditor();

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen).toHavePathname('/protocols/new');
});

test('library search ignores case, spaces and hyphens', async () => {
  await renderTestApp({ protocol: null }, '/library');

  enterText('Search by name', 'bpc 157');

  expect(screen.getByRole('button', { name: 'BPC-157' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'TB-500' })).toBeNull();
});

test('a custom name that the library has is refused', async () => {
  await renderTestApp({ protocol: null }, '/library');
  await press(/^Custom peptide/);
  enterText('Name', ' tb-500 ');

  await press('Save');

  expect(screen.getByText(/already in the list/)).toBeOnTheScreen();
});

test('a name with symbols reaches the editor unchanged', async () => {
  await renderTestApp({ protocol: null });

  await openProtocolEditor('NAD+');

  expect(screen.getByRole('heading', { name: 'NAD+' })).toBeOnTheScreen();
});

test('search text with symbols becomes the custom name unchanged', async () => {
  await renderTestApp({ protocol: null }, '/library');
  enterText('Search by name', 'Mix A+B & 50% #2');

  await press(/^Custom peptide/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mix A+B & 50% #2');
});

test('a link to the editor does not get around the free limit', async () => {
  const app = await renderTestApp({}, '/protocols/new?name=TB-500');
  enterText('Amount', '2');
  await press('Monday', 'checkbox');

  await press('Save');

  expect(screen).toHavePathname('/paywall');
  expect(app.state.protocols).toHaveLength(1);
});

test('moving a logged dose to later today asks, and choosing tomorrow leaves today done', async () => {
  const app = await createTestApp();
  app.logNextDose();
  await app.moveClockTo('2027-03-01T08:10');
  await showApp(app, `/protocols/${app.getProtocol().id}/edit`);
  await pickDateTime(/^Change 8:00/, { time: '09:00' });
  await press('Save');

  await press(/^Start Tomorrow, 9:00/);

  expect(app.listPendingTimes()[0]).toBe('2027-03-02T09:00');
});

test('deleting a protocol says how many entries go with it, and offers Finish', async () => {
  const app = await renderTestApp();
  await press(/^Log BPC-157/);
  await openProtocolDetail();

  await press('Delete peptide');
  expect(screen.getByText(/^1 entry will be deleted/)).toBeOnTheScreen();
  await press('Finish and keep entries');

  expect(app.getProtocol()).toMatchObject({ state: 'finished', entryCount: 1 });
});
