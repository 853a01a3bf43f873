import type { Dose, Vial } from '@/core/model';
import { recountVial, type VialCounts } from '@/core/vial';
import { DividedList } from '@/design/Card';
import type { DialogProps } from '@/design/Dialog';
import { ItemRow } from '@/design/ItemRow';
import type { Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';

interface RecountOffer {
  vial: Vial;
  oldDose: Dose;
  newDose: Dose;
  formatter: Formatter;
  onAccept(counts: VialCounts): void;
  onDecline(): void;
}

const recountText = text.vials.recount;
const COUNT_FIELDS = ['dosesRemaining', 'totalDoses'] as const;

/** Offers to recount the open vial after a dose change, and shows the arithmetic. */
export function buildRecountDialog(offer: RecountOffer): DialogProps {
  const { vial, oldDose, newDose, formatter, onAccept, onDecline } = offer;
  const oldText = formatter.formatDose(oldDose.doseAmount, oldDose.doseUnit);
  const newText = formatter.formatDose(newDose.doseAmount, newDose.doseUnit);
  const counts = recountVial(vial, oldDose, newDose);
  if (!counts) {
    return {
      title: recountText.manualTitle,
      message: recountText.manualMessage(oldText, newText),
      dismissLabel: text.common.close,
      onDismiss: onDecline,
    };
  }
  return {
    title: recountText.title,
    message: recountText.message(oldText, newText),
    children: (
      <DividedList>
        {COUNT_FIELDS.map((field) => (
          <ItemRow
            key={field}
            title={recountText.arithmetic(vial[field], oldText, newText, counts[field])}
            subtitle={text.vials.editor[field]}
          />
        ))}
      </DividedList>
    ),
    actions: [
      {
        label: recountText.accept(counts.dosesRemaining, counts.totalDoses),
        onPress: () => onAccept(counts),
      },
    ],
    dismissLabel: recountText.decline(vial.dosesRemaining, vial.totalDoses),
    onDismiss: onDecline,
  };
}
