import { getAmbiguousReadings } from '@/core/amount';
import type { FieldError } from '@/core/validation';

import type { Formatter } from './format';
import { text } from './text';

export function describeFieldError(error: FieldError, formatter: Formatter): string {
  switch (error.code) {
    case 'amount': {
      if (error.reason !== 'ambiguousSeparator') return text.errors.amount[error.reason];
      const { grouped, decimal } = getAmbiguousReadings(error.text);
      const typed = error.text.trim();
      return text.errors.ambiguousAmount(typed, String(grouped), formatter.formatAmount(decimal));
    }
    case 'numberRequired':
    case 'notWholeNumber':
    case 'outOfRange':
      return text.errors[error.code](error.range);
    case 'tooLong':
      return text.errors.tooLong(error.maxLength);
    case 'beforePreviousVial':
      return text.errors.beforePreviousVial(formatter.formatDate(error.previousOpenedAt));
    case 'remainingAboveTotal':
      return text.errors.remainingAboveTotal(error.totalDoses);
    default:
      return text.errors[error.code];
  }
}
