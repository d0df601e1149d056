import { runTransaction, type Store } from '../db';
import type { EntitlementRow } from '../db/tables/billing';
import { FREE_SCAN_COUNT, type ScanBalance } from '../scan/contract';
import { findPackTier, UNLOCK_PRODUCT_ID } from './products';
import { computeTrialUsedMs, countTrialDaysLeft } from './trial';

export type Entitlement = EntitlementRow & {
  /** `locked` is read-only. */
  status: 'trial' | 'locked' | 'unlocked';
  trialDaysLeft: number;
  /** As last reported. The scan server has the authoritative count. */
  scansLeft: number;
};
export type EntitlementChanges = Partial<EntitlementRow>;

/** Every user action reads the entitlement, so the trial clock is written at most this often. */
const CLOCK_WRITE_INTERVAL_MS = 60_000;

async function loadOrCreateRow({ db }: Store, nowMs: number): Promise<EntitlementRow> {
  const query = db.selectFrom('entitlement').selectAll();
  const row = await query.executeTakeFirst();
  if (row) return row;
  await db
    .insertInto('entitlement')
    .orIgnore()
    .values({
      id: 1,
      trialStartMs: nowMs,
      trialUsedMs: 0,
      lastSeenMs: nowMs,
      freeScansLeft: FREE_SCAN_COUNT,
      packScansLeft: 0,
    })
    .execute();
  return query.executeTakeFirstOrThrow();
}

/** Starts the trial on the first call, and advances its clock on later ones. */
export async function loadEntitlement(store: Store): Promise<Entitlement> {
  const nowMs = store.getTimeMs();
  const row = await loadOrCreateRow(store, nowMs);
  const clock = { trialUsedMs: computeTrialUsedMs(row, nowMs), lastSeenMs: nowMs };
  const isUnlocked = row.unlockedAtMs !== null;
  if (!isUnlocked && Math.abs(nowMs - row.lastSeenMs) >= CLOCK_WRITE_INTERVAL_MS) {
    await store.db.updateTable('entitlement').set(clock).execute();
  }
  const trialDaysLeft = countTrialDaysLeft(clock.trialUsedMs);
  const trialStatus = trialDaysLeft > 0 ? 'trial' : 'locked';
  return {
    ...row,
    status: isUnlocked ? 'unlocked' : trialStatus,
    trialDaysLeft,
    scansLeft: row.freeScansLeft + row.packScansLeft,
  };
}

export function ownsProduct({ status, packTier }: Entitlement, productId: string): boolean {
  if (productId === UNLOCK_PRODUCT_ID) return status === 'unlocked';
  return packTier !== null && packTier === findPackTier(productId);
}

export function updateEntitlement(
  store: Store,
  getChanges: (current: Entitlement) => EntitlementChanges,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const current = await loadEntitlement(transaction);
    const changes = getChanges(current);
    const isChanged = Object.entries(changes).some(
      ([column, value]) => current[column as keyof EntitlementRow] !== value,
    );
    if (isChanged) await transaction.db.updateTable('entitlement').set(changes).execute();
  });
}

/** Adopts the scan server's balance. Joins the caller's transaction, if there is one. */
export function saveScanBalance(store: Store, balance: Omit<ScanBalance, 'refundsLeft'>): Promise<void> {
  const { freeScansLeft, packScansLeft, packTier, packRenewsAt } = balance;
  const packRenewsAtMs = packRenewsAt === null ? null : Date.parse(packRenewsAt);
  return updateEntitlement(store, () => ({ freeScansLeft, packScansLeft, packTier, packRenewsAtMs }));
}

export function dismissTrialNotice(store: Store): Promise<void> {
  return updateEntitlement(store, () => ({ noticeDismissedAtMs: store.getTimeMs() }));
}
