import { useState, type ReactNode } from 'react';

import { DOSE_UNITS, FOLLOW_UP_COUNTS, type ProtocolOverview } from '@/core/model';
import {
  parseProtocolForm,
  type ProtocolFormValues,
  type ProtocolInput,
} from '@/core/protocolForm';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Dialog, type DialogProps } from '@/design/Dialog';
import { BackHeader } from '@/design/Headers';
import { Screen } from '@/design/Screen';
import { SegmentedControl } from '@/design/SegmentedControl';
import { TextField } from '@/design/TextField';
import { text } from '@/i18n/text';
import { useAppState } from '@/store/hooks';

import { NumericField } from '../../forms/NumericField';
import { useForm } from '../../forms/useForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { ColorPicker } from './ColorPicker';
import { DosePreview } from './DosePreview';
import { LimitFields } from './LimitFields';
import { ScheduleFields } from './ScheduleFields';

const editorText = text.protocols.editor;

export interface EditorControls {
  setDialog(dialog: DialogProps | null): void;
  /** After this, leaving the editor asks nothing. */
  markSaved(): void;
}

interface ProtocolEditorProps {
  /** Null for a new protocol. */
  protocol: ProtocolOverview | null;
  defaultValues: ProtocolFormValues;
  /** Given for a custom peptide, whose name the editor then asks for. */
  takenNames: string[] | null;
  onSave(input: ProtocolInput, controls: EditorControls): void;
}

export function ProtocolEditor({
  protocol,
  defaultValues,
  takenNames,
  onSave,
}: ProtocolEditorProps): ReactNode {
  const decimalSeparator = useAppState((state) => state.locale.decimalSeparator);
  const form = useForm(defaultValues, (values) =>
    parseProtocolForm(values, { decimalSeparator, takenNames }),
  );
  const [dialog, setDialog] = useState<DialogProps | null>(null);
  const markSaved = useLeaveGuard(form.isDirty, setDialog);
  const { values, errors, update } = form;

  function submitForm(): void {
    const input = form.submit();
    if (input) onSave(input, { setDialog, markSaved });
  }

  const title = protocol?.name ?? (takenNames ? text.protocols.library.custom : values.name);
  return (
    <Screen
      header={<BackHeader title={title} />}
      submitCount={form.submitCount}
      footer={
        <>
          <DosePreview values={values} protocol={protocol} />
          <Button size="large" label={text.common.save} onPress={submitForm} />
        </>
      }
    >
      {takenNames && (
        <Card title={editorText.name}>
          <TextField
            label={editorText.name}
            isLabelHidden
            autoCorrect={false}
            autoFocus={defaultValues.name === ''}
            value={values.name}
            error={errors.name}
            onChangeText={(name) => update({ name })}
          />
        </Card>
      )}
      <Card title={editorText.dose}>
        <NumericField
          form={form}
          field="amount"
          allowsDecimals
          label={editorText.amount}
          placeholder={editorText.amount}
          isLabelHidden
          variant="heading"
        />
        <SegmentedControl
          label={editorText.unit}
          options={DOSE_UNITS}
          value={values.unit}
          onChange={(unit) => update({ unit })}
        />
      </Card>
      <ScheduleFields form={form} />
      <LimitFields form={form} injectedCount={protocol?.injectedCount ?? 0} />
      <Card title={editorText.reminders}>
        <SegmentedControl
          label={text.reminders.followUps}
          isLabelShown
          options={FOLLOW_UP_COUNTS}
          value={values.followUpCount}
          onChange={(followUpCount) => update({ followUpCount })}
        />

        <NumericField
          form={form}
          field="followUpSpacing"
          label={text.reminders.followUpSpacing}
          suffix={text.common.minutes}
        />
      </Card>
      <Card title={editorText.color}>
        <ColorPicker value={values.color} onChange={(color) => update({ color })} />
      </Card>
      {dialog && <Dialog {...dialog} />}
    </Screen>
  );
}
