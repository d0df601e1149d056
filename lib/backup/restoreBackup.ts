import { runTransaction, type Store } from '../db';
import type { FileStorage, PickedFile } from '../services';
import { deleteUnusedLogos } from '../suppliers/company';
import { type Backup, BackupRefusedError, MAX_BACKUP_BYTES } from './backup';
import { listRestorePoints, type RestorePoint } from './backupState';
import { collectBackup } from './createBackup';
import { decodeBackup, encodeBackup } from './fileFormat';
import type { ProgressListener } from './progress';
import { replaceRows, testReplaceRows } from './replaceRows';
import { validateBackup } from './validateBackup';

const RESTORE_POINT_DIRECTORY = 'restore-points';
const MAX_RESTORE_POINT_COUNT = 5;

/** Reads and checks the whole file, and changes nothing. Throws `BackupRefusedError` if it cannot be restored. */
export async function readBackupFile(store: Store, file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupRefusedError('tooLarge', `sizeBytes is ${file.sizeBytes}`);
  const backup = await validateBackup(await decodeBackup(await file.readBytes(), onProgress), onProgress);
  await testReplaceRows(store, backup.rows, onProgress);
  return backup;
}

/** The rows come from this device's database and are not validated, so that no rule can block an undo. */
export async function readRestorePoint(
  fileStorage: FileStorage,
  { filePath }: RestorePoint,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const bytes = await fileStorage.read(filePath);
  if (!bytes) throw new BackupRefusedError('damaged', `${filePath} does not exist`);
  return (await decodeBackup(bytes, onProgress)) as Backup;
}

async function saveRestorePoint(
  { db, createId }: Store,
  fileStorage: FileStorage,
  current: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const filePath = `${RESTORE_POINT_DIRECTORY}/${createId()}.stalo`;
  await fileStorage.write(filePath, await encodeBackup(current, onProgress));
  await db
    .insertInto('restorePoint')
    .values({ filePath, createdAtMs: current.createdAtMs, projectCount: current.rows.project.length })
    .execute();
  const newest = db
    .selectFrom('restorePoint')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(MAX_RESTORE_POINT_COUNT);
  await db.deleteFrom('restorePoint').where('sequence', 'not in', newest).execute();
}

/** A restore point embeds its logos, so it needs no file but its own. */
async function deleteUnreferencedFiles(store: Store, fileStorage: FileStorage): Promise<void> {
  await deleteUnusedLogos(store, fileStorage);
  const restorePoints = await listRestorePoints(store);
  for (const path of await fileStorage.list(RESTORE_POINT_DIRECTORY)) {
    if (!restorePoints.some(({ filePath }) => filePath === path)) await fileStorage.remove(path);
  }
}

/** Replaces the user's data, all or nothing, and keeps what it replaced as a restore point. Restoring that is the undo. */
export async function restoreBackup(
  store: Store,
  fileStorage: FileStorage,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await runTransaction(store, async (transaction) => {
      const current = await collectBackup(transaction, fileStorage);
      await saveRestorePoint(transaction, fileStorage, current, onProgress);
      for (const [path, bytes] of backup.files) {
        // Files are immutable, and a rollback could not undo overwriting one that is in use.
        if (!current.files.has(path)) await fileStorage.write(path, bytes);
      }
      await replaceRows(transaction, backup.rows, onProgress);
    });
  } finally {
    // The outcome is decided by now. The next restore removes whatever this leaves.
    await deleteUnreferencedFiles(store, fileStorage).catch(() => undefined);
  }
}
