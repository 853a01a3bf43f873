import { useState, type ReactNode } from 'react';

import { isAwaitingLog } from '@/core/doseItem';
import { parseLogForm, type EntryInput } from '@/core/logForm';
import type { DoseItem, ProtocolOverview } from '@/core/model';
import { Button, IconButton } from '@/design/Button';
import { Dialog } from '@/design/Dialog';
import { Column, Row } from '@/design/Layout';
import { SegmentedControl } from '@/design/SegmentedControl';
import { Sheet } from '@/design/Sheet';
import { Caption } from '@/design/Text';
import { TextField } from '@/design/TextField';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter, useLogbook } from '@/store/hooks';
import type { ActionResult } from '@/store/runtime';

import { usePlatformInputs } from '../forms/platformInputs';
import { useForm } from '../forms/useForm';
import { buildDiscardDialog } from '../forms/useLeaveGuard';
import { ProtocolTile } from '../protocols/ProtocolTile';
import { useCloseSheetForNotification } from '../shell/useNotificationNavigation';
import { LogVialNote, LogVialWarning } from '../vials/LogVialNote';
import { InjectionFields } from './InjectionFields';
import { getDefaultItem, getLogFormDefaults, listLoggableItems } from './logSheetDefaults';
import { SheetHeader } from './SheetHeader';
import { useLastInjectionText } from './useLastInjectionText';
import { useLogHaptics } from './useLogHaptics';

const sheetText = text.doses.sheet;
const EXTRA_OPTION = 'extra';
const STATUS_OPTIONS = ['injected', 'skipped'] as const;

interface LogFormProps {
  protocol: ProtocolOverview;
  /** The item to log or the entry to edit; null lets the user choose the dose. */
  requestedItem: DoseItem | null;
}

export function LogForm({ protocol, requestedItem }: LogFormProps): ReactNode {
  const actions = useActions();
  const { clock } = useLogbook().services;
  const formatter = useFormatter();
  const queries = useAppState((state) => state.queries);
  const decimalSeparator = useAppState((state) => state.locale.decimalSeparator);
  const { SheetTextInput } = usePlatformInputs();
  const playHaptics = useLogHaptics();
  const lastInjectionText = useLastInjectionText(protocol);

  const entry = requestedItem && !isAwaitingLog(requestedItem) ? requestedItem : null;
  const [loggableItems] = useState(() =>
    listLoggableItems(protocol, requestedItem, queries, clock.getNow()),
  );
  const [item, setItem] = useState(() => requestedItem ?? getDefaultItem(protocol, clock.getNow()));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isNotesFocused, setIsNotesFocused] = useState(false);
  const [defaults] = useState(() => getLogFormDefaults(protocol, item, formatter, clock.getNow()));
  const form = useForm(defaults, (values) =>
    parseLogForm(values, { decimalSeparator, now: clock.getNow(), entry }),
  );
  useCloseSheetForNotification(!form.isDirty);
  const isInjected = form.values.status === 'injected';

  function chooseItem(option: string): void {
    const newItem = loggableItems.find(({ id }) => id === option) ?? null;
    const before = getLogFormDefaults(protocol, item, formatter, clock.getNow());
    const after = getLogFormDefaults(protocol, newItem, formatter, clock.getNow());
    // A value that the user changed stays; a prefilled one follows the dose.
    if (form.values.amount === before.amount) form.update({ amount: after.amount });
    if (form.values.loggedAt === before.loggedAt) form.update({ loggedAt: after.loggedAt });
    setItem(newItem);
  }

  function saveInput(input: EntryInput): ActionResult<DoseItem> {
    if (item) return actions.saveEntry(item, input);
    if (input.status === 'skipped') throw new Error('An extra dose cannot have status skipped.');
    return actions.logExtraDose(protocol.id, input);
  }

  function submitForm(): void {
    const input = form.submit();
    if (!input) return;
    const result = saveInput(input);
    playHaptics(result);
    if (result.isOk) actions.closeLogSheet();
  }

  function deleteEntry(doseItemId: string): void {
    if (actions.deleteEntry(doseItemId).isOk) actions.closeLogSheet();
  }

  const requestClose = form.isDirty ? () => setIsConfirmingDiscard(true) : actions.closeLogSheet;
  const getOptionLabel = (option: string): string => {
    const scheduledAt = loggableItems.find(({ id }) => id === option)?.scheduledAt;
    return scheduledAt ? formatter.formatDayAndTime(scheduledAt) : sheetText.extraDose;
  };

  const footer = (
    <Row>
      {item && item.status !== 'pending' && (
        <IconButton
          icon="trash"
          variant="danger"
          size="large"
          label={sheetText.deleteEntry}
          onPress={() => deleteEntry(item.id)}
        />
      )}
      <Column fills>
        <Button
          size="large"
          label={entry ? sheetText.saveChanges : sheetText.saveDose}
          onPress={submitForm}
        />
      </Column>
    </Row>
  );

  return (
    <Sheet
      label={sheetText.label}
      canSwipeToClose={!form.isDirty}
      onRequestClose={requestClose}
      submitCount={form.submitCount}
      isEndFocused={isNotesFocused}
      footer={footer}
    >
      <SheetHeader
        tile={<ProtocolTile color={protocol.color} />}
        title={entry ? protocol.name : sheetText.logTitle(protocol.name)}
        subtitle={lastInjectionText}
        onClose={requestClose}
      />
      {isInjected && item?.status !== 'injected' && <LogVialWarning protocol={protocol} />}
      {loggableItems.length > 0 && (
        <SegmentedControl
          label={sheetText.doseType}
          options={[...loggableItems.map(({ id }) => id), EXTRA_OPTION]}
          value={item?.id ?? EXTRA_OPTION}
          getOptionLabel={getOptionLabel}
          onChange={chooseItem}
        />
      )}
      {entry?.scheduledAt && (
        <Column gap="xs">
          <Caption>{sheetText.scheduledFor(formatter.formatDayAndTime(entry.scheduledAt))}</Caption>
          <SegmentedControl
            label={sheetText.status}
            options={STATUS_OPTIONS}
            value={form.values.status}
            getOptionLabel={(status) => sheetText.statuses[status]}
            onChange={(status) => form.update({ status })}
          />
        </Column>
      )}
      {isInjected && <InjectionFields form={form} unit={item?.unit ?? protocol.doseUnit} />}
      <TextField
        Input={SheetTextInput}
        label={sheetText.notes}
        isLabelHidden
        variant="body"
        multiline
        placeholder={sheetText.notesPlaceholder}
        value={form.values.notes}
        error={form.errors.notes}
        onChangeText={(notes) => form.update({ notes })}
        onFocus={() => setIsNotesFocused(true)}
        onBlur={() => setIsNotesFocused(false)}
      />
      {isInjected && <LogVialNote form={form} protocol={protocol} item={item} />}
      {isConfirmingDiscard && (
        <Dialog
          {...buildDiscardDialog(actions.closeLogSheet, () => setIsConfirmingDiscard(false))}
        />
      )}
    </Sheet>
  );
}
