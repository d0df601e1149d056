import type { PackTier } from '../../scan/contract';

/** The table has one row, created at first launch. */
export type EntitlementRow = {
  id: 1;
  trialStartMs: number;
  /** Trial time used up to `lastSeenMs`. */
  trialUsedMs: number;
  lastSeenMs: number;
  noticeDismissedAtMs: number | null;
  unlockedAtMs: number | null;
  /** Since when a reachable store has omitted the unlock without reporting a refund. */
  unlockMissingSinceMs: number | null;
  pendingProductId: string | null;
  freeScansLeft: number;
  packScansLeft: number;
  packTier: PackTier | null;
  /** The tier after `packRenewsAtMs`; null if the subscription ends then. */
  nextPackTier: PackTier | null;
  packRenewsAtMs: number | null;
  packTransactionId: string | null;
  packToken: string | null;
};

export type BillingTables = { entitlement: EntitlementRow };
