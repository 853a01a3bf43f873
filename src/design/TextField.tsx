import { useState, type ComponentType, type ReactNode } from 'react';
import { TextInput, type TextInputProps, type ViewStyle } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';
import { createThemedStyles, useTheme, type Theme } from './theme';
import { radius, spacing, typography, type TextVariant } from './tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a field whose card title or placeholder already names it. */
  isLabelHidden?: boolean;
  variant?: TextVariant;
  /** The unit of the value. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** For a field on the page background instead of on a card. */
  isOnPage?: boolean;
  Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  isLabelHidden,
  variant = 'strong',
  suffix,
  leading,
  trailing,
  hint,
  error,
  isOnPage,
  Input = TextInput,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && <Caption>{label}</Caption>}
      <Row
        style={[
          styles.box,
          isOnPage && styles.onPage,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          style={[typography[variant], styles.input]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="strong" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </Row>
      {hint !== undefined && error === undefined && <Caption>{hint}</Caption>}
      <FieldMessage error={error} />
    </Column>
  );
}

export function getFieldBoxStyle({ colors }: Theme): ViewStyle {
  return {
    minHeight: 48,
    paddingHorizontal: 13,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  };
}

const useStyles = createThemedStyles((theme) => ({
  box: getFieldBoxStyle(theme),
  onPage: { backgroundColor: theme.colors.surface },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md - 1,
    // A line height misplaces the caret and the text of a single-line input on iOS.
    lineHeight: undefined,
    color: theme.colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  suffix: { flexShrink: 0 },
}));
