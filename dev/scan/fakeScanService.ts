import type { ScanErrorCode, ScanRequest, ScanResponse } from '@/lib/scan/contract';
import type { ScanService } from '@/lib/scan/services';
import type { DevState } from '../devState';
import { chargeJob, computeBalance, type LedgerEntry, refundJob, spendFreeScans } from './fakeLedger';
import { SAMPLE_SCAN_LINES } from './sampleLines';

/** `no scans left` spends the free scans, so that buying a pack helps. `lose reply` counts the scan. */
export const SCAN_MODES = [
  'succeed',
  'fail',
  'unreadable',
  'time out',
  'lose reply',
  'no scans left',
  'refuse receipt',
] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

const ERRORS_BY_MODE: Partial<Record<ScanMode, ScanErrorCode>> = {
  fail: 'unavailable',
  unreadable: 'unreadable',
  'refuse receipt': 'receipt_refused',
};

type FakeScanOptions = {
  mode: DevState<ScanMode>;
  ledger: DevState<LedgerEntry[]>;
  delayMs: number;
  /** The end of the paid period of a receipt, as an ISO timestamp. */
  getRenewalTime: (receiptToken: string) => string | null;
};

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Scan request aborted'))));
}

/** Answers with a fixed list, and keeps a balance as the server does. */
export function createFakeScanService({ mode, ledger, delayMs, getRenewalTime }: FakeScanOptions): ScanService {
  const createResponse = (request: ScanRequest, error?: ScanErrorCode): ScanResponse => ({
    jobId: request.jobId,
    status: error ? 'failed' : 'done',
    result: error ? null : SAMPLE_SCAN_LINES[request.kind],
    error,
    balance: {
      ...computeBalance(ledger.get(), request),
      packRenewsAt: request.receipt ? getRenewalTime(request.receipt.token) : null,
    },
  });

  return {
    async scan(request, signal) {
      const currentMode = mode.get();
      if (currentMode === 'time out') return waitForAbort(signal);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      for (const jobId of request.lostJobIds ?? []) ledger.set(refundJob(ledger.get(), jobId));
      if (currentMode === 'no scans left' || currentMode === 'refuse receipt') ledger.set(spendFreeScans(ledger.get()));

      const error = ERRORS_BY_MODE[currentMode];
      if (error)
        return createResponse(error === 'receipt_refused' ? { ...request, receipt: undefined } : request, error);
      const chargedLedger = chargeJob(ledger.get(), request);
      if (!chargedLedger) return createResponse(request, 'no_scans_left');
      ledger.set(chargedLedger);
      if (currentMode === 'lose reply') throw new Error('The dev panel dropped the scan response');
      return createResponse(request);
    },
  };
}
