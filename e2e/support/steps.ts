import type { AppDriver } from './AppDriver';

/** Matches the name of a row or a button by its start. Times and doses hold no-break spaces. */
export function startsWith(text: string): RegExp {
  return new RegExp(`^${text.replaceAll(' ', '\\s')}`);
}

export async function openProtocol(app: AppDriver, name: string): Promise<void> {
  await app.openTab('Peptides');
  await app.tap(startsWith(name));
}

export async function openProtocolEditor(app: AppDriver, name: string): Promise<void> {
  await openProtocol(app, name);
  await app.tap('Edit peptide');
}

export async function openVial(app: AppDriver, protocolName: string): Promise<void> {
  await openProtocol(app, protocolName);
  await app.tap(startsWith('Current vial'));
}

/** Fills in the preview's stand-in for the phone's picker. */
export async function pickDateTime(
  app: AppDriver,
  control: string | RegExp,
  { date, time }: { date?: string; time?: string },
): Promise<void> {
  await app.tap(control);
  if (date) await app.getField('Date (YYYY-MM-DD)').fill(date);
  if (time) await app.getField('Time (HH:mm)').fill(time);
  await app.tap('Done');
}

/** From the Library Picker, saves 250 of the default unit on Mondays and Thursdays at 08:00. */
export async function addProtocol(app: AppDriver, name: string): Promise<void> {
  await app.tap(name);
  await app.getField('Amount').fill('250');
  await app.tap(app.getByRole('checkbox', 'Monday'));
  await app.tap(app.getByRole('checkbox', 'Thursday'));
  await app.tap('Save');
}

/** From the Protocol Detail of a protocol that has never had a vial. */
export async function startFirstVial(
  app: AppDriver,
  doseCount: number,
  useByDays: number,
): Promise<void> {
  await app.tap(startsWith('No open vial'));
  await app.getField('Total doses').fill(String(doseCount));
  await app.getField('Number of days').fill(String(useByDays));
  await app.tap('Start vial');
}
