import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorViewsContext, useErrorScroll } from './errorScroll';
import { createThemedStyles, useTheme } from './theme';
import { spacing } from './tokens';

/** Lets the last row scroll clear of a toast. */
export const SCROLL_END_PADDING = 96;
const HERO_FADE_HEIGHT = 200;

interface ScreenFrameProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  hasHero?: boolean;
  children: ReactNode;
}

/** The page around content that scrolls by itself, such as a virtualized list. */
export function ScreenFrame({ header, footer, hasHero, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && <StatusBar style={hasHero ? 'light' : 'auto'} />}
      <View style={[{ height: top }, hasHero && styles.heroTop]} />
      {header}
      {children}
      {footer ? (
        <View
          style={[
            styles.footer,
            !hasHero && styles.raisedFooter,
            { paddingBottom: Math.max(bottom, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function Hero({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.backdrop}>
        <View style={[styles.overscroll, styles.heroTop]} />
        <LinearGradient colors={[colors.headerTop, colors.headerBottom]} style={styles.gradient} />
        <LinearGradient colors={[colors.headerBottom, colors.background]} style={styles.heroFade} />
      </View>
      <View style={styles.hero}>{children}</View>
    </View>
  );
}

interface ScreenProps extends Omit<ScreenFrameProps, 'hasHero'> {
  /** Content on the blue gradient at the top of the page. */
  hero?: ReactNode;
  /** A form's count of submissions; each one scrolls to its first error. */
  submitCount?: number;
}

export function Screen({ hero, submitCount, children, ...frameProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { contentRef, errorViews } = useErrorScroll(scrollRef, submitCount);
  const paddingBottom = frameProps.footer ? spacing.lg : SCROLL_END_PADDING;
  return (
    <ScreenFrame hasHero={hero !== undefined} {...frameProps}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {hero !== undefined && <Hero>{hero}</Hero>}
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  raisedFooter: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.outline },
  heroTop: { backgroundColor: colors.headerTop },
  hero: { padding: spacing.lg, paddingTop: spacing.md },
  // Behind a short header, the gradient continues below the first card's top edge.
  backdrop: { position: 'absolute', width: '100%', height: '100%', minHeight: 220 },
  gradient: { flex: 1 },
  overscroll: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
  heroFade: {
    position: 'absolute',
    bottom: 1 - HERO_FADE_HEIGHT,
    width: '100%',
    height: HERO_FADE_HEIGHT,
  },
}));
