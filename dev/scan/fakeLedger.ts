import { findPackTier } from '@/lib/billing';
import { FREE_SCAN_COUNT, SCAN_LIMITS, type ScanBalance, type ScanRequest } from '@/lib/scan/contract';

/** `allowance` is `FREE_ALLOWANCE` or the fake store's receipt token, which changes with each paid period. */
export type LedgerEntry = { jobId: string; allowance: string; isRefunded: boolean };

const FREE_ALLOWANCE = 'free';

function countEntries(ledger: LedgerEntry[], allowance: string, isRefunded: boolean): number {
  return ledger.filter((entry) => entry.allowance === allowance && entry.isRefunded === isRefunded).length;
}

function getPayingAllowance(ledger: LedgerEntry[], { receipt }: ScanRequest): string {
  const hasFreeScans = countEntries(ledger, FREE_ALLOWANCE, false) < FREE_SCAN_COUNT;
  return hasFreeScans || !receipt ? FREE_ALLOWANCE : receipt.token;
}

export function computeBalance(ledger: LedgerEntry[], request: ScanRequest): Omit<ScanBalance, 'packRenewsAt'> {
  const token = request.receipt?.token ?? '';
  const packTier = findPackTier(token.split(':')[0] ?? '');
  return {
    freeScansLeft: FREE_SCAN_COUNT - countEntries(ledger, FREE_ALLOWANCE, false),
    packScansLeft: packTier ? packTier - countEntries(ledger, token, false) : 0,
    packTier,
    refundsLeft: SCAN_LIMITS.maxRefundCount - countEntries(ledger, getPayingAllowance(ledger, request), true),
  };
}

export function refundJob(ledger: LedgerEntry[], jobId: string): LedgerEntry[] {
  return ledger.map((entry) =>
    entry.jobId === jobId && countEntries(ledger, entry.allowance, true) < SCAN_LIMITS.maxRefundCount
      ? { ...entry, isRefunded: true }
      : entry,
  );
}

/** Counts the job once. Returns null if there is no scan left for it. */
export function chargeJob(ledger: LedgerEntry[], request: ScanRequest): LedgerEntry[] | null {
  if (ledger.some(({ jobId }) => jobId === request.jobId)) return ledger;
  const { freeScansLeft, packScansLeft } = computeBalance(ledger, request);
  if (freeScansLeft + packScansLeft === 0) return null;
  return [...ledger, { jobId: request.jobId, allowance: getPayingAllowance(ledger, request), isRefunded: false }];
}

export function spendFreeScans(ledger: LedgerEntry[]): LedgerEntry[] {
  const length = FREE_SCAN_COUNT - countEntries(ledger, FREE_ALLOWANCE, false);
  return [...ledger, ...Array.from({ length }, () => ({ jobId: '', allowance: FREE_ALLOWANCE, isRefunded: false }))];
}
