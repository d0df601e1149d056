import type { BillingServices } from '../billing/services';

export function createBillingServices(): BillingServices {
  return {};
}
