import { useState, type ReactNode } from 'react';

import type { ProtocolOverview } from '@/core/model';
import { getSupplyCoverage } from '@/core/vialForecast';
import { SUPPLY_LEAD_DAYS_RANGE, UNOPENED_VIALS_RANGE } from '@/core/vialForm';
import { ListCard } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { text } from '@/i18n/text';
import { useActions, useFormatter, useToday } from '@/store/hooks';

import { WholeNumberDialog } from '../forms/WholeNumberDialog';

const supplyText = text.vials.supply;

export function SupplyCard({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const { updateSupply } = useActions();
  const { formatDate } = useFormatter();
  const lastCoveredAt = getSupplyCoverage(protocol, useToday())?.lastCoveredAt;
  const [editedField, setEditedField] = useState<'unopened' | 'leadDays' | null>(null);
  const { id, unopenedVialCount, supplyLeadDays } = protocol;
  const closeDialog = (): void => setEditedField(null);

  return (
    <>
      <ListCard>
        <ItemRow
          leading={<IconTile name="package" />}
          title={supplyText.unopened(unopenedVialCount)}
          subtitle={
            lastCoveredAt ? supplyText.covers(formatDate(lastCoveredAt, 'short')) : supplyText.hint
          }
          hasChevron
          onPress={() => setEditedField('unopened')}
        />
        <ItemRow
          leading={<IconTile name="bellRing" />}
          title={supplyText.leadTitle}
          subtitle={supplyText.leadDays(supplyLeadDays)}
          hasChevron
          onPress={() => setEditedField('leadDays')}
        />
      </ListCard>
      {editedField === 'unopened' && (
        <WholeNumberDialog
          title={supplyText.unopenedTitle}
          message={supplyText.unopenedMessage}
          label={supplyText.unopenedLabel}
          value={unopenedVialCount}
          range={UNOPENED_VIALS_RANGE}
          onSave={(count) => updateSupply(id, { unopenedVialCount: count })}
          onClose={closeDialog}
        />
      )}
      {editedField === 'leadDays' && (
        <WholeNumberDialog
          title={supplyText.leadTitle}
          message={supplyText.leadMessage}
          label={supplyText.leadLabel}
          value={supplyLeadDays}
          range={SUPPLY_LEAD_DAYS_RANGE}
          secondaryAction={{
            label: supplyText.turnOff,
            variant: 'tonal',
            onPress: () => updateSupply(id, { supplyLeadDays: null }).isOk && closeDialog(),
          }}
          onSave={(dayCount) => updateSupply(id, { supplyLeadDays: dayCount })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
