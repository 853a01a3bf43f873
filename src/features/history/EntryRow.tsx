import type { ReactNode } from 'react';

import { getEntryTime } from '@/core/doseItem';
import type { DoseItem } from '@/core/model';
import { ItemRow } from '@/design/ItemRow';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useFormatter, useProtocol } from '@/store/hooks';

import { describeDueDate } from '../doseLog/describeDueDate';
import { MissedControls } from '../doseLog/MissedControls';
import { OutcomeBadge } from '../doseLog/OutcomeBadge';
import { ProtocolTile } from '../protocols/ProtocolTile';

interface EntryRowProps {
  item: DoseItem;
  /** Replaces the peptide's name and tile, in a list of one protocol. */
  dateTitle?: string;
  onPress(): void;
}

export function EntryRow({ item, dateTitle, onPress }: EntryRowProps): ReactNode {
  const formatter = useFormatter();
  const protocol = useProtocol(item.protocolId);
  const { amount, unit, loggedAt, notes } = item;
  const showsPeptide = dateTitle === undefined;
  const time = formatter.formatTime(getEntryTime(item));
  const site = item.site && text.doses.sites[item.site];

  return (
    <>
      <ItemRow
        leading={showsPeptide && protocol && <ProtocolTile color={protocol.color} />}
        isLeadingOptional
        title={dateTitle ?? protocol?.name}
        subtitle={joinDetails(
          formatter.formatDose(amount, unit),
          loggedAt ? time : text.doses.due(time),
          !showsPeptide && site,
        )}
        footnote={joinDetails(
          showsPeptide && site,
          describeDueDate(item, formatter),
          notes && text.history.quote(notes),
        )}
        trailing={<OutcomeBadge item={item} />}
        onPress={onPress}
      />
      {item.status === 'missed' && <MissedControls doseItemId={item.id} />}
    </>
  );
}
