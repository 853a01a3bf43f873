import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { FieldError, ParseResult } from '@/core/validation';
import { describeFieldError } from '@/i18n/describeFieldError';
import { useFormatter } from '@/store/hooks';

export interface FormFields<Values> {
  values: Values;
  /** Empty until the first submission; from then on it follows `values`. */
  errors: Partial<Record<keyof Values, string>>;
  update(changes: Partial<Values>): void;
}

export interface Form<Values, Result> extends FormFields<Values> {
  initialValues: Values;
  submitCount: number;
  isDirty: boolean;
  /** Returns the parsed result, or null after showing the errors. */
  submit(): Result | null;
}

export function useForm<Values, Result>(
  defaultValues: Values,
  parse: (values: Values) => ParseResult<Result, keyof Values & string>,
): Form<Values, Result> {
  const formatter = useFormatter();
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(defaultValues);
  const [submitCount, setSubmitCount] = useState(0);

  function describeErrors(result: ReturnType<typeof parse> | null): Record<string, string> {
    const fieldErrors = result && !result.isValid ? result.errors : {};
    return Object.fromEntries(
      Object.entries<FieldError>(fieldErrors).map(([field, error]) => [
        field,
        describeFieldError(error, formatter),
      ]),
    );
  }
  const errors = describeErrors(
    submitCount > 0 ? parse(values) : null,
  ) as FormFields<Values>['errors'];

  return {
    values,
    errors,
    initialValues,
    submitCount,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    update: (changes) => setValues((current) => ({ ...current, ...changes })),
    submit() {
      setSubmitCount((count) => count + 1);
      const submitted = parse(values);
      if (submitted.isValid) return submitted.value;
      // iOS has no live regions, so the messages beside the fields are not read out by themselves.
      AccessibilityInfo.announceForAccessibility(
        Object.values(describeErrors(submitted)).join(' '),
      );
      return null;
    },
  };
}
