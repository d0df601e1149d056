import { sql } from 'kysely';
import { runTransaction, type Store } from '../db';
import { createFileName } from '../documents/fileName';
import { UserError } from '../i18n';
import type { Bytes, FileStorage, OutgoingFile } from '../services';
import {
  type Backup,
  type BackupRows,
  listReferencedPaths,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MB,
  type UncheckedRows,
} from './backup';
import { encodeBackup } from './fileFormat';
import type { ProgressListener } from './progress';
import { BACKUP_TABLES } from './tablePolicies';

/** Reads all tables in one transaction, so that they are consistent. */
export function collectBackup(store: Store, fileStorage: FileStorage): Promise<Backup> {
  return runTransaction(store, async ({ db, getTimeMs }) => {
    const rowsByTable: UncheckedRows = {};
    for (const table of BACKUP_TABLES) {
      rowsByTable[table] = await db
        .selectFrom(table)
        .selectAll()
        .orderBy(sql`rowid`)
        .execute();
    }
    const rows = rowsByTable as BackupRows;
    const files = new Map<string, Bytes>();
    for (const path of listReferencedPaths(rows)) {
      const bytes = await fileStorage.read(path);
      if (bytes) files.set(path, bytes);
    }
    return { createdAtMs: getTimeMs(), rows, files };
  });
}

/** Local time as "2027-03-15-1405", so that file names sort by date and two backups of one day differ. */
function formatTimestamp(timeMs: number): string {
  const localTime = new Date(timeMs - new Date(timeMs).getTimezoneOffset() * 60_000);
  return localTime.toISOString().replace(/T(\d\d):(\d\d).*/, '-$1$2');
}

export async function createBackupFile(
  store: Store,
  fileStorage: FileStorage,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  const backup = await collectBackup(store, fileStorage);
  const bytes = await encodeBackup(backup, onProgress);
  // A restore would refuse it.
  if (bytes.length > MAX_BACKUP_BYTES) throw new UserError('backup.dataTooLarge', { maxMb: MAX_BACKUP_MB });
  const name = createFileName(['Stalo', 'backup', formatTimestamp(backup.createdAtMs)], 'stalo');
  return { name, mimeType: 'application/octet-stream', bytes };
}
