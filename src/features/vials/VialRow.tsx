import type { ReactNode } from 'react';

import type { ProtocolColor, Vial } from '@/core/model';
import { Badge } from '@/design/Badge';
import { ItemRow } from '@/design/ItemRow';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useFormatter } from '@/store/hooks';

import { VialTile } from './VialLevel';

interface VialRowProps {
  vial: Vial;
  color: ProtocolColor;
  onPress?: () => void;
}

export function VialRow({ vial, color, onPress }: VialRowProps): ReactNode {
  const { formatDate } = useFormatter();
  const { openedAt, closedAt, closeReason, totalDoses, dosesRemaining, lot } = vial;
  const { record } = text.vials;
  const openedDate = formatDate(openedAt, 'short');
  return (
    <ItemRow
      leading={<VialTile vial={vial} color={color} />}
      title={
        closedAt
          ? `${openedDate} – ${formatDate(closedAt, 'short')}`
          : text.vials.opened(openedDate)
      }
      subtitle={joinDetails(
        record.usedOf(totalDoses - dosesRemaining, totalDoses),
        lot && text.vials.lot(lot),
      )}
      trailing={
        <Badge
          tone={closedAt ? 'neutral' : 'success'}
          label={record.states[closeReason ?? 'open']}
        />
      }
      onPress={onPress}
    />
  );
}
