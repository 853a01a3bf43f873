import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ProtocolOverview } from '@/core/model';
import type { Moment } from '@/core/moment';
import type { Formatter } from '@/i18n/format';

import type { AppState } from './appState';
import type { Actions, Logbook } from './openLogbook';

export const LogbookContext = createContext<Logbook | null>(null);

export function useLogbook(): Logbook {
  const logbook = use(LogbookContext);
  if (!logbook) throw new Error('useLogbook was called outside LogbookContext.');
  return logbook;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useLogbook().store, selector);
}

export function useActions(): Actions {
  return useLogbook().actions;
}

export function useFormatter(): Formatter {
  return useAppState((state) => state.formatter);
}

export function useToday(): string {
  return useAppState((state) => state.now.date);
}

export function useIsPro(): boolean {
  return useAppState((state) => state.settings.proActive);
}

export function useProtocol(protocolId: string | undefined): ProtocolOverview | undefined {
  return useAppState((state) => state.protocols.find(({ id }) => id === protocolId));
}

/** The current minute. Only the calling component renders again when it changes. */
export function useTickingNow(): Moment {
  const { clock } = useLogbook().services;
  const loadedAt = useAppState((state) => state.now);
  const [tick, setTick] = useState(() => ({ loadedAt, now: clock.getNow() }));
  useEffect(
    () => clock.subscribe(() => setTick({ loadedAt, now: clock.getNow() })),
    [clock, loadedAt],
  );
  // A reload since the last tick, as on a return to the foreground, has the newer reading.
  return tick.loadedAt === loadedAt ? tick.now : loadedAt;
}
