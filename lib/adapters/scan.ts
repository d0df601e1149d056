import type { ScanServices } from '../scan/services';

export function createScanServices(serverUrl: string): ScanServices {
  return {};
}
