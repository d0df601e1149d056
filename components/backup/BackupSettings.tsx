import { router } from 'expo-router';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useLastBackup } from '@/hooks/backup/useLastBackup';
import { ListRow } from '../ui';

export function BackupSettings(): ReactElement {
  const { translate, formatter } = useLocale();
  const { data: savedAtMs, isSuccess } = useLastBackup();
  const status = savedAtMs
    ? translate('backup.lastOn', { date: formatter.formatDate(savedAtMs) })
    : translate('backup.noneYet');
  return (
    <ListRow
      testID="backup-settings"
      icon={DatabaseBackup}
      hasChevron
      title={translate('backup.title')}
      subtitle={isSuccess ? status : undefined}
      onPress={() => router.navigate('/backup')}
    />
  );
}
