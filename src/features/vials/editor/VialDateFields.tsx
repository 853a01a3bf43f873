import type { ReactNode } from 'react';

import { addDays, toDate, toDateTime } from '@/core/calendar';
import { parseWholeNumber } from '@/core/validation';
import { USE_BY_DAYS_RANGE, type VialFormValues } from '@/core/vialForm';
import { Card, Divider } from '@/design/Card';
import { SegmentedControl } from '@/design/SegmentedControl';
import { Text } from '@/design/Text';
import { text } from '@/i18n/text';
import { useFormatter } from '@/store/hooks';

import { NumericField } from '../../forms/NumericField';
import { PickerField } from '../../forms/PickerField';
import type { FormFields } from '../../forms/useForm';

const editorText = text.vials.editor;
const USE_BY_MODES = ['days', 'date'] as const;

export function VialDateFields({ form }: { form: FormFields<VialFormValues> }): ReactNode {
  const { formatDate } = useFormatter();
  const { values, errors, update } = form;
  const { openedAt, useByDate } = values;
  const dayCount = parseWholeNumber(values.useByDays, USE_BY_DAYS_RANGE);

  return (
    <Card title={editorText.dates}>
      <PickerField
        isInline
        label={editorText.opened}
        mode="date"
        value={toDateTime(openedAt)}
        valueText={formatDate(openedAt)}
        error={errors.openedAt}
        onConfirm={(value) => update({ openedAt: toDate(value) })}
      />
      <Divider />
      <Text>{editorText.useBy}</Text>
      <SegmentedControl
        label={editorText.useBy}
        options={USE_BY_MODES}
        value={values.useByMode}
        getOptionLabel={(mode) => editorText.useByModes[mode]}
        onChange={(useByMode) => update({ useByMode })}
      />
      {values.useByMode === 'days' ? (
        <NumericField
          form={form}
          field="useByDays"
          label={editorText.useByDays}
          suffix={text.common.days}
          hint={
            dayCount.isValid
              ? text.vials.useBy(formatDate(addDays(openedAt, dayCount.value)))
              : editorText.useByHint
          }
        />
      ) : (
        <PickerField
          label={editorText.useByDate}
          mode="date"
          value={toDateTime(useByDate ?? openedAt)}
          valueText={useByDate ? formatDate(useByDate) : editorText.chooseDate}
          error={errors.useByDate}
          onConfirm={(value) => update({ useByDate: toDate(value) })}
        />
      )}
    </Card>
  );
}
