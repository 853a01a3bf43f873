import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/design/TextField';

import type { FormFields } from './useForm';

interface NumericFieldProps<Field extends string> extends TextFieldProps {
  form: FormFields<Record<NoInfer<Field>, string>>;
  field: Field;
  allowsDecimals?: boolean;
}

export function NumericField<Field extends string>({
  form,
  field,
  allowsDecimals,
  ...props
}: NumericFieldProps<Field>): ReactNode {
  return (
    <TextField
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      returnKeyType="done"
      value={form.values[field]}
      error={form.errors[field]}
      onChangeText={(value) => form.update({ [field]: value } as Record<Field, string>)}
      {...props}
    />
  );
}
