import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getLevelProgress } from '@/core/progress';
import { IconButton } from '@/design/Button';
import { Icon } from '@/design/Icon';
import type { IconName } from '@/design/icons';
import { Column, Row } from '@/design/Layout';
import { RingMeter } from '@/design/Meters';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter, useToday } from '@/store/hooks';

import { useAddPeptide } from '../protocols/useAddPeptide';
import { Countdown } from './Countdown';

function HeaderChip({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row style={useStyles().chip}>
      <Icon name={icon} color="onHeader" size={15} />
      <Text variant="captionStrong" color="onHeader">
        {label}
      </Text>
    </Row>
  );
}

function LoggedRing(): ReactNode {
  const items = useAppState((state) => state.todayItems).filter(({ kind }) => kind === 'scheduled');
  if (items.length === 0) return null;
  const loggedCount = items.filter(({ status }) => status === 'injected').length;
  return (
    <RingMeter
      size={90}
      fraction={loggedCount / items.length}
      label={text.today.loggedSummary(loggedCount, items.length)}
    >
      <Text variant="heading" color="onHeader" maxFontSizeMultiplier={1.1}>
        {loggedCount}/{items.length}
      </Text>
      <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.1}>
        {text.today.logged}
      </Text>
    </RingMeter>
  );
}

export function TodayHeader(): ReactNode {
  const styles = useStyles();
  const { openLogSheet } = useActions();
  const addPeptide = useAddPeptide();
  const date = useFormatter().formatDate(useToday(), 'long');
  const hasProtocols = useAppState((state) => state.protocols.length > 0);
  const { currentStreak, totalXp } = useAppState((state) => state.progress.lifetime);

  return (
    <Column gap="md">
      <Row>
        <Column fills style={styles.inset}>
          <Text variant="caption" color="onHeader">
            {date}
          </Text>
          <Text variant="title" color="onHeader" role="heading">
            {text.common.today}
          </Text>
        </Column>
        <IconButton
          icon="settings"
          variant="header"
          label={text.today.settings}
          onPress={() => router.push('/settings')}
        />
        <IconButton
          icon="plus"
          variant="headerSolid"
          label={hasProtocols ? text.today.logOther : text.protocols.empty.title}
          onPress={hasProtocols ? () => openLogSheet({}) : addPeptide}
        />
      </Row>
      {hasProtocols && (
        <Column gap="md" style={styles.inset}>
          <Row>
            <Countdown />
            <LoggedRing />
          </Row>
          <Row wraps>
            <HeaderChip icon="flame" label={text.today.streak(currentStreak)} />
            <HeaderChip icon="star" label={text.progress.level(getLevelProgress(totalXp).level)} />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  inset: { paddingLeft: spacing.xs },
  chip: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.round,
    backgroundColor: colors.headerControl,
  },
}));
