import type { BillingServices } from '@/lib/billing/services';

export function createTestBillingServices(): BillingServices {
  return {};
}
