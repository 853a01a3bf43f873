import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './Layout';
import { Caption, Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  isLabelShown?: boolean;
  options: readonly Value[];
  value: Value;
  getOptionLabel?: (option: Value) => string;
  onChange(value: Value): void;
}

const TRACK_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelShown,
  options,
  value,
  getOptionLabel = String,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {isLabelShown && <Caption>{label}</Caption>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              color={option === value ? 'textPrimary' : 'textSecondary'}
            >
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  // The border in the track's color insets the selected segment without shrinking its target.
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    borderWidth: TRACK_INSET,
    borderColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
