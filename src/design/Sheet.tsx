import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorViewsContext, useErrorScroll } from './errorScroll';
import { Scrim } from './Scrim';
import { createThemedStyles } from './theme';
import { MOTION_MS, radius, spacing } from './tokens';

interface SheetProps {
  label: string;
  /** False while the content has unsaved changes. */
  canSwipeToClose: boolean;
  /** Called by a swipe down, a tap outside the sheet and Android's back button. */
  onRequestClose(): void;
  /** A form's count of submissions; each one scrolls to its first error. */
  submitCount?: number;
  /** Set while a field at the end of the content has focus, to keep it above the keyboard. */
  isEndFocused?: boolean;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Open while mounted. */
export function Sheet({
  label,
  canSwipeToClose,
  onRequestClose,
  submitCount,
  isEndFocused,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, errorViews } = useErrorScroll(scrollRef, submitCount);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(bottom, spacing.lg);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  useEffect(() => {
    if (!isEndFocused) return;
    const scrollToEnd = (): void => scrollRef.current?.scrollToEnd();
    scrollToEnd();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEnd);
    return () => subscription.remove();
  }, [isEndFocused]);

  return (
    <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(MOTION_MS.fade)} style={StyleSheet.absoluteFill}>
        <Scrim onPress={onRequestClose} />
      </Animated.View>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={top + spacing.sm}
        enablePanDownToClose={canSwipeToClose}
        keyboardBlurBehavior="restore"
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onRequestClose}
      >
        {/* The sheet is as tall as the scroll content, so that content leaves room for the footer. */}
        <View style={styles.body}>
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              collapsable={false}
              style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
            >
              <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
            </View>
          </BottomSheetScrollView>
          {footer ? (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.card + spacing.xs,
    borderTopRightRadius: radius.card + spacing.xs,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.outlineStrong,
  },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
