import { useState, type ReactNode } from 'react';

import { isSameDose } from '@/core/amount';
import type { ProtocolOverview } from '@/core/model';
import type { ProtocolInput } from '@/core/protocolForm';
import type { ScheduleChangeAnswers } from '@/core/scheduleChange';
import { navigateBack } from '@/design/Headers';
import { useFormatter, useIsPro, useLogbook } from '@/store/hooks';

import { buildRecountDialog } from '../../vials/recountDialog';
import { WithRouteProtocol } from '../WithRouteProtocol';
import { ProtocolEditor, type EditorControls } from './ProtocolEditor';
import { getProtocolValues } from './protocolFormDefaults';
import { buildScheduleChangeDialog } from './scheduleChangeDialog';

function EditProtocol({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const { actions, store } = useLogbook();
  const formatter = useFormatter();
  const isPro = useIsPro();
  const [initial] = useState(() => {
    const state = store.getState();
    const peptides = state.queries.listPeptides();
    const isCustom = peptides.some(({ id, isCustom }) => id === protocol.peptideId && isCustom);
    const otherNames = peptides
      .filter(({ id }) => id !== protocol.peptideId)
      .map(({ name }) => name);
    return {
      defaultValues: getProtocolValues(protocol, state),
      takenNames: isCustom ? otherNames : null,
    };
  });

  function finishEditing({ settings }: ProtocolInput, controls: EditorControls): void {
    const leaveEditor = (): void => {
      controls.setDialog(null);
      navigateBack();
    };
    controls.markSaved();
    const vial = protocol.openVial;
    if (!isPro || !vial || isSameDose(protocol, settings)) return leaveEditor();
    controls.setDialog(
      buildRecountDialog({
        vial,
        oldDose: protocol,
        newDose: settings,
        formatter,
        onAccept: (counts) => actions.updateVial(vial.id, counts).isOk && leaveEditor(),
        onDecline: leaveEditor,
      }),
    );
  }

  function saveProtocol(
    input: ProtocolInput,
    controls: EditorControls,
    answers: ScheduleChangeAnswers = {},
  ): void {
    const result = actions.updateProtocol(protocol.id, input, answers);
    if (!result.isOk) return controls.setDialog(null);
    if (!result.value) return finishEditing(input, controls);
    controls.setDialog(
      buildScheduleChangeDialog(
        result.value,
        formatter,
        (answer) => saveProtocol(input, controls, { ...answers, ...answer }),
        () => controls.setDialog(null),
      ),
    );
  }

  return <ProtocolEditor {...initial} protocol={protocol} onSave={saveProtocol} />;
}

export function EditProtocolScreen(): ReactNode {
  return (
    <WithRouteProtocol>{(protocol) => <EditProtocol protocol={protocol} />}</WithRouteProtocol>
  );
}
