import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { IconTile } from '@/design/Icon';
import { MessageCard } from '@/design/MessageCard';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useLogbook } from '@/store/hooks';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Needs neither the router nor the store, since either may be what failed. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <MessageCard
        art={<IconTile name="triangleAlert" color="warning" />}
        title={title}
        message={message}
        action={{ label: text.common.retry, onPress: onRetry }}
      />
    </ScrollView>
  );
}

export function RenderFailureScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useLogbook().services;
  useEffect(() => reportError(error), [error, reportError]);
  return <FailureScreen {...text.errors.crash} onRetry={retry} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
