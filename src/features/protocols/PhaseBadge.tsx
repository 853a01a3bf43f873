import type { ReactNode } from 'react';

import type { ProtocolOverview } from '@/core/model';
import { getProtocolPhase, type ProtocolPhase } from '@/core/protocol';
import { Badge } from '@/design/Badge';
import type { Tone } from '@/design/theme';
import { text } from '@/i18n/text';
import { useToday } from '@/store/hooks';

const TONES: Record<ProtocolPhase, Tone> = {
  active: 'success',
  offPhase: 'primary',
  paused: 'warning',
  finished: 'neutral',
};

export function PhaseBadge({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const phase = getProtocolPhase(protocol, useToday());
  return <Badge label={text.protocols.phases[phase]} tone={TONES[phase]} />;
}
