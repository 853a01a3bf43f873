import type { ReactNode } from 'react';

import { parseWholeNumber, type Range } from '@/core/validation';
import type { ButtonProps } from '@/design/Button';
import { Dialog } from '@/design/Dialog';
import { text } from '@/i18n/text';
import type { ActionResult } from '@/store/runtime';

import { NumericField } from './NumericField';
import { useForm } from './useForm';

export interface WholeNumberDialogProps {
  title: string;
  message?: string;
  label: string;
  value: number | null;
  range: Range;
  secondaryAction?: ButtonProps;
  onSave(value: number): ActionResult;
  onClose(): void;
}

export function WholeNumberDialog({
  label,
  value,
  range,
  secondaryAction,
  onSave,
  onClose,
  ...dialogProps
}: WholeNumberDialogProps): ReactNode {
  const form = useForm({ value: String(value ?? '') }, (values) =>
    parseWholeNumber(values.value, range),
  );
  function submitForm(): void {
    const newValue = form.submit();
    if (newValue !== null && onSave(newValue).isOk) onClose();
  }
  const saveAction = { label: text.common.save, onPress: submitForm };
  return (
    <Dialog
      {...dialogProps}
      actions={secondaryAction ? [saveAction, secondaryAction] : [saveAction]}
      dismissLabel={text.common.cancel}
      onDismiss={onClose}
    >
      <NumericField
        form={form}
        field="value"
        label={label}
        variant="heading"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
