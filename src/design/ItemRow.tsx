import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from './colors';
import { Icon } from './Icon';
import { Cell, Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { spacing, TOUCH_TARGET, type TextVariant } from './tokens';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 108;

interface ItemRowProps {
  title?: string;
  titleVariant?: TextVariant;
  titleColor?: ColorRole;
  subtitle?: ReactNode;
  /** A further line below the subtitle, cut off after two lines. */
  footnote?: string;
  leading?: ReactNode;
  /** Part of the row's own touch target, so it holds no control. */
  trailing?: ReactNode;
  /** Controls beside the row's touch target. They wrap below it when the text needs the width. */
  controls?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ItemRow({
  title,
  titleVariant = 'strong',
  titleColor,
  subtitle,
  footnote,
  leading,
  trailing,
  controls,
  hasChevron,
  onPress,
}: ItemRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.content}>
      {leading}
      <Row fills wraps style={styles.textAndTrailing}>
        <Cell minWidth={MIN_TEXT_WIDTH}>
          {title !== undefined && (
            <Text variant={titleVariant} color={titleColor}>
              {title}
            </Text>
          )}
          {subtitle ? <Caption>{subtitle}</Caption> : null}
          {footnote ? <Caption numberOfLines={2}>{footnote}</Caption> : null}
        </Cell>
        {trailing}
      </Row>
      {hasChevron && <Icon name="chevronRight" color="textSecondary" size={18} />}
    </Row>
  );
  return (
    <Row wraps justify="flex-end" style={styles.row}>
      <Cell minWidth={MIN_TEXT_WIDTH + (leading ? TOUCH_TARGET + spacing.md : 0)}>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </Cell>
      {controls ? <Column style={styles.controls}>{controls}</Column> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  content: { minHeight: TOUCH_TARGET + spacing.xs, paddingVertical: spacing.md },
  textAndTrailing: { rowGap: spacing.xs },
  controls: { maxWidth: '100%', paddingVertical: spacing.xs },
});
