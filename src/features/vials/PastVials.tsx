import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { ProtocolOverview } from '@/core/model';
import { Button } from '@/design/Button';
import { ListCard, SectionHeading } from '@/design/Card';
import { text } from '@/i18n/text';

import { useFocusedQueries } from '../shell/useFocusedQueries';
import { VialRow } from './VialRow';

const PAGE_SIZE = 10;

export function PastVials({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // Two more than are shown: the open vial, and one to tell whether there are older ones.
  const pastVials = useFocusedQueries()
    .listVials(protocol.id, shownCount + 2)
    .filter(({ closedAt }) => closedAt !== null);
  if (pastVials.length === 0) return null;
  return (
    <>
      <SectionHeading>{text.vials.pastVials}</SectionHeading>
      <ListCard>
        {pastVials.slice(0, shownCount).map((vial) => (
          <VialRow
            key={vial.id}
            vial={vial}
            color={protocol.color}
            onPress={() => router.push(`/vials/${vial.id}`)}
          />
        ))}
      </ListCard>
      {pastVials.length > shownCount && (
        <Button
          variant="link"
          label={text.vials.showOlder}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
