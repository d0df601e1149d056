export { type Backup, BackupRefusedError, type BackupRows, MAX_BACKUP_MB, type RefusalReason } from './backup';
export * from './backupState';
export { createBackupFile } from './createBackup';
export * from './nextReferences';
export type { BackupProgress, ProgressListener } from './progress';
export * from './restoreBackup';
