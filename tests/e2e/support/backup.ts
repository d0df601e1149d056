import type { AppDriver } from './appDriver';
import { takeOutboxEntry } from './outbox';

type BackupFile = { name: string; bytes: Buffer };

/** On the Backup screen. */
export async function saveBackup(app: AppDriver): Promise<BackupFile> {
  await app.press('Make a backup');
  const { files } = await takeOutboxEntry(app);
  await app.answerDialog('Yes, saved');
  await app.getText('Backup made.').waitFor();
  return files[0];
}

/** On the Backup screen. */
export async function pickBackupFile(app: AppDriver, { name, bytes }: BackupFile) {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Restore a backup')]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: bytes });
}

/** Every row and file: all lines but the header and the checksum. */
export function listBackupRecords({ bytes }: BackupFile) {
  return bytes
    .toString()
    .trimEnd()
    .split('\n')
    .slice(1, -1)
    .map((line) => JSON.parse(line));
}
