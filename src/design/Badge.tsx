import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Layout';
import { Text } from './Text';
import { TONE_COLORS, useTheme, type Tone } from './theme';
import { radius, spacing } from './tokens';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} color={content} size={13} />}
      <Text variant="smallStrong" color={content}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
