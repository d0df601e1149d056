import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useProjects } from '@/hooks/projects/useProjects';
import { useAction } from '@/hooks/useAction';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { deletePlate, duplicatePlate, listPlates, type SavedPlate } from '@/lib/plates';
import {
  Button,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  SwipeToDelete,
  useConfirm,
  useShowMenu,
  VirtualList,
} from '../ui';
import { PlateRow } from './PlateRow';

function SavedPlateRow({ plate }: { plate: SavedPlate }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const showMenu = useShowMenu();
  const projectName = useProjects().data?.find(({ id }) => id === plate.projectId)?.name;

  const duplication = useAction('paid', async (source: SavedPlate) => {
    const { name } = await duplicatePlate(store, source, translate('common.copySuffix'));
    showToast({ message: translate('projects.duplicated', { name }) });
  });
  const deletion = useAction('free', async ({ id, name }: SavedPlate) => {
    const isConfirmed = await confirm({
      title: translate('projects.deleteTitle', { name }),
      message: projectName
        ? translate('plates.deleteFromProject', { name: projectName })
        : translate('plates.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePlate(store, id);
  });
  const openMenu = (): Promise<void> =>
    showMenu(plate.name, [
      { label: translate('common.duplicate'), icon: Copy, onPress: () => duplication.run(plate) },
      { label: translate('common.delete'), icon: Trash, onPress: () => deletion.run(plate) },
    ]);

  return (
    <SwipeToDelete onDelete={() => deletion.run(plate)}>
      <PlateRow
        plate={plate}
        projectName={projectName}
        accessory={
          <IconButton
            icon={EllipsisVertical}
            color="textMuted"
            label={translate('plates.menu', { name: plate.name })}
            onPress={openMenu}
          />
        }
      />
    </SwipeToDelete>
  );
}

export function PlateListScreen(): ReactElement {
  const { translate } = useLocale();
  const query = useStoreQuery(['plates'], listPlates);
  return (
    <Screen
      layout="fill"
      title={translate('plates.savedPlates')}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={translate('plates.new')}
          onPress={() => router.push('/tools/plate')}
        />
      }
    >
      <QueryView query={query}>
        {(plates) => (
          <VirtualList
            data={plates}
            keyExtractor={(plate) => plate.id}
            renderItem={({ item }) => <SavedPlateRow plate={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={Layers}
                title={translate('plates.emptyTitle')}
                message={translate('plates.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
