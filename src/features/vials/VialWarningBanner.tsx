import type { ReactNode } from 'react';

import type { VialWarning } from '@/core/vialWarning';
import { Banner, type BannerProps } from '@/design/Banner';
import { describeVialWarning } from '@/i18n/describeVial';
import { useFormatter } from '@/store/hooks';

const APPEARANCES: Record<VialWarning['kind'], Pick<BannerProps, 'icon' | 'tone'>> = {
  expired: { icon: 'circleAlert', tone: 'error' },
  empty: { icon: 'circleAlert', tone: 'error' },
  useBySoon: { icon: 'hourglass' },
  low: { icon: 'triangleAlert' },
  supplyEnding: { icon: 'package' },
};

export function VialWarningBanner({ warning }: { warning: VialWarning }): ReactNode {
  const message = describeVialWarning(warning, useFormatter());
  return <Banner message={message} {...APPEARANCES[warning.kind]} />;
}
