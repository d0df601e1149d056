import { createBackupFile, listRestorePoints, readBackupFile, readRestorePoint, restoreBackup } from '@/lib/backup';
import { collectBackup } from '@/lib/backup/createBackup';
import { encodeBackup } from '@/lib/backup/fileFormat';
import type { Installation } from '../../support/workshop';

const DEVICE_TABLES = ['entitlement', 'scanJob', 'scanRefundClaim', 'scanState', 'lastBackup', 'restorePoint'];

export function omitDeviceTables(rowsByTable: Record<string, unknown[]>) {
  return Object.fromEntries(Object.entries(rowsByTable).filter(([table]) => !DEVICE_TABLES.includes(table)));
}

export function dumpUserRows({ storage }: Installation) {
  return omitDeviceTables(storage.dumpRows());
}

export function createPickedFile(bytes: Uint8Array) {
  return { name: 'workshop.stalo', sizeBytes: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}

export async function createBackupBytes({ store, files }: Installation) {
  return (await createBackupFile(store, files)).bytes;
}

/** A backup that `edit` has changed, with a valid checksum. */
export async function createEditedBackupBytes({ store, files }: Installation, edit: (backup) => unknown) {
  const backup = await collectBackup(store, files);
  edit(backup);
  return encodeBackup(backup);
}

export async function restoreBytes({ store, files }: Installation, bytes: Uint8Array) {
  await restoreBackup(store, files, await readBackupFile(store, createPickedFile(bytes)));
}

/** `index` 0 is the latest restore. */
export async function undoRestore({ store, files }: Installation, index = 0) {
  const restorePoints = await listRestorePoints(store);
  await restoreBackup(store, files, await readRestorePoint(files, restorePoints[index]));
}
