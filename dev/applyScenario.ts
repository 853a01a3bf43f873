import { prepareDatabase } from '@/db/database';

import type { DevEnvironment } from './devEnvironment';
import { loadScenario, SCENARIOS, type ScenarioName } from './scenarios';

/** Replaces the data and sets the fakes to match. The app must be launched afterwards. */
export async function applyScenario(
  { services, billing, browserFakes }: DevEnvironment,
  name: ScenarioName,
): Promise<void> {
  const { isPro, isOnboarded } = SCENARIOS[name];
  const db = await services.openDatabase();
  await prepareDatabase(db);
  loadScenario(name, db, services.clock.getNow(), services.createId);
  billing.setState({ mode: 'succeed', isOwned: isPro });
  if (browserFakes) {
    browserFakes.notifier.options.permission = isOnboarded ? 'granted' : 'undetermined';
  }
}
