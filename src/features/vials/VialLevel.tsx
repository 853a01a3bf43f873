import type { ReactNode } from 'react';

import type { ProtocolColor, Vial } from '@/core/model';
import { useTheme } from '@/design/theme';
import { VialArt } from '@/design/VialArt';

interface VialLevelProps {
  /** Null draws an empty vial. */
  vial: Vial | null;
  color: ProtocolColor;
  height: number;
}

export function VialLevel({ vial, color, height }: VialLevelProps): ReactNode {
  const { accents } = useTheme();
  const level = vial ? vial.dosesRemaining / vial.totalDoses : 0;
  const isOpen = vial?.closedAt === null;
  return <VialArt level={level} tint={accents[isOpen ? color : 'slate']} height={height} />;
}
