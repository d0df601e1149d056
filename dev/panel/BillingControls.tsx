import type { ReactNode } from 'react';

export function BillingControls(): ReactNode {
  return null;
}
