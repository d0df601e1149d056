import { Kysely, sql } from 'kysely';
import type { DatabaseStorage, SqlConnection } from './connection';
import { createDialect } from './dialect';
import { type Migration, MIGRATIONS } from './migrations';
import type { Database, Schema } from './schema';

export type OpenFailure = 'unavailable' | 'damaged' | 'newerVersion' | 'migrationFailed';
export type OpenResult = { ok: true; db: Database } | { ok: false; failure: OpenFailure };

/** Returns undefined if the file is not an intact SQLite database. Only reads. */
async function readSchemaVersion(connection: SqlConnection): Promise<number | undefined> {
  try {
    const [check] = (await connection.execute('pragma quick_check(1)')) as { quick_check: string }[];
    const [version] = (await connection.execute('pragma user_version')) as { user_version: number }[];
    return check?.quick_check === 'ok' ? version?.user_version : undefined;
  } catch {
    return undefined;
  }
}

/** The statements and the new version number commit together or not at all. */
async function applyMigration(db: Database, statements: Migration, version: number): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const statement of [...statements, `pragma user_version = ${version}`]) {
      await sql.raw(statement).execute(transaction);
    }
  });
}

async function migrateDatabase(
  db: Database,
  connection: SqlConnection,
  migrations: Migration[],
  storedVersion: number,
): Promise<void> {
  // A new database has nothing to snapshot, and one commit is faster.
  if (storedVersion === 0) return applyMigration(db, migrations.flat(), migrations.length);
  for (const [version, statements] of migrations.entries()) {
    if (version < storedVersion) continue;
    await connection.saveSnapshot(`schema-${version}`);
    await applyMigration(db, statements, version + 1);
  }
}

/** Opens and migrates the database. A damaged or newer file is left untouched. */
export async function openDatabase(
  storage: DatabaseStorage,
  migrations: Migration[] = MIGRATIONS,
): Promise<OpenResult> {
  const connection = await storage.connect().catch(() => undefined);
  if (!connection) return { ok: false, failure: 'unavailable' };
  const storedVersion = await readSchemaVersion(connection);
  if (storedVersion === undefined) return { ok: false, failure: 'damaged' };
  if (storedVersion > migrations.length) return { ok: false, failure: 'newerVersion' };

  const db = new Kysely<Schema>({ dialect: createDialect(connection) });
  try {
    await connection.execute('pragma foreign_keys = on');
    await migrateDatabase(db, connection, migrations, storedVersion);
  } catch {
    return { ok: false, failure: 'migrationFailed' };
  }
  return { ok: true, db };
}
