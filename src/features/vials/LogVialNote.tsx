import type { ReactNode } from 'react';

import { toDate } from '@/core/calendar';
import type { LogFormValues } from '@/core/logForm';
import type { DoseItem, ProtocolOverview, Vial } from '@/core/model';
import { getVialWarning } from '@/core/vialWarning';
import { SwitchRow } from '@/design/SwitchRow';
import { Caption } from '@/design/Text';
import type { Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter, useIsPro, useToday } from '@/store/hooks';

import type { FormFields } from '../forms/useForm';
import { VialLevel } from './VialLevel';
import { VialWarningBanner } from './VialWarningBanner';

const logText = text.vials.log;

function describeVialUse(vial: Vial, item: DoseItem | null, { formatDate }: Formatter): string {
  const openedDate = formatDate(vial.openedAt, 'short');
  if (item?.vialId === vial.id) return logText.cameFrom(openedDate);
  if (vial.closedAt !== null) return logText.takesFromPast(openedDate);
  return logText.leaves(vial.dosesRemaining - 1, vial.totalDoses);
}

interface LogVialNoteProps {
  form: FormFields<LogFormValues>;
  protocol: ProtocolOverview;
  item: DoseItem | null;
}

/** Says what saving the Log sheet does to a vial, with the switch that changes it. */
export function LogVialNote({ form, protocol, item }: LogVialNoteProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const queries = useAppState((state) => state.queries);
  if (!useIsPro()) return null;

  const choice = queries.findVialChoice(protocol, item, toDate(form.values.loggedAt ?? today));
  if (!choice) return protocol.openVial && <Caption align="center">{logText.takesNone}</Caption>;
  const usesVial = form.values.usesVial ?? choice.isUsedByDefault;
  return (
    <SwitchRow
      leading={<VialLevel vial={choice.vial} color={protocol.color} height={32} />}
      label={logText.switchLabel}
      labelVariant="label"
      hint={usesVial ? describeVialUse(choice.vial, item, formatter) : logText.takesNone}
      isOn={usesVial}
      isCompact
      onChange={(isOn) => form.update({ usesVial: isOn })}
    />
  );
}

/** Belongs at the top of the Log sheet, which can be saved without scrolling. */
export function LogVialWarning({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const warning = getVialWarning(protocol, useToday());
  return useIsPro() && warning && <VialWarningBanner warning={warning} />;
}
