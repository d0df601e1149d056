import { randomUUID } from 'node:crypto';
import { type Selectable, sql, type UpdateObject } from 'kysely';
import { SCAN_LIMITS, type ScanBalance } from '../../lib/scan/contract';
import type { Photo } from '../readers/readPhoto';
import { type Account, type Allowance, countFreeReads, createBalance, loadAllowances } from './allowances';
import { CURRENT_TIME, type LedgerDatabase, type ScanJobTable } from './database';
import { deriveKey } from './keys';

/** Short, so that a job whose instance crashed can be retried within the app's timeout. */
const LEASE_END = sql<Date>`${CURRENT_TIME} + interval '15 seconds'`;
export const LEASE_RENEWAL_INTERVAL_MS = 4000;

const MAX_FAILED_READS_PER_DAY = 20;
/** Arbitrary, but the same in all instances. */
const LEDGER_LOCK_ID = 0x5ca9;

export type LedgerOptions = { secret: string; freeReadsPerDay: number };
export type Lease = { jobKey: string; id: string };
export type Reservation =
  | { status: 'reserved'; lease: Lease }
  | { status: 'running' }
  | { status: 'refused'; error: 'no_scans_left' | 'job_conflict' | 'busy' };

type JobUpdate = UpdateObject<{ scan_job: ScanJobTable }, 'scan_job'>;
type JobRow = Selectable<ScanJobTable> & { isRunning: boolean };

function findJob(db: LedgerDatabase, jobKey: string): Promise<JobRow | undefined> {
  return db
    .selectFrom('scan_job')
    .where('job_key', '=', jobKey)
    .selectAll()
    .select(sql<boolean>`lease_until > ${CURRENT_TIME}`.as('isRunning'))
    .executeTakeFirst();
}

/** Returns false, and changes nothing, if `lease` has expired. */
async function updateLeasedJob(db: LedgerDatabase, lease: Lease, update: JobUpdate): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('scan_job')
    .set(update)
    .where('job_key', '=', lease.jobKey)
    .where('lease_id', '=', lease.id)
    .where('lease_until', '>', CURRENT_TIME)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

function canReserve(allowance: Allowance, hasFreeBudget: boolean): boolean {
  return (
    allowance.remainingCount > allowance.reservedCount &&
    allowance.failedReadCount < MAX_FAILED_READS_PER_DAY &&
    (hasFreeBudget || !allowance.isFree)
  );
}

/** Counts scans. A job holds a scan under a lease while it is read, and is charged only when the read succeeds. */
export class Ledger {
  constructor(
    private readonly db: LedgerDatabase,
    private readonly options: LedgerOptions,
  ) {}

  reserveJob(account: Account, jobId: string, photo: Photo): Promise<Reservation> {
    const { secret, freeReadsPerDay } = this.options;
    const lease: Lease = { jobKey: this.getJobKey(account, jobId), id: randomUUID() };
    const requestKey = deriveKey(secret, 'request', lease.jobKey, photo.kind, photo.image);

    return this.runLocked(async (db): Promise<Reservation> => {
      const job = await findJob(db, lease.jobKey);
      if (job && (job.request_key !== requestKey || job.state === 'refunded')) {
        return { status: 'refused', error: 'job_conflict' };
      }
      if (job?.isRunning) return { status: 'running' };
      const attempt = {
        attempt_count: (job?.attempt_count ?? 0) + 1,
        attempted_at: CURRENT_TIME,
        lease_id: lease.id,
        lease_until: LEASE_END,
      };
      if (attempt.attempt_count > SCAN_LIMITS.maxAttemptCount) return { status: 'refused', error: 'job_conflict' };
      const hasFreeBudget = (await countFreeReads(db)) < freeReadsPerDay;

      // The response was lost. No result is stored, so the photo is read again, at no charge.
      if (job?.state === 'charged') {
        if (job.is_free && !hasFreeBudget) return { status: 'refused', error: 'busy' };
        await db.updateTable('scan_job').set(attempt).where('job_key', '=', lease.jobKey).execute();
        return { status: 'reserved', lease };
      }

      const { free, pack } = await loadAllowances(db, secret, account);
      const candidates = (pack ? [free, pack] : [free]).filter(({ remainingCount }) => remainingCount > 0);
      const allowance = candidates.find((candidate) => canReserve(candidate, hasFreeBudget));
      if (!allowance) return { status: 'refused', error: candidates.length > 0 ? 'busy' : 'no_scans_left' };
      const values = {
        ...attempt,
        allowance_key: allowance.key,
        is_free: allowance.isFree,
        purge_after: allowance.purgeAfter,
      };
      await db
        .insertInto('scan_job')
        .values({ ...values, job_key: lease.jobKey, request_key: requestKey })
        .onConflict((conflict) => conflict.column('job_key').doUpdateSet(values))
        .execute();
      return { status: 'reserved', lease };
    });
  }

  async renewLease(lease: Lease): Promise<void> {
    await this.runLocked((db) => updateLeasedJob(db, lease, { lease_until: LEASE_END }));
  }

  /** Throws if `lease` has expired, since another job may hold its scan by now. */
  async chargeJob(lease: Lease): Promise<void> {
    const update: JobUpdate = { state: 'charged', lease_until: CURRENT_TIME };
    const isCharged = await this.runLocked((db) => updateLeasedJob(db, lease, update));
    if (!isCharged) throw new Error(`Lease ${lease.id} expired before its job was charged`);
  }

  /** Ends a failed attempt. With `isServerFault`, the attempt counts towards no limit. */
  async releaseLease(lease: Lease, { isServerFault }: { isServerFault: boolean }): Promise<void> {
    await updateLeasedJob(this.db, lease, {
      lease_until: CURRENT_TIME,
      attempt_count: isServerFault ? sql`attempt_count - 1` : undefined,
    });
  }

  /** The server cannot verify that a response was lost, so each allowance has `maxRefundCount` refunds. */
  async refundLostJobs(account: Account, jobIds: string[]): Promise<void> {
    for (const jobId of jobIds) {
      await this.runLocked((db) =>
        sql`
          update scan_job as job set state = 'refunded', lease_until = ${CURRENT_TIME}
          where job_key = ${this.getJobKey(account, jobId)}
            and (state = 'charged' or lease_until > ${CURRENT_TIME})
            and ${SCAN_LIMITS.maxRefundCount} > (
              select count(*) from scan_job where allowance_key = job.allowance_key and state = 'refunded'
            )
        `.execute(db),
      );
    }
  }

  async getBalance(account: Account): Promise<ScanBalance> {
    return createBalance(account, await loadAllowances(this.db, this.options.secret, account));
  }

  async purgeExpiredJobs(): Promise<void> {
    await this.db.deleteFrom('scan_job').where('purge_after', '<', CURRENT_TIME).execute();
  }

  private getJobKey({ installId }: Account, jobId: string): string {
    return deriveKey(this.options.secret, 'job', installId, jobId.toLowerCase());
  }

  /** One lock for all instances and allowances, since the daily budget spans them. No read happens under it. */
  private runLocked<Result>(work: (db: LedgerDatabase) => Promise<Result>): Promise<Result> {
    return this.db.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(${LEDGER_LOCK_ID})`.execute(transaction);
      return work(transaction);
    });
  }
}
