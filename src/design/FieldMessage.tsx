import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorViewsContext } from './errorScroll';
import { Icon } from './Icon';
import { Caption } from './Text';
import { spacing } from './tokens';

export function FieldMessage({ error }: { error: string | undefined }): ReactNode {
  const errorViews = use(ErrorViewsContext);
  if (error === undefined) return null;

  function registerView(view: View): () => void {
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }

  return (
    <View ref={registerView} accessible role="alert" aria-live="polite" style={styles.message}>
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
