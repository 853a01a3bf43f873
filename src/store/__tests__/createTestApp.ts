import { setImmediate } from 'node:timers/promises';

import { addDays, toDateTime, type LocalDateTime } from '@/core/calendar';
import type { InjectionInput } from '@/core/logForm';
import type { DoseItem, ProtocolOverview, ProtocolSettings, Vial, VialDetails } from '@/core/model';
import { createMoment } from '@/core/moment';
import type { ScheduleChangeAnswers, ScheduleChangeQuestion } from '@/core/scheduleChange';
import { listItemsOnDates } from '@/db/doseItemQueries';
import type { NotificationRequest } from '@/services/notifier';

import { DEFAULT_PROTOCOL_SETTINGS } from '../../../dev/scenarios/defaultProtocolSettings';
import type { AppState } from '../appState';
import { openLogbook, type Actions, type Logbook } from '../openLogbook';
import type { ActionResult } from '../runtime';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';

export interface TestAppOptions extends TestServicesOptions {
  /** Changes to the first protocol, BPC-157 daily at 08:00 from today. Null adds no protocol. */
  protocol?: Partial<ProtocolSettings> | null;
  /** Opens a vial for the first protocol, and implies `isPro`. */
  vial?: Partial<VialDetails>;
}

const USER_TABLES = ['peptides', 'protocols', 'vials', 'dose_items', 'achievements'];
const TOTALS_TABLES = ['day_totals', 'protocol_totals'];

function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) throw new Error(`${description} does not exist.`);
  return value;
}

/**
 * A running logbook with shorthands for its actions. A shorthand throws when its action fails, and
 * an omitted `protocolId` means the oldest protocol.
 */
export class TestApp {
  constructor(
    readonly services: TestServices,
    public logbook: Logbook,
  ) {}

  get actions(): Actions {
    return this.logbook.actions;
  }

  get state(): AppState {
    return this.logbook.store.getState();
  }

  /** Waits for the entitlement check, unless it is on a timer, and for reminders and widgets. */
  async waitUntilIdle(): Promise<void> {
    await setImmediate();
    await this.logbook.waitForDeviceSync();
  }

  /** Moves the clock while the app is open. */
  async moveClockTo(dateTime: LocalDateTime): Promise<void> {
    await this.waitUntilIdle();
    this.services.clock.setDateTime(dateTime);
    await this.waitUntilIdle();
  }

  async close(): Promise<void> {
    await this.waitUntilIdle();
    this.logbook.close();
  }

  /** Closes the app and opens it again, at `dateTime` if one is given. */
  async relaunch(dateTime?: LocalDateTime): Promise<void> {
    await this.close();
    if (dateTime !== undefined) this.services.clock.setDateTime(dateTime);
    this.logbook = await openLogbook(this.services);
    await this.waitUntilIdle();
  }

  getProtocol(protocolId = this.state.protocols[0]?.id): ProtocolOverview {
    const protocol = this.state.protocols.find(({ id }) => id === protocolId);
    return requireValue(protocol, `Protocol ${protocolId}`);
  }

  getProtocolSettings(protocolId?: string): ProtocolSettings {
    const protocol = this.getProtocol(protocolId);
    const entries = Object.entries(protocol).filter(
      ([field]) => field in DEFAULT_PROTOCOL_SETTINGS,
    );
    return {
      ...DEFAULT_PROTOCOL_SETTINGS,
      ...Object.fromEntries(entries),
      startAt: protocol.startAt,
    };
  }

  addProtocol(changes: Partial<ProtocolSettings> = {}, name = 'BPC-157'): string {
    const startAt = toDateTime(this.services.clock.getNow().date);
    const settings = { ...DEFAULT_PROTOCOL_SETTINGS, startAt, ...changes };
    return this.unwrapResult(this.actions.createProtocol({ name, settings }));
  }

  editProtocol(
    changes: Partial<ProtocolSettings>,
    answers: ScheduleChangeAnswers = {},
    protocolId?: string,
  ): ScheduleChangeQuestion | null {
    const protocol = this.getProtocol(protocolId);
    const settings = { ...this.getProtocolSettings(protocolId), ...changes };
    const input = { name: protocol.name, settings };
    return this.unwrapResult(this.actions.updateProtocol(protocol.id, input, answers));
  }

  pauseProtocol(protocolId?: string): void {
    this.unwrapResult(this.actions.pauseProtocol(this.getProtocol(protocolId).id));
  }

  resumeProtocol(protocolId?: string): void {
    this.unwrapResult(this.actions.resumeProtocol(this.getProtocol(protocolId).id));
  }

  finishProtocol(protocolId?: string): void {
    this.unwrapResult(this.actions.finishProtocol(this.getProtocol(protocolId).id));
  }

  listPendingTimes(protocolId?: string): LocalDateTime[] {
    return this.getProtocol(protocolId).pendingItems.map((item) => item.scheduledAt);
  }

  /** Every dose item in the database, oldest first. */
  listItems(): DoseItem[] {
    return listItemsOnDates(this.services.database.db, '1970-01-01', '9998-12-31');
  }

  getItem(doseItemId: string): DoseItem {
    return requireValue(this.state.queries.findDoseItem(doseItemId), `Dose item ${doseItemId}`);
  }

  getItemAt(scheduledAt: LocalDateTime): DoseItem {
    const item = this.listItems().find((candidate) => candidate.scheduledAt === scheduledAt);
    return requireValue(item, `The dose item at ${scheduledAt}`);
  }

  /** The id of the oldest pending item. */
  getNextDoseId(protocolId?: string): string {
    return requireValue(this.getProtocol(protocolId).pendingItems[0], 'A pending item').id;
  }

  logNextDose(protocolId?: string): string {
    const doseItemId = this.getNextDoseId(protocolId);
    this.unwrapResult(this.actions.logDose(doseItemId));
    return doseItemId;
  }

  skipNextDose(protocolId?: string): string {
    const doseItemId = this.getNextDoseId(protocolId);
    this.unwrapResult(this.actions.skipDose(doseItemId));
    return doseItemId;
  }

  /** The Log sheet's input: 250 units of the dose, now, with no site. */
  buildInjection(changes: Partial<InjectionInput> = {}): InjectionInput {
    const loggedAt = this.services.clock.getNow().dateTime;
    const details = { amount: 250, site: null, notes: '', usesVial: null };
    return { status: 'injected', loggedAt, ...details, ...changes };
  }

  /** Logs or edits an item through the Log sheet. An edit keeps the time unless it is changed. */
  saveInjection(doseItemId: string, changes: Partial<InjectionInput> = {}): DoseItem {
    const item = this.getItem(doseItemId);
    const { loggedAt } = item;
    const input = this.buildInjection(loggedAt === null ? changes : { loggedAt, ...changes });
    return this.unwrapResult(this.actions.saveEntry(item, input));
  }

  logExtraDose(changes: Partial<InjectionInput> = {}, protocolId?: string): string {
    const { id } = this.getProtocol(protocolId);
    return this.unwrapResult(this.actions.logExtraDose(id, this.buildInjection(changes))).id;
  }

  deleteLog(doseItemId: string): void {
    this.unwrapResult(this.actions.deleteEntry(doseItemId));
  }

  /** By default a full vial of 10 doses, opened today, with a use-by date 28 days later. */
  startVial(
    changes: Partial<VialDetails> = {},
    { protocolId, countsEarlierLogs = false }: StartVialOptions = {},
  ): string {
    const { totalDoses = 10, openedAt = this.services.clock.getNow().date } = changes;
    const useBy = addDays(openedAt, changes.useByDays ?? 28);
    const defaults = { totalDoses, dosesRemaining: totalDoses, openedAt, useBy, useByDays: null };
    const details = { ...defaults, lot: '', ...changes };
    const { id } = this.getProtocol(protocolId);
    return this.unwrapResult(this.actions.startVial(id, details, countsEarlierLogs));
  }

  getOpenVial(protocolId?: string): Vial {
    return requireValue(this.getProtocol(protocolId).openVial, 'An open vial');
  }

  getVial(vialId: string): Vial {
    return requireValue(this.state.queries.findVial(vialId), `Vial ${vialId}`);
  }

  /** The pending notifications once the app is idle, nearest first. */
  async listNotifications(): Promise<NotificationRequest[]> {
    await this.waitUntilIdle();
    return this.services.notifier.listPending();
  }

  getFireTime({ fireAt }: NotificationRequest): LocalDateTime {
    return createMoment(fireAt.getTime(), this.services.clock.getNow().zone).dateTime;
  }

  /** The rows of the user's data and of its cached totals, by table. */
  dumpRows(): Record<string, unknown[]> {
    const { selectRows } = this.services.database;
    return Object.fromEntries(
      [...USER_TABLES, ...TOTALS_TABLES].map((table) => [
        table,
        selectRows(`select * from ${table} order by 1`),
      ]),
    );
  }

  private unwrapResult<Value>(result: ActionResult<Value>): Value {
    if (result.isOk) return result.value;
    const cause = this.services.reportedErrors.at(-1);
    throw new Error(`The action failed with toast "${this.state.toast?.message}".`, { cause });
  }
}

interface StartVialOptions {
  protocolId?: string;
  countsEarlierLogs?: boolean;
}

export async function launchTestApp(services: TestServices): Promise<TestApp> {
  const app = new TestApp(services, await openLogbook(services));
  await app.waitUntilIdle();
  return app;
}

/** An idle app that is past first launch and shows no toast. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { protocol = {}, vial, isPro = vial !== undefined } = options;
  const app = await launchTestApp(await createTestServices({ ...options, isPro }));
  app.actions.updatePreferences({ disclaimerAccepted: true, onboardingCompleted: true });
  if (protocol) app.addProtocol(protocol);
  if (vial) app.startVial(vial);
  app.actions.dismissToast();
  await app.waitUntilIdle();
  return app;
}
