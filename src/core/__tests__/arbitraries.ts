import * as fc from 'fast-check';

import { addDays } from '../calendar';
import { hasOccurrences, SCHEDULE_TYPES, type Schedule } from '../schedule';

const TIMES = ['00:00', '01:30', '02:30', '08:00', '08:20', '14:00', '23:30'];

/** Any schedule that the editor accepts, starting within 10 days of 1 March 2027. */
export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc
  .record({
    scheduleType: fc.constantFrom(...SCHEDULE_TYPES),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    intervalDays: fc.constantFrom(1, 2, 3, 7, 30),
    intervalHours: fc.constantFrom(7, 12, 23, 36, 72),
    timesOfDay: fc.subarray(TIMES, { minLength: 1, maxLength: 3 }),
    startDayOffset: fc.integer({ min: -10, max: 10 }),
    cycle: fc.option(fc.tuple(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 20 })), {
      freq: 2,
    }),
  })
  .map(({ scheduleType, weekdays, timesOfDay, cycle, ...values }) => {
    const isHourly = scheduleType === 'everyNHours';
    const startDate = addDays('2027-03-01', values.startDayOffset);
    return {
      scheduleType,
      weekdays,
      timesOfDay,
      intervalValue: isHourly ? values.intervalHours : values.intervalDays,
      startAt: `${startDate}T${isHourly ? timesOfDay[0] : '00:00'}`,
      cycleOnDays: cycle?.[0] ?? null,
      cycleOffDays: cycle?.[1] ?? null,
    };
  })
  .filter(hasOccurrences);
