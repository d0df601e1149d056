import { sql } from 'kysely';
import { FREE_SCAN_COUNT, SCAN_LIMITS, type ScanBalance } from '../../lib/scan/contract';
import type { Pack } from '../receipts/pack';
import { CURRENT_TIME, type LedgerDatabase } from './database';
import { deriveKey } from './keys';

const PACK_RETENTION_MS = 60 * 24 * 3_600_000;
const ONE_DAY_AGO = sql<Date>`${CURRENT_TIME} - interval '24 hours'`;

/** What one request proves about its sender. */
export type Account = { installId: string; pack?: Pack };

type AllowanceTerms = { key: string; scanLimit: number; isFree: boolean; purgeAfter: Date | null };

/** The free scans of one install, or one paid period of a pack. */
export type Allowance = AllowanceTerms & {
  /** Includes the scans in `reservedCount`. */
  remainingCount: number;
  /** Held by running jobs. */
  reservedCount: number;
  refundedCount: number;
  /** In the last 24 hours. */
  failedReadCount: number;
};

export type Allowances = { free: Allowance; pack?: Allowance };

async function loadAllowance(db: LedgerDatabase, terms: AllowanceTerms): Promise<Allowance> {
  const { chargedCount, ...usage } = await db
    .selectFrom('scan_job')
    .where('allowance_key', '=', terms.key)
    .select([
      sql<number>`count(*) filter (where state = 'charged')::int`.as('chargedCount'),
      sql<number>`count(*) filter (where state = 'refunded')::int`.as('refundedCount'),
      sql<number>`count(*) filter (where state = 'uncharged' and lease_until > ${CURRENT_TIME})::int`.as(
        'reservedCount',
      ),
      sql<number>`coalesce(sum(attempt_count) filter (
        where state = 'uncharged' and lease_until between ${ONE_DAY_AGO} and ${CURRENT_TIME}
      ), 0)::int`.as('failedReadCount'),
    ])
    .executeTakeFirstOrThrow();
  return { ...terms, ...usage, remainingCount: Math.max(0, terms.scanLimit - chargedCount) };
}

export async function loadAllowances(db: LedgerDatabase, secret: string, account: Account): Promise<Allowances> {
  const free = await loadAllowance(db, {
    key: deriveKey(secret, 'free', account.installId),
    scanLimit: FREE_SCAN_COUNT,
    isFree: true,
    purgeAfter: null,
  });
  if (!account.pack) return { free };
  const pack = await loadAllowance(db, {
    // The key omits the install id, so that all copies of a receipt share one allowance.
    key: deriveKey(secret, 'pack', account.pack.periodId),
    scanLimit: account.pack.tier,
    isFree: account.pack.isSandbox,
    purgeAfter: new Date(account.pack.expiresAt.getTime() + PACK_RETENTION_MS),
  });
  return { free, pack };
}

/** Over all installs, in the last 24 hours. */
export async function countFreeReads(db: LedgerDatabase): Promise<number> {
  const { readCount } = await db
    .selectFrom('scan_job')
    .where('is_free', 'is', true)
    .where('attempted_at', '>', ONE_DAY_AGO)
    .select(sql<number>`coalesce(sum(attempt_count), 0)::int`.as('readCount'))
    .executeTakeFirstOrThrow();
  return readCount;
}

export function createBalance(account: Account, { free, pack }: Allowances): ScanBalance {
  const nextAllowance = pack && free.remainingCount === 0 ? pack : free;
  return {
    freeScansLeft: free.remainingCount,
    packScansLeft: pack?.remainingCount ?? 0,
    packTier: account.pack?.tier ?? null,
    packRenewsAt: account.pack?.expiresAt.toISOString() ?? null,
    refundsLeft: SCAN_LIMITS.maxRefundCount - nextAllowance.refundedCount,
  };
}
