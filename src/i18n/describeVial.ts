import type { VialWarning } from '@/core/vialWarning';

import type { Formatter } from './format';
import { text } from './text';

export function describeVialWarning(warning: VialWarning, formatter: Formatter): string {
  const { warnings } = text.vials;
  switch (warning.kind) {
    case 'expired':
      return warnings.expired(formatter.formatDate(warning.vial.useBy));
    case 'empty':
      return warnings.empty;
    case 'useBySoon':
      return warnings.useBySoon(warning.daysLeft);
    case 'low':
      return warnings.low(warning.vial.dosesRemaining);
    case 'supplyEnding':
      return warnings.supplyEnding(formatter.formatDate(warning.firstUncoveredAt));
  }
}
