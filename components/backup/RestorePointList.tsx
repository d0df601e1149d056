import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { deleteRestorePoint, type RestorePoint } from '@/lib/backup';
import { Card, IconButton, ListRow, Section, useConfirm } from '../ui';

type RestorePointListProps = { restorePoints: RestorePoint[]; onSelect: (restorePoint: RestorePoint) => void };

export function RestorePointList({ restorePoints, onSelect }: RestorePointListProps): ReactElement {
  const store = useStore();
  const { files } = useServices();
  const { translate, formatter } = useLocale();
  const confirm = useConfirm();

  const formatTime = ({ createdAtMs }: RestorePoint): string => {
    const timeOfDay = new Date(createdAtMs).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
    return `${formatter.formatDate(createdAtMs)}, ${timeOfDay}`;
  };
  const remove = useAction('free', async (restorePoint: RestorePoint) => {
    const isConfirmed = await confirm({
      title: translate('backup.deletePointTitle'),
      message: translate('backup.deletePointMessage', { time: formatTime(restorePoint) }),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRestorePoint(store, files, restorePoint);
  });

  return (
    <Section title={translate('backup.restorePoints')}>
      <Card>
        {restorePoints.map((restorePoint) => (
          <ListRow
            key={restorePoint.filePath}
            testID="restore-point"
            icon={Undo2}
            title={formatTime(restorePoint)}
            subtitle={translate('backup.replacedProjects', { count: restorePoint.projectCount })}
            onPress={() => onSelect(restorePoint)}
            accessory={
              <IconButton
                icon={Trash}
                color="textMuted"
                label={translate('common.deleteNamed', { name: formatTime(restorePoint) })}
                onPress={() => remove.run(restorePoint)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
