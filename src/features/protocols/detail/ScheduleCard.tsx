import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toDate } from '@/core/calendar';
import { isOverdue } from '@/core/doseItem';
import type { ProtocolOverview, ScheduledItem } from '@/core/model';
import { countMinutesUntil } from '@/core/moment';
import { getNextDueItem, listDueItems } from '@/core/protocol';
import { ListCard } from '@/design/Card';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { BarMeter } from '@/design/Meters';
import { Caption } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { formatDuration } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter, useTickingNow } from '@/store/hooks';

import { PendingControls } from '../../doseLog/PendingControls';
import { ProtocolTile } from '../ProtocolTile';
import { UpcomingDays } from './UpcomingDays';

const detailText = text.protocols.detail;

function describeTiming(minutesUntilDue: number): string {
  if (minutesUntilDue > 0) return detailText.nextDue(formatDuration(minutesUntilDue));
  if (!isOverdue(minutesUntilDue)) return text.today.dueNow;
  return `${text.today.overdueBy} ${formatDuration(-minutesUntilDue)}`;
}

interface PendingRowProps {
  protocol: ProtocolOverview;
  item: ScheduledItem;
}

function PendingRow({ protocol, item }: PendingRowProps): ReactNode {
  const { openLogSheet } = useActions();
  const now = useTickingNow();
  const isLoggableInOneTap = toDate(item.scheduledAt) <= now.date;
  const isPrimary = item === protocol.pendingItems[0];
  return (
    <ItemRow
      leading={<ProtocolTile color={protocol.color} icon="clock" />}
      isLeadingOptional
      title={useFormatter().formatDayAndTime(item.scheduledAt)}
      subtitle={describeTiming(countMinutesUntil(item.scheduledAt, now))}
      controls={
        isLoggableInOneTap && (
          <PendingControls item={item} name={protocol.name} isPrimary={isPrimary} />
        )
      }
      onPress={() => openLogSheet({ doseItemId: item.id })}
    />
  );
}

export function ScheduleCard({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const { formatDate } = useFormatter();
  const now = useAppState((state) => state.now);
  const { state, pausedAt, finishedAt, injectedCount, finishAfterCount, color } = protocol;
  const nextItem = getNextDueItem(protocol, now.dateTime);
  const items = [...listDueItems([protocol], now.dateTime), ...(nextItem ? [nextItem] : [])];

  return (
    <ListCard>
      {items.map((item) => (
        <PendingRow key={item.id} protocol={protocol} item={item} />
      ))}
      {state === 'active' && <UpcomingDays protocol={protocol} />}
      {state === 'paused' && pausedAt && (
        <ItemRow
          leading={<ProtocolTile color={color} icon="pause" />}
          title={text.protocols.pausedSince(formatDate(pausedAt))}
          subtitle={detailText.pausedMessage}
        />
      )}
      {finishedAt && (
        <ItemRow
          leading={<ProtocolTile color={color} icon="flag" />}
          title={detailText.finishedOn(formatDate(finishedAt))}
          subtitle={text.protocols.injections(injectedCount)}
        />
      )}
      {state !== 'finished' && finishAfterCount !== null && (
        <Column gap="sm" style={styles.course}>
          <Caption>{detailText.courseProgress(injectedCount, finishAfterCount)}</Caption>
          <BarMeter fraction={injectedCount / finishAfterCount} />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  course: { paddingVertical: spacing.md },
});
