import { pauseProtocol, resumeProtocol } from '@/commands/protocolState';
import { updateVial } from '@/commands/vialTracking';
import { PROTOCOL_COLORS, type ProtocolColor } from '@/core/model';

import type { ScenarioBuilder } from './scenarioBuilder';

const VIAL_AGE_DAYS = 5;

/** The vial of each peptide, as [totalDoses, dosesRemaining, useByDays]. */
const VIALS: Record<string, [number, number, number]> = {
  Fine: [10, 8, 60],
  Low: [10, 2, 60],
  Expiring: [12, 9, VIAL_AGE_DAYS + 2],
  Expired: [8, 4, VIAL_AGE_DAYS - 2],
  Empty: [6, 0, 60],
  Paused: [10, 6, 60],
  Smallest: [2, 1, 60],
  Largest: [200, 163, 240],
};

function getColor(index: number): ProtocolColor {
  return PROTOCOL_COLORS[index % PROTOCOL_COLORS.length] ?? PROTOCOL_COLORS[0];
}

/** One protocol for each state of a vial, named after that state. */
export function buildVialStates(builder: ScenarioBuilder): void {
  builder.jumpToDay(-VIAL_AGE_DAYS);
  const vials = Object.entries(VIALS).map(([name, [total, dosesRemaining, useByDays]], index) => {
    const protocolId = builder.addProtocol(name, { intervalValue: 2, color: getColor(index) });
    return { name, protocolId, dosesRemaining, id: builder.openVial(protocolId, total, useByDays) };
  });
  builder.recordUntilNow();
  for (const { name, protocolId, dosesRemaining, id } of vials) {
    builder.run((context) => {
      updateVial(context, id, { dosesRemaining });
      if (name === 'Paused') pauseProtocol(context, protocolId);
    });
  }
}

/** Twelve protocols with 60-character names, one of them unbroken, and the longest amounts. */
export function buildCrowded(builder: ScenarioBuilder): void {
  builder.jumpToDay(-2);
  for (let index = 0; index < 12; index++) {
    const filler =
      index === 1
        ? 'Methylcobalamin'
        : 'with a very long name, copied in full from its pharmacy label';
    const protocolId = builder.addProtocol(`Blend ${index + 1} `.padEnd(60, filler), {
      doseAmount: 9999.1255,
      doseUnit: 'units',
      timesOfDay: [`${String(9 + index).padStart(2, '0')}:30`],
      cycleOnDays: 120,
      cycleOffDays: 30,
      color: getColor(index),
    });
    builder.openVial(protocolId, index < 2 ? 4 : 999, 365, 'LOT-2027-000451-B');
  }
  builder.recordUntilNow();
}

/** Three months of one protocol, with a three-week pause in the middle. */
export function buildInterrupted(builder: ScenarioBuilder): void {
  builder.jumpToDay(-91);
  const protocolId = builder.addProtocol('BPC-157');
  builder.recordUntilDay(-50);
  builder.run((context) => pauseProtocol(context, protocolId));
  builder.jumpToDay(-29);
  builder.run((context) => resumeProtocol(context, protocolId));
  builder.recordUntilNow();
}
