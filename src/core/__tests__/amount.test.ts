import { countWholeDoses, getAmbiguousReadings, isSameDose, parseAmount } from '../amount';
import { recountVial } from '../vial';

const buildDose = (doseAmount, doseUnit = 'mg') => ({ doseAmount, doseUnit });

describe.each(['.', ','])('with %s as the decimal separator of the phone', (separator) => {
  test.each([
    ['0,25', 0.25],
    ['0.25', 0.25],
    ['.5', 0.5],
    ['0.025', 0.025],
    ['0,025', 0.025],
    ['  2.5 ', 2.5],
    ['0.0001', 0.0001],
    ['1.50000', 1.5],
    ['1000.125', 1000.125],
    ['10000', 10_000],
    ['٢٫٥', 2.5],
    ['２．５', 2.5],
  ])('"%s" is %d', (text, amount) => {
    expect(parseAmount(text, separator)).toEqual({ isValid: true, amount });
  });

  test.each([
    [' ', 'empty'],
    ['1e3', 'notANumber'],
    ['.', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1 000', 'notANumber'],
    ['5²', 'notANumber'],
    ['-5', 'notPositive'],
    ['0', 'notPositive'],
    ['0.00001', 'tooManyDecimals'],
    ['10001', 'tooLarge'],
    ['10000.0001', 'tooLarge'],
  ])('"%s" is refused as %s', (text, reason) => {
    expect(parseAmount(text, separator)).toEqual({ isValid: false, reason });
  });
});

test.each([
  ['1,000', '.'],
  ['999,125', '.'],
  ['1.000', ','],
])('"%s" is ambiguous on a phone whose separator is %s', (text, separator) => {
  expect(parseAmount(text, separator)).toEqual({ isValid: false, reason: 'ambiguousSeparator' });
});

test('three digits after the separator of the phone are decimals', () => {
  expect(parseAmount('1,125', ',')).toEqual({ isValid: true, amount: 1.125 });
});

test('ambiguous text has a grouped and a decimal reading', () => {
  expect(getAmbiguousReadings('1,250')).toEqual({ grouped: 1250, decimal: 1.25 });
});

describe('counts from amounts', () => {
  test.each([
    [buildDose(0.3), buildDose(0.1), 3],
    [buildDose(5), buildDose(250, 'mcg'), 20],
    [buildDose(5), buildDose(2), 2],
    [buildDose(5000, 'IU'), buildDose(500, 'IU'), 10],
    [buildDose(5), buildDose(1, 'ml'), null],
    [buildDose(100, 'IU'), buildDose(10, 'units'), null],
  ])('a vial of %o at %o a dose holds %p', (vialAmount, dose, count) => {
    expect(countWholeDoses(vialAmount, dose)).toBe(count);
  });

  test('500 mcg and 0.5 mg are the same dose', () => {
    expect(isSameDose(buildDose(500, 'mcg'), buildDose(0.5))).toBe(true);
  });

  test('5 of 8 doses at 5 mg recount to 3 of 5 at 7.5 mg', () => {
    const counts = recountVial({ totalDoses: 8, dosesRemaining: 5 }, buildDose(5), buildDose(7.5));

    expect(counts).toEqual({ totalDoses: 5, dosesRemaining: 3 });
  });

  test.each([41, 0.04])(
    'no recount at %d mg is offered, as its total is out of range',
    (amount) => {
      const vial = { totalDoses: 8, dosesRemaining: 5 };

      expect(recountVial(vial, buildDose(5), buildDose(amount))).toBeNull();
    },
  );
});
