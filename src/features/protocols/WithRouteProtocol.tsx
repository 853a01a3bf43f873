import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { ProtocolOverview } from '@/core/model';
import { useProtocol } from '@/store/hooks';

import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useLastDefined } from '../shell/useLastDefined';

interface WithRouteProtocolProps {
  children(protocol: ProtocolOverview): ReactNode;
}

/** Resolves the route's `id`, and shows the not-found screen for an unknown one. */
export function WithRouteProtocol({ children }: WithRouteProtocolProps): ReactNode {
  const protocol = useLastDefined(useProtocol(useLocalSearchParams<{ id: string }>().id));
  return protocol ? children(protocol) : <NotFoundScreen />;
}
