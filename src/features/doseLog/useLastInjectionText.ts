import type { ProtocolOverview } from '@/core/model';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

/** When the protocol's peptide was last injected, under any of its protocols. */
export function useLastInjectionText({ peptideId }: ProtocolOverview): string {
  const formatter = useFormatter();
  const queries = useAppState((state) => state.queries);
  const protocolIds = useAppState((state) => state.protocols)
    .filter((protocol) => protocol.peptideId === peptideId)
    .map(({ id }) => id);
  const loggedAt = queries.listEntries({ protocolIds, status: 'injected' }, 1)[0]?.loggedAt;
  const { lastInjected, neverInjected } = text.doses.sheet;
  return loggedAt ? lastInjected(formatter.formatDayAndTime(loggedAt)) : neverInjected;
}
