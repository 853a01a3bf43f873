import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/design/Button';
import { Screen } from '@/design/Screen';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

import { ProBanners } from '../paywall/ProBanners';
import { NoPeptidesCard } from '../protocols/NoPeptidesCard';
import { useAddPeptide } from '../protocols/useAddPeptide';
import { VialWarningList } from '../vials/VialWarningList';
import { ComingUp } from './ComingUp';
import { ReminderBanner } from './ReminderBanner';
import { TodayDoses } from './TodayDoses';
import { TodayHeader } from './TodayHeader';

/** A widget links to a dose as `/?doseItemId=...`. */
function useLinkedDose(): void {
  const { openLogSheet } = useActions();
  // `router.setParams` throws when the link launches the app, since the router is not ready yet.
  const navigation = useNavigation<{ setParams(params: { doseItemId: undefined }): void }>();
  const { doseItemId } = useLocalSearchParams<{ doseItemId?: string }>();
  useEffect(() => {
    if (!doseItemId) return;
    openLogSheet({ doseItemId });
    navigation.setParams({ doseItemId: undefined });
  }, [doseItemId, navigation, openLogSheet]);
}

export function TodayScreen(): ReactNode {
  const hasProtocols = useAppState((state) => state.protocols.length > 0);
  const isEveryProtocolFinished = useAppState(({ protocols }) =>
    protocols.every(({ state }) => state === 'finished'),
  );
  const addPeptide = useAddPeptide();
  useLinkedDose();
  // Whatever a log can add or remove comes after the doses, so that their rows never move.
  return (
    <Screen hero={<TodayHeader />}>
      <ProBanners />
      {hasProtocols ? <TodayDoses /> : <NoPeptidesCard />}
      {hasProtocols && isEveryProtocolFinished && (
        <Button
          variant="surface"
          size="large"
          icon="plus"
          label={text.protocols.addPeptide}
          onPress={addPeptide}
        />
      )}
      <ReminderBanner />
      <VialWarningList />
      <ComingUp />
    </Screen>
  );
}
