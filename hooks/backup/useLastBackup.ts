import type { UseQueryResult } from '@tanstack/react-query';
// Not from the index, which would load the schemas of every feature with the Settings tab.
import { loadLastBackupMs } from '@/lib/backup/backupState';
import { useStoreQuery } from '../useStoreQuery';

/** When the last backup was saved, or null if none was. */
export function useLastBackup(): UseQueryResult<number | null> {
  return useStoreQuery(['lastBackup'], loadLastBackupMs);
}
