import { type Generated, Kysely, PostgresDialect, sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import { Pool } from 'pg';

const TIMEOUT_MS = 4000;

/** Every key is an HMAC under SCAN_SECRET. */
export type ScanJobTable = {
  /** Of the install id and job id. */
  job_key: string;
  /** Of the job id, kind and image. */
  request_key: string;
  /** Of the install id (free scans) or of a pack's paid period. */
  allowance_key: string;
  state: Generated<'uncharged' | 'charged' | 'refunded'>;
  attempt_count: number;
  attempted_at: Date;
  /** Whether the job's reads count towards the daily budget. */
  is_free: boolean;
  /** Identifies the attempt that may charge the job. */
  lease_id: string;
  /** The job is running until then. */
  lease_until: Date;
  purge_after: Date | null;
};

export type LedgerDatabase = Kysely<{ scan_job: ScanJobTable }>;

/** The database's clock, which all instances share. Unlike `now()`, it advances while a transaction waits for a lock. */
export const CURRENT_TIME = sql<Date>`statement_timestamp()`;

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-scan-job': {
    async up(db) {
      await sql`
        create table scan_job (
          job_key text primary key,
          request_key text not null,
          allowance_key text not null,
          state text not null default 'uncharged' check (state in ('uncharged', 'charged', 'refunded')),
          attempt_count integer not null,
          attempted_at timestamptz not null,
          is_free boolean not null,
          lease_id uuid not null,
          lease_until timestamptz not null,
          purge_after timestamptz
        );
        create index scan_job_allowance on scan_job (allowance_key);
        create index scan_job_free_reads on scan_job (attempted_at) where is_free;
        create index scan_job_purge on scan_job (purge_after) where purge_after is not null;
      `.execute(db);
    },
  },
};

function ignoreConnectionError(): void {
  // The pool discards the connection and its query rejects. Without a listener, the event would end the process.
}

/** Connects and migrates. The migrator takes a lock, so instances can start at the same time. */
export async function openLedgerDatabase(connectionString: string): Promise<LedgerDatabase> {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    // A frozen instance must not keep the ledger lock.
    idle_in_transaction_session_timeout: TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const db: LedgerDatabase = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`, { cause: error });
}
