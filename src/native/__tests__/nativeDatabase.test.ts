import { sql } from 'drizzle-orm';
import { Platform } from 'react-native';

import { getBackupExclusionModule } from '../../../modules/backup-exclusion';
import { openNativeDatabase } from '../nativeDatabase';

const mockPrepareSync = jest.fn();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => ({ prepareSync: mockPrepareSync }),
}));
jest.mock('../../../modules/backup-exclusion');

function mockBackupExclusion(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const excludeFromBackup = jest.fn();
  getBackupExclusionModule.mockReturnValue({ excludeFromBackup });
  return excludeFromBackup;
}

beforeEach(() => {
  mockPrepareSync.mockImplementation((source) => ({
    executeSync: () => ({ getAllSync: () => [{ source }] }),
  }));
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', [['/Documents/SQLite']]],
  ['android', []],
])('on %s the backup exclusion is called with %j', async (platform, expectedCalls) => {
  const excludeFromBackup = mockBackupExclusion(platform);

  await openNativeDatabase();

  expect(excludeFromBackup.mock.calls).toEqual(expectedCalls);
});

test('opening can be retried after the backup exclusion fails', async () => {
  mockBackupExclusion('ios').mockRejectedValueOnce(new Error('disk full'));
  await expect(openNativeDatabase()).rejects.toThrow('disk full');

  const db = await openNativeDatabase();

  expect(db.all(sql`select 1`)).toEqual([{ source: 'select 1' }]);
});

test('a repeated query prepares one native statement', async () => {
  mockBackupExclusion('android');
  const db = await openNativeDatabase();
  mockPrepareSync.mockClear();

  for (const value of [1, 2, 3]) db.all(sql`select ${value}`);

  expect(mockPrepareSync.mock.calls).toEqual([['select ?']]);
});
