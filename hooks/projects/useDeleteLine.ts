import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { deleteLine, type Line, restoreLine } from '@/lib/projects';
import { type Action, useAction } from '../useAction';

/** Deletes at once and offers undo. */
export function useDeleteLine(): Action<[Line]> {
  const store = useStore();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const restore = useAction('free', (line: Line) => restoreLine(store, line));
  return useAction('free', async (line: Line) => {
    await deleteLine(store, line);
    showToast({
      message: translate('projects.lineDeleted'),
      action: { label: translate('common.undo'), onPress: () => restore.run(line) },
    });
  });
}
