import type { Dose } from './model';

export const MAX_AMOUNT = 10_000;
export const MAX_DECIMAL_PLACES = 4;

export type AmountErrorCode =
  'empty' | 'notANumber' | 'ambiguousSeparator' | 'tooManyDecimals' | 'notPositive' | 'tooLarge';

const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xff10];

/** Trims `text` and maps full-width, Arabic, Persian and Devanagari keypad input to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(codePoint - (ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint) ?? 0));
    })
    .replace(/[\u066b\uff0e]/, '.')
    .replace('\uff0c', ',');
}

export function parseAmount(
  text: string,
  decimalSeparator: string,
): { isValid: true; amount: number } | { isValid: false; reason: AmountErrorCode } {
  const normalized = normalizeNumberText(text);
  if (normalized === '') return { isValid: false, reason: 'empty' };

  const [, sign, whole = '', separator, fraction = ''] =
    /^(-?)(\d*)(?:([.,])(\d*))?$/.exec(normalized) ?? [];
  if (whole === '' && fraction === '') return { isValid: false, reason: 'notANumber' };

  const amount = Number(`0${whole}.${fraction}0`);
  if (sign === '-' || amount === 0) return { isValid: false, reason: 'notPositive' };

  const isGroupingShaped = /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3;
  if (isGroupingShaped && separator !== normalizeNumberText(decimalSeparator)) {
    return { isValid: false, reason: 'ambiguousSeparator' };
  }
  if (fraction.replace(/0+$/, '').length > MAX_DECIMAL_PLACES) {
    return { isValid: false, reason: 'tooManyDecimals' };
  }
  if (amount > MAX_AMOUNT) return { isValid: false, reason: 'tooLarge' };
  return { isValid: true, amount };
}

/** The two values that text refused as `ambiguousSeparator` can mean. */
export function getAmbiguousReadings(text: string): { grouped: number; decimal: number } {
  const normalized = normalizeNumberText(text);
  return {
    grouped: Number(normalized.replace(/[.,]/, '')),
    decimal: Number(normalized.replace(',', '.')),
  };
}

/** An exact integer: ten-thousandths of the unit, or of a microgram for a mass. */
function toScaledInteger({ doseAmount, doseUnit }: Dose): number {
  return Math.round(doseAmount * 10 ** MAX_DECIMAL_PLACES) * (doseUnit === 'mg' ? 1000 : 1);
}

export function isMassUnit(unit: Dose['doseUnit']): boolean {
  return unit === 'mg' || unit === 'mcg';
}

/**
 * How many whole times `dose` fits in `portionCount` times `portion`, or null when their units do
 * not convert. Only mg and mcg convert.
 */
export function countWholeDoses(portion: Dose, dose: Dose, portionCount = 1): number | null {
  const areBothMasses = isMassUnit(portion.doseUnit) && isMassUnit(dose.doseUnit);
  if (portion.doseUnit !== dose.doseUnit && !areBothMasses) return null;
  const total = toScaledInteger(portion) * portionCount;
  const divisor = toScaledInteger(dose);
  return (total - (total % divisor)) / divisor;
}

export function isSameDose(left: Dose, right: Dose): boolean {
  return countWholeDoses(left, right) === 1 && countWholeDoses(right, left) === 1;
}
