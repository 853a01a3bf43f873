import type { ReactNode } from 'react';

import {
  getAdherence,
  getOnTimeRate,
  HEADLINE_WINDOW_DAYS,
  sumHeadlineCounts,
} from '@/core/progress';
import { Card } from '@/design/Card';
import { Cell, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { formatPercent } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useToday } from '@/store/hooks';

export function HeadlineStats(): ReactNode {
  const { currentStreak, bestStreak } = useAppState((state) => state.progress.lifetime);
  const counts = sumHeadlineCounts(
    useAppState((state) => state.recentDays),
    useToday(),
  );
  const { progress } = text;
  const windowNote = progress.lastDays(HEADLINE_WINDOW_DAYS);
  const stats = [
    { label: progress.streak, value: String(currentStreak), note: progress.bestStreak(bestStreak) },
    { label: progress.adherence, value: formatPercent(getAdherence(counts)), note: windowNote },
    { label: progress.onTime, value: formatPercent(getOnTimeRate(counts)), note: windowNote },
  ];
  return (
    <Card>
      <Row wraps>
        {stats.map(({ label, value, note }) => (
          <Cell
            key={label}
            minWidth={76}
            align="center"
            accessible
            role="group"
            aria-label={`${label}: ${value}. ${note}`}
          >
            <Text variant="heading">{value}</Text>
            <Caption color="textPrimary">{label}</Caption>
            <Text variant="small" color="textSecondary">
              {note}
            </Text>
          </Cell>
        ))}
      </Row>
    </Card>
  );
}
