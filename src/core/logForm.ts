import type { LocalDateTime } from './calendar';
import { MAX_NOTES_LENGTH, resolveLogTime } from './doseItem';
import type { DoseItem, Site } from './model';
import type { Moment } from './moment';
import { FormParser, type ParseResult } from './validation';

export interface LogFormValues {
  status: 'injected' | 'skipped';
  amount: string;
  /** Null stands for the time of saving. */
  loggedAt: LocalDateTime | null;
  site: Site | null;
  notes: string;
  /** Null leaves the choice to the vial rule. */
  usesVial: boolean | null;
}

export type LogField = keyof LogFormValues;

export interface InjectionInput {
  status: 'injected';
  amount: number;
  loggedAt: LocalDateTime;
  site: Site | null;
  notes: string;
  usesVial: boolean | null;
}

export type EntryInput = InjectionInput | { status: 'skipped'; notes: string };

export function parseLogForm(
  values: LogFormValues,
  context: { decimalSeparator: string; now: Moment; entry: DoseItem | null },
): ParseResult<EntryInput, LogField> {
  const parser = new FormParser<LogField>();
  const notes = parser.readText('notes', values.notes, MAX_NOTES_LENGTH);
  if (values.status === 'skipped') return parser.toResult({ status: 'skipped', notes });

  const amount = parser.readAmount('amount', values.amount, context.decimalSeparator);
  const loggedAt = values.loggedAt ?? context.now.dateTime;
  if (!resolveLogTime(loggedAt, context.now, context.entry)) {
    parser.reject('loggedAt', { code: 'futureTime' });
  }
  return parser.toResult({ ...values, status: 'injected', amount, loggedAt, notes });
}
