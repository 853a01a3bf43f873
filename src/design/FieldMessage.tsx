import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorViewsContext } from './errorScroll';
import { Icon } from './Icon';
import { Caption } from './Text';
import { spacing } from './tokens';

export function FieldMessage({ error }: { error: string | undefined }): ReactNode {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  const hasError = error !== undefined;
  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, hasError]);

  if (!hasError) return null;
  return (
    <View ref={viewRef} accessible role="alert" aria-live="polite" style={styles.message}>
      <View style={styles.icon}>
        <Icon name="circleAlert" color="error" size={14} />
      </View>
      <Caption color="error">{error}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: spacing.xxs },
});
