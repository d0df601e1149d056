import { loadEntitlement, purchaseProduct, syncPurchases } from '@/lib/billing';
import { createTestStorage, createTestStore, TEST_TIME_MS } from '../../support/database';
import { createTestBilling } from '../../support/services/billing';

export const DAY_MS = 86_400_000;
export const UNLOCK = 'app.stalo.unlock';

/** An app that was first launched at TEST_TIME_MS, with a clock and a store that the test sets. */
export async function createCustomer() {
  let nowMs = TEST_TIME_MS;
  const getTimeMs = () => nowMs;
  const storage = createTestStorage();
  const store = { ...(await createTestStore(storage)), getTimeMs };
  const billing = createTestBilling(getTimeMs);
  await loadEntitlement(store);
  return {
    storage,
    store,
    billing,
    loadEntitlement: () => loadEntitlement(store),
    purchaseProduct: (productId) => purchaseProduct(store, billing, productId),
    /** Sets the clock to the start of `day` plus `offsetMs`, and does what a launch does. */
    async launchOnDay(day: number, offsetMs = 0) {
      nowMs = TEST_TIME_MS + (day - 1) * DAY_MS + offsetMs;
      await syncPurchases(store, billing);
      return loadEntitlement(store);
    },
  };
}
