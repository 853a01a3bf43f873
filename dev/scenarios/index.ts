import { applyEntitlement } from '@/commands/proStatus';
import { deleteAllData, updatePreferences } from '@/commands/settings';
import type { Moment } from '@/core/moment';
import type { Database } from '@/db/database';

import { buildDemo } from './demo';
import { buildCrowded, buildInterrupted, buildVialStates } from './edgeCases';
import { buildLarge, buildThreeYears } from './longHistories';
import { ScenarioBuilder } from './scenarioBuilder';

interface Scenario {
  isOnboarded: boolean;
  isPro: boolean;
  build?: (builder: ScenarioBuilder) => void;
}

function buildOneProtocol(builder: ScenarioBuilder): void {
  builder.jumpToDay(0);
  builder.addProtocol('BPC-157', { timesOfDay: ['12:00'] });
}

export const SCENARIOS = {
  fresh: { isOnboarded: false, isPro: false },
  empty: { isOnboarded: true, isPro: false },
  free: { isOnboarded: true, isPro: false, build: buildOneProtocol },
  pro: { isOnboarded: true, isPro: true, build: buildOneProtocol },
  demo: { isOnboarded: true, isPro: true, build: buildDemo },
  vialStates: { isOnboarded: true, isPro: true, build: buildVialStates },
  crowded: { isOnboarded: true, isPro: true, build: buildCrowded },
  interrupted: { isOnboarded: true, isPro: true, build: buildInterrupted },
  threeYears: { isOnboarded: true, isPro: true, build: buildThreeYears },
  large: { isOnboarded: true, isPro: true, build: buildLarge },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Replaces the content of a migrated `db`. */
export function loadScenario(
  name: ScenarioName,
  db: Database,
  now: Moment,
  createId: () => string,
): void {
  const { isOnboarded, isPro, build }: Scenario = SCENARIOS[name];
  const builder = new ScenarioBuilder(db, now, createId);
  builder.run((context) => {
    deleteAllData(context);
    applyEntitlement(context, isPro);
    updatePreferences(context, {
      disclaimerAccepted: isOnboarded,
      onboardingCompleted: isOnboarded,
    });
  });
  build?.(builder);
  builder.jumpToNow();
  builder.run((context) => applyEntitlement(context, isPro));
}
