import type { AchievementId } from '@/core/achievements';
import { MONTHLY_ON_TIME_COUNT, WEEKLY_ADHERENCE_PERCENT } from '@/core/challenges';

export const progressText = {
  level: (level: number): string => `Level ${level}`,
  xp: (xp: string): string => `${xp} XP`,
  xpToLevel: (xp: string, level: number): string => `${xp} XP to level ${level}`,
  streak: 'Day streak',
  bestStreak: (dayCount: number): string => `Best ${dayCount}`,
  adherence: 'Adherence',
  onTime: 'On time',
  lastDays: (dayCount: number): string => `${dayCount} days`,
  countOf: (count: number, total: number): string => `${count} of ${total}`,
  activity: {
    title: 'Last 30 days',
    kinds: {
      complete: 'All injected',
      partial: 'Some injected',
      broken: 'Skipped or missed',
      open: 'Pending',
      extra: 'Extra only',
      none: 'No doses',
    },
    noDoses: 'No doses on this day.',
  },
  trend: {
    title: 'Weekly adherence',
    empty: 'Your line starts with your first scheduled dose.',
    week: (date: string, rate: string | null): string => `Week of ${date}: ${rate ?? 'no doses'}`,
  },
  sites: {
    title: 'Injection sites',
    empty: 'Sites you add to your entries are counted here.',
    regions: { arm: 'Arm', abdomen: 'Abdomen', thigh: 'Thigh', glute: 'Glute', other: 'Other' },
    left: 'Left',
    right: 'Right',
  },
  challenges: {
    title: 'Challenges',
    names: {
      daily: 'Log all of today’s doses',
      weekly: `${WEEKLY_ADHERENCE_PERCENT}% adherence this week`,
      monthly: `${MONTHLY_ON_TIME_COUNT} on-time doses this month`,
    },
    soFar: (rate: string): string => `${rate} so far`,
    done: 'Done',
    noDoses: 'No doses this week',
    resetsAtMidnight: 'Resets at midnight',
    resetsOn: (date: string): string => `Resets ${date}`,
  },
  achievements: {
    title: 'Achievements',
    names: {
      firstLog: 'First log',
      streak7: '7-day streak',
      streak30: '30-day streak',
      streak100: '100-day streak',
      level5: 'Level 5',
      level10: 'Level 10',
      allSites: 'All sites used',
    } satisfies Record<AchievementId, string>,
    unlocked: (date: string): string => `Unlocked ${date}`,
  },
  celebration: {
    achievement: 'Achievement unlocked',
    level: 'Level up',
    challenge: 'Challenge complete',
    more: (count: number): string => `+${count} more`,
  },
};
