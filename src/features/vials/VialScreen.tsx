import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ProtocolOverview } from '@/core/model';
import { IconButton } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { BackHeader } from '@/design/Headers';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { MessageCard } from '@/design/MessageCard';
import { Screen } from '@/design/Screen';
import { text } from '@/i18n/text';
import { useActions } from '@/store/hooks';

import { WithRouteProtocol } from '../protocols/WithRouteProtocol';
import { OpenVialCard } from './OpenVialCard';
import { PastVials } from './PastVials';
import { RequirePro } from './RequirePro';
import { SupplyCard } from './SupplyCard';
import { VialLevel } from './VialLevel';

const vialText = text.vials;

function VialOverview({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const { discardVial } = useActions();
  const vial = protocol.openVial;
  const baseHref = `/protocols/${protocol.id}/vial`;
  const startVial = (): void => router.push(`${baseHref}/new`);
  const editButton = vial && (
    <IconButton
      icon="pencil"
      label={vialText.edit}
      onPress={() => router.push(`${baseHref}/edit`)}
    />
  );

  return (
    <Screen header={<BackHeader title={vialText.title(protocol.name)} action={editButton} />}>
      {vial ? (
        <OpenVialCard protocol={protocol} vial={vial} onStartVial={startVial} />
      ) : (
        <MessageCard
          art={<VialLevel vial={null} color={protocol.color} height={120} />}
          title={vialText.none.title}
          message={vialText.none.screenMessage}
          action={{ label: vialText.startNew, onPress: startVial }}
        />
      )}
      <SupplyCard protocol={protocol} />
      {vial && (
        <ListCard>
          <ItemRow
            leading={<IconTile name="history" />}
            title={vialText.record.link}
            hasChevron
            onPress={() => router.push(`/vials/${vial.id}`)}
          />
          <ItemRow
            leading={<IconTile name="archive" color="textSecondary" />}
            title={vialText.discard}
            subtitle={vialText.discardHint}
            onPress={() => discardVial(vial.id)}
          />
        </ListCard>
      )}
      <PastVials protocol={protocol} />
    </Screen>
  );
}

export function VialScreen(): ReactNode {
  return (
    <RequirePro>
      <WithRouteProtocol>{(protocol) => <VialOverview protocol={protocol} />}</WithRouteProtocol>
    </RequirePro>
  );
}
