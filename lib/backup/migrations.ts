import type { UncheckedRows } from './backup';

/** Converts the rows of one format version to those of the next. */
export type BackupMigration = (rows: UncheckedRows) => UncheckedRows;

/**
 * The first entry converts version 1 to 2. Append one whenever a release can store rows that the previous release
 * cannot read, even if old rows need no change: the previous release then refuses the file as newer, not as damaged.
 */
export const BACKUP_MIGRATIONS: BackupMigration[] = [];

export function getFormatVersion(): number {
  return BACKUP_MIGRATIONS.length + 1;
}

export function migrateRows(rows: UncheckedRows, fromVersion: number): UncheckedRows {
  return BACKUP_MIGRATIONS.slice(fromVersion - 1).reduce((migratedRows, migrate) => migrate(migratedRows), rows);
}
