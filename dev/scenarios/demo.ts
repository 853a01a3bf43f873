import { updateSupply } from '@/commands/vialTracking';
import { getWeekday } from '@/core/calendar';

import type { ScenarioBuilder } from './scenarioBuilder';

/** Three months of varied history, with a fine, a low and a soon-to-expire vial. */
export function buildDemo(builder: ScenarioBuilder): void {
  builder.jumpToDay(-91);
  const weeklyId = builder.addProtocol('Tirzepatide', {
    doseAmount: 5,
    doseUnit: 'mg',
    scheduleType: 'weekdays',
    weekdays: [getWeekday(builder.now.date)],
    timesOfDay: ['12:00'],
    color: 'violet',
  });
  builder.addProtocol('TB-500', {
    doseAmount: 2,
    doseUnit: 'mg',
    intervalValue: 5,
    timesOfDay: ['19:00'],
    finishAfterCount: 12,
    color: 'pink',
  });

  builder.recordUntilDay(-70);
  builder.openVial(weeklyId, 4, 37);
  builder.recordUntilDay(-61);
  const twiceDailyId = builder.addProtocol('BPC-157', { timesOfDay: ['08:00', '20:00'] });
  const everyThreeDaysId = builder.addProtocol('Testosterone', {
    doseAmount: 50,
    doseUnit: 'mg',
    intervalValue: 3,
    timesOfDay: ['07:00'],
    color: 'orange',
  });

  builder.recordUntilDay(-49);
  builder.openVial(weeklyId, 4, 37, 'A2291');
  builder.recordUntilDay(-26);
  const cycleId = builder.addProtocol('Ipamorelin', {
    doseAmount: 200,
    timesOfDay: ['22:00'],
    cycleOnDays: 5,
    cycleOffDays: 2,
    color: 'blue',
  });
  builder.recordUntilDay(-22);
  builder.openVial(everyThreeDaysId, 9, 60);
  builder.recordUntilDay(-21);
  builder.openVial(weeklyId, 8, 37, 'B1048');
  builder.run((context) => updateSupply(context, weeklyId, { unopenedVialCount: 1 }));
  builder.recordUntilDay(-18);
  builder.openVial(cycleId, 25, 21);
  builder.recordUntilDay(-3);
  builder.openVial(twiceDailyId, 30, 28);
  builder.run((context) => updateSupply(context, twiceDailyId, { unopenedVialCount: 2 }));
  builder.recordUntilNow();
}
