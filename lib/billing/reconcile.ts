import type { Entitlement, EntitlementChanges } from './entitlement';
import { findPackTier, UNLOCK_PRODUCT_ID } from './products';
import type { Purchase } from './services';
import { MS_PER_DAY } from './trial';

/** `isConfirmed`: the list is complete, and the store was reachable when it was read. */
export type StoreReport = { purchases: Purchase[]; isConfirmed: boolean; nowMs: number };

/** Google reports a refund only by omitting the purchase, as does a signed-out store or one with an empty cache. */
const UNLOCK_GRACE_PERIOD_MS = 7 * MS_PER_DAY;

const NO_UNLOCK: EntitlementChanges = { unlockedAtMs: null, unlockMissingSinceMs: null };
const NO_PACK: EntitlementChanges = {
  packScansLeft: 0,
  packTier: null,
  nextPackTier: null,
  packRenewsAtMs: null,
  packTransactionId: null,
  packToken: null,
};

function reconcileUnlock(current: Entitlement, { purchases, isConfirmed, nowMs }: StoreReport): EntitlementChanges {
  const states = purchases.filter(({ productId }) => productId === UNLOCK_PRODUCT_ID).map(({ state }) => state);
  if (states.includes('active')) return { unlockedAtMs: current.unlockedAtMs ?? nowMs, unlockMissingSinceMs: null };
  if (states.includes('refunded')) return NO_UNLOCK;
  if (current.status !== 'unlocked' || !isConfirmed) return {};
  const unlockMissingSinceMs = current.unlockMissingSinceMs ?? nowMs;
  return nowMs - unlockMissingSinceMs >= UNLOCK_GRACE_PERIOD_MS ? NO_UNLOCK : { unlockMissingSinceMs };
}

function reconcilePack(current: Entitlement, { purchases, nowMs }: StoreReport): EntitlementChanges {
  const packs = purchases.filter(({ productId }) => productId !== UNLOCK_PRODUCT_ID);
  const activePack = packs.find(({ state }) => state === 'active');
  const hasPeriodEnded = current.packRenewsAtMs !== null && current.packRenewsAtMs <= nowMs;
  if (!activePack) {
    // A paid period stands until its end, unless the store says that it is refunded.
    const isRefunded = packs.some(
      ({ state, transactionId }) => state === 'refunded' && transactionId === current.packTransactionId,
    );
    return isRefunded || hasPeriodEnded || current.packTier === null ? NO_PACK : {};
  }

  const { productId, nextProductId, transactionId, token, periodEndMs } = activePack;
  const packTier = findPackTier(productId);
  // Google keeps the transaction id across renewals.
  const isNewPeriod = transactionId !== current.packTransactionId || hasPeriodEnded;
  const assumedNextTier = isNewPeriod ? packTier : (current.nextPackTier ?? packTier);
  return {
    packTier,
    nextPackTier: nextProductId === undefined ? assumedNextTier : findPackTier(nextProductId),
    packScansLeft: isNewPeriod ? (packTier ?? 0) : current.packScansLeft,
    packRenewsAtMs: isNewPeriod ? periodEndMs : (current.packRenewsAtMs ?? periodEndMs),
    packTransactionId: transactionId,
    packToken: token,
  };
}

/** The changes that bring the stored entitlement in line with what the store reports. */
export function reconcileEntitlement(current: Entitlement, report: StoreReport): EntitlementChanges {
  return {
    ...reconcileUnlock(current, report),
    ...reconcilePack(current, report),
    pendingProductId: report.purchases.find(({ state }) => state === 'pending')?.productId ?? null,
  };
}
