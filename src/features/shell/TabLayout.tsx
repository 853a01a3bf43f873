import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/design/Icon';
import type { IconName } from '@/design/icons';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';

export const TAB_BAR_HEIGHT = 62;

const TABS: { name: keyof typeof text.common.tabs; icon: IconName }[] = [
  { name: 'index', icon: 'calendarCheck' },
  { name: 'peptides', icon: 'syringe' },
  { name: 'history', icon: 'history' },
  { name: 'progress', icon: 'chart' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} size={22} />
            </View>
            <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.3}>
              {text.common.tabs[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  indicator: {
    paddingHorizontal: 17,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
