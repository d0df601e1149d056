import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { deleteDelivery, type Delivery } from '@/lib/scan/deliveries';
import { IconButton, ListRow, useConfirm } from '../ui';

export function openDelivery({ id, requestId }: Delivery): void {
  router.navigate(`/request/${requestId}/delivery/edit?deliveryId=${id}`);
}

export function SavedDeliveryRow({ delivery }: { delivery: Delivery }): ReactElement {
  const store = useStore();
  const confirm = useConfirm();
  const { translate, formatter } = useLocale();
  const name = `${translate('deliveries.delivery')} ${delivery.noteNumber}`.trim();
  const pieceCount = delivery.lines.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0);
  const remove = useAction('free', async () => {
    const isConfirmed = await confirm({
      title: translate('deliveries.deleteTitle'),
      message: translate('deliveries.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDelivery(store, delivery.id);
  });
  return (
    <ListRow
      testID="delivery-row"
      icon={Truck}
      title={name}
      subtitle={`${formatter.formatDate(delivery.receivedAtMs)} · ${translate('common.pieces', { count: pieceCount })}`}
      onPress={() => openDelivery(delivery)}
      accessory={
        <IconButton
          icon={Trash}
          color="textMuted"
          label={translate('common.deleteNamed', { name })}
          onPress={remove.run}
        />
      }
    />
  );
}
