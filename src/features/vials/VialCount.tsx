import type { ReactNode } from 'react';

import type { ProtocolOverview, Vial } from '@/core/model';
import { getVialWarning, type VialWarning } from '@/core/vialWarning';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { text } from '@/i18n/text';
import { useIsPro, useToday } from '@/store/hooks';

import { VialLevel } from './VialLevel';

function describeCount(vial: Vial, warning: VialWarning | null): string {
  switch (warning?.kind) {
    case undefined:
      return text.vials.dosesOf(vial.dosesRemaining, vial.totalDoses);
    case 'expired':
    case 'empty':
      return text.vials[warning.kind];
    case 'useBySoon':
      return text.vials.daysToUseBy(warning.daysLeft);
    case 'low':
      return text.vials.dosesLeft(vial.dosesRemaining);
    case 'supplyEnding':
      return text.vials.supplyEnding;
  }
}

/** The open vial's count, or its warning, for a row of the Peptides tab. */
export function VialCount({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const isPro = useIsPro();
  const today = useToday();
  const vial = protocol.openVial;
  if (!isPro || !vial) return null;
  const warning = getVialWarning(protocol, today);
  return (
    <Row>
      <VialLevel vial={vial} color={protocol.color} height={26} />
      <Text variant="captionStrong" color={warning ? 'warning' : 'textPrimary'}>
        {describeCount(vial, warning)}
      </Text>
    </Row>
  );
}
