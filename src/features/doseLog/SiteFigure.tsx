import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { BODY_SITES, type BodySite, type Site } from '@/core/model';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { text } from '@/i18n/text';

const HALF_BODY_PATH =
  'M69.5 29H76c0 7 6 9 16 12 9 3 12 9 13 18l5 33c2 12 5 22 6 30 1 7-6 8-8 2l-8-28-5-26c-2 12-4 20-3 30 1 10 6 18 6 32 0 20-5 40-6 58-1 12 0 26-4 46-1 6-10 6-10 0 0-18-2-32-2-46-1-16-3-36-5-52h-1.5z';
const BACK_LINES_PATH = 'M70 44v60M70 116v16M47 134q12 10 23-2q11 12 23 2';

/** The front is drawn as in a mirror, so the user's left is on the left in both views. */
const MARKERS: Record<BodySite, { cx: number; cy: number }> = {
  armLeft: { cx: 40, cy: 64 },
  armRight: { cx: 100, cy: 64 },
  abdomenLeft: { cx: 60, cy: 100 },
  abdomenRight: { cx: 80, cy: 100 },
  thighLeft: { cx: 55, cy: 156 },
  thighRight: { cx: 85, cy: 156 },
  gluteLeft: { cx: 56, cy: 122 },
  gluteRight: { cx: 84, cy: 122 },
};

const isOnBack = (site: Site | null): boolean => site === 'gluteLeft' || site === 'gluteRight';

/** Illustrates the choice; the labelled buttons beside it are the control. */
export function SiteFigure({ site, width }: { site: Site | null; width: number }): ReactNode {
  const { colors } = useTheme();
  const showsBack = isOnBack(site);
  const { left, right, front, back } = text.doses.sheet.figure;
  return (
    <Column aria-hidden gap="xs" align="center">
      <Svg width={width} height={width * 2.2} viewBox="14.5 0 111 244">
        <G fill={colors.primaryContainer}>
          <Ellipse cx={70} cy={17} rx={12.5} ry={15} />
          <Path d={HALF_BODY_PATH} />
          <Path d={HALF_BODY_PATH} transform="translate(140 0) scale(-1 1)" />
        </G>
        {showsBack && (
          <Path d={BACK_LINES_PATH} fill="none" stroke={colors.surface} strokeWidth={2} />
        )}
        {BODY_SITES.filter((marker) => isOnBack(marker) === showsBack).map((marker) =>
          marker === site ? (
            <G key={marker} fill={colors.primary}>
              <Circle {...MARKERS[marker]} r={12} fillOpacity={0.22} />
              <Circle {...MARKERS[marker]} r={6.5} />
            </G>
          ) : (
            <Circle
              key={marker}
              {...MARKERS[marker]}
              r={4.5}
              fill={colors.surface}
              stroke={colors.textSecondary}
              strokeWidth={1.5}
            />
          ),
        )}
      </Svg>
      <Row justify="space-between" style={styles.sides}>
        {[left, right].map((side) => (
          <Text key={side} variant="smallStrong" color="textSecondary">
            {side}
          </Text>
        ))}
      </Row>
      <Text variant="small" color="textSecondary">
        {showsBack ? back : front}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  sides: { position: 'absolute', top: 14, left: 6, right: 6 },
});
