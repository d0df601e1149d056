import type { Store } from '../db';
import type { ScanReceipt } from '../scan/contract';
import { loadEntitlement, updateEntitlement } from './entitlement';
import { findPackTier, type ProductId, UNLOCK_PRODUCT_ID } from './products';
import { reconcileEntitlement } from './reconcile';
import type { Billing, Purchase, PurchaseOutcome } from './services';

/** `scheduled`: a downgrade that starts at the next renewal. */
export type PurchaseResult = PurchaseOutcome['status'] | 'scheduled' | 'needsUnlock' | 'unreachable';
export type RestoreResult = 'restored' | 'packRestored' | 'nothingToRestore' | 'unreachable';

const RECEIPT_TIMEOUT_MS = 3000;

/** Call only after the purchases are stored. The next sync retries an acknowledgement that fails. */
async function acknowledgePurchases(purchases: Purchase[]): Promise<void> {
  await Promise.allSettled(
    purchases.filter(({ state }) => state !== 'pending').map((purchase) => purchase.acknowledge()),
  );
}

/** The purchase list comes from a cache on the device, whereas prices need the store itself. */
async function isStoreReachable(billing: Billing): Promise<boolean> {
  return (await billing.getProducts().catch(() => [])).length > 0;
}

async function savePurchaseList(store: Store, billing: Billing, purchases: Purchase[]): Promise<void> {
  const { status } = await loadEntitlement(store);
  const isUnlockMissing = status === 'unlocked' && !purchases.some(({ productId }) => productId === UNLOCK_PRODUCT_ID);
  const isConfirmed = isUnlockMissing && (await isStoreReachable(billing));
  await updateEntitlement(store, (current) =>
    reconcileEntitlement(current, { purchases, isConfirmed, nowMs: store.getTimeMs() }),
  );
  await acknowledgePurchases(purchases);
}

/** Picks up unfinished purchases, renewals and refunds. An unreachable store changes nothing. */
export async function syncPurchases(store: Store, billing: Billing): Promise<void> {
  const purchases = await billing.entitlements().catch(() => null);
  if (purchases) await savePurchaseList(store, billing, purchases);
}

export async function restorePurchases(store: Store, billing: Billing): Promise<RestoreResult> {
  const purchases = await billing.restore().catch(() => null);
  if (!purchases) return 'unreachable';
  await savePurchaseList(store, billing, purchases);
  const activeProductIds = purchases.filter(({ state }) => state === 'active').map(({ productId }) => productId);
  if (activeProductIds.length === 0) return 'nothingToRestore';
  return activeProductIds.includes(UNLOCK_PRODUCT_ID) ? 'restored' : 'packRestored';
}

export async function purchaseProduct(store: Store, billing: Billing, productId: ProductId): Promise<PurchaseResult> {
  const { status } = await loadEntitlement(store);
  if (status === 'locked' && productId !== UNLOCK_PRODUCT_ID) return 'needsUnlock';
  const outcome = await billing.purchase(productId).catch(() => null);
  if (!outcome) return 'unreachable';
  if (outcome.status === 'pending') await updateEntitlement(store, () => ({ pendingProductId: productId }));
  if (outcome.status !== 'purchased') return outcome.status;

  const { purchase } = outcome;
  const isScheduled = purchase.productId !== productId;
  await updateEntitlement(store, (current) =>
    isScheduled
      ? { nextPackTier: findPackTier(productId), packTransactionId: purchase.transactionId, packToken: purchase.token }
      : reconcileEntitlement(current, { purchases: [purchase], isConfirmed: false, nowMs: store.getTimeMs() }),
  );
  await acknowledgePurchases([purchase]);
  return isScheduled ? 'scheduled' : 'purchased';
}

/** The receipt to send with a scan. If the store is slow or unreachable, it is the last one stored. */
export async function getPackReceipt(store: Store, billing: Billing): Promise<ScanReceipt | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, RECEIPT_TIMEOUT_MS);
  });
  await Promise.race([syncPurchases(store, billing), timeout]).finally(() => clearTimeout(timer));
  const { packToken } = await loadEntitlement(store);
  return packToken === null ? undefined : { store: billing.storeName, token: packToken };
}
