import type { ReactNode } from 'react';

import type { LogFormValues } from '@/core/logForm';
import type { DoseUnit } from '@/core/model';
import { Cell, Row } from '@/design/Layout';
import { text } from '@/i18n/text';
import { useFormatter, useTickingNow } from '@/store/hooks';

import { NumericField } from '../forms/NumericField';
import { PickerField } from '../forms/PickerField';
import { usePlatformInputs } from '../forms/platformInputs';
import type { FormFields } from '../forms/useForm';
import { SitePicker } from './SitePicker';

/** A longer amount would be cut off beside the time, and takes a line of its own. */
const SHORT_AMOUNT_LENGTH = 5;

interface InjectionFieldsProps {
  form: FormFields<LogFormValues>;
  unit: DoseUnit;
}

export function InjectionFields({ form, unit }: InjectionFieldsProps): ReactNode {
  const { SheetTextInput } = usePlatformInputs();
  const formatter = useFormatter();
  const now = useTickingNow();
  const loggedAt = form.values.loggedAt ?? now.dateTime;
  return (
    <>
      <Row wraps align="flex-start">
        <Cell minWidth={form.values.amount.length > SHORT_AMOUNT_LENGTH ? 160 : 120}>
          <NumericField
            form={form}
            field="amount"
            allowsDecimals
            Input={SheetTextInput}
            label={text.doses.sheet.amount}
            suffix={unit}
          />
        </Cell>
        <Cell minWidth={200} grow={2}>
          <PickerField
            label={text.doses.sheet.when}
            mode="datetime"
            value={loggedAt}
            valueText={formatter.formatDayAndTime(loggedAt)}
            error={form.errors.loggedAt}
            onConfirm={(value) => form.update({ loggedAt: value })}
          />
        </Cell>
      </Row>
      <SitePicker value={form.values.site} onChange={(site) => form.update({ site })} />
    </>
  );
}
