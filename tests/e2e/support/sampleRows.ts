import { decodeBackup } from '@/lib/backup/fileFormat';
import type { AppDriver } from './appDriver';
import { saveBackup } from './backup';

/** Every row that the user has stored, read from a backup. The app must be in English. */
export async function readStoredRows(app: AppDriver) {
  await app.open('/backup');
  const { bytes } = await saveBackup(app);
  return (await decodeBackup(new Uint8Array(bytes))).rows;
}
