import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/design/Screen';
import { useActions, useAppState } from '@/store/hooks';

import { ProBanners } from '../paywall/ProBanners';
import { NoPeptidesCard } from '../protocols/NoPeptidesCard';
import { VialWarningList } from '../vials/VialWarningList';
import { ComingUp } from './ComingUp';
import { ReminderBanner } from './ReminderBanner';
import { TodayDoses } from './TodayDoses';
import { TodayHeader } from './TodayHeader';

/** A widget links to a dose as `/?doseItemId=...`. */
function useLinkedDose(): void {
  const { openLogSheet } = useActions();
  const { doseItemId } = useLocalSearchParams<{ doseItemId?: string }>();
  useEffect(() => {
    if (!doseItemId) return;
    openLogSheet({ doseItemId });
    router.setParams({ doseItemId: undefined });
  }, [doseItemId, openLogSheet]);
}

export function TodayScreen(): ReactNode {
  const hasProtocols = useAppState((state) => state.protocols.length > 0);
  useLinkedDose();
  // Whatever a log can add or remove comes after the doses, so that their rows never move.
  return (
    <Screen hero={<TodayHeader />}>
      <ProBanners />
      {hasProtocols ? <TodayDoses /> : <NoPeptidesCard />}
      <ReminderBanner />
      <VialWarningList />
      <ComingUp />
    </Screen>
  );
}
