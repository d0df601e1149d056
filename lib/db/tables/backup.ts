import type { Generated } from 'kysely';

/** The data that a restore replaced, kept as a backup file at `filePath`. */
export type RestorePointRow = { filePath: string; createdAtMs: number; projectCount: number };

export type BackupTables = {
  lastBackup: { id: 1; savedAtMs: number };
  restorePoint: RestorePointRow & { sequence: Generated<number> };
};
