import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ProtocolOverview } from '@/core/model';
import type { Moment } from '@/core/moment';
import { getProtocolPhase } from '@/core/protocol';
import { ListCard } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { Caption } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { describeScheduleBriefly } from '@/i18n/describeSchedule';
import { joinDetails, type Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

import { VialCount } from '../vials/VialCount';
import { PhaseBadge } from './PhaseBadge';
import { ProtocolTile } from './ProtocolTile';

function describeNextDose(protocol: ProtocolOverview, now: Moment, formatter: Formatter): string {
  if (protocol.pausedAt) return text.protocols.pausedSince(formatter.formatDate(protocol.pausedAt));
  const scheduledAt = protocol.pendingItems[0]?.scheduledAt;
  if (scheduledAt === undefined) return text.today.nothingScheduled;
  const isWaitingForCycle =
    getProtocolPhase(protocol, now.date) === 'offPhase' && scheduledAt > now.dateTime;
  return isWaitingForCycle
    ? text.protocols.backOn(formatter.formatDate(scheduledAt))
    : formatter.formatDayAndTime(scheduledAt);
}

export function ProtocolCard({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const formatter = useFormatter();
  const now = useAppState((state) => state.now);
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  return (
    <Touchable onPress={() => router.push(`/protocols/${protocol.id}`)}>
      <ListCard>
        <ItemRow
          leading={<ProtocolTile color={protocol.color} />}
          title={protocol.name}
          subtitle={joinDetails(
            formatter.formatDose(protocol.doseAmount, protocol.doseUnit),
            describeScheduleBriefly(protocol, firstWeekday),
          )}
          trailing={<PhaseBadge protocol={protocol} />}
        />
        <Row wraps justify="space-between" style={styles.footer}>
          <Row style={styles.nextDose}>
            <Icon name={protocol.pausedAt ? 'pause' : 'clock'} color="textSecondary" size={15} />
            <Caption>{describeNextDose(protocol, now, formatter)}</Caption>
          </Row>
          <VialCount protocol={protocol} />
        </Row>
      </ListCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 46, alignContent: 'center', paddingVertical: spacing.sm },
  nextDose: { maxWidth: '100%' },
});
