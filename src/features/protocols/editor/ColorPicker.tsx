import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROTOCOL_COLORS, type ProtocolColor } from '@/core/model';
import { Icon } from '@/design/Icon';
import { useTheme } from '@/design/theme';
import { radius, spacing, TOUCH_TARGET } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';

interface ColorPickerProps {
  value: ProtocolColor;
  onChange(color: ProtocolColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { accents } = useTheme();
  return (
    <View role="radiogroup" aria-label={text.protocols.editor.color} style={styles.grid}>
      {PROTOCOL_COLORS.map((color) => (
        <View key={color} style={styles.cell}>
          <Touchable
            role="radio"
            aria-checked={color === value}
            aria-label={text.protocols.editor.colors[color]}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: accents[color] }]}
          >
            {color === value && <Icon name="check" color="onPrimary" />}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  swatch: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
