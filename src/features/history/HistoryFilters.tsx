import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DividedList } from '@/design/Card';
import { Chip } from '@/design/Chip';
import { Dialog } from '@/design/Dialog';
import { TabHeader } from '@/design/Headers';
import { Icon } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useAppState } from '@/store/hooks';

const STATUS_OPTIONS = ['all', 'injected', 'skipped', 'missed'] as const;

interface Filters {
  peptideId: string | null;
  status: (typeof STATUS_OPTIONS)[number];
}

export const NO_FILTERS: Filters = { peptideId: null, status: 'all' };

interface HistoryFiltersProps {
  value: Filters;
  onChange(filters: Filters): void;
}

/** History's header, with the peptide filter beside the title and the status filter below it. */
export function HistoryFilters({ value, onChange }: HistoryFiltersProps): ReactNode {
  const protocols = useAppState((state) => state.protocols);
  const [isChoosingPeptide, setIsChoosingPeptide] = useState(false);
  const namesByPeptideId = new Map<string | null, string>([
    [null, text.history.allPeptides],
    ...protocols.map(({ peptideId, name }) => [peptideId, name] as const),
  ]);
  const selectedId = namesByPeptideId.has(value.peptideId) ? value.peptideId : null;
  const selectedName = namesByPeptideId.get(selectedId) ?? '';

  function choosePeptide(peptideId: string | null): void {
    setIsChoosingPeptide(false);
    onChange({ ...value, peptideId });
  }

  return (
    <>
      <TabHeader
        title={text.common.tabs.history}
        action={
          <Chip
            label={selectedName}
            aria-label={text.history.peptideFilter(selectedName)}
            trailingIcon="chevronDown"
            isSelected={selectedId !== null}
            onPress={() => setIsChoosingPeptide(true)}
            style={styles.peptideChip}
          />
        }
      />
      <Row
        wraps
        gap="xs"
        role="radiogroup"
        aria-label={text.history.statusFilter}
        style={styles.statuses}
      >
        {STATUS_OPTIONS.map((status) => (
          <Chip
            key={status}
            role="radio"
            aria-checked={status === value.status}
            label={text.history.statuses[status]}
            isSelected={status === value.status}
            onPress={() => onChange({ ...value, status })}
            style={styles.statusChip}
          />
        ))}
      </Row>
      {isChoosingPeptide && (
        <Dialog
          title={text.history.choosePeptide}
          dismissLabel={text.common.cancel}
          onDismiss={() => setIsChoosingPeptide(false)}
        >
          <DividedList>
            {[...namesByPeptideId].map(([peptideId, name]) => (
              <ItemRow
                key={peptideId ?? 'all'}
                title={name}
                titleVariant={peptideId === selectedId ? 'strong' : 'body'}
                trailing={peptideId === selectedId && <Icon name="check" color="primary" />}
                onPress={() => choosePeptide(peptideId)}
              />
            ))}
          </DividedList>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  peptideChip: { maxWidth: '100%' },
  statuses: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  statusChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
