import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/design/Button';
import { ListCard, SectionHeading } from '@/design/Card';
import { TabHeader } from '@/design/Headers';
import { ItemRow } from '@/design/ItemRow';
import { Screen } from '@/design/Screen';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

import { NoPeptidesCard } from './NoPeptidesCard';
import { PhaseBadge } from './PhaseBadge';
import { ProtocolCard } from './ProtocolCard';
import { ProtocolTile } from './ProtocolTile';
import { useAddPeptide } from './useAddPeptide';

export function PeptidesScreen(): ReactNode {
  const formatter = useFormatter();
  const addPeptide = useAddPeptide();
  const protocols = useAppState((state) => state.protocols);
  const currentProtocols = protocols.filter(({ state }) => state !== 'finished');
  const finishedProtocols = protocols.filter(({ state }) => state === 'finished').reverse();
  const addButton = <Button icon="plus" label={text.protocols.add} onPress={addPeptide} />;

  return (
    <Screen
      header={
        <TabHeader title={text.common.tabs.peptides} action={protocols.length > 0 && addButton} />
      }
    >
      {protocols.length === 0 && <NoPeptidesCard />}
      {currentProtocols.map((protocol) => (
        <ProtocolCard key={protocol.id} protocol={protocol} />
      ))}
      {finishedProtocols.length > 0 && (
        <>
          <SectionHeading>{text.protocols.past}</SectionHeading>
          <ListCard>
            {finishedProtocols.map((protocol) => (
              <ItemRow
                key={protocol.id}
                leading={<ProtocolTile color="slate" />}
                title={protocol.name}
                subtitle={joinDetails(
                  text.protocols.injections(protocol.injectedCount),
                  protocol.finishedAt && formatter.formatDate(protocol.finishedAt, 'short'),
                )}
                trailing={<PhaseBadge protocol={protocol} />}
                onPress={() => router.push(`/protocols/${protocol.id}`)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
