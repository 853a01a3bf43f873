import { useState, type ReactNode } from 'react';

import { TabHeader } from '@/design/Headers';
import { IconTile } from '@/design/Icon';
import { MessageCard } from '@/design/MessageCard';
import { ScreenFrame } from '@/design/Screen';
import { VialTrio } from '@/design/VialArt';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

import { useAddPeptide } from '../protocols/useAddPeptide';
import { EntryList } from './EntryList';
import { HistoryFilters, NO_FILTERS } from './HistoryFilters';

export function HistoryScreen(): ReactNode {
  const { openLogSheet } = useActions();
  const addPeptide = useAddPeptide();
  const protocols = useAppState((state) => state.protocols);
  const [filters, setFilters] = useState(NO_FILTERS);

  const hasEntries = protocols.some(({ entryCount }) => entryCount > 0);
  const protocolIds = protocols
    .filter(({ peptideId }) => peptideId === filters.peptideId)
    .map(({ id }) => id);
  const { empty, noMatch } = text.history;
  const firstAction =
    protocols.length > 0
      ? { label: text.protocols.detail.logDose, onPress: () => openLogSheet({}) }
      : { label: text.protocols.addPeptide, onPress: addPeptide };

  const header = hasEntries ? (
    <HistoryFilters value={filters} onChange={setFilters} />
  ) : (
    <TabHeader title={text.common.tabs.history} />
  );

  return (
    <ScreenFrame header={header}>
      <EntryList
        layout="allProtocols"
        filter={{
          status: filters.status === 'all' ? undefined : filters.status,
          protocolIds: protocolIds.length > 0 ? protocolIds : undefined,
        }}
        emptyContent={
          hasEntries ? (
            <MessageCard
              art={<IconTile name="search" />}
              {...noMatch}
              action={{
                label: noMatch.action,
                variant: 'tonal',
                onPress: () => setFilters(NO_FILTERS),
              }}
            />
          ) : (
            <MessageCard art={<VialTrio />} {...empty} action={{ ...firstAction, icon: 'plus' }} />
          )
        }
      />
    </ScreenFrame>
  );
}
