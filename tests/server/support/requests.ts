import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SCAN_PATH, type ScanRequest, scanResponseSchema } from '../../../lib/scan/contract';

/** A white PNG of 32 × 32 pixels. */
const BLANK_IMAGE =
  'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgAQMAAABJtOi3AAAAA1BMVEX///+nxBvIAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgGNwAAACgAAHlG0+uAAAAAElFTkSuQmCC';

export const SAMPLE_LINE = { designation: 'IPE 200', lengthMm: 6000, quantity: 3, grade: 'S235JR', uncertain: false };

export function createInstallId() {
  return randomBytes(32).toString('hex');
}

export function createRequest(overrides: Partial<ScanRequest> = {}): ScanRequest {
  return { jobId: randomUUID(), kind: 'drawing', installId: createInstallId(), image: BLANK_IMAGE, ...overrides };
}

export function readFixture(name: string) {
  const path = join(__dirname, '../../fixtures/scans', name);
  return { ...JSON.parse(readFileSync(`${path}.json`, 'utf8')), image: readFileSync(`${path}.jpg`, 'base64') };
}

/** Throws unless the response matches the contract. A string or Buffer is sent as it is. */
export async function postScan(serverUrl: string, request: object | string, signal?: AbortSignal) {
  const response = await fetch(serverUrl + SCAN_PATH, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: typeof request === 'string' || Buffer.isBuffer(request) ? request : JSON.stringify(request),
    signal,
  });
  const retryAfter = response.headers.get('retry-after');
  return { httpStatus: response.status, retryAfter, ...scanResponseSchema.parse(await response.json()) };
}

export async function waitUntil(isMet: () => boolean | Promise<boolean>, intervalMs = 20) {
  const deadlineMs = Date.now() + 60_000;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) throw new Error(`Condition not met within 60 s: ${isMet}`);
    await sleep(intervalMs);
  }
}
