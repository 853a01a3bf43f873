import { getEntryTime } from '@/core/doseItem';
import { prepareDatabase } from '@/db/database';

import { loadScenario } from '../../../dev/scenarios';
import { launchTestApp } from './createTestApp';
import { createTestServices } from './createTestServices';

const PAGE_SIZE = 97;

let app;
let protocolIds;

beforeAll(async () => {
  const services = await createTestServices({ isPro: true });
  await prepareDatabase(services.database.db);
  loadScenario('threeYears', services.database.db, services.clock.getNow(), services.createId);
  app = await launchTestApp(services);
  protocolIds = app.state.protocols.map(({ id }) => id);
  // Entries with one time, which a cursor on the time alone would drop or repeat.
  for (let index = 0; index < PAGE_SIZE + 3; index++) app.logExtraDose({}, protocolIds[index % 2]);
  await app.waitUntilIdle();
});

function listAllPages(filter) {
  const entries = [];
  for (;;) {
    const page = app.state.queries.listEntries(filter, PAGE_SIZE, entries.at(-1));
    if (page.length === 0) return entries;
    entries.push(...page);
  }
}

const FILTER_CASES = [
  [undefined, undefined],
  ['missed', undefined],
  [undefined, 1],
  [undefined, 2],
  ['injected', 2],
];

const buildFilter = (status, protocolCount) => ({
  status,
  protocolIds: protocolCount && protocolIds.slice(0, protocolCount),
});

describe.each(FILTER_CASES)('with status %s and protocol count %s', (status, protocolCount) => {
  test('the pages hold every matching entry once, newest first', () => {
    const filter = buildFilter(status, protocolCount);
    const toKey = (item) => getEntryTime(item) + item.id;
    const expectedKeys = app
      .listItems()
      .filter((item) => (status ? item.status === status : item.status !== 'pending'))
      .filter((item) => filter.protocolIds?.includes(item.protocolId) ?? true)
      .map(toKey);

    expect(listAllPages(filter).map(toKey)).toEqual(expectedKeys.sort().reverse());
  });

  test('a later page is an index search with no sort', () => {
    const { database } = app.services;
    const [entry] = app.listItems();
    const statements = [];
    database.onStatement = (statement) => statements.push(statement);

    app.state.queries.listEntries(buildFilter(status, protocolCount), PAGE_SIZE, entry);

    const plan = database.selectRows(`explain query plan ${statements[0]}`);
    expect(plan.map(({ detail }) => detail)).toEqual([
      expect.stringMatching(/^SEARCH dose_items USING INDEX .*\(entryAt,id\)</),
    ]);
  });
});

test('the record of a vial lists the logs that took a dose from it', () => {
  expect(listAllPages({ vialId: app.getOpenVial().id })).toHaveLength(20);
});

test('the store holds no entry from before yesterday', () => {
  const oldEntries = app.listItems().filter((item) => getEntryTime(item) < '2027-02-28');
  const serializedState = JSON.stringify(app.state);

  expect(oldEntries.length).toBeGreaterThan(2000);
  expect(oldEntries.filter(({ id }) => serializedState.includes(id))).toEqual([]);
});
