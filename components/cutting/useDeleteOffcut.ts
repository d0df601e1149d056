import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { type Action, useAction } from '@/hooks/useAction';
import { deleteOffcut, formatLengths, formatProfileAndGrade, type Offcut } from '@/lib/cutting';
import { useConfirm } from '../ui';

/** Asks, then deletes. */
export function useDeleteOffcut(onDeleted?: () => void): Action<[Offcut]> {
  const store = useStore();
  const confirm = useConfirm();
  const locale = useLocale();
  return useAction('free', async (offcut: Offcut) => {
    const isConfirmed = await confirm({
      title: locale.translate('offcuts.deleteTitle', { count: offcut.quantity }),
      message: `${formatLengths(offcut, locale)} · ${formatProfileAndGrade(offcut, locale)}`,
      confirmLabel: locale.translate('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOffcut(store, offcut.id);
    onDeleted?.();
  });
}
