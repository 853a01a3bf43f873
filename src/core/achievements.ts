import type { LocalDateTime } from './calendar';
import { BODY_SITES } from './model';
import { getLevelProgress, type Streaks } from './progress';

export const ACHIEVEMENT_IDS = [
  'firstLog',
  'streak7',
  'streak30',
  'streak100',
  'level5',
  'level10',
  'allSites',
] as const;
export type AchievementId = (typeof ACHIEVEMENT_IDS)[number];

export interface UnlockedAchievement {
  id: AchievementId;
  unlockedAt: LocalDateTime;
}

/** Figures over the whole history. */
export interface LifetimeProgress extends Streaks {
  totalXp: number;
  injectedCount: number;
  usedBodySiteCount: number;
}

export interface AchievementProgress {
  progress: number;
  target: number;
}

export function getAchievementProgress(
  id: AchievementId,
  lifetime: LifetimeProgress,
): AchievementProgress {
  switch (id) {
    case 'firstLog':
      return { progress: lifetime.injectedCount, target: 1 };
    case 'streak7':
      return { progress: lifetime.bestStreak, target: 7 };
    case 'streak30':
      return { progress: lifetime.bestStreak, target: 30 };
    case 'streak100':
      return { progress: lifetime.bestStreak, target: 100 };
    case 'level5':
      return { progress: getLevelProgress(lifetime.totalXp).level, target: 5 };
    case 'level10':
      return { progress: getLevelProgress(lifetime.totalXp).level, target: 10 };
    case 'allSites':
      return { progress: lifetime.usedBodySiteCount, target: BODY_SITES.length };
  }
}

export function listEarnedAchievements(lifetime: LifetimeProgress): AchievementId[] {
  return ACHIEVEMENT_IDS.filter((id) => {
    const { progress, target } = getAchievementProgress(id, lifetime);
    return progress >= target;
  });
}
