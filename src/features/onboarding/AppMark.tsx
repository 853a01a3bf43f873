import type { ReactNode } from 'react';

import { lightColors } from '@/design/colors';
import { MarkTile } from '@/design/HeroIntro';
import { VialArt } from '@/design/VialArt';

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <MarkTile size={size}>
      <VialArt level={0.55} tint={lightColors.primary} height={size * 0.72} isLight />
    </MarkTile>
  );
}
