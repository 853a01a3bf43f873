import { eq, inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import type { achievements, doseItems, protocols, vials } from './schema';

type UndoableTable = typeof protocols | typeof doseItems | typeof vials | typeof achievements;
type Row<Table extends UndoableTable> = Table['$inferInsert'];

export type UndoStep = (db: Database) => void;

/** Keeps a statement far below SQLite's limit on bound parameters. */
const BATCH_SIZE = 200;

function listBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function insertRows(db: Database, table: UndoableTable, rows: Row<UndoableTable>[]): void {
  for (const batch of listBatches(rows)) db.insert(table).values(batch).run();
}

function deleteRows(db: Database, table: UndoableTable, rows: Row<UndoableTable>[]): void {
  for (const batch of listBatches(rows.map((row) => row.id))) {
    db.delete(table).where(inArray(table.id, batch)).run();
  }
}

function updateRow(db: Database, table: UndoableTable, id: string, values: object): void {
  db.update(table).set(values).where(eq(table.id, id)).run();
}

/** Writes rows and records the inverse of each write, so that any command can be undone exactly. */
export class RowWriter {
  /** Newest first, which is the order to run them in. */
  readonly undoSteps: UndoStep[] = [];

  constructor(private readonly db: Database) {}

  insert<Table extends UndoableTable>(table: Table, rows: Row<Table>[]): void {
    if (rows.length === 0) return;
    insertRows(this.db, table, rows);
    this.undoSteps.unshift((db) => deleteRows(db, table, rows));
  }

  delete<Table extends UndoableTable>(table: Table, rows: Row<Table>[]): void {
    if (rows.length === 0) return;
    deleteRows(this.db, table, rows);
    this.undoSteps.unshift((db) => insertRows(db, table, rows));
  }

  /** `row` must hold the stored values of the fields in `changes`. */
  update<Table extends UndoableTable>(
    table: Table,
    row: Row<Table>,
    changes: Partial<Row<Table>>,
  ): void {
    const fields = (Object.keys(changes) as (keyof Row<Table>)[]).filter(
      (field) => changes[field] !== row[field],
    );
    if (fields.length === 0) return;
    const pickFields = (source: Partial<Row<Table>>): object =>
      Object.fromEntries(fields.map((field) => [field, source[field]]));
    updateRow(this.db, table, row.id, pickFields(changes));
    this.undoSteps.unshift((db) => updateRow(db, table, row.id, pickFields(row)));
  }
}
