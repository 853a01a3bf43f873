import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ACHIEVEMENT_IDS, getAchievementProgress } from '@/core/achievements';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/Layout';
import { BarMeter } from '@/design/Meters';
import { Caption, Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

import { ACHIEVEMENT_MEDALS, Medal } from './Medal';

export function AchievementsCard(): ReactNode {
  const { formatDate } = useFormatter();
  const { lifetime, achievements } = useAppState((state) => state.progress);
  const { title, names, unlocked } = text.progress.achievements;
  return (
    <Card title={title} note={text.progress.countOf(achievements.length, ACHIEVEMENT_IDS.length)}>
      {ACHIEVEMENT_IDS.map((id) => {
        const unlockedAt = achievements.find((achievement) => achievement.id === id)?.unlockedAt;
        const { progress, target } = getAchievementProgress(id, lifetime);
        return (
          <Row key={id} accessible gap="md">
            <Medal {...ACHIEVEMENT_MEDALS[id]} isLocked={!unlockedAt} />
            <Column fills>
              <Row wraps justify="space-between">
                <Text variant="strong">{names[id]}</Text>
                {!unlockedAt && <Caption>{text.progress.countOf(progress, target)}</Caption>}
              </Row>
              {unlockedAt ? (
                <Caption>{unlocked(formatDate(unlockedAt, 'short'))}</Caption>
              ) : (
                <Column style={styles.meter}>
                  <BarMeter fraction={progress / target} />
                </Column>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { paddingTop: spacing.xs },
});
