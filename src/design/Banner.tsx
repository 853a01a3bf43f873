import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Cell, Row } from './Layout';
import { Text } from './Text';
import { TONE_COLORS, useTheme, type Tone } from './theme';
import { radius, spacing } from './tokens';

/** A longer message takes the full width, with the actions below it. */
const INLINE_MESSAGE_LENGTH = 60;

export interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

export function Banner({ message, icon, tone = 'warning', actions = [] }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const isStacked = message.length > INLINE_MESSAGE_LENGTH || actions.length > 1;
  return (
    <Row wraps justify="flex-end" style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Cell minWidth={170} style={isStacked && styles.fullWidth}>
        <Row gap="md" style={styles.message}>
          <Icon name={icon} color={content} size={18} />
          <Text variant="note" color={content} aria-live="polite">
            {message}
          </Text>
        </Row>
      </Cell>
      {actions.length > 0 && (
        <Row wraps justify="flex-end" style={isStacked && styles.stackedActions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="link" size="small" color={content} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.banner,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    rowGap: 0,
  },
  message: { paddingVertical: spacing.md, paddingRight: spacing.xs },
  fullWidth: { flexBasis: '100%' },
  stackedActions: { marginTop: -spacing.md },
});
