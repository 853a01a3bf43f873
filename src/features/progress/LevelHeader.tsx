import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getLevelProgress } from '@/core/progress';
import { Column, Row } from '@/design/Layout';
import { BarMeter, RingMeter } from '@/design/Meters';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

export function LevelHeader(): ReactNode {
  const { formatCount } = useFormatter();
  const totalXp = useAppState((state) => state.progress.lifetime.totalXp);
  const { level, fraction, xpToNextLevel } = getLevelProgress(totalXp);
  return (
    <Column gap="md" style={styles.header}>
      <Text variant="title" color="onHeader" role="heading">
        {text.common.tabs.progress}
      </Text>
      <Row gap="lg">
        <RingMeter size={76} fraction={fraction} label={text.progress.level(level)}>
          <Text variant="title" color="onHeader" maxFontSizeMultiplier={1}>
            {level}
          </Text>
        </RingMeter>
        <Column fills gap="sm">
          <Row wraps justify="space-between">
            <Text variant="heading" color="onHeader">
              {text.progress.level(level)}
            </Text>
            <Text variant="caption" color="onHeader">
              {text.progress.xp(formatCount(totalXp))}
            </Text>
          </Row>
          <BarMeter fraction={fraction} color="onHeader" trackColor="headerTrack" />
          <Text variant="caption" color="onHeader">
            {text.progress.xpToLevel(formatCount(xpToNextLevel), level + 1)}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs, paddingBottom: 0 },
});
