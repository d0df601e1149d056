import type { FastifyBaseLogger } from 'fastify';
import type { ScanKind, ScanLine } from '../../lib/scan/contract';
import { logFailure, ScanError } from '../errors';
import { validateLines } from './validateLines';

export type Photo = { kind: ScanKind; image: Buffer };
/** The lines that it returns are untrusted. */
export type Reader = (photo: Photo, signal: AbortSignal) => Promise<ScanLine[]>;
export type Readers = { model?: Reader; ocr: Reader };
export type ReadContext = { readers: Readers; signal: AbortSignal; log: FastifyBaseLogger };

type Reading = { lines: ScanLine[]; reader: keyof Readers };

/** Returns a reader that refuses with `busy` while `maxJobCount` jobs are running or queued in `reader`. */
export function limitJobCount(maxJobCount: number, reader: Reader): Reader {
  let jobCount = 0;
  return async (photo, signal) => {
    if (jobCount >= maxJobCount) throw new ScanError('busy');
    jobCount++;
    try {
      return await reader(photo, signal);
    } finally {
      jobCount--;
    }
  };
}

/** Uses the hosted model if there is one, and the built-in OCR otherwise or during an outage of the model. */
export async function readPhoto(photo: Photo, { readers, signal, log }: ReadContext): Promise<Reading> {
  if (readers.model) {
    try {
      return { lines: validateLines(await readers.model(photo, signal)), reader: 'model' };
    } catch (error) {
      if (error instanceof ScanError || signal.aborted) throw error;
      logFailure(log, 'Model request', error);
    }
  }
  return { lines: validateLines(await readers.ocr(photo, signal)), reader: 'ocr' };
}
