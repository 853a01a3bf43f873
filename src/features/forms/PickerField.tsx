import type { ReactNode } from 'react';

import { FieldMessage } from '@/design/FieldMessage';
import { Icon } from '@/design/Icon';
import { Column, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { getFieldBoxStyle } from '@/design/TextField';
import { createThemedStyles } from '@/design/theme';
import { spacing, TOUCH_TARGET } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import type { DateTimePickerProps } from '@/services/platformInputs';

import { useDateTimePicker } from './useDateTimePicker';

interface PickerFieldProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'onConfirm'> {
  label: string;
  valueText: string;
  error?: string;
  /** Puts the label beside the value instead of above it. */
  isInline?: boolean;
}

export function PickerField({
  label,
  valueText,
  error,
  isInline,
  ...request
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const [picker, openPicker] = useDateTimePicker();
  const button = (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      onPress={() => openPicker({ ...request, title: label })}
      style={[styles.box, isInline && styles.inlineBox, error !== undefined && styles.invalid]}
    >
      <Text variant="strong">{valueText}</Text>
      {!isInline && <Icon name="calendar" color="textSecondary" size={18} />}
    </Touchable>
  );
  return (
    <Column gap="xs">
      {isInline ? (
        <Row wraps justify="space-between">
          <Text>{label}</Text>
          {button}
        </Row>
      ) : (
        <>
          <Caption>{label}</Caption>
          {button}
        </>
      )}
      <FieldMessage error={error} />
      {picker}
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: {
    ...getFieldBoxStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  inlineBox: { minHeight: TOUCH_TARGET },
  invalid: { borderColor: theme.colors.error },
}));
