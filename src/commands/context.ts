import type { ProtocolSummary } from '@/core/model';
import type { Moment } from '@/core/moment';
import type { Database } from '@/db/database';
import { listProtocolSummaries } from '@/db/protocolQueries';
import type { RowWriter } from '@/db/rowWriter';

export interface CommandContext {
  /** The command's transaction. */
  db: Database;
  /** Writes made through `rows` can be undone. */
  rows: RowWriter;
  now: Moment;
  createId: () => string;
}

export type RefusalCode = 'notFound' | 'proRequired' | 'futureTime' | 'invalidCount';

/** A command that a rule forbids, as opposed to one that failed. */
export class CommandRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

export function requireRow<Row>(row: Row | null | undefined, description: string): Row {
  if (!row) throw new CommandRefusal('notFound', `${description} does not exist.`);
  return row;
}

export function getProtocol({ db }: CommandContext, protocolId: string): ProtocolSummary {
  return requireRow(listProtocolSummaries(db, protocolId)[0], `Protocol ${protocolId}`);
}
