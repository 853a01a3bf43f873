import type { ReactNode } from 'react';

import { getDoseOutcome, type DoseOutcome } from '@/core/doseItem';
import type { DoseItem } from '@/core/model';
import { Badge, type BadgeProps } from '@/design/Badge';
import { text } from '@/i18n/text';

const APPEARANCES: Record<DoseOutcome, Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'primary', icon: 'clock' },
  onTime: { tone: 'success', icon: 'check' },
  early: { tone: 'warning', icon: 'clock' },
  late: { tone: 'warning', icon: 'clock' },
  extra: { tone: 'primary', icon: 'plus' },
  skipped: { tone: 'neutral', icon: 'skipForward' },
  missed: { tone: 'error', icon: 'circleAlert' },
};

export function OutcomeBadge({ item }: { item: DoseItem }): ReactNode {
  const outcome = getDoseOutcome(item);
  return <Badge label={text.doses.outcomes[outcome]} {...APPEARANCES[outcome]} />;
}
