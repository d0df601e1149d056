import type { ScanServices } from '@/lib/scan/services';

export function createTestScanServices(): ScanServices {
  return {};
}
