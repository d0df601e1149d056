import type { Insertable } from 'kysely';
import type { Database, Schema } from './schema';

/** What every function that reads or writes users' data takes first. */
export type Store = { db: Database; getTimeMs: () => number; createId: () => string };

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

/** Runs `work` atomically. Inside another transaction it joins that one, so operations compose. */
export function runTransaction<Result>(store: Store, work: (store: Store) => Promise<Result>): Promise<Result> {
  if (store.db.isTransaction) return work(store);
  return store.db.transaction().execute((db) => work({ ...store, db }));
}

/** Inserts any number of rows, all or nothing. */
export function insertRows<Table extends keyof Schema>(
  store: Store,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  return runTransaction(store, async ({ db }) => {
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await db
        .insertInto(table)
        .values(rows.slice(start, start + INSERT_BATCH_SIZE))
        .execute();
    }
  });
}
