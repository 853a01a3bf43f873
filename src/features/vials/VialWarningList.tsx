import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LocalDate } from '@/core/calendar';
import type { ProtocolOverview } from '@/core/model';
import { getVialForecast } from '@/core/vialForecast';
import { getVialWarning, type VialWarning } from '@/core/vialWarning';
import { ListCard } from '@/design/Card';
import { ItemRow } from '@/design/ItemRow';
import { joinDetails, type Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter, useIsPro, useToday } from '@/store/hooks';

import { VialTile } from './VialLevel';

function describeWarningDetail(
  protocol: ProtocolOverview,
  warning: VialWarning,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  const { warnings } = text.vials;
  const dosesLeft = text.vials.dosesLeft(warning.vial.dosesRemaining);
  switch (warning.kind) {
    case 'expired':
      return warnings.useByWas(formatDate(warning.vial.useBy));
    case 'empty':
      return warnings.startNext;
    case 'useBySoon':
      return joinDetails(text.vials.useBy(formatDate(warning.vial.useBy)), dosesLeft);
    case 'low': {
      const lastCoveredAt = getVialForecast(protocol, today)?.lastCoveredAt;
      return joinDetails(dosesLeft, lastCoveredAt && warnings.lastOne(formatDate(lastCoveredAt)));
    }
    case 'supplyEnding':
      return warnings.notCovered(formatDate(warning.firstUncoveredAt));
  }
}

/** Every protocol's vial warning, for Today. */
export function VialWarningList(): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const protocols = useAppState((state) => state.protocols);
  const rows = (useIsPro() ? protocols : []).flatMap((protocol) => {
    const warning = getVialWarning(protocol, today);
    return warning ? [{ protocol, warning }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.map(({ protocol, warning }) => (
        <ItemRow
          key={protocol.id}
          leading={<VialTile vial={warning.vial} color={protocol.color} />}
          title={text.vials.warnings.headlines[warning.kind](protocol.name)}
          subtitle={describeWarningDetail(protocol, warning, today, formatter)}
          hasChevron
          onPress={() => router.push(`/protocols/${protocol.id}/vial`)}
        />
      ))}
    </ListCard>
  );
}
