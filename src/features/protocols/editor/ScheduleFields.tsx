import type { ReactNode } from 'react';

import { toDate, toDateTime, toTime } from '@/core/calendar';
import type { ProtocolFormValues } from '@/core/protocolForm';
import { SCHEDULE_TYPES } from '@/core/schedule';
import { Card, Divider } from '@/design/Card';
import { FieldMessage } from '@/design/FieldMessage';
import { SegmentedControl } from '@/design/SegmentedControl';
import { text } from '@/i18n/text';
import { useFormatter } from '@/store/hooks';

import { NumericField } from '../../forms/NumericField';
import { PickerField } from '../../forms/PickerField';
import type { FormFields } from '../../forms/useForm';
import { TimesPicker } from './TimesPicker';
import { WeekdayPicker } from './WeekdayPicker';

const editorText = text.protocols.editor;

export function ScheduleFields({ form }: { form: FormFields<ProtocolFormValues> }): ReactNode {
  const formatter = useFormatter();
  const { values, errors, update } = form;
  const { scheduleType, startDate, startTime } = values;
  const startAt = toDateTime(startDate, startTime);

  return (
    <Card title={editorText.schedule}>
      <SegmentedControl
        label={editorText.schedule}
        options={SCHEDULE_TYPES}
        value={scheduleType}
        getOptionLabel={(option) => editorText.scheduleTypes[option]}
        onChange={(option) => update({ scheduleType: option })}
      />
      {scheduleType === 'weekdays' && (
        <WeekdayPicker value={values.weekdays} onChange={(weekdays) => update({ weekdays })} />
      )}
      <FieldMessage error={errors.weekdays} />
      {scheduleType === 'everyNDays' && (
        <NumericField
          form={form}
          field="intervalDays"
          label={editorText.intervalDays}
          suffix={text.common.days}
        />
      )}
      {scheduleType === 'everyNHours' ? (
        <NumericField
          form={form}
          field="intervalHours"
          label={editorText.intervalHours}
          suffix={text.common.hours}
        />
      ) : (
        <TimesPicker value={values.timesOfDay} onChange={(timesOfDay) => update({ timesOfDay })} />
      )}
      <FieldMessage error={errors.timesOfDay} />
      <Divider />
      <PickerField
        isInline
        label={editorText.starts}
        mode="date"
        value={startAt}
        valueText={formatter.formatDate(startDate)}
        onConfirm={(value) => update({ startDate: toDate(value) })}
      />
      {scheduleType === 'everyNHours' && (
        <PickerField
          isInline
          label={editorText.startTime}
          mode="time"
          value={startAt}
          valueText={formatter.formatTime(startTime)}
          onConfirm={(value) => update({ startTime: toTime(value) })}
        />
      )}
    </Card>
  );
}
