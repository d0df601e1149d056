import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type BackupActions, useBackupActions } from '@/hooks/backup/useBackupActions';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { listRestorePoints, MAX_BACKUP_MB } from '@/lib/backup';
import { Banner, Button, Card, ListRow, NO_VALUE, ProgressBar, QueryView, Readout, Screen, useConfirm } from '../ui';
import { NextReferences } from './NextReferences';
import { RestorePointList } from './RestorePointList';
import { useConfirmRestore } from './useConfirmRestore';

function LastBackupReadout(): ReactElement {
  const { translate, formatter } = useLocale();
  const { data: savedAtMs, isSuccess } = useLastBackup();
  const value = savedAtMs ? formatter.formatDate(savedAtMs) : translate('backup.never');
  return <Readout testID="last-backup" label={translate('backup.last')} value={isSuccess ? value : NO_VALUE} />;
}

function BackupStatus({ progress, outcome }: Pick<BackupActions, 'progress' | 'outcome'>): ReactNode {
  const { translate } = useLocale();
  if (progress) {
    const percent = Math.round(100 * progress.fraction);
    const message = translate(`backupProgress.${progress.stage}`, { percent });
    return (
      <Banner message={message}>
        <ProgressBar label={message} fraction={progress.fraction} />
      </Banner>
    );
  }
  if (!outcome) return null;
  return (
    <Banner
      testID="backup-outcome"
      tone={'fileName' in outcome ? 'error' : 'success'}
      message={translate(`backupOutcome.${outcome.kind}`, { ...outcome, maxMb: MAX_BACKUP_MB })}
    />
  );
}

export function BackupScreen(): ReactElement {
  const { translate } = useLocale();
  const confirm = useConfirm();
  const restorePointsQuery = useStoreQuery(['restorePoints'], listRestorePoints);
  const actions = useBackupActions({
    confirmRestore: useConfirmRestore(),
    confirmSaved: () =>
      confirm({
        title: translate('backup.savedTitle'),
        message: translate('backup.savedMessage'),
        confirmLabel: translate('backup.savedYes'),
        cancelLabel: translate('backup.savedNo'),
      }),
  });
  return (
    <Screen
      title={translate('backup.title')}
      pinned={<LastBackupReadout />}
      footer={
        <>
          <BackupStatus progress={actions.progress} outcome={actions.outcome} />
          <Button
            variant="primary"
            label={translate('backup.create')}
            isDisabled={actions.isPending}
            onPress={actions.saveBackup}
          />
          <Button
            label={translate('backup.restore')}
            isDisabled={actions.isPending}
            onPress={actions.restoreFromFile}
          />
        </>
      }
    >
      <QueryView query={restorePointsQuery}>
        {(restorePoints) =>
          restorePoints.length > 0 ? (
            <>
              <NextReferences />
              <RestorePointList restorePoints={restorePoints} onSelect={actions.undoRestore} />
            </>
          ) : null
        }
      </QueryView>
      <Card>
        <ListRow icon={Smartphone} title={translate('backup.onlyCopyTitle')} subtitle={translate('backup.onlyCopy')} />
        <ListRow icon={Archive} title={translate('backup.includedTitle')} subtitle={translate('backup.included')} />
        <ListRow icon={KeyRound} title={translate('backup.excludedTitle')} subtitle={translate('backup.excluded')} />
      </Card>
    </Screen>
  );
}
