import { createContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Leaves room for the field and its heading above the message. */
const FIELD_HEIGHT_ALLOWANCE = 220;

/** The error messages that a form currently shows. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

interface Scrollable {
  scrollTo(position: { y: number }): void;
}

/** Scrolls to the topmost error message inside `contentRef` whenever `submitCount` changes. */
export function useErrorScroll(
  scrollRef: RefObject<Scrollable | null>,
  submitCount = 0,
): { contentRef: RefObject<View | null>; errorViews: Set<View> } {
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  useEffect(() => {
    const content = contentRef.current;
    if (!content) return;
    let topY = Infinity;
    for (const view of errorViews) {
      view.measureLayout(content, (_x, y) => {
        topY = Math.min(topY, y);
        scrollRef.current?.scrollTo({ y: Math.max(0, topY - FIELD_HEIGHT_ALLOWANCE) });
      });
    }
  }, [errorViews, scrollRef, submitCount]);
  return { contentRef, errorViews };
}
