import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCutList, type ReadOptions } from '@/lib/lists';
import { loadFileSheets } from '@/lib/lists/files/loadSheets';
import { importSheet } from '@/lib/lists/importSheet';
import { readRow } from '@/lib/lists/readRow';
import { summarizeReview } from '@/lib/lists/review';
import type { PickedFile } from '@/lib/services';

export function readListFixture(name: string) {
  return readFileSync(join(__dirname, '../fixtures/lists', name));
}

export function createPickedFile(bytes: Uint8Array, name = 'list'): PickedFile {
  return { name, sizeBytes: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}

/** Reads a file as the import screen does. */
export async function importFile(bytes: Uint8Array) {
  const list = await importSheet({ sheets: await loadFileSheets(createPickedFile(bytes)) }, 'EN', () => undefined);
  const rows = list.rows.map((row) => readRow(row, 'mm'));
  return { ...list, rows, ...summarizeReview(rows) };
}

/** Each valid line as [quantity, designation, lengthMm]. */
export function readPieces(text: string, options?: ReadOptions) {
  return readCutList(text, options).lines.map(({ quantity, profile, lengthMm }) => [
    quantity,
    profile.designation,
    lengthMm,
  ]);
}

export function readProblemCodes(text: string, options?: ReadOptions) {
  return readCutList(text, options).problems.map(({ code }) => code);
}

export function readSkipReasons(text: string) {
  return readCutList(text).rows.map(({ skipReason }) => skipReason);
}
