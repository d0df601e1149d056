import type { ScanLine } from '../../../lib/scan/contract';
import { ScanError } from '../../errors';
import { convertToGrayscale } from '../../image';
import { limitJobCount, type Reader } from '../readPhoto';
import type { OcrTask } from './worker';
import { createWorkerPool } from './workerPool';

/** One running and four queued. At 10 s a page, a sixth would exceed the response timeout. */
const MAX_JOB_COUNT = 5;

/** Reads in one worker thread, which is terminated and replaced when its job is aborted. */
export function createOcrReader(): Reader {
  const pool = createWorkerPool<OcrTask, ScanLine[] | undefined>('worker.ts', 1);
  return limitJobCount(MAX_JOB_COUNT, async ({ kind, image }, signal) => {
    const lines = await pool.run({ kind, image: await convertToGrayscale(image) }, { signal });
    if (!lines) throw new ScanError('too_large');
    return lines;
  });
}
