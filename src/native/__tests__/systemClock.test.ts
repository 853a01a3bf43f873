import { systemClock } from '../systemClock';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 8, 0, 45) }));
afterEach(() => jest.useRealTimers());

test('the listener runs at the start of each minute', () => {
  const readings = [];
  systemClock.subscribe(() => readings.push(systemClock.getNow().dateTime));

  jest.advanceTimersByTime(75_000);

  expect(readings).toEqual(['2027-03-01T08:01', '2027-03-01T08:02']);
});

test('a listener that unsubscribes during a tick is not called again', () => {
  const listener = jest.fn(() => unsubscribe());
  const unsubscribe = systemClock.subscribe(listener);

  jest.advanceTimersByTime(180_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
