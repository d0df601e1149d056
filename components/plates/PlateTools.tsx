import type { ReactNode } from 'react';

export function PlateTools(): ReactNode {
  return null;
}
