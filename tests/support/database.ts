import { randomUUID } from 'node:crypto';
import { Database } from 'node-sqlite3-wasm';
import { openDatabase, type Store } from '@/lib/db';

export const TEST_TIME_MS = Date.UTC(2027, 2, 15, 12);

/** Real SQLite, in memory or on a file, with a switch that makes one statement fail. */
export function createTestStorage(path = ':memory:') {
  const sqlite = new Database(path);
  let statementsUntilFailure = Infinity;
  const snapshots: { name: string; rows: unknown }[] = [];

  /** Every row of every table. */
  const dumpRows = () => {
    const tables = sqlite.all("select name from sqlite_schema where type = 'table' order by name");
    return Object.fromEntries(tables.map(({ name }) => [name, sqlite.all(`select * from "${name}" order by 1`)]));
  };
  const connection = {
    async execute(sql: string, parameters = []) {
      if (statementsUntilFailure-- === 0) throw new Error('SQLITE_FULL: database or disk is full');
      return sqlite.all(sql, parameters);
    },
    async saveSnapshot(name: string) {
      snapshots.push({ name, rows: dumpRows() });
    },
  };
  return {
    sqlite,
    snapshots,
    dumpRows,
    connect: async () => connection,
    /** Counts from 0, starting at the next statement. */
    failAtStatement(index: number) {
      statementsUntilFailure = index;
    },
  };
}

export type TestStorage = ReturnType<typeof createTestStorage>;

export async function createTestStore(storage = createTestStorage()): Promise<Store> {
  const opened = await openDatabase(storage);
  if (!opened.ok) throw new Error(`openDatabase failed: ${opened.failure}`);
  return { db: opened.db, getTimeMs: () => TEST_TIME_MS, createId: randomUUID };
}

/** Fails each statement of `operation` in turn and expects unchanged data, until the operation runs through. */
export async function expectAtomic(storage: TestStorage, operation: () => Promise<unknown>) {
  const rowsBefore = storage.dumpRows();
  for (let statementIndex = 0; ; statementIndex++) {
    storage.failAtStatement(statementIndex);
    const error = await operation().then(
      () => undefined,
      (reason) => reason,
    );
    storage.failAtStatement(Infinity);
    if (!error) break;
    expect(String(error)).toContain('SQLITE_FULL');
    expect(storage.dumpRows()).toEqual(rowsBefore);
  }
  expect(storage.dumpRows()).not.toEqual(rowsBefore);
}
