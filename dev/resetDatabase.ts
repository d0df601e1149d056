import { sql } from 'kysely';
import { runTransaction, type Store } from '@/lib/db';

/** Empties every table, as after a fresh install. */
export function resetDatabase(store: Store): Promise<void> {
  return runTransaction(store, async ({ db }) => {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    for (const { name } of await db.introspection.getTables()) {
      await sql`delete from ${sql.table(name)}`.execute(db);
    }
  });
}
