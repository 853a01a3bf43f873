import { addProtocol, startsWith } from '../support/steps';
import { expect, test } from '../support/test';

test('a purchase at the free limit leads to a second protocol, with no external request', async ({
  app,
  page,
  baseURL,
}) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.launch({ scenario: 'free', path: '/peptides' });

  await app.tap('Add');
  await expect(app.getText('The free plan tracks one peptide.')).toBeVisible();
  await app.tap(startsWith('Subscribe'));
  await app.tap('Continue');
  await addProtocol(app, 'TB-500');

  await expect(app.getButton(/^(BPC-157|TB-500).*Active/)).toHaveCount(2);
  expect([...origins]).toEqual([baseURL]);
});

test('a lapse pauses the newer protocols, and one tap resumes them once Pro is back', async ({
  app,
}) => {
  await app.launch({ scenario: 'demo' });

  await app.pressPanelButtons('lapse');
  await expect(
    app.getText(/^Pro has ended, so BPC-157, Testosterone and Ipamorelin/),
  ).toBeVisible();

  await app.tap('See Pro');
  await app.tap(startsWith('Subscribe'));
  await app.tap('Continue');
  await app.tap('Resume');

  await app.openTab('Peptides');
  await expect(app.getButton(/Active|Off-phase/)).toHaveCount(4);
});

test('Delete all data returns to first launch and stays deleted after a reload', async ({
  app,
}) => {
  await app.launch({ scenario: 'free', path: '/settings' });

  await app.tap('Delete all data');
  await app.tap('Continue');
  await app.tap('Delete everything');
  await expect(app.getButton('I understand')).toBeVisible();

  await app.reload();
  await app.tap('I understand');
  await app.tap('Not now');
  await expect(app.getByRole('heading', 'Add your first peptide')).toBeVisible();
});
