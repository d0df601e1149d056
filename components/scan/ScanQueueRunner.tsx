import type { ReactNode } from 'react';

export function ScanQueueRunner(): ReactNode {
  return null;
}
