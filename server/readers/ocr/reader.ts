import { join } from 'node:path';
import { Piscina } from 'piscina';
import type { ScanLine } from '../../../lib/scan/contract';
import { ScanError } from '../../errors';
import { convertToGrayscale } from '../../image';
import { limitJobCount, type Reader } from '../readPhoto';
import type { OcrTask } from './worker';

/** One running and four queued. At 10 s a page, a sixth would exceed the response timeout. */
const MAX_JOB_COUNT = 5;

/** Reads in one worker thread, which is terminated and replaced when its job is aborted. */
export function createOcrReader(): Reader {
  const pool = new Piscina<OcrTask, ScanLine[] | undefined>({
    filename: join(__dirname, 'worker.ts'),
    // In Node 20, `--import tsx` does not apply to worker threads.
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 1,
    maxThreads: 1,
  });
  return limitJobCount(MAX_JOB_COUNT, async ({ kind, image }, signal) => {
    const lines = await pool.run({ kind, image: await convertToGrayscale(image) }, { signal });
    if (!lines) throw new ScanError('too_large');
    return lines;
  });
}
