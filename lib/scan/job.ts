import type { ScanErrorCode, ScanKind, ScanLine } from './contract';

/** `no_reply`: the connection failed. `timeout` is also raised by the app, after `SCAN_TIMEOUT_MS`. */
export type ScanFailure = ScanErrorCode | 'no_reply';

/** `targetId` is a project id for a drawing, and an order's request id for a delivery note. Either may be gone. */
export type ScanTarget = { kind: ScanKind; targetId: string };

export type ScanJob = ScanTarget & {
  id: string;
  /** The id that the server counts. A retry reuses it, except after `job_conflict`. */
  serverJobId: string;
  imagePath: string;
  status: 'queued' | 'processing' | 'done' | 'failed';
  failure: ScanFailure | null;
  /** Empty unless `status` is `done`. */
  lines: ScanLine[];
  /** A request for `serverJobId` is unanswered, so the server may have counted it. */
  mayBeCounted: boolean;
  /** The refunds left in the allowance that would have paid for the unanswered request. */
  refundsLeftAtSend: number;
  createdAtMs: number;
};

export const SCAN_TIMEOUT_MS = 60_000;
export const MAX_SCAN_JOB_COUNT = 50;

export function isJobPending({ status }: ScanJob): boolean {
  return status === 'queued' || status === 'processing';
}

export function needsScanPack({ failure }: ScanJob): boolean {
  return failure === 'no_scans_left' || failure === 'receipt_refused';
}

/** Whether the same image is likely to fail again. */
export function needsNewPhoto({ failure }: ScanJob): boolean {
  return failure === 'unreadable' || failure === 'bad_image' || failure === 'too_large';
}
