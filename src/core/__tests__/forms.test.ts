import { COMPOUNDS, matchesSearch } from '../library';
import { parseLogForm } from '../logForm';
import { parseProtocolForm } from '../protocolForm';
import { parseVialForm } from '../vialForm';
import { buildMoment } from './builders';

const getErrorCodes = (result) =>
  Object.fromEntries(Object.entries(result.errors ?? {}).map(([field, { code }]) => [field, code]));

describe('the protocol form', () => {
  const VALUES = {
    name: 'Blend A',
    amount: '250',
    unit: 'mcg',
    scheduleType: 'everyNDays',
    weekdays: [],
    intervalDays: '1',
    intervalHours: '',
    timesOfDay: ['08:00'],
    startDate: '2027-03-02',
    startTime: '09:30',
    hasCycle: true,
    cycleOnDays: '1',
    cycleOffDays: '6',
    hasFinishCount: true,
    finishAfterCount: '10',
    followUpCount: 3,
    followUpSpacing: '15',
    color: 'teal',
  };
  const parseForm = (changes, takenNames = ['My Blend']) =>
    parseProtocolForm({ ...VALUES, ...changes }, { decimalSeparator: '.', takenNames });
  const listTimes = (length) => Array.from({ length }, (_, index) => `${10 + index}:00`);

  test.each([
    ['intervalDays', 1, 90],
    ['intervalHours', 1, 72],
    ['cycleOnDays', 1, 365],
    ['cycleOffDays', 1, 365],
    ['finishAfterCount', 1, 9999],
    ['followUpSpacing', 5, 120],
  ])('%s accepts %i to %i', (field, min, max) => {
    const scheduleType = field === 'intervalHours' ? 'everyNHours' : 'everyNDays';
    const codes = [min - 1, min, max, max + 1].map(
      (value) => getErrorCodes(parseForm({ scheduleType, [field]: String(value) }))[field],
    );

    expect(codes).toEqual(['outOfRange', undefined, undefined, 'outOfRange']);
  });

  test.each([
    [{ scheduleType: 'weekdays' }, { weekdays: 'weekdayRequired' }],
    [{ timesOfDay: [] }, { timesOfDay: 'timeRequired' }],
    [{ timesOfDay: listTimes(13) }, { timesOfDay: 'tooManyTimes' }],
    [{ name: '  ' }, { name: 'nameRequired' }],
    [{ name: 'x'.repeat(61) }, { name: 'tooLong' }],
    [{ name: ' my  BLEND ' }, { name: 'nameTaken' }],
    [{ name: 'bpc-157' }, { name: 'nameTaken' }],
  ])('%j is refused with %j', (changes, codes) => {
    expect(getErrorCodes(parseForm(changes))).toEqual(codes);
  });

  test('Mondays only on a 1 on / 6 off cycle from a Tuesday is refused', () => {
    const result = parseForm({ scheduleType: 'weekdays', weekdays: [1] });

    expect(getErrorCodes(result)).toEqual({ hasCycle: 'noOccurrences' });
  });

  test('every invalid field has its own error', () => {
    const result = parseForm({ amount: '', intervalDays: '1.5' });

    expect(getErrorCodes(result)).toEqual({ amount: 'amount', intervalDays: 'notWholeNumber' });
  });

  test('duplicate times collapse before the limit of 12 applies', () => {
    const result = parseForm({ timesOfDay: ['15:00', ...listTimes(12)] });

    expect(result.value.settings.timesOfDay).toEqual(listTimes(12));
  });

  test('an hourly schedule starts at its start time', () => {
    const result = parseForm({ scheduleType: 'everyNHours', intervalHours: '36' });

    expect(result.value.settings.startAt).toBe('2027-03-02T09:30');
  });

  test('the text of a field that is switched off is ignored', () => {
    const result = parseForm({ hasCycle: false, cycleOnDays: 'x', hasFinishCount: false });

    expect(result.value.settings).toMatchObject({ cycleOnDays: null, finishAfterCount: null });
  });

  test('a custom name is trimmed and may have 60 characters', () => {
    expect(parseForm({ name: ` ${'x'.repeat(60)} ` }).value.name).toBe('x'.repeat(60));
  });

  test('a name from the library is accepted when the form is not for a custom peptide', () => {
    expect(parseForm({ name: 'BPC-157' }, null).isValid).toBe(true);
  });
});

describe('the log form', () => {
  const VALUES = { status: 'injected', amount: '250', loggedAt: null, site: null, notes: '' };
  const context = { decimalSeparator: '.', now: buildMoment('2027-03-01T08:00'), entry: null };
  const parseForm = (changes) => parseLogForm({ ...VALUES, ...changes }, context);

  test('the time defaults to now', () => {
    expect(parseForm({}).value.loggedAt).toBe('2027-03-01T08:00');
  });

  test('a time one minute ahead is refused', () => {
    const result = parseForm({ loggedAt: '2027-03-01T08:01' });

    expect(getErrorCodes(result)).toEqual({ loggedAt: 'futureTime' });
  });

  test('notes hold at most 500 characters', () => {
    const results = [500, 501].map((length) => parseForm({ notes: 'x'.repeat(length) }));

    expect(results.map(getErrorCodes)).toEqual([{}, { notes: 'tooLong' }]);
  });

  test('a skip needs no amount', () => {
    expect(parseForm({ status: 'skipped', amount: '' }).isValid).toBe(true);
  });
});

describe('the vial form', () => {
  const VALUES = {
    totalDoses: '10',
    dosesRemaining: '0',
    openedAt: '2027-03-01',
    useByMode: 'days',
    useByDays: '28',
    useByDate: null,
    lot: '',
  };
  const context = { today: '2027-03-01', previousOpenedAt: '2027-02-01' };
  const parseForm = (changes) => parseVialForm({ ...VALUES, ...changes }, context);

  test('a use-by in days gives the date and keeps the number', () => {
    expect(parseForm({}).value).toMatchObject({ useBy: '2027-03-29', useByDays: 28 });
  });

  test('a use-by date keeps no number of days', () => {
    const result = parseForm({ useByMode: 'date', useByDate: '2027-03-01' });

    expect(result.value).toMatchObject({ useBy: '2027-03-01', useByDays: null });
  });

  test.each([
    [{ totalDoses: '0' }, { totalDoses: 'outOfRange' }],
    [{ totalDoses: '1000' }, { totalDoses: 'outOfRange' }],
    [{ totalDoses: '2.5' }, { totalDoses: 'notWholeNumber' }],
    [{ totalDoses: '1.000' }, { totalDoses: 'notWholeNumber' }],
    [{ dosesRemaining: '' }, { dosesRemaining: 'numberRequired' }],
    [{ dosesRemaining: '-1' }, { dosesRemaining: 'outOfRange' }],
    [{ dosesRemaining: '11' }, { dosesRemaining: 'remainingAboveTotal' }],
    [{ openedAt: '2027-03-02' }, { openedAt: 'futureDate' }],
    [{ openedAt: '2027-01-31' }, { openedAt: 'beforePreviousVial' }],
    [{ useByDays: '' }, { useByDays: 'numberRequired' }],
    [{ useByMode: 'date' }, { useByDate: 'dateRequired' }],
    [{ useByMode: 'date', useByDate: '2027-02-28' }, { useByDate: 'useByBeforeOpening' }],
  ])('%j is refused with %j', (changes, codes) => {
    expect(getErrorCodes(parseForm(changes))).toEqual(codes);
  });
});

describe('the library', () => {
  test('has at least 36 distinct compounds', () => {
    expect(new Set(COMPOUNDS.map(({ name }) => name)).size).toBeGreaterThanOrEqual(36);
  });

  test.each(['bpc157', 'BPC 157', 'c-1', ' Bpc–157 '])('search for "%s" finds BPC-157', (query) => {
    expect(COMPOUNDS.filter(({ name }) => matchesSearch(name, query))).toContainEqual({
      name: 'BPC-157',
      category: 'healing',
    });
  });

  test('search leaves out a name that does not contain the query', () => {
    expect(matchesSearch('TB-500', 'bpc')).toBe(false);
  });
});
