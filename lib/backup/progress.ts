import { yieldToEventLoop } from '../scheduling';

export type BackupStage = 'packing' | 'reading' | 'checking' | 'testing' | 'restoring';
export type BackupProgress = { stage: BackupStage; fraction: number };
export type ProgressListener = (progress: BackupProgress) => void;
export type AdvanceProgress = (amount: number) => Promise<void>;

/** Rows per line of the file and per insert statement. */
const BATCH_SIZE = 500;
const REPORT_INTERVAL_MS = 100;

export function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) yield rows.slice(start, start + BATCH_SIZE);
}

/** The returned function counts work towards `totalAmount`. At intervals it reports and yields to the event loop. */
export function trackProgress(stage: BackupStage, totalAmount: number, onProgress?: ProgressListener): AdvanceProgress {
  let doneAmount = 0;
  let nextReportMs = performance.now() + REPORT_INTERVAL_MS;
  onProgress?.({ stage, fraction: 0 });
  return async (amount) => {
    doneAmount += amount;
    if (performance.now() < nextReportMs) return;
    onProgress?.({ stage, fraction: doneAmount / Math.max(1, totalAmount) });
    await yieldToEventLoop();
    nextReportMs = performance.now() + REPORT_INTERVAL_MS;
  };
}
