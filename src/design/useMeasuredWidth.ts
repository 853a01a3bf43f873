import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width is 0 until the view that takes `onLayout` has been laid out. */
export function useMeasuredWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A screen that is hidden behind another measures 0, and keeps its last width.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setWidth((lastWidth) => nativeEvent.layout.width || lastWidth);
  return [width, onLayout];
}
