import { Platform } from 'react-native';

import { getBackupExclusionModule } from '../../../modules/backup-exclusion';
import { openNativeDatabase } from '../nativeDatabase';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async (name) => ({ name }),
}));
jest.mock('../../../modules/backup-exclusion');

function mockBackupExclusion(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const excludeFromBackup = jest.fn();
  getBackupExclusionModule.mockReturnValue({ excludeFromBackup });
  return excludeFromBackup;
}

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

  expect(db.$client).toEqual({ name: 'dosemark.db' });
});
