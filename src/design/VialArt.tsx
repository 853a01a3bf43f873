import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { darkAccents, lightColors } from './colors';
import { Row } from './Layout';
import { useTheme } from './theme';
import { MOTION_MS } from './tokens';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BOTTLE_PATH =
  'M27 24h26v7c0 9 19 10 19 26v67a12 12 0 0 1-12 12H20a12 12 0 0 1-12-12V57c0-16 19-17 19-26z';
const SCALE_MARKS_PATH = 'M56 64H67M61 78H67M56 92H67M61 106H67M56 120H67';
const SURFACE_Y = { full: 54, nearlyEmpty: 130, empty: 144 };

interface VialArtProps {
  /** From 0 to 1. */
  level: number;
  tint: string;
  height: number;
  /** Draws white glass in both themes, for a vial on the gradient header or the app mark. */
  isLight?: boolean;
}

export function VialArt({ level, tint, height, isLight }: VialArtProps): ReactNode {
  const theme = useTheme();
  const colors = isLight ? lightColors : theme.colors;
  const clipId = `vial${useId().replace(/\W/g, '')}`;
  const { full, nearlyEmpty, empty } = SURFACE_Y;
  const targetY = level === 0 ? empty : nearlyEmpty - level * (nearlyEmpty - full);
  const surfaceY = useDerivedValue(() => withTiming(targetY, { duration: MOTION_MS.fill }));
  const backWaveProps = useAnimatedProps(() => ({
    d: `M0 ${surfaceY.get() - 3}q20 -5 40 0t40 0V150H0z`,
  }));
  const frontWaveProps = useAnimatedProps(() => ({
    d: `M0 ${surfaceY.get()}q20 5 40 0t40 0V150H0z`,
  }));

  return (
    <View aria-hidden>
      <Svg width={(height * 80) / 140} height={height} viewBox="0 0 80 140">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={BOTTLE_PATH} />
          </ClipPath>
        </Defs>
        <Path d={BOTTLE_PATH} fill={colors.surface} />
        <Path d={BOTTLE_PATH} fill={tint} fillOpacity={0.1} />
        <G clipPath={`url(#${clipId})`} fill={tint}>
          <AnimatedPath animatedProps={backWaveProps} fillOpacity={0.4} />
          <AnimatedPath animatedProps={frontWaveProps} />
        </G>
        <G strokeLinecap="round" fill="none">
          <Path
            d={SCALE_MARKS_PATH}
            stroke={colors.textPrimary}
            strokeOpacity={0.28}
            strokeWidth={1.6}
          />
          <Path d="M17 60v34" stroke={colors.onHeader} strokeOpacity={0.7} strokeWidth={4} />
          <Path d={BOTTLE_PATH} stroke={tint} strokeOpacity={0.55} strokeWidth={2} />
        </G>
        <Rect x={20} y={10} width={40} height={16} rx={4} fill={lightColors.outlineStrong} />
        <Rect x={17} y={3} width={46} height={10} rx={4} fill={tint} />
      </Svg>
    </View>
  );
}

export function VialTrio({ isOnHeader }: { isOnHeader?: boolean }): ReactNode {
  const theme = useTheme();
  const accents = isOnHeader ? darkAccents : theme.accents;
  const height = isOnHeader ? 80 : 132;
  return (
    <Row align="flex-end">
      <VialArt level={0.25} tint={accents.teal} height={height * 0.7} isLight={isOnHeader} />
      <VialArt level={0.75} tint={accents.blue} height={height} isLight={isOnHeader} />
      <VialArt level={0.5} tint={accents.violet} height={height * 0.7} isLight={isOnHeader} />
    </Row>
  );
}
