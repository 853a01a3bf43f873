import type { ReactNode } from 'react';

import { Screen } from '@/design/Screen';

import { AchievementsCard } from './AchievementsCard';
import { ActivityCard } from './ActivityCard';
import { ChallengesCard } from './ChallengesCard';
import { HeadlineStats } from './HeadlineStats';
import { LevelHeader } from './LevelHeader';
import { SiteUsageCard } from './SiteUsageCard';
import { TrendCard } from './TrendCard';

export function ProgressScreen(): ReactNode {
  return (
    <Screen hero={<LevelHeader />}>
      <HeadlineStats />
      <ActivityCard />
      <TrendCard />
      <ChallengesCard />
      <SiteUsageCard />
      <AchievementsCard />
    </Screen>
  );
}
