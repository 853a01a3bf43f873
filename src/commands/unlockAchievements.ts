import {
  listEarnedAchievements,
  type LifetimeProgress,
  type UnlockedAchievement,
} from '@/core/achievements';
import { listUnlockedAchievements } from '@/db/progressQueries';
import { achievements } from '@/db/schema';

import type { CommandContext } from './context';

/** Stores the achievements that `lifetime` newly earns, and returns all unlocked ones. */
export function unlockAchievements(
  { db, rows, now }: CommandContext,
  lifetime: LifetimeProgress,
): UnlockedAchievement[] {
  const unlocked = listUnlockedAchievements(db);
  const newlyUnlocked = listEarnedAchievements(lifetime)
    .filter((id) => !unlocked.some((achievement) => achievement.id === id))
    .map((id) => ({ id, unlockedAt: now.dateTime }));
  rows.insert(achievements, newlyUnlocked);
  return [...unlocked, ...newlyUnlocked];
}
