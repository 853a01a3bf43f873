import { useState, type ReactNode } from 'react';

import { canResumeProtocol } from '@/core/entitlement';
import type { ProtocolOverview } from '@/core/model';
import { Button, IconButton, type ButtonProps } from '@/design/Button';
import { Dialog } from '@/design/Dialog';
import { navigateBack } from '@/design/Headers';
import { Cell, Row } from '@/design/Layout';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

import { openPaywall } from '../../paywall/openPaywall';
import { useAddPeptide } from '../useAddPeptide';

const detailText = text.protocols.detail;

export function ProtocolActions({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const actions = useActions();
  const addPeptide = useAddPeptide();
  const canResume = useAppState((state) =>
    canResumeProtocol(state.protocols, state.settings.proActive),
  );
  const [confirmation, setConfirmation] = useState<'finish' | 'delete' | null>(null);
  const { id, name, state, entryCount } = protocol;

  function resumeProtocol(): void {
    if (canResume) actions.resumeProtocol(id);
    else openPaywall({ reason: 'resume', resumeProtocolId: id });
  }
  function finishProtocol(): void {
    setConfirmation(null);
    actions.finishProtocol(id);
  }
  function deleteProtocol(): void {
    setConfirmation(null);
    if (actions.deleteProtocol(id).isOk) navigateBack();
  }

  const finishButton: ButtonProps = {
    label: detailText.finish,
    icon: 'flag',
    onPress: () => setConfirmation('finish'),
  };
  const buttonsByState: Record<typeof state, ButtonProps[]> = {
    active: [
      { label: detailText.pause, icon: 'pause', onPress: () => actions.pauseProtocol(id) },
      finishButton,
    ],
    paused: [
      { label: detailText.resume, icon: 'play', variant: 'primary', onPress: resumeProtocol },
      finishButton,
    ],
    finished: [
      {
        label: detailText.startAgain,
        icon: 'rotateCcw',
        onPress: () => addPeptide({ name }),
      },
    ],
  };
  const deleteActions: ButtonProps[] = [
    { label: text.common.delete, variant: 'danger', onPress: deleteProtocol },
  ];
  const finishInstead: ButtonProps[] =
    state !== 'finished' && entryCount > 0
      ? [{ label: detailText.finishInstead, variant: 'tonal', onPress: finishProtocol }]
      : [];
  const dialogs = {
    finish: {
      title: detailText.finishTitle(name),
      message: detailText.finishMessage,
      actions: [{ label: detailText.finish, onPress: finishProtocol }],
    },
    delete: {
      title: detailText.deleteTitle(name),
      message: detailText.deleteMessage(entryCount),
      actions: [...finishInstead, ...deleteActions],
    },
  };

  return (
    <Row wraps>
      {buttonsByState[state].map((button) => (
        <Cell key={button.label} minWidth={122}>
          <Button variant="tonal" {...button} />
        </Cell>
      ))}
      <IconButton
        icon="trash"
        variant="danger"
        label={detailText.delete}
        onPress={() => setConfirmation('delete')}
      />
      {confirmation && (
        <Dialog
          {...dialogs[confirmation]}
          dismissLabel={text.common.cancel}
          onDismiss={() => setConfirmation(null)}
        />
      )}
    </Row>
  );
}
