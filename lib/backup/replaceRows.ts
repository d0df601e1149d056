import { CompiledQuery, sql } from 'kysely';
import { runTransaction, type Store } from '../db';
import { raiseReferenceCounter } from '../requests/references';
import { BackupRefusedError, type BackupRow, type BackupRows, countRows } from './backup';
import { COLUMN_SCHEMAS } from './columnSchemas';
import { type AdvanceProgress, type ProgressListener, splitIntoBatches, trackProgress } from './progress';
import { BACKUP_TABLES, listTables, type TableWithPolicy } from './tablePolicies';

const ROW_MERGERS: { [Table in TableWithPolicy<'merge'>]: (store: Store, row: BackupRow<Table>) => Promise<void> } = {
  referenceCounter: raiseReferenceCounter,
};

/**
 * `or ignore` turns a constraint violation into a missing row, so an SQL error always means a storage failure.
 * Kysely's builder would take longer than the insert. All identifiers come from `COLUMN_SCHEMAS`, none from the file.
 */
function compileInsert(table: TableWithPolicy<'replace'>, batch: Record<string, unknown>[]): CompiledQuery {
  const columns = Object.keys(COLUMN_SCHEMAS[table]);
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  const parameters: unknown[] = [];
  for (const row of batch) for (const column of columns) parameters.push(row[column]);
  return CompiledQuery.raw(
    `insert or ignore into ${table} (${columns.join()}) values ${batch.map(() => rowPlaceholders).join()}`,
    parameters,
  );
}

async function writeRows(store: Store, rows: BackupRows, advanceProgress: AdvanceProgress): Promise<void> {
  const { db } = store;
  await sql`pragma defer_foreign_keys = on`.execute(db);
  for (const table of listTables('replace').reverse()) await db.deleteFrom(table).execute();
  for (const table of listTables('replace')) {
    for (const batch of splitIntoBatches<Record<string, unknown>>(rows[table])) {
      await db.executeQuery(compileInsert(table, batch));
      await advanceProgress(batch.length);
    }
    const { rowCount } = await db.selectFrom(table).select(db.fn.countAll().as('rowCount')).executeTakeFirstOrThrow();
    if (rowCount !== rows[table].length)
      throw new BackupRefusedError('damaged', `A row violates a constraint of ${table}`);
    const { rows: orphans } = await sql`pragma foreign_key_check(${sql.lit(table)})`.execute(db);
    if (orphans.length > 0) throw new BackupRefusedError('damaged', `A row violates a foreign key of ${table}`);
  }
  for (const table of listTables('merge')) {
    for (const row of rows[table]) await ROW_MERGERS[table](store, row);
  }
}

export function replaceRows(store: Store, rows: BackupRows, onProgress?: ProgressListener): Promise<void> {
  const advanceProgress = trackProgress('restoring', countRows(rows), onProgress);
  return runTransaction(store, (transaction) => writeRows(transaction, rows, advanceProgress));
}

/** Creates an empty temporary table for each table of a backup. SQLite resolves a name to the temporary table first. */
async function createTemporaryTables({ db }: Store): Promise<void> {
  const { rows: definitions } = await sql<{ sql: string }>`
    select sql from sqlite_schema
    where tbl_name in (${sql.join(BACKUP_TABLES)}) and (type = 'table' or sql like 'create unique index%')
    order by type = 'index'`.execute(db);
  for (const definition of definitions) {
    await sql.raw(definition.sql.replace(/^CREATE TABLE/, 'CREATE TEMP TABLE')).execute(db);
  }
}

/** A dry run of `replaceRows`, in memory. Throws `BackupRefusedError` if `rows` violate a key or a check. */
export async function testReplaceRows(store: Store, rows: BackupRows, onProgress?: ProgressListener): Promise<void> {
  const advanceProgress = trackProgress('testing', countRows(rows), onProgress);
  await sql`pragma temp_store = memory`.execute(store.db);
  await runTransaction(store, async (transaction) => {
    await sql`savepoint dryRun`.execute(transaction.db);
    await createTemporaryTables(transaction);
    await writeRows(transaction, rows, advanceProgress);
    await sql`rollback to dryRun`.execute(transaction.db);
  });
}
