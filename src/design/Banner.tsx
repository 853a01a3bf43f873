import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Cell, Row } from './Layout';
import { Text } from './Text';
import { TONE_COLORS, useTheme, type Tone } from './theme';
import { radius, spacing } from './tokens';

export interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

export function Banner({ message, icon, tone = 'warning', actions = [] }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <Row wraps justify="flex-end" style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Cell minWidth={message.length > 60 ? 260 : 170}>
        <Row gap="md" style={styles.message}>
          <Icon name={icon} color={content} size={18} />
          <Text variant="note" color={content} aria-live="polite">
            {message}
          </Text>
        </Row>
      </Cell>
      {actions.length > 0 && (
        <Row wraps justify="flex-end">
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
  message: { paddingVertical: spacing.md },
});
