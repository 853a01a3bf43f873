import type { ReactNode } from 'react';

import { toDate } from '@/core/calendar';
import { getEntryTime } from '@/core/doseItem';
import type { DoseItem } from '@/core/model';
import { ItemRow } from '@/design/ItemRow';
import { joinDetails, type Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

import { MissedControls } from '../doseLog/MissedControls';
import { OutcomeBadge } from '../doseLog/OutcomeBadge';
import { ProtocolTile } from '../protocols/ProtocolTile';

export function describeEntry(item: DoseItem, formatter: Formatter): string {
  const { amount, unit, site, loggedAt, scheduledAt } = item;
  const time = formatter.formatTime(getEntryTime(item));
  const isFromOtherDay = loggedAt && scheduledAt && toDate(loggedAt) !== toDate(scheduledAt);
  return joinDetails(
    formatter.formatDose(amount, unit),
    loggedAt ? time : text.doses.due(time),
    site && text.doses.sites[site],
    isFromOtherDay && text.doses.due(formatter.formatDate(scheduledAt, 'short')),
  );
}

interface EntryRowProps {
  item: DoseItem;
  /** Replaces the peptide's name and tile. Null continues the day of the row above. */
  dateTitle?: string | null;
  onPress(): void;
}

export function EntryRow({ item, dateTitle, onPress }: EntryRowProps): ReactNode {
  const formatter = useFormatter();
  // Selecting the two fields keeps the row from rendering again when the protocols are reloaded.
  const name = useAppState(
    (state) => state.protocols.find(({ id }) => id === item.protocolId)?.name,
  );
  const color = useAppState(
    (state) => state.protocols.find(({ id }) => id === item.protocolId)?.color,
  );
  const showsPeptide = dateTitle === undefined;
  return (
    <>
      <ItemRow
        leading={showsPeptide && color && <ProtocolTile color={color} />}
        title={showsPeptide ? name : (dateTitle ?? undefined)}
        subtitle={describeEntry(item, formatter)}
        footnote={item.notes && text.history.quote(item.notes)}
        trailing={<OutcomeBadge item={item} />}
        onPress={onPress}
      />
      {item.status === 'missed' && <MissedControls doseItemId={item.id} />}
    </>
  );
}
