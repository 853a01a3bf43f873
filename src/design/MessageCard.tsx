import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from './tokens';

interface MessageCardProps {
  art: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, locked or failed state that says what to do next. */
export function MessageCard({ art, title, message, action }: MessageCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Column align="center">{art}</Column>
      <Column gap="sm">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size="large" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, padding: spacing.xl, paddingTop: spacing.xl + spacing.sm },
});
