import { createContext, useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

/** Leaves room for the field and its heading above the message. */
const FIELD_HEIGHT_ALLOWANCE = 150;
/** A message above this position is in view from the top, with the form's heading uncut. */
const TOP_REGION_HEIGHT = 300;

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
    if (!content || errorViews.size === 0) return;
    // On a small phone the keyboard would cover the message.
    Keyboard.dismiss();
    let topY = Infinity;
    for (const view of errorViews) {
      view.measureLayout(content, (_x, y) => {
        topY = Math.min(topY, y);
        scrollRef.current?.scrollTo({
          y: topY < TOP_REGION_HEIGHT ? 0 : topY - FIELD_HEIGHT_ALLOWANCE,
        });
      });
    }
  }, [errorViews, scrollRef, submitCount]);
  return { contentRef, errorViews };
}
