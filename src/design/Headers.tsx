import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { text } from '@/i18n/text';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { spacing, TOUCH_TARGET } from './tokens';

/** Goes to Today when the screen was opened by a link and has nothing behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title?: string;
  action?: ReactNode;
}

export function BackHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon="chevronLeft" label={text.common.back} onPress={navigateBack} />
      <Column fills>
        {title !== undefined && (
          <Text variant="strong" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function TabHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <Row wraps justify="space-between" style={[styles.header, styles.tabHeader]}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tabHeader: { minHeight: TOUCH_TARGET + 2 * spacing.md, paddingLeft: 20, alignContent: 'center' },
  action: { minWidth: TOUCH_TARGET },
});
