import type { ReactNode } from 'react';

import { toTime } from '@/core/calendar';
import { getGenerationStart } from '@/core/generation';
import type { ProtocolOverview } from '@/core/model';
import { parseScheduleForm, type ProtocolFormValues } from '@/core/protocolForm';
import { isSameSchedule, listNextOccurrences } from '@/core/schedule';
import { Caption, Text } from '@/design/Text';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useFormatter, useTickingNow } from '@/store/hooks';

const editorText = text.protocols.editor;
const PREVIEW_COUNT = 3;

interface DosePreviewProps {
  values: ProtocolFormValues;
  protocol: ProtocolOverview | null;
}

export function DosePreview({ values, protocol }: DosePreviewProps): ReactNode {
  const formatter = useFormatter();
  const now = useTickingNow();
  const result = parseScheduleForm(values);
  if (!result.isValid) {
    return <Caption align="center">{editorText.noPreview}</Caption>;
  }

  const isUnchanged = protocol?.state === 'active' && isSameSchedule(protocol, result.value);
  const times = isUnchanged
    ? protocol.pendingItems.slice(0, PREVIEW_COUNT).map((item) => item.scheduledAt)
    : listNextOccurrences(result.value, getGenerationStart(now.dateTime), PREVIEW_COUNT);
  const [firstTime = ''] = times;
  const isSameTime = times.every((time) => toTime(time) === toTime(firstTime));
  const labels = times.map((time) =>
    isSameTime ? formatter.formatDay(time, 'short') : formatter.formatDayAndTime(time, 'short'),
  );
  return (
    <Caption align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
      {protocol ? editorText.nextDoses : editorText.firstDoses}{' '}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {joinDetails(...labels.map((label) => label.replace(/ /g, '\u00a0')))}
      </Text>
      {isSameTime && ` ${editorText.allAt(formatter.formatTime(firstTime))}`}
    </Caption>
  );
}
