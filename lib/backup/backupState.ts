import type { Store } from '../db';
import type { RestorePointRow } from '../db/tables/backup';
import type { FileStorage } from '../services';

export type RestorePoint = RestorePointRow;

export async function loadLastBackupMs({ db }: Store): Promise<number | null> {
  return (await db.selectFrom('lastBackup').select('savedAtMs').executeTakeFirst())?.savedAtMs ?? null;
}

export async function recordBackupSaved({ db, getTimeMs }: Store): Promise<void> {
  await db.replaceInto('lastBackup').values({ id: 1, savedAtMs: getTimeMs() }).execute();
}

/** Newest first. */
export function listRestorePoints({ db }: Store): Promise<RestorePoint[]> {
  return db.selectFrom('restorePoint').selectAll().orderBy('sequence', 'desc').execute();
}

export async function deleteRestorePoint(
  { db }: Store,
  fileStorage: FileStorage,
  { filePath }: RestorePoint,
): Promise<void> {
  await db.deleteFrom('restorePoint').where('filePath', '=', filePath).execute();
  await fileStorage.remove(filePath);
}
