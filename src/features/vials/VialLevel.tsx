import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ProtocolColor, Vial } from '@/core/model';
import { Column } from '@/design/Layout';
import { useTheme } from '@/design/theme';
import { TOUCH_TARGET } from '@/design/tokens';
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

/** As wide as an icon tile, so that the text of its row lines up with other rows. */
export function VialTile(props: Omit<VialLevelProps, 'height'>): ReactNode {
  return (
    <Column align="center" style={styles.tile}>
      <VialLevel {...props} height={46} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: TOUCH_TARGET },
});
