import type { FastifyBaseLogger } from 'fastify';
import type { ScanErrorCode } from '../lib/scan/contract';

/** An expected failure, which the response reports as `code`. */
export class ScanError extends Error {
  constructor(readonly code: ScanErrorCode) {
    super(`Scan failed with code "${code}"`);
  }
}

/** Omits `error.message`, which can quote a request, a receipt or a reader's output. */
export function logFailure(log: FastifyBaseLogger, operation: string, error: unknown): void {
  const { code, status } = Object(error) as { code?: unknown; status?: unknown };
  const type = error instanceof Error ? error.constructor.name : typeof error;
  const stack = error instanceof Error ? error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) : undefined;
  log.error({ type, code, status, stack }, `${operation} failed`);
}
