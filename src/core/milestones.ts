import type { AchievementId, LifetimeProgress, UnlockedAchievement } from './achievements';
import type { Challenge, ChallengePeriod } from './challenges';
import { getLevelProgress } from './progress';

export type Milestone =
  | { kind: 'achievement'; id: AchievementId }
  | { kind: 'level'; level: number }
  | { kind: 'challenge'; period: ChallengePeriod };

export interface ProgressSummary {
  lifetime: LifetimeProgress;
  challenges: Challenge[];
  achievements: UnlockedAchievement[];
}

/** What `after` has reached that `before` had not, rarest first. */
export function listNewMilestones(before: ProgressSummary, after: ProgressSummary): Milestone[] {
  const milestones: Milestone[] = after.achievements
    .filter(({ id }) => !before.achievements.some((achievement) => achievement.id === id))
    .map(({ id }) => ({ kind: 'achievement', id }));

  const { level } = getLevelProgress(after.lifetime.totalXp);
  if (level > getLevelProgress(before.lifetime.totalXp).level) {
    milestones.push({ kind: 'level', level });
  }

  for (const { period, periodStart, progress, completed } of [...after.challenges].reverse()) {
    const earlier = before.challenges.find(
      (challenge) => challenge.period === period && challenge.periodStart === periodStart,
    );
    // A pause can complete a challenge by lowering its target, which is not celebrated.
    const hasAdvanced = progress > (earlier?.progress ?? 0);
    if (completed && !earlier?.completed && hasAdvanced)
      milestones.push({ kind: 'challenge', period });
  }
  return milestones;
}
