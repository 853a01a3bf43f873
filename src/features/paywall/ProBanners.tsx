import type { ReactNode } from 'react';

import { getProDropWarningMs, isPausedByLapse } from '@/core/entitlement';
import { createMoment } from '@/core/moment';
import { Banner } from '@/design/Banner';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter, useIsPro } from '@/store/hooks';

import { openPaywall } from './openPaywall';

const { lapse } = text.today;

function LapseBanner(): ReactNode {
  const { resumeLapsedProtocols, keepLapsedProtocolsPaused } = useActions();
  const isPro = useIsPro();
  const names = useAppState((state) => state.protocols)
    .filter(isPausedByLapse)
    .map(({ name }) => name);
  if (names.length === 0) return null;

  const mainAction = isPro
    ? { label: lapse.resume, onPress: resumeLapsedProtocols }
    : { label: lapse.seePro, onPress: () => openPaywall({ reason: 'resume' }) };
  return (
    <Banner
      icon="pause"
      tone={isPro ? 'success' : 'warning'}
      message={isPro ? lapse.proIsBack(names) : lapse.paused(names)}
      actions={[{ label: lapse.keepPaused, onPress: keepLapsedProtocolsPaused }, mainAction]}
    />
  );
}

function CacheExpiryBanner(): ReactNode {
  const { checkEntitlement } = useActions();
  const { formatDayAndTime } = useFormatter();
  const zone = useAppState((state) => state.now.zone);
  const dropsAtMs = useAppState(({ isStoreUnreachable, settings, now }) =>
    isStoreUnreachable ? getProDropWarningMs(settings, now.epochMs) : null,
  );
  if (dropsAtMs === null) return null;
  return (
    <Banner
      icon="cloudOff"
      message={lapse.dropsOn(formatDayAndTime(createMoment(dropsAtMs, zone).dateTime))}
      actions={[{ label: text.common.retry, onPress: checkEntitlement }]}
    />
  );
}

/** Says on Today when Pro is about to drop, and what a lapse has paused. */
export function ProBanners(): ReactNode {
  return (
    <>
      <LapseBanner />
      <CacheExpiryBanner />
    </>
  );
}
