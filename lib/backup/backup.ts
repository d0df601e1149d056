import type { Selectable } from 'kysely';
import type { Schema } from '../db';
import type { Bytes } from '../services';
import type { BackupTable } from './tablePolicies';

export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

export type BackupRow<Table extends BackupTable> = Selectable<Schema[Table]>;
export type BackupRows = { [Table in BackupTable]: BackupRow<Table>[] };
export type UncheckedRows = Record<string, Record<string, unknown>[]>;

export type Backup<Rows = BackupRows> = {
  createdAtMs: number;
  rows: Rows;
  /** By path in `FileStorage`. */
  files: Map<string, Bytes>;
};

export type RefusalReason = 'foreign' | 'damaged' | 'newerVersion' | 'tooLarge';

export class BackupRefusedError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = 'BackupRefusedError';
    this.reason = reason;
  }
}

export function listReferencedPaths({ company, request }: BackupRows): string[] {
  return [...new Set([...company, ...request].flatMap(({ logoPath }) => logoPath ?? []))];
}

export function countRows(rows: Record<string, unknown[]>): number {
  return Object.values(rows).reduce((rowCount, tableRows) => rowCount + tableRows.length, 0);
}
