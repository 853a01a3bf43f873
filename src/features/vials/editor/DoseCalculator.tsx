import { useState, type ReactNode } from 'react';

import { countWholeDoses, isMassUnit, parseAmount } from '@/core/amount';
import type { Dose, DoseUnit } from '@/core/model';
import { SegmentedControl } from '@/design/SegmentedControl';
import { TextField } from '@/design/TextField';
import { describeFieldError } from '@/i18n/describeFieldError';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

const editorText = text.vials.editor;
const MASS_UNITS: DoseUnit[] = ['mg', 'mcg'];

interface DoseCalculatorProps {
  dose: Dose;
  onResult(doseCount: number): void;
}

/** Divides the amount in the vial by the user's own dose. */
export function DoseCalculator({ dose, onResult }: DoseCalculatorProps): ReactNode {
  const formatter = useFormatter();
  const decimalSeparator = useAppState((state) => state.locale.decimalSeparator);
  const isMass = isMassUnit(dose.doseUnit);
  const [input, setInput] = useState({ amount: '', unit: isMass ? 'mg' : dose.doseUnit });
  const doseText = formatter.formatDose(dose.doseAmount, dose.doseUnit);

  function calculateCount({ amount, unit }: typeof input): {
    count: number | null;
    hint?: string;
    error?: string;
  } {
    const result = parseAmount(amount, decimalSeparator);
    if (result.isValid) {
      const count = countWholeDoses({ doseAmount: result.amount, doseUnit: unit }, dose) ?? 0;
      const vialAmount = formatter.formatDose(result.amount, unit);
      return { count, hint: editorText.calculation(vialAmount, doseText, count) };
    }
    if (result.reason === 'empty')
      return { count: null, hint: editorText.calculationHint(doseText) };
    const error = describeFieldError(
      { code: 'amount', reason: result.reason, text: amount },
      formatter,
    );
    return { count: null, error };
  }

  function updateInput(changes: Partial<typeof input>): void {
    const newInput = { ...input, ...changes };
    setInput(newInput);
    const { count } = calculateCount(newInput);
    if (count !== null) onResult(count);
  }

  const { hint, error } = calculateCount(input);
  return (
    <>
      {isMass && (
        <SegmentedControl
          label={editorText.vialUnit}
          options={MASS_UNITS}
          value={input.unit}
          onChange={(unit) => updateInput({ unit })}
        />
      )}
      <TextField
        label={editorText.vialAmount}
        inputMode="decimal"
        returnKeyType="done"
        autoFocus
        suffix={input.unit}
        value={input.amount}
        hint={hint}
        error={error}
        onChangeText={(amount) => updateInput({ amount })}
      />
    </>
  );
}
