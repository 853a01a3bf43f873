import { screen } from 'expo-router/testing-library';

import { createTestApp } from '@/store/__tests__/createTestApp';

import { enterText, pickDateTime, press, renderTestApp, showApp } from './renderApp';

const NEW_VIAL_URL = '/protocols/:id/vial/new';

async function renderFilledVialEditor() {
  const app = await renderTestApp({ isPro: true }, NEW_VIAL_URL);
  enterText('Total doses', '10');
  enterText('Number of days', '28');
  return app;
}

test.each([
  ['Doses left', '11', /more than the total of 10/],
  ['Doses left', '2.5', /Use a whole number/],
  ['Doses left', '', /Enter a number from 0/],
  ['Number of days', '', /Enter a number/],
])('%s of "%s" is refused and stays in its field', async (label, value, expectedMessage) => {
  const app = await renderFilledVialEditor();
  enterText(label, value);

  await press('Start vial');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
  expect(app.getProtocol().openVial).toBeNull();
});

test('a use-by date before the opened date is refused', async () => {
  await renderFilledVialEditor();
  await press('A date', 'radio');
  await pickDateTime(/^Use-by date/, { date: '2027-02-28' });

  await press('Start vial');

  expect(screen.getByText(/can’t be before the opened date/)).toBeOnTheScreen();
});

test('5 mg at a dose of 250 mcg works out to 20 doses', async () => {
  await renderTestApp({ isPro: true }, NEW_VIAL_URL);
  await press(/^Work it out/);

  enterText('Amount in the vial', '5');

  expect(screen.getByLabelText('Total doses')).toHaveDisplayValue('20');
});

test('logging the last dose offers a new vial, which starts in two taps', async () => {
  const app = await renderTestApp({ vial: { totalDoses: 8, dosesRemaining: 1, useByDays: 28 } });
  await press(/^Log BPC-157/);

  await press('Start new vial');
  await press('Start vial');

  expect(app.getOpenVial()).toMatchObject({ dosesRemaining: 8, useBy: '2027-03-29' });
});

test('a new vial offers to count the logs since it was opened', async () => {
  const app = await createTestApp({ isPro: true });
  app.logNextDose();
  await showApp(app, `/protocols/${app.getProtocol().id}/vial/new`);
  enterText('Total doses', '10');
  enterText('Number of days', '28');

  await press(/^Count 1 dose/, 'switch');
  await press('Start vial');

  expect(app.getOpenVial().dosesRemaining).toBe(9);
});

describe('a dose change from 5 mg to 7.5 mg with 5 of 8 doses left', () => {
  async function changeDose() {
    const protocol = { doseAmount: 5, doseUnit: 'mg' };
    const vial = { totalDoses: 8, dosesRemaining: 5 };
    const app = await renderTestApp({ protocol, vial }, '/protocols/:id/edit');
    enterText('Amount', '7.5');
    await press('Save');
    return app;
  }

  test('recounts to 3 of 5 when accepted', async () => {
    const app = await changeDose();

    await press('Recount to 3 of 5');

    expect(app.getOpenVial()).toMatchObject({ dosesRemaining: 3, totalDoses: 5 });
  });

  test('changes no count when declined', async () => {
    const app = await changeDose();

    await press('Keep 5 of 8');

    expect(app.getOpenVial()).toMatchObject({ dosesRemaining: 5, totalDoses: 8 });
  });
});

test('a link does not open the vial screen without Pro', async () => {
  await renderTestApp({}, '/protocols/:id/vial');

  expect(screen.getByText('Vial tracking is part of Pro')).toBeOnTheScreen();
});
