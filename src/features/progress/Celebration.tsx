import { useEffect, type ReactNode } from 'react';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Milestone } from '@/core/milestones';
import { Column } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { MOTION_MS, radius, spacing } from '@/design/tokens';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

import { ACHIEVEMENT_MEDALS, Medal, type MedalDesign } from './Medal';

const TIMEOUT_MS = 3500;

function describeMilestone(milestone: Milestone): { name: string; medal: MedalDesign } {
  const { achievements, challenges, level } = text.progress;
  switch (milestone.kind) {
    case 'achievement':
      return { name: achievements.names[milestone.id], medal: ACHIEVEMENT_MEDALS[milestone.id] };
    case 'level':
      return { name: level(milestone.level), medal: { icon: 'star', color: 'blue' } };
    case 'challenge':
      return {
        name: challenges.names[milestone.period],
        medal: { icon: 'target', color: 'green' },
      };
  }
}

/** One brief banner for everything that a log reached. Taps pass through it. */
export function Celebration(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { dismissMilestones } = useActions();
  const milestones = useAppState((state) => state.milestones);

  useEffect(() => {
    if (!milestones) return;
    const timer = setTimeout(dismissMilestones, TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [milestones, dismissMilestones]);

  const [milestone, ...others] = milestones ?? [];
  if (!milestone) return null;
  const { name, medal } = describeMilestone(milestone);
  const { celebration } = text.progress;
  return (
    <Animated.View
      role="status"
      aria-live="polite"
      entering={FadeInUp.duration(MOTION_MS.fade)}
      style={[styles.banner, { top: top + spacing.xs }]}
    >
      <Animated.View entering={ZoomIn.duration(MOTION_MS.fill)}>
        <Medal {...medal} />
      </Animated.View>
      <Column fills>
        <Caption>
          {joinDetails(
            celebration[milestone.kind],
            others.length > 0 && celebration.more(others.length),
          )}
        </Caption>
        <Text variant="strong">{name}</Text>
      </Column>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  banner: {
    ...elevation,
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(5, 11, 24, 0.25)',
    pointerEvents: 'none',
  },
}));
