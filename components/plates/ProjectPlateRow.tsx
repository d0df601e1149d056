import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { removePlateFromProject, restorePlateToProject, type SavedPlate } from '@/lib/plates';
import { IconButton } from '../ui';
import { PlateRow } from './PlateRow';

export function ProjectPlateRow({ plate }: { plate: SavedPlate }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const restoration = useAction('free', (removed: SavedPlate) => restorePlateToProject(store, removed));
  const removal = useAction('free', async (removed: SavedPlate) => {
    await removePlateFromProject(store, removed);
    showToast({
      message: translate('plates.removedFromProject'),
      action: { label: translate('common.undo'), onPress: () => restoration.run(removed) },
    });
  });
  return (
    <PlateRow
      plate={plate}
      accessory={
        <IconButton
          icon={CircleMinus}
          color="textMuted"
          label={translate('plates.removeFromProject', { name: plate.name })}
          onPress={() => removal.run(plate)}
        />
      }
    />
  );
}
