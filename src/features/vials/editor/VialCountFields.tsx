import { useState, type ReactNode } from 'react';

import type { Dose } from '@/core/model';
import type { VialFormValues } from '@/core/vialForm';
import { Button } from '@/design/Button';
import { Card, Divider } from '@/design/Card';
import { Cell, Row } from '@/design/Layout';
import { text } from '@/i18n/text';

import { NumericField } from '../../forms/NumericField';
import type { FormFields } from '../../forms/useForm';
import { DoseCalculator } from './DoseCalculator';

const editorText = text.vials.editor;

interface VialCountFieldsProps {
  form: FormFields<VialFormValues>;
  dose: Dose;
  isNew: boolean;
}

export function VialCountFields({ form, dose, isNew }: VialCountFieldsProps): ReactNode {
  const [isCalculating, setIsCalculating] = useState(false);

  /** A new vial stays full as its total is typed, until the user sets the remainder. */
  function setTotalDoses(totalDoses: string): void {
    const isFull = isNew && form.values.dosesRemaining === form.values.totalDoses;
    form.update(isFull ? { totalDoses, dosesRemaining: totalDoses } : { totalDoses });
  }

  return (
    <Card title={editorText.doses}>
      <Row wraps align="flex-start">
        <Cell minWidth={110}>
          <NumericField
            form={form}
            field="totalDoses"
            label={editorText.totalDoses}
            variant="heading"
            onChangeText={setTotalDoses}
          />
        </Cell>
        <Cell minWidth={110}>
          <NumericField
            form={form}
            field="dosesRemaining"
            label={editorText.dosesRemaining}
            variant="heading"
          />
        </Cell>
      </Row>
      {isCalculating ? (
        <>
          <Divider />
          <DoseCalculator dose={dose} onResult={(count) => setTotalDoses(String(count))} />
        </>
      ) : (
        <Button
          variant="tonal"
          size="small"
          label={editorText.calculate}
          onPress={() => setIsCalculating(true)}
        />
      )}
    </Card>
  );
}
