import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/design/Card';
import { BackHeader } from '@/design/Headers';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { text } from '@/i18n/text';

import { NotFoundScreen } from '../shell/NotFoundScreen';

export function LegalScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const legalDocument = new Map(Object.entries(text.legal.documents)).get(id);
  if (!legalDocument) return <NotFoundScreen />;
  return (
    <Screen header={<BackHeader title={legalDocument.title} />}>
      {legalDocument.sections.map(({ heading, body }) => (
        <Card key={heading} title={heading}>
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
