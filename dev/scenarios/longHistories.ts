import { buildHistory, planHistory, type ProtocolSet } from './bulkHistory';
import type { ScenarioBuilder } from './scenarioBuilder';

/** Weekly, twice daily on a 5/2 cycle, and every 36 hours: about 2.2 doses a day. */
export const TYPICAL_PROTOCOLS: ProtocolSet = {
  Tirzepatide: {
    doseAmount: 5,
    doseUnit: 'mg',
    scheduleType: 'weekdays',
    weekdays: [1],
    timesOfDay: ['12:00'],
    color: 'violet',
  },
  'BPC-157': { timesOfDay: ['08:00', '20:00'], cycleOnDays: 5, cycleOffDays: 2 },
  Ipamorelin: { doseAmount: 200, scheduleType: 'everyNHours', intervalValue: 36, color: 'blue' },
};

const DENSE_PROTOCOLS: ProtocolSet = {
  ...TYPICAL_PROTOCOLS,
  Sermorelin: { timesOfDay: ['07:00', '11:00', '15:00', '22:00'], color: 'orange' },
  'TB-500': { timesOfDay: ['06:30', '13:00', '17:00', '21:00'], color: 'pink' },
};

export function buildThreeYears(builder: ScenarioBuilder): void {
  buildHistory(builder, { protocols: TYPICAL_PROTOCOLS, dayCount: 3 * 365 });
}

/** 50,000 entries over about 13 years. */
export function buildLarge(builder: ScenarioBuilder): void {
  buildHistory(builder, planHistory(DENSE_PROTOCOLS, 50_000));
}
