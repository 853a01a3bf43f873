import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { lightColors } from './colors';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from './tokens';

interface HeroIntroProps {
  art: ReactNode;
  title: string;
  subtitle: string;
}

export function HeroIntro({ art, title, subtitle }: HeroIntroProps): ReactNode {
  return (
    <Column gap="lg" align="center" style={styles.intro}>
      {art}
      <Column gap="xs">
        <Text variant="title" role="heading" color="onHeader" align="center">
          {title}
        </Text>
        <Text color="onHeader" align="center">
          {subtitle}
        </Text>
      </Column>
    </Column>
  );
}

/** The white rounded square of the app icon. */
export function MarkTile({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <Column align="center" justify="center" style={[styles.tile, shape]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  tile: { backgroundColor: lightColors.surface },
});
