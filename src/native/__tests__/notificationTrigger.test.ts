import { Platform } from 'react-native';

import { createTrigger } from '../notificationTrigger';
import { systemTimeZone } from '../systemClock';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const NOW_MS = Date.parse('2027-11-06T12:00:00Z');
const NEW_YORK_DAYLIGHT_SAVING_END_MS = Date.parse('2027-11-07T06:00:00Z');

function createTriggerOn(platform, fireAt) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createTrigger(new Date(fireAt), 'channel');
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest
    .spyOn(systemTimeZone, 'getOffsetMinutes')
    .mockImplementation((epochMs) => (epochMs < NEW_YORK_DAYLIGHT_SAVING_END_MS ? -240 : -300));
});

afterEach(() => jest.restoreAllMocks());

test('iOS gets wall-clock components with a 1-based month and no time zone', () => {
  expect(createTriggerOn('ios', '2027-12-31T20:15:00-05:00')).toEqual({
    type: 'calendar',
    year: 2027,
    month: 12,
    day: 31,
    hour: 20,
    minute: 15,
    second: 0,
  });
});

test('iOS gets components for the first occurrence of a repeated time', () => {
  const trigger = createTriggerOn('ios', '2027-11-07T01:30:00-04:00');

  expect(trigger).toMatchObject({ type: 'calendar', day: 7, hour: 1, minute: 30 });
});

test('iOS gets the instant for the second occurrence of a repeated time', () => {
  const date = new Date('2027-11-07T01:30:00-05:00');

  expect(createTriggerOn('ios', date)).toEqual({ type: 'date', date });
});

test('Android gets the instant and the channel', () => {
  const date = new Date('2027-11-07T08:00:00-05:00');

  expect(createTriggerOn('android', date)).toEqual({ type: 'date', date, channelId: 'channel' });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a time a few seconds ahead becomes a delay, rounded up', () => {
    const trigger = createTriggerOn(platform, NOW_MS + 4200);

    expect(trigger).toEqual({ type: 'timeInterval', seconds: 5, channelId: 'channel' });
  });

  test('a time that has just passed still fires', () => {
    const trigger = createTriggerOn(platform, NOW_MS - 300);

    expect(trigger).toMatchObject({ type: 'timeInterval', seconds: 2 });
  });
});
