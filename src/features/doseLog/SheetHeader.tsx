import type { ReactNode } from 'react';

import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { text } from '@/i18n/text';

interface SheetHeaderProps {
  tile: ReactNode;
  title: string;
  subtitle: string;
  onClose(): void;
}

export function SheetHeader({ tile, title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  return (
    <Row gap="md">
      {tile}
      <Column fills>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </Column>
      <IconButton icon="x" variant="neutral" label={text.common.close} onPress={onClose} />
    </Row>
  );
}
