import type { ReactNode } from 'react';

export function CuttingSettings(): ReactNode {
  return null;
}
