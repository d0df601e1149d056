import type { ScanBalance, ScanLine, ScanResponse } from '@/lib/scan/contract';
import type { ScanServices } from '@/lib/scan/services';

export const TEST_INSTALL_ID = 'ab'.repeat(32);

export function createScanLine(overrides: Partial<ScanLine> = {}): ScanLine {
  return { designation: 'IPE 200', lengthMm: 6000, quantity: 3, grade: 'S235JR', uncertain: false, ...overrides };
}

export function createScanBalance(overrides: Partial<ScanBalance> = {}): ScanBalance {
  return { freeScansLeft: 9, packScansLeft: 0, packTier: null, packRenewsAt: null, refundsLeft: 2, ...overrides };
}

/** The device is online, and every scan reads one line. */
export function createTestScanServices(): ScanServices {
  const scan = jest.fn(async ({ jobId }): Promise<ScanResponse> => ({
    jobId,
    status: 'done',
    result: [createScanLine()],
    balance: createScanBalance(),
  }));
  return {
    scanService: { scan },
    network: { isOnline: jest.fn(async () => true), subscribe: () => () => undefined },
    getInstallId: async () => TEST_INSTALL_ID,
    openSystemSettings: jest.fn(async () => undefined),
  };
}
