/** The backup file is JSON Lines: a header, records of rows and files, and a checksum. See docs/backup.md. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import CRC32 from 'crc-32';
import * as z from 'zod/mini';
import type { Bytes } from '../services';
import { type Backup, BackupRefusedError, countRows, type UncheckedRows } from './backup';
import { getFormatVersion, migrateRows } from './migrations';
import { type ProgressListener, splitIntoBatches, trackProgress } from './progress';
import { timeMs } from './valueSchemas';

const FORMAT_NAME = 'stalo-backup';
const SIGNATURE = utf8fromString(`{"format":"${FORMAT_NAME}"`);
const LINE_FEED = 0x0a;

const versionSchema = z.object({ version: z.int().check(z.positive()) });
const headerSchema = z.object({ createdAtMs: timeMs });
const recordSchema = z.union([
  z.object({ table: z.string(), columns: z.array(z.string()), rows: z.array(z.custom<unknown[]>(Array.isArray)) }),
  z.object({ path: z.string(), base64: z.string() }),
]);
const trailerSchema = z.object({ crc32: z.int() });

function encodeLine(record: object): Uint8Array {
  return utf8fromString(`${JSON.stringify(record)}\n`);
}

function decodeLine(line: Uint8Array): unknown {
  return JSON.parse(utf8toString(line));
}

function joinLines(lines: Uint8Array[]): Bytes {
  const bytes = new Uint8Array(lines.reduce((byteCount, line) => byteCount + line.length, 0));
  let offset = 0;
  for (const line of lines) {
    bytes.set(line, offset);
    offset += line.length;
  }
  return bytes;
}

/** Each line keeps its line feed. */
function* splitLines(bytes: Bytes): Generator<Uint8Array, undefined> {
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(LINE_FEED, start) + 1 || bytes.length;
    yield bytes.subarray(start, end);
    start = end;
  }
}

export async function encodeBackup(
  { createdAtMs, rows, files }: Backup<UncheckedRows>,
  onProgress?: ProgressListener,
): Promise<Bytes> {
  const advanceProgress = trackProgress('packing', countRows(rows), onProgress);
  const lines: Uint8Array[] = [];
  let crc32 = 0;
  const appendLine = (record: object): void => {
    const line = encodeLine(record);
    lines.push(line);
    crc32 = CRC32.buf(line, crc32);
  };

  appendLine({ format: FORMAT_NAME, version: getFormatVersion(), createdAtMs });
  for (const [table, tableRows] of Object.entries(rows)) {
    const columns = Object.keys(tableRows[0] ?? {});
    if (tableRows.length === 0) appendLine({ table, columns, rows: [] });
    for (const batch of splitIntoBatches(tableRows)) {
      appendLine({ table, columns, rows: batch.map((row) => columns.map((column) => row[column])) });
      await advanceProgress(batch.length);
    }
  }
  for (const [path, bytes] of files) appendLine({ path, base64: toBase64(bytes) });
  appendLine({ crc32 });
  return joinLines(lines);
}

function createRow(columns: string[], values: unknown[]): Record<string, unknown> {
  if (values.length !== columns.length)
    throw new Error(`A row has ${values.length} values for ${columns.length} columns`);
  const row: Record<string, unknown> = {};
  columns.forEach((column, index) => (row[column] = values[index]));
  return row;
}

async function decodeLines(bytes: Bytes, onProgress?: ProgressListener): Promise<Backup<UncheckedRows>> {
  const advanceProgress = trackProgress('reading', bytes.length, onProgress);
  const headerLine = bytes.subarray(0, bytes.indexOf(LINE_FEED) + 1);
  const header = decodeLine(headerLine);
  const { version } = versionSchema.parse(header);
  if (version > getFormatVersion()) throw new BackupRefusedError('newerVersion', `Unknown format version ${version}`);

  const trailerStart = bytes.lastIndexOf(LINE_FEED, -2) + 1;
  const trailer = trailerSchema.parse(decodeLine(bytes.subarray(trailerStart)));
  const rows: UncheckedRows = {};
  const files = new Map<string, Bytes>();
  let crc32 = CRC32.buf(headerLine);
  for (const line of splitLines(bytes.subarray(headerLine.length, trailerStart))) {
    crc32 = CRC32.buf(line, crc32);
    const record = recordSchema.parse(decodeLine(line));
    if ('path' in record) files.set(record.path, fromBase64(record.base64));
    else (rows[record.table] ??= []).push(...record.rows.map((values) => createRow(record.columns, values)));
    await advanceProgress(line.length);
  }
  if (crc32 !== trailer.crc32) throw new Error(`CRC-32 is ${crc32}, expected ${trailer.crc32}`);
  return { ...headerSchema.parse(header), rows: migrateRows(rows, version), files };
}

/** Verifies the checksum and migrates the rows to the current version. Throws only `BackupRefusedError`. */
export async function decodeBackup(bytes: Bytes, onProgress?: ProgressListener): Promise<Backup<UncheckedRows>> {
  const hasSignature = SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (!hasSignature) throw new BackupRefusedError('foreign', `The file does not start with a ${FORMAT_NAME} header`);
  return decodeLines(bytes, onProgress).catch((error: unknown) => {
    throw error instanceof BackupRefusedError ? error : new BackupRefusedError('damaged', String(error));
  });
}
