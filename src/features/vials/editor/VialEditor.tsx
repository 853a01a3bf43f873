import { useState, type ReactNode } from 'react';

import type { ProtocolOverview, Vial, VialDetails } from '@/core/model';
import { parseVialForm } from '@/core/vialForm';
import { Button } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { Dialog, type DialogProps } from '@/design/Dialog';
import { BackHeader, navigateBack } from '@/design/Headers';
import { Screen } from '@/design/Screen';
import { SwitchRow } from '@/design/SwitchRow';
import { Caption } from '@/design/Text';
import { TextField } from '@/design/TextField';
import { text } from '@/i18n/text';
import { useActions, useAppState, useToday } from '@/store/hooks';

import { useForm } from '../../forms/useForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { VialCountFields } from './VialCountFields';
import { VialDateFields } from './VialDateFields';
import { getNewVialValues, getVialValues } from './vialFormDefaults';

const editorText = text.vials.editor;

interface VialEditorProps {
  protocol: ProtocolOverview;
  /** Null starts a new vial. */
  vial: Vial | null;
}

export function VialEditor({ protocol, vial }: VialEditorProps): ReactNode {
  const { startVial, updateVial } = useActions();
  const today = useToday();
  const queries = useAppState((state) => state.queries);
  const [previousVial] = useState(() =>
    queries.listVials(protocol.id, 2).find(({ id }) => id !== vial?.id),
  );
  const [replacedVial] = useState(vial ? null : protocol.openVial);
  const form = useForm(
    vial ? getVialValues(vial) : getNewVialValues(previousVial, today),
    (values) => parseVialForm(values, { today, previousOpenedAt: previousVial?.openedAt ?? null }),
  );
  const [countsEarlierLogs, setCountsEarlierLogs] = useState(false);
  const [dialog, setDialog] = useState<DialogProps | null>(null);
  const markSaved = useLeaveGuard(form.isDirty, setDialog);
  const earlierLogCount = vial ? 0 : queries.countUncountedLogs(protocol.id, form.values.openedAt);

  /** A count that the user left alone is not written, since a log may have changed it meanwhile. */
  function saveChanges(vialId: string, { dosesRemaining, ...details }: VialDetails): boolean {
    const isCountChanged = form.values.dosesRemaining !== form.initialValues.dosesRemaining;
    return updateVial(vialId, isCountChanged ? { ...details, dosesRemaining } : details).isOk;
  }

  function saveVial(): void {
    const details = form.submit();
    if (!details) return;
    const isSaved = vial
      ? saveChanges(vial.id, details)
      : startVial(protocol.id, details, countsEarlierLogs).isOk;
    if (!isSaved) return;
    markSaved();
    navigateBack();
  }

  return (
    <Screen
      header={<BackHeader title={vial ? text.vials.edit : editorText.newTitle(protocol.name)} />}
      submitCount={form.submitCount}
      footer={
        <>
          {replacedVial && (
            <Caption align="center" maxFontSizeMultiplier={1.3}>
              {editorText.replaces(replacedVial.dosesRemaining)}
            </Caption>
          )}
          <Button
            size="large"
            label={vial ? text.common.save : editorText.start}
            onPress={saveVial}
          />
        </>
      }
    >
      <VialCountFields form={form} dose={protocol} isNew={!vial} />
      {earlierLogCount > 0 && (
        <ListCard>
          <SwitchRow
            label={editorText.countEarlierLogs(earlierLogCount)}
            hint={editorText.countEarlierLogsHint}
            isOn={countsEarlierLogs}
            onChange={setCountsEarlierLogs}
          />
        </ListCard>
      )}
      <VialDateFields form={form} />
      <Card>
        <TextField
          label={editorText.lot}
          autoCorrect={false}
          autoCapitalize="characters"
          value={form.values.lot}
          error={form.errors.lot}
          onChangeText={(lot) => form.update({ lot })}
        />
      </Card>
      {dialog && <Dialog {...dialog} />}
    </Screen>
  );
}
