import * as z from 'zod/mini';
import { settingsSchema } from '../settings';
import { TOOL_STORAGE_SCHEMAS } from '../tools/storageSchemas';
import { type Backup, BackupRefusedError, countRows, listReferencedPaths, type UncheckedRows } from './backup';
import { COLUMN_SCHEMAS } from './columnSchemas';
import { type ProgressListener, splitIntoBatches, trackProgress } from './progress';
import { BACKUP_TABLES, type BackupTable } from './tablePolicies';

function assertValid(isValid: boolean, subject: string): void {
  if (!isValid) throw new BackupRefusedError('damaged', `Invalid ${subject}`);
}

function validateBatch(table: BackupTable, batch: Record<string, unknown>[]): void {
  const columnSchemas = Object.entries<z.ZodMiniType>(COLUMN_SCHEMAS[table]);
  assertValid(
    batch.every((row) => Object.keys(row).length === columnSchemas.length),
    `columns of ${table}`,
  );
  for (const [column, schema] of columnSchemas) {
    // Most columns repeat a few values.
    const distinctValues = [...new Set(batch.map((row) => row[column]))];
    assertValid(
      distinctValues.every((value) => schema.safeParse(value).success),
      `${table}.${column}`,
    );
  }
}

/** Checks every value and path. The database checks the rules between rows: see `testReplaceRows`. */
export async function validateBackup(unchecked: Backup<UncheckedRows>, onProgress?: ProgressListener): Promise<Backup> {
  const advanceProgress = trackProgress('checking', countRows(unchecked.rows), onProgress);
  assertValid(Object.keys(unchecked.rows).sort().join() === [...BACKUP_TABLES].sort().join(), 'list of tables');
  for (const table of BACKUP_TABLES) {
    for (const batch of splitIntoBatches(unchecked.rows[table] ?? [])) {
      validateBatch(table, batch);
      await advanceProgress(batch.length);
    }
  }

  const backup = unchecked as Backup;
  const settings = Object.fromEntries(backup.rows.setting.map(({ key, valueJson }) => [key, JSON.parse(valueJson)]));
  assertValid(z.partial(settingsSchema).safeParse(settings).success, 'settings');
  for (const { toolId, valuesJson } of backup.rows.savedCalculation) {
    assertValid(TOOL_STORAGE_SCHEMAS[toolId].safeParse(JSON.parse(valuesJson)).success, 'savedCalculation.valuesJson');
  }
  const referencedPaths = listReferencedPaths(backup.rows);
  for (const path of backup.files.keys()) assertValid(referencedPaths.includes(path), `file path ${path}`);
  return backup;
}
