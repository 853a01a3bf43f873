import { and, eq, notInArray } from 'drizzle-orm/sql';

import { getGenerationStart } from '@/core/generation';
import { findCompound, isSameName } from '@/core/library';
import type { Protocol } from '@/core/model';
import type { ProtocolInput } from '@/core/protocolForm';
import { isSameSchedule, type Schedule } from '@/core/schedule';
import {
  planScheduleChange,
  type ScheduleChangeAnswers,
  type ScheduleChangePlan,
  type ScheduleChangeQuestion,
} from '@/core/scheduleChange';
import {
  findLastScheduledTime,
  listPendingItems,
  listScheduledItemsFrom,
} from '@/db/doseItemQueries';
import { listPeptides } from '@/db/protocolQueries';
import { doseItems, peptides, protocols } from '@/db/schema';

import { CommandRefusal, getProtocol, type CommandContext } from './context';
import { generateItems, regenerateItems } from './generateItems';
import { applyInjectionCount, hasFreeSlot } from './protocolState';

const DEFAULT_SUPPLY_LEAD_DAYS = 7;
/** For a protocol that is finished after the edit, which leaves nothing to ask about. */
const ANSWERS_WITHOUT_DOSES = { keepsTodayDoses: false, skipsFirstDose: false };

function findOrCreatePeptideId({ db, now, createId }: CommandContext, name: string): string {
  const existing = listPeptides(db).find((peptide) => isSameName(peptide.name, name));
  if (existing) return existing.id;

  const id = createId();
  const compound = findCompound(name);
  db.insert(peptides)
    .values({
      id,
      ...(compound ?? { name, category: 'other' }),
      isCustom: !compound,
      createdAt: now.dateTime,
    })
    .run();
  return id;
}

/** Returns the new protocol's id. */
export function createProtocol(context: CommandContext, input: ProtocolInput): string {
  if (!hasFreeSlot(context)) {
    throw new CommandRefusal('proRequired', 'A second unfinished protocol exceeds the free limit.');
  }
  const now = context.now.dateTime;
  const protocol: Protocol = {
    ...input.settings,
    id: context.createId(),
    peptideId: findOrCreatePeptideId(context, input.name),
    state: 'active',
    pausedAt: null,
    pauseReason: null,
    finishedAt: null,
    finishReason: null,
    generatedUntil: getGenerationStart(now),
    unopenedVialCount: 0,
    supplyLeadDays: DEFAULT_SUPPLY_LEAD_DAYS,
    createdAt: now,
    updatedAt: now,
  };
  context.rows.insert(protocols, [protocol]);
  generateItems(context, getProtocol(context, protocol.id));
  return protocol.id;
}

/** Null when the edit leaves the protocol's items as they are. */
function planEdit(
  { db, now }: CommandContext,
  protocol: Protocol,
  schedule: Schedule,
  answers: ScheduleChangeAnswers,
): ScheduleChangePlan | null {
  if (isSameSchedule(protocol, schedule)) return null;
  const start = getGenerationStart(now.dateTime);
  const from = findLastScheduledTime(db, protocol.id, start) ?? start;
  const items = listScheduledItemsFrom(db, protocol.id, from);
  return planScheduleChange(schedule, items, answers, now.dateTime);
}

/** Saves the edit and returns null, or writes nothing and returns the question to ask first. */
export function updateProtocol(
  context: CommandContext,
  protocolId: string,
  { name, settings }: ProtocolInput,
  answers: ScheduleChangeAnswers,
): ScheduleChangeQuestion | null {
  const { db, rows, now } = context;
  const protocol = getProtocol(context, protocolId);
  const hasNewCount = settings.finishAfterCount !== protocol.finishAfterCount;
  const staysFinished =
    protocol.state === 'finished' && (protocol.finishReason === 'user' || !hasNewCount);
  const isFinishing = protocol.injectedCount >= (settings.finishAfterCount ?? Infinity);
  const plan = planEdit(
    context,
    protocol,
    settings,
    staysFinished || isFinishing ? ANSWERS_WITHOUT_DOSES : answers,
  );
  if (plan?.question) return plan.question;

  const isCustomPeptide = and(eq(peptides.id, protocol.peptideId), eq(peptides.isCustom, true));
  db.update(peptides).set({ name }).where(isCustomPeptide).run();
  rows.update(protocols, protocol, { ...settings, updatedAt: now.dateTime });
  if (plan) {
    rows.delete(doseItems, plan.removedItems);
    regenerateItems(context, protocolId, plan.generateFrom);
  }
  for (const item of listPendingItems(db, protocolId)) {
    rows.update(doseItems, item, { amount: settings.doseAmount, unit: settings.doseUnit });
  }
  applyInjectionCount(context, protocolId, () => hasNewCount);
  return null;
}

/** Deletes the protocol with its entries and vials, and its peptide unless another uses it. */
export function deleteProtocol({ db }: CommandContext, protocolId: string): void {
  db.delete(protocols).where(eq(protocols.id, protocolId)).run();
  const usedPeptideIds = db.select({ id: protocols.peptideId }).from(protocols);
  db.delete(peptides).where(notInArray(peptides.id, usedPeptideIds)).run();
}
