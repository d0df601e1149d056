import type { ReactNode } from 'react';

export function ScanControls(): ReactNode {
  return null;
}
