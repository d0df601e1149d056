import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { type Action, useAction } from '@/hooks/useAction';
import { deleteProject, type Project } from '@/lib/projects';
import { useConfirm } from '../ui';

/** Asks, then deletes. */
export function useDeleteProject(onDeleted?: () => void): Action<[Project]> {
  const store = useStore();
  const confirm = useConfirm();
  const { translate } = useLocale();
  return useAction('free', async ({ id, name }: Project) => {
    const isConfirmed = await confirm({
      title: translate('projects.deleteTitle', { name }),
      message: translate('projects.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProject(store, id);
    onDeleted?.();
  });
}
