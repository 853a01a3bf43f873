import type { ReactNode } from 'react';

import { Column } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useAppState, useFormatter, useTickingNow } from '@/store/hooks';

import { describeCountdown } from './describeCountdown';

/** The only part of Today that renders again each minute. */
export function Countdown(): ReactNode {
  const { label, headline, detail } = describeCountdown(
    useAppState((state) => state.protocols),
    useAppState((state) => state.todayItems),
    useTickingNow(),
    useFormatter(),
  );
  return (
    <Column fills accessible>
      <Text variant="caption" color="onHeader">
        {label}
      </Text>
      <Text variant="display" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
        {headline}
      </Text>
      <Text variant="label" color="onHeader" numberOfLines={2}>
        {detail}
      </Text>
    </Column>
  );
}
