import { US_LOCALE } from '../../../dev/fakeDevice';
import { createFormatter, formatDuration, formatPercent, joinDetails } from '../format';

const TODAY = '2027-03-01';
const us = createFormatter(US_LOCALE, TODAY);
const german = createFormatter(
  { languageTag: 'de-DE', decimalSeparator: ',', uses24HourClock: true, firstWeekday: 1 },
  TODAY,
);

describe('times', () => {
  test.each([
    ['00:05', '12:05\u00a0AM'],
    ['11:59', '11:59\u00a0AM'],
    ['12:00', '12:00\u00a0PM'],
    ['2027-03-01T20:30', '8:30\u00a0PM'],
  ])('on a 12-hour phone %s reads %s', (value, expected) => {
    expect(us.formatTime(value)).toBe(expected);
  });

  test('a 24-hour phone shows no period', () => {
    expect(german.formatTime('2027-03-01T20:30')).toBe('20:30');
  });
});

describe('dates', () => {
  test.each([
    ['short', 'Mar 4'],
    ['medium', 'Thu, Mar 4'],
    ['long', 'Thursday, March 4'],
    ['month', 'Mar'],
  ])('the %s style reads %s', (style, expected) => {
    expect(us.formatDate('2027-03-04T23:59', style)).toBe(expected);
  });

  test('the order of day and month follows the phone', () => {
    const british = createFormatter({ ...US_LOCALE, languageTag: 'en-GB' }, TODAY);

    expect(british.formatDate('2027-03-04', 'short')).toBe('4 Mar');
  });

  test.each([
    ['2027-12-31', 'Dec 31'],
    ['2026-12-20', 'Dec 20'],
    ['2026-03-04', 'Mar 4, 2026'],
    ['2028-01-01', 'Jan 1, 2028'],
  ])('%s reads %s, with the year only when it is distant and differs', (date, expected) => {
    expect(us.formatDate(date, 'short')).toBe(expected);
  });

  test.each([
    ['2027-02-28T23:59', 'Yesterday'],
    ['2027-03-01', 'Today'],
    ['2027-03-02T00:00', 'Tomorrow'],
    ['2027-03-03', 'Wed, Mar 3'],
  ])('the day of %s reads %s', (date, expected) => {
    expect(us.formatDay(date)).toBe(expected);
  });

  test('a day and time reads both', () => {
    expect(german.formatDayAndTime('2027-03-02T08:00')).toBe('Tomorrow, 08:00');
  });

  test('days ago counts calendar days', () => {
    expect(us.formatDaysAgo('2027-02-26T23:59')).toBe('3 days ago');
  });
});

describe('numbers', () => {
  test.each(['0.025', '0.0001', '1234.5678', '10000'])('amount %s is not rounded', (text) => {
    expect(us.formatAmount(Number(text))).toBe(text);
  });

  test('a dose uses the decimal separator of the phone', () => {
    expect(german.formatDose(0.25, 'mg')).toBe('0,25\u00a0mg');
  });

  test('a count is grouped as the phone does', () => {
    expect([us.formatCount(50_000), german.formatCount(50_000)]).toEqual(['50,000', '50.000']);
  });

  test.each([
    [null, '—'],
    [0, '0%'],
    [2 / 3, '67%'],
    [0.999, '99%'],
    [1, '100%'],
  ])('a rate of %p reads %s', (rate, expected) => {
    expect(formatPercent(rate)).toBe(expected);
  });

  test.each([
    [19, '19m'],
    [139, '2h 19m'],
    [1439, '23h 59m'],
    [4565, '3d 4h'],
  ])('%i minutes read %s', (minuteCount, expected) => {
    expect(formatDuration(minuteCount)).toBe(expected);
  });
});

test('absent details are left out', () => {
  expect(joinDetails('250 mcg', null, false, '', 'Left arm')).toBe('250 mcg · Left arm');
});
