import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchTestApp } from '@/store/__tests__/createTestApp';
import { createTestDatabase } from '@/store/__tests__/createTestDatabase';
import { createTestServices } from '@/store/__tests__/createTestServices';
import { expectProgressToMatch } from '@/store/__tests__/simulation/invariants';

import { prepareDatabase } from '../database';

// The file stands for the databases on users' phones, so it is never regenerated. It was last used
// at the default time and zone of the test services.
const readFixture = () => readFileSync(join(__dirname, 'fixtures/release-1.0.0.db'));

async function launchFixture() {
  return launchTestApp(await createTestServices({ databaseBytes: readFixture(), isPro: true }));
}

describe('a used database of release 1.0.0', () => {
  test.each(['peptides', 'protocols', 'dose_items', 'vials', 'achievements', 'settings'])(
    'keeps every row and value of %s',
    async (table) => {
      const statement = `select * from ${table} order by 1`;
      const storedRows = (await createTestDatabase(readFixture())).selectRows(statement);

      const app = await launchFixture();

      expect(storedRows).not.toEqual([]);
      expect(app.services.database.selectRows(statement)).toMatchObject(storedRows);
    },
  );

  // A launch then plans the reminders again, so this table is compared before one.
  test('keeps every row and value of reminder_refs through the migrations', async () => {
    const statement = 'select * from reminder_refs order by 1';
    const { db, selectRows } = await createTestDatabase(readFixture());
    const storedRows = selectRows(statement);

    await prepareDatabase(db);

    expect(storedRows).not.toEqual([]);
    expect(selectRows(statement)).toMatchObject(storedRows);
  });

  test('passes the integrity and foreign key checks', async () => {
    const { selectRows } = (await launchFixture()).services.database;

    expect(selectRows('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(selectRows('pragma foreign_key_check')).toEqual([]);
  });

  test('has the same tables, indexes and triggers as a new install', async () => {
    const statement = 'select name, sql from sqlite_master order by name';
    const apps = [await launchFixture(), await launchTestApp(await createTestServices())];

    const [schema, newSchema] = apps.map((app) => app.services.database.selectRows(statement));

    expect(schema).toEqual(newSchema);
  });

  test('loads its protocols and vials', async () => {
    const { protocols } = (await launchFixture()).state;

    expect(protocols).toMatchObject([
      { name: 'Tirzepatide', state: 'active', entryCount: 14, openVial: { dosesRemaining: 5 } },
      { name: 'TB-500', state: 'finished', entryCount: 14, openVial: null },
      { name: 'BPC-157', state: 'active', entryCount: 128, openVial: { dosesRemaining: 23 } },
      { name: 'Testosterone', state: 'active', entryCount: 22, openVial: { dosesRemaining: 2 } },
      { name: 'Ipamorelin', state: 'active', entryCount: 20, openVial: { dosesRemaining: 12 } },
      { name: 'Größe “A” 混合', state: 'paused', entryCount: 3, openVial: null },
    ]);
  });

  test('loads its progress', async () => {
    const { lifetime } = (await launchFixture()).state.progress;

    expect(lifetime).toMatchObject({ totalXp: 2655, injectedCount: 184, bestStreak: 15 });
  });

  test('keeps its totals right through a new log', async () => {
    const app = await launchFixture();

    app.logNextDose();

    expectProgressToMatch(app.dumpRows(), app.state);
  });
});
