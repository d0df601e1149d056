import type { ScanServices } from '@/lib/scan/services';

export function createDevScanServices(): ScanServices {
  return {};
}
