import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';
import { useActions } from '@/store/hooks';

const ACTION_WIDTH = 72;

interface SwipeActionsProps {
  doseItemId: string;
  /** `openEntry` is the row's own tap action. */
  children(openEntry: () => void): ReactNode;
}

/** Edit and Delete behind a row. A tap on the row reaches both through the Log sheet. */
export function SwipeActions({ doseItemId, children }: SwipeActionsProps): ReactNode {
  const styles = useStyles();
  const { openLogSheet, deleteEntry } = useActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const actions = [
    {
      label: text.common.edit,
      icon: 'pencil',
      color: 'primary',
      style: styles.edit,
      run: () => openLogSheet({ doseItemId }),
    },
    {
      label: text.common.delete,
      icon: 'trash',
      color: 'surface',
      style: styles.delete,
      run: () => deleteEntry(doseItemId),
    },
  ] as const;

  // The buttons are mounted only during a swipe, which keeps scrolling light.
  const renderActions = (): ReactNode => (
    <View style={styles.actions}>
      {isSwiped &&
        actions.map(({ label, icon, color, style, run }) => (
          <Touchable
            key={icon}
            style={[styles.action, style]}
            onPress={() => {
              swipeableRef.current?.close();
              run();
            }}
          >
            <Icon name={icon} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children(() => {
        if (!isSwiped) openLogSheet({ doseItemId });
      })}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  edit: { backgroundColor: colors.primaryContainer },
  delete: { backgroundColor: colors.error },
}));
