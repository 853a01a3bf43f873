import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ColorRole } from './colors';
import { Icon } from './Icon';
import { Cell, Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { spacing, TOUCH_TARGET, type TextVariant } from './tokens';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 108;
const LONG_TEXT_WIDTH = 170;
/** A longer title gets `LONG_TEXT_WIDTH`, which moves the controls below it. */
const SHORT_TITLE_LENGTH = 30;
/** At the default text size. */
const NARROW_WINDOW_WIDTH = 350;

interface ItemRowProps {
  title?: string;
  titleVariant?: TextVariant;
  titleColor?: ColorRole;
  subtitle?: ReactNode;
  /** A further line below the subtitle, cut off after two lines. */
  footnote?: string;
  leading?: ReactNode;
  /** Leaves `leading` out in a narrow window, in favor of the text and the controls. */
  isLeadingOptional?: boolean;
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
  isLeadingOptional,
  trailing,
  controls,
  hasChevron,
  onPress,
}: ItemRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const shownLeading =
    isLeadingOptional && width / fontScale < NARROW_WINDOW_WIDTH ? null : leading;
  const isTitleLong = title !== undefined && title.length > SHORT_TITLE_LENGTH;
  const textWidth = isTitleLong ? LONG_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const content = (
    <Row gap="md" style={styles.content}>
      {shownLeading}
      <Row fills wraps style={styles.textAndTrailing}>
        <Cell minWidth={textWidth}>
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
      <Cell
        minWidth={textWidth + (shownLeading ? TOUCH_TARGET + spacing.md : 0)}
        style={styles.main}
      >
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </Cell>
      {controls ? <Column style={styles.controls}>{controls}</Column> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  // Extends the touch target over the row's padding.
  main: { marginVertical: -spacing.md },
  content: { minHeight: TOUCH_TARGET + spacing.xs, paddingVertical: spacing.md },
  textAndTrailing: { rowGap: spacing.xs },
  controls: { maxWidth: '100%' },
});
