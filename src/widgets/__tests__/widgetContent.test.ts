import { addMinutes } from '@/core/calendar';
import { MAX_SNAPSHOT_COUNT } from '@/core/widgetSnapshot';

import { buildTimeline, getContentAt } from './buildTimeline';

const now = '2027-03-01T09:00';

const getCurrentContent = (doses, state) => buildTimeline({ now, doses, state })[0].content;
const listStatuses = (content) => content.today.rows.map((row) => row.status);
const listStartTimes = (timeline) =>
  timeline.map(({ startsAtMs }) => new Date(startsAtMs).toISOString().slice(5, 16));

describe('with the app closed', () => {
  const doses = {
    '2027-03-01T08:00': 'injected',
    '2027-03-01T20:00': 'pending',
    '2027-03-02T10:00': 'pending',
  };
  const timeline = buildTimeline({ now, doses });

  test('a dose becomes due at its time and links to its Log sheet', () => {
    expect(getContentAt(timeline, '2027-03-01T19:59').summary.label).toBe('Next dose');
    expect(getContentAt(timeline, '2027-03-01T20:00').summary).toMatchObject({
      label: 'Dose due',
      title: '20:00',
      url: 'dosemark:///?doseItemId=item-1',
    });
  });

  test('midnight shows the new day and keeps the dose that is still due', () => {
    const content = getContentAt(timeline, '2027-03-02T00:00');

    expect(content.summary.label).toBe('Due yesterday');
    expect(content.today.rows.map((row) => row.detail)).toEqual(['Yesterday · Due', '10:00']);
  });

  test('midnight relabels recent logs', () => {
    const [row] = getContentAt(timeline, '2027-03-02T00:00').recent.rows;

    expect(row.detail).toBe('Yesterday, 08:00');
  });

  test("yesterday's dose leaves the plan once it is missed", () => {
    expect(listStatuses(getContentAt(timeline, '2027-03-02T08:00'))).toEqual(['pending']);
  });

  test('adherence drops when a dose is missed', () => {
    expect(getContentAt(timeline, '2027-03-02T07:59').adherence.value).toBe('100%');
    expect(getContentAt(timeline, '2027-03-02T08:00').adherence.value).toBe('50%');
  });

  test('after a week the widget asks to open the app', () => {
    expect(getContentAt(timeline, '2027-03-07T23:59').kind).toBe('plan');
    expect(getContentAt(timeline, '2027-03-08T00:00').title).toBe('Open Dosemark');
  });

  test('no value is null or undefined, which iOS cannot store', () => {
    const json = JSON.stringify(timeline, (_, value) => value ?? null);

    expect(json).not.toContain('null');
  });
});

test.each([
  {
    change: 'starts',
    dose: '2027-03-14T02:30',
    expectedUtcTimes: ['03-14T05:00', '03-14T07:30', '03-14T19:30', '03-15T04:00'],
  },
  {
    change: 'ends',
    dose: '2027-11-07T01:30',
    expectedUtcTimes: ['11-07T04:00', '11-07T05:30', '11-07T17:30', '11-08T05:00'],
  },
])(
  'midnight, due and missed times are right when daylight saving $change',
  ({ dose, expectedUtcTimes }) => {
    const timeline = buildTimeline({ now: addMinutes(dose, -720), doses: { [dose]: 'pending' } });

    expect(listStartTimes(timeline).slice(1, 5)).toEqual(expectedUtcTimes);
  },
);

test('an hourly schedule is cut off with the out-of-date entry', () => {
  const times = Array.from({ length: 150 }, (_, index) => addMinutes(now, 60 * (index + 1)));
  const doses = Object.fromEntries(times.map((time) => [time, 'pending']));

  const timeline = buildTimeline({ now, doses });

  expect(timeline).toHaveLength(MAX_SNAPSHOT_COUNT + 1);
  expect(getContentAt(timeline, times[MAX_SNAPSHOT_COUNT - 1]).title).toBe('Open Dosemark');
});

test('a fully logged day reads all done and gives the next dose', () => {
  const content = getCurrentContent({
    '2027-03-01T08:00': 'injected',
    '2027-03-02T08:00': 'pending',
  });

  expect(content.summary).toMatchObject({ title: 'All done', detail: 'Next: Tomorrow, 08:00' });
});

test('a day with a missed dose does not read all done', () => {
  const timeline = buildTimeline({ now, doses: { '2027-03-01T08:00': 'pending' } });

  expect(getContentAt(timeline, '2027-03-01T20:00').summary.title).toBe('None left');
});

test('a day with no dose gives the next one, even when it is not generated yet', () => {
  expect(getCurrentContent({}).summary).toMatchObject({
    title: 'Dec 1',
    detail: '09:00 · BPC-157',
  });
});

test('a paused protocol has no next dose', () => {
  expect(getCurrentContent({}, 'paused').summary.detail).toBe('Nothing is scheduled');
});

test('doses that await a log are listed before logged ones', () => {
  const content = getCurrentContent({
    '2027-03-01T07:00': 'skipped',
    '2027-03-01T20:00': 'pending',
  });

  expect(content.today.rows.map((row) => row.detail)).toEqual(['20:00', '07:00 · Skipped']);
});
