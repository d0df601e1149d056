import type { BillingServices } from '@/lib/billing/services';

export function createDevBillingServices(): BillingServices {
  return {};
}
