import { useState, type ReactNode } from 'react';

import { DividedList } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Sheet } from '@/design/Sheet';
import { text } from '@/i18n/text';
import type { LogSheetRequest } from '@/store/appState';
import { useActions, useAppState, useFormatter } from '@/store/hooks';

import { ProtocolTile } from '../protocols/ProtocolTile';
import { useCloseSheetForNotification } from '../shell/useNotificationNavigation';
import { LogForm } from './LogForm';
import { SheetHeader } from './SheetHeader';

const sheetText = text.doses.sheet;

export function LogSheet({ request }: { request: LogSheetRequest }): ReactNode {
  const { closeLogSheet, openLogSheet } = useActions();
  const formatter = useFormatter();
  const protocols = useAppState((state) => state.protocols);
  const queries = useAppState((state) => state.queries);
  const [item] = useState(() => queries.findDoseItem(request.doseItemId ?? ''));

  const unfinishedProtocols = protocols.filter(({ state }) => state !== 'finished');
  const choices = unfinishedProtocols.length > 0 ? unfinishedProtocols : protocols;
  const isSubjectGiven = request.doseItemId !== undefined || request.protocolId !== undefined;
  const onlyChoice = !isSubjectGiven && choices.length === 1 ? choices[0] : undefined;
  const protocol =
    protocols.find(({ id }) => id === (item?.protocolId ?? request.protocolId)) ?? onlyChoice;
  useCloseSheetForNotification(protocol === undefined);
  if (protocol) return <LogForm protocol={protocol} requestedItem={item ?? null} />;

  return (
    <Sheet label={sheetText.label} canSwipeToClose onRequestClose={closeLogSheet}>
      <SheetHeader
        tile={<IconTile name={isSubjectGiven ? 'compass' : 'plus'} />}
        title={isSubjectGiven ? text.errors.notFound.title : sheetText.choosePeptide}
        subtitle={isSubjectGiven ? text.errors.notFound.message : sheetText.choosePeptideHint}
        onClose={closeLogSheet}
      />
      <DividedList>
        {(isSubjectGiven ? [] : choices).map(({ id, name, color, doseAmount, doseUnit }) => (
          <ItemRow
            key={id}
            leading={<ProtocolTile color={color} />}
            title={name}
            subtitle={formatter.formatDose(doseAmount, doseUnit)}
            hasChevron
            onPress={() => openLogSheet({ protocolId: id })}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
