import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { compareTimes, toDate } from '@/core/calendar';
import { listPlannedItems } from '@/core/protocol';
import { ListCard, SectionHeading } from '@/design/Card';
import { ItemRow } from '@/design/ItemRow';
import { text } from '@/i18n/text';
import { useAppState, useFormatter, useToday } from '@/store/hooks';

import { ProtocolTile } from '../protocols/ProtocolTile';

const MIN_ROW_COUNT = 3;

/** Each active protocol's next doses after today, then the paused protocols. */
export function ComingUp(): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const protocols = useAppState((state) => state.protocols);

  const activeProtocols = protocols.filter(({ state }) => state === 'active');
  const dosesPerProtocol = Math.ceil(MIN_ROW_COUNT / activeProtocols.length);
  const doseRows = activeProtocols
    .flatMap((protocol) =>
      listPlannedItems(protocol)
        .filter(({ scheduledAt }) => toDate(scheduledAt) > today)
        .slice(0, dosesPerProtocol)
        .map((item) => ({ protocol, item })),
    )
    .sort((left, right) => compareTimes(left.item.scheduledAt, right.item.scheduledAt))
    .map(({ protocol, item }) => ({
      key: item.id,
      protocol,
      subtitle: formatter.formatDayAndTime(item.scheduledAt),
    }));
  const pausedRows = protocols
    .filter(({ state }) => state === 'paused')
    .map((protocol) => ({ key: protocol.id, protocol, subtitle: text.protocols.phases.paused }));

  const rows = [...doseRows, ...pausedRows];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading>
        {doseRows.length > 0 ? text.today.comingUp : text.today.yourPeptides}
      </SectionHeading>
      <ListCard>
        {rows.map(({ key, protocol, subtitle }) => (
          <ItemRow
            key={key}
            leading={<ProtocolTile color={protocol.color} />}
            title={protocol.name}
            subtitle={subtitle}
            hasChevron
            onPress={() => router.push(`/protocols/${protocol.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
