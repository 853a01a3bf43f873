import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { AchievementId } from '@/core/achievements';
import type { ProtocolColor } from '@/core/model';
import { Icon } from '@/design/Icon';
import type { IconName } from '@/design/icons';
import { Column } from '@/design/Layout';
import { useTheme } from '@/design/theme';

export interface MedalDesign {
  icon: IconName;
  color: ProtocolColor;
}

export const ACHIEVEMENT_MEDALS: Record<AchievementId, MedalDesign> = {
  firstLog: { icon: 'penLine', color: 'blue' },
  streak7: { icon: 'flame', color: 'orange' },
  streak30: { icon: 'zap', color: 'pink' },
  streak100: { icon: 'trophy', color: 'gold' },
  level5: { icon: 'star', color: 'violet' },
  level10: { icon: 'crown', color: 'green' },
  allSites: { icon: 'personStanding', color: 'teal' },
};

const HEXAGON_PATH = 'M24 4l17.3 10v20L24 44 6.7 34V14z';
const INNER_HEXAGON_PATH = 'M24 5.5l16 9.25v18.5L24 42.5l-16-9.25v-18.5z';
const SIZE = 52;

export function Medal({ icon, color, isLocked }: MedalDesign & { isLocked?: boolean }): ReactNode {
  const { colors, accents } = useTheme();
  const fill = isLocked ? colors.surfaceVariant : accents[color];
  return (
    <Column aria-hidden align="center" justify="center" style={styles.medal}>
      <Svg viewBox="0 0 48 48" width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path d={HEXAGON_PATH} fill={fill} stroke={fill} strokeWidth={7} strokeLinejoin="round" />
        <Path
          d={INNER_HEXAGON_PATH}
          fill="none"
          stroke={isLocked ? colors.outlineStrong : colors.onPrimary}
          strokeOpacity={0.4}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon name={icon} color={isLocked ? 'textSecondary' : 'onPrimary'} size={22} />
    </Column>
  );
}

const styles = StyleSheet.create({
  medal: { width: SIZE, height: SIZE },
});
