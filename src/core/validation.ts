import { normalizeNumberText, parseAmount, type AmountErrorCode } from './amount';
import type { LocalDate } from './calendar';

export interface Range {
  min: number;
  max: number;
}

export type FieldError =
  | { code: 'amount'; reason: AmountErrorCode; text: string }
  | { code: 'numberRequired' | 'notWholeNumber' | 'outOfRange'; range: Range }
  | { code: 'tooLong'; maxLength: number }
  | { code: 'beforePreviousVial'; previousOpenedAt: LocalDate }
  | { code: 'remainingAboveTotal'; totalDoses: number }
  | {
      code:
        | 'nameRequired'
        | 'nameTaken'
        | 'weekdayRequired'
        | 'timeRequired'
        | 'tooManyTimes'
        | 'noOccurrences'
        | 'futureTime'
        | 'futureDate'
        | 'dateRequired'
        | 'useByBeforeOpening';
    };

export type FieldErrors<Field extends string> = Partial<Record<Field, FieldError>>;

export type ParseResult<Value, Field extends string> =
  { isValid: true; value: Value } | { isValid: false; errors: FieldErrors<Field> };

/** Parses a form's fields and keeps the first error of each. A refused number reads as NaN. */
export class FormParser<Field extends string> {
  private readonly errors: FieldErrors<Field> = {};

  reject(field: Field, error: FieldError): void {
    this.errors[field] ??= error;
  }

  hasErrors(): boolean {
    return Object.keys(this.errors).length > 0;
  }

  readWholeNumber(field: Field, text: string, range: Range): number {
    const normalized = normalizeNumberText(text);
    const value = Number.parseInt(normalized, 10);
    // "8.0" is 8; "1.000" could be a thousand and is refused.
    const isWholeNumber = /^-?\d+([.,]0{0,2})?$/.test(normalized);
    if (normalized === '') this.reject(field, { code: 'numberRequired', range });
    else if (!isWholeNumber) this.reject(field, { code: 'notWholeNumber', range });
    else if (value < range.min || value > range.max) {
      this.reject(field, { code: 'outOfRange', range });
    } else return value;
    return NaN;
  }

  readAmount(field: Field, text: string, decimalSeparator: string): number {
    const result = parseAmount(text, decimalSeparator);
    if (result.isValid) return result.amount;
    this.reject(field, { code: 'amount', reason: result.reason, text });
    return NaN;
  }

  readText(field: Field, text: string, maxLength: number): string {
    const trimmed = text.trim();
    if ([...trimmed].length > maxLength) this.reject(field, { code: 'tooLong', maxLength });
    return trimmed;
  }

  toResult<Value>(value: Value): ParseResult<Value, Field> {
    return this.hasErrors() ? { isValid: false, errors: this.errors } : { isValid: true, value };
  }
}

/** Parses a form that has one whole-number field. */
export function parseWholeNumber(text: string, range: Range): ParseResult<number, 'value'> {
  const parser = new FormParser<'value'>();
  return parser.toResult(parser.readWholeNumber('value', text, range));
}
