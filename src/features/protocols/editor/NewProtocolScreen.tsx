import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { findCompound, isSameName } from '@/core/library';
import type { ProtocolInput } from '@/core/protocolForm';
import { useLogbook } from '@/store/hooks';

import { openPaywall } from '../../paywall/openPaywall';
import { useCanAddProtocol } from '../useAddPeptide';
import { ProtocolEditor, type EditorControls } from './ProtocolEditor';
import { getNewProtocolValues } from './protocolFormDefaults';

export function NewProtocolScreen(): ReactNode {
  const { actions, store, services } = useLogbook();
  const { name = '', draftName } = useLocalSearchParams<{ name?: string; draftName?: string }>();
  const canAdd = useCanAddProtocol();
  const [initial] = useState(() => {
    const logbook = { ...store.getState(), now: services.clock.getNow() };
    const usedNames = logbook.protocols.map((protocol) => protocol.name);
    const knownName = findCompound(name)?.name ?? usedNames.find((used) => isSameName(used, name));
    return {
      defaultValues: getNewProtocolValues(knownName ?? draftName ?? name, logbook),
      takenNames: knownName === undefined ? usedNames : null,
    };
  });

  function saveProtocol(input: ProtocolInput, { markSaved }: EditorControls): void {
    if (!canAdd) return openPaywall({ reason: 'add' });
    if (!actions.createProtocol(input).isOk) return;
    markSaved();
    if (router.canDismiss()) router.dismissAll();
    else router.replace('/');
  }

  return <ProtocolEditor {...initial} protocol={null} onSave={saveProtocol} />;
}
