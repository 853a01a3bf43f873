import { getVialForecast } from '../vialForecast';
import { getVialWarning, listVialNotices } from '../vialWarning';
import { buildProtocol, buildVial } from './builders';

const TODAY = '2027-03-01';

const buildSupply = (vialChanges, protocolChanges = {}) =>
  buildProtocol({ openVial: buildVial(vialChanges), ...protocolChanges });

describe('the forecast', () => {
  test('10 doses every 3 days from 1 March last until 28 March', () => {
    expect(getVialForecast(buildSupply({}, { intervalValue: 3 }), TODAY)).toMatchObject({
      lastCoveredAt: '2027-03-28T08:00',
      firstUncoveredAt: '2027-03-31T08:00',
      dosesLeftAtUseBy: 0,
    });
  });

  test('5 doses on Mondays from 11 January leave 2 at a use-by date of 27 January', () => {
    const protocol = buildSupply(
      { dosesRemaining: 5, openedAt: '2027-01-11', useBy: '2027-01-27' },
      { scheduleType: 'weekdays', weekdays: [1], startAt: '2027-01-11T00:00' },
    );

    expect(getVialForecast(protocol, '2027-01-11')).toMatchObject({
      dosesLeftAtUseBy: 2,
      firstUncoveredAt: '2027-02-01T08:00',
    });
  });

  test('a dose on the use-by date is covered', () => {
    const forecast = getVialForecast(buildSupply({ useBy: '2027-03-03' }), TODAY);

    expect(forecast.lastCoveredAt).toBe('2027-03-03T08:00');
  });

  test('off-phase days use no dose', () => {
    const forecast = getVialForecast(buildSupply({}, { cycleOnDays: 5, cycleOffDays: 2 }), TODAY);

    expect(forecast.firstUncoveredAt).toBe('2027-03-15T08:00');
  });

  test('no dose is uncovered when the course ends first', () => {
    const protocol = buildSupply({}, { finishAfterCount: 6, injectedCount: 2 });

    expect(getVialForecast(protocol, TODAY)).toMatchObject({
      lastCoveredAt: '2027-03-04T08:00',
      firstUncoveredAt: null,
      dosesLeftAtUseBy: 6,
    });
  });

  test('each unopened vial adds the size of the open one', () => {
    const protocol = buildSupply({ dosesRemaining: 3 }, { unopenedVialCount: 2 });

    expect(getVialForecast(protocol, TODAY).supply.lastCoveredAt).toBe('2027-03-23T08:00');
  });

  test('an unopened vial expires its number of days after it is opened', () => {
    const protocol = buildSupply({ useBy: '2027-03-05', useByDays: 4 }, { unopenedVialCount: 1 });

    expect(getVialForecast(protocol, TODAY).supply.lastCoveredAt).toBe('2027-03-10T08:00');
  });

  test('a paused protocol has none', () => {
    expect(getVialForecast(buildSupply({}, { state: 'paused' }), TODAY)).toBeNull();
  });
});

describe('warnings', () => {
  test.each([
    ['expired', 0, '2027-02-28'],
    ['empty', 0, '2027-03-01'],
    ['useBySoon', 1, '2027-03-01'],
    ['useBySoon', 2, '2027-03-04'],
    ['low', 2, '2027-03-05'],
    ['supplyEnding', 3, '2027-03-05'],
    ['supplyEnding', 7, '2027-12-31'],
    [undefined, 8, '2027-12-31'],
  ])('on 1 March the warning is %s with %i left and use-by %s', (kind, dosesRemaining, useBy) => {
    expect(getVialWarning(buildSupply({ dosesRemaining, useBy }), TODAY)?.kind).toBe(kind);
  });

  test.each([{ unopenedVialCount: 1 }, { supplyLeadDays: null }, { finishAfterCount: 5 }])(
    '%j clears the supply warning',
    (changes) => {
      expect(getVialWarning(buildSupply({ dosesRemaining: 5 }, changes), TODAY)).toBeNull();
    },
  );

  test('a finished protocol has none', () => {
    const protocol = buildSupply({ dosesRemaining: 0 }, { state: 'finished' });

    expect(getVialWarning(protocol, TODAY)).toBeNull();
  });
});

describe('notices', () => {
  const getFireTimes = (changes) =>
    Object.fromEntries(
      listVialNotices(buildSupply({ useBy: '2027-03-20' }, changes), `${TODAY}T08:00`).map(
        (notice) => [notice.kind, notice.fireAt],
      ),
    );

  test('fire at 10:00 before and on the use-by date, and ahead of the first uncovered dose', () => {
    expect(getFireTimes({})).toEqual({
      useBySoon: '2027-03-17T10:00',
      useByToday: '2027-03-20T10:00',
      supplyEnding: '2027-03-04T10:00',
    });
  });

  test('the supply notice follows the chosen lead time and the unopened vials', () => {
    const changes = { supplyLeadDays: 2, unopenedVialCount: 1 };

    expect(getFireTimes(changes).supplyEnding).toBe('2027-03-19T10:00');
  });

  test.each([{ supplyLeadDays: null }, { finishAfterCount: 10 }])(
    '%j has no supply notice',
    (changes) => {
      expect(Object.keys(getFireTimes(changes))).toEqual(['useBySoon', 'useByToday']);
    },
  );

  test.each(['paused', 'finished'])('a %s protocol has none', (state) => {
    expect(getFireTimes({ state })).toEqual({});
  });
});
