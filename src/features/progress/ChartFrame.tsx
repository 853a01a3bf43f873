import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/design/Icon';
import type { IconName } from '@/design/icons';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useMeasuredWidth } from '@/design/useMeasuredWidth';

interface ChartFrameProps {
  /** The chart's data in words, for screen readers. */
  summary: string;
  height: number;
  children(width: number): ReactNode;
}

/** Gives a chart the card's width. The chart is a picture: it neither scrolls nor takes taps. */
export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactNode {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={[styles.frame, { height }]}
    >
      {width > 0 && children(width)}
    </View>
  );
}

export function EmptyChart({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <Row gap="md">
      <IconTile name={icon} />
      <Text variant="note" color="textSecondary">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
