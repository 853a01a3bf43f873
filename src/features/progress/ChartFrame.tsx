import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
