import { createFakeBilling, type FakeTransaction, type StoreAnswer } from '@/dev/billing/fakeBilling';
import { createDevState } from '@/dev/devState';
import type { BillingServices } from '@/lib/billing';
import { TEST_TIME_MS } from '../database';

/** The dev entry point's fake store, in memory. It starts by granting every purchase. */
export function createTestBilling(getTimeMs = () => TEST_TIME_MS) {
  return createFakeBilling(
    { answer: createDevState<StoreAnswer>('grant'), transactions: createDevState<FakeTransaction[]>([]) },
    getTimeMs,
  );
}

export function createTestBillingServices(): BillingServices {
  return { billing: createTestBilling() };
}
