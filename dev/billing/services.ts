import type { BillingServices } from '@/lib/billing';
import { getDevTimeMs } from '../clock';
import { createStoredDevState } from '../devState';
import { createFakeBilling, type FakeTransaction, type StoreAnswer } from './fakeBilling';

export const devBilling = createFakeBilling(
  {
    answer: createStoredDevState<StoreAnswer>('storeAnswer', 'grant'),
    transactions: createStoredDevState<FakeTransaction[]>('storeTransactions', []),
  },
  getDevTimeMs,
);

export function createDevBillingServices(): BillingServices {
  return { billing: devBilling };
}
