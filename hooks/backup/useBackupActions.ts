import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import {
  type Backup,
  type BackupProgress,
  BackupRefusedError,
  createBackupFile,
  deleteRestorePoint,
  readBackupFile,
  readRestorePoint,
  recordBackupSaved,
  type RefusalReason,
  restoreBackup,
  type RestorePoint,
} from '@/lib/backup';
import { useAction } from '../useAction';

export type BackupOutcome = { kind: 'saved' | 'restored' | 'undone' } | { kind: RefusalReason; fileName: string };
type BackupPrompts = { confirmSaved: () => Promise<boolean>; confirmRestore: (backup: Backup) => Promise<boolean> };

export type BackupActions = {
  saveBackup: () => void;
  restoreFromFile: () => void;
  undoRestore: (restorePoint: RestorePoint) => void;
  isPending: boolean;
  progress: BackupProgress | undefined;
  outcome: BackupOutcome | undefined;
};

/** Runs one task at a time. A task that the user cancels has no outcome. */
export function useBackupActions({ confirmSaved, confirmRestore }: BackupPrompts): BackupActions {
  const store = useStore();
  const { files, pickFile, shareFile } = useServices();
  const [progress, setProgress] = useState<BackupProgress>();
  const [outcome, setOutcome] = useState<BackupOutcome>();

  const action = useAction('free', async (task: () => Promise<BackupOutcome | undefined>) => {
    setOutcome(undefined);
    setOutcome(await task().finally(() => setProgress(undefined)));
  });
  const startTask = (task: () => Promise<BackupOutcome | undefined>): void => {
    if (!action.isPending) void action.run(task);
  };

  const restoreIfConfirmed = async (backup: Backup): Promise<boolean> => {
    setProgress(undefined);
    const isConfirmed = await confirmRestore(backup);
    if (isConfirmed) await restoreBackup(store, files, backup, setProgress);
    return isConfirmed;
  };

  const saveBackup = async (): Promise<BackupOutcome | undefined> => {
    const file = await createBackupFile(store, files, setProgress);
    setProgress(undefined);
    await shareFile(file);
    // The share sheet does not report a cancellation, and a wrong date would give false assurance.
    if (!(await confirmSaved())) return undefined;
    await recordBackupSaved(store);
    return { kind: 'saved' };
  };

  const restoreFromFile = async (): Promise<BackupOutcome | undefined> => {
    const file = await pickFile();
    if (!file) return undefined;
    try {
      return (await restoreIfConfirmed(await readBackupFile(store, file, setProgress)))
        ? { kind: 'restored' }
        : undefined;
    } catch (error) {
      if (error instanceof BackupRefusedError) return { kind: error.reason, fileName: file.name };
      throw error;
    }
  };

  const undoRestore = async (restorePoint: RestorePoint): Promise<BackupOutcome | undefined> => {
    if (!(await restoreIfConfirmed(await readRestorePoint(files, restorePoint, setProgress)))) return undefined;
    // The undo has succeeded even if its restore point stays in the list.
    await deleteRestorePoint(store, files, restorePoint).catch(() => undefined);
    return { kind: 'undone' };
  };

  return {
    saveBackup: () => startTask(saveBackup),
    restoreFromFile: () => startTask(restoreFromFile),
    undoRestore: (restorePoint) => startTask(() => undoRestore(restorePoint)),
    isPending: action.isPending,
    progress,
    // Until the action ends, the queries still hold the replaced data.
    outcome: action.isPending ? undefined : outcome,
  };
}
