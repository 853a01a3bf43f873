import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard, SectionHeading } from '@/design/Card';
import { BackHeader } from '@/design/Headers';
import { IconTile } from '@/design/Icon';
import type { IconName } from '@/design/icons';
import { ItemRow } from '@/design/ItemRow';
import { Screen } from '@/design/Screen';
import { Caption } from '@/design/Text';
import { text } from '@/i18n/text';
import type { LegalDocumentId } from '@/i18n/text/legal';
import { useLogbook } from '@/store/hooks';

import { DefaultsSection } from './DefaultsSection';
import { DeleteAllButton } from './DeleteAllButton';
import { ProSection } from './ProSection';
import { RemindersSection } from './RemindersSection';

const LEGAL_LINKS: { id: LegalDocumentId; icon: IconName }[] = [
  { id: 'disclaimer', icon: 'info' },
  { id: 'privacy', icon: 'lock' },
  { id: 'terms', icon: 'fileText' },
];

export function SettingsScreen(): ReactNode {
  const { appVersion } = useLogbook().services.device;
  return (
    <Screen header={<BackHeader title={text.settings.title} />}>
      <ProSection />
      <RemindersSection />
      <DefaultsSection />
      <SectionHeading>{text.settings.about}</SectionHeading>
      <ListCard>
        {LEGAL_LINKS.map(({ id, icon }) => (
          <ItemRow
            key={id}
            leading={<IconTile name={icon} />}
            title={text.legal.documents[id].title}
            subtitle={text.legal.documents[id].sections[0]?.heading}
            hasChevron
            onPress={() => router.push(`/legal/${id}`)}
          />
        ))}
      </ListCard>
      <DeleteAllButton />
      <Caption align="center">{text.settings.version(appVersion)}</Caption>
    </Screen>
  );
}
