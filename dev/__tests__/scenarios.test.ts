import { getVialWarning } from '@/core/vialWarning';
import { prepareDatabase } from '@/db/database';
import { launchTestApp } from '@/store/__tests__/createTestApp';
import { createTestServices } from '@/store/__tests__/createTestServices';

import { loadScenario } from '../scenarios';

async function launchScenario(name) {
  const services = await createTestServices({ now: '2027-01-11T09:41', isPro: true });
  await prepareDatabase(services.database.db);
  loadScenario(name, services.database.db, services.clock.getNow(), services.createId);
  return launchTestApp(services);
}

test('the demo scenario has a fine, a low and a soon-to-expire vial', async () => {
  const { protocols, now } = (await launchScenario('demo')).state;

  const warningKinds = protocols
    .filter(({ openVial }) => openVial)
    .map((protocol) => getVialWarning(protocol, now.date)?.kind ?? 'fine');

  expect(warningKinds).toEqual(expect.arrayContaining(['fine', 'low', 'useBySoon']));
});

test('the large scenario has 50,000 entries', async () => {
  const { protocols } = (await launchScenario('large')).state;

  expect(protocols.reduce((sum, { entryCount }) => sum + entryCount, 0)).toBe(50_000);
});
