import type { ReactNode } from 'react';

import { MessageCard } from '@/design/MessageCard';
import { VialTrio } from '@/design/VialArt';
import { text } from '@/i18n/text';

import { useAddPeptide } from './useAddPeptide';

export function NoPeptidesCard(): ReactNode {
  const addPeptide = useAddPeptide();
  return (
    <MessageCard
      art={<VialTrio />}
      {...text.protocols.empty}
      action={{ label: text.protocols.addPeptide, icon: 'plus', onPress: addPeptide }}
    />
  );
}
