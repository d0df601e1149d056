import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useOrderComparison, useOrderDeliveries } from '@/hooks/deliveries/useOrders';
import { ListRow, Tag } from '../ui';
import type { OrderScreenProps } from './OrderRoute';

function ReceivedPiecesRow({ orderDeliveries }: OrderScreenProps): ReactElement {
  const { translate } = useLocale();
  const { correctCount, orderedCount, differingRowCount } = useOrderComparison(orderDeliveries);
  return (
    <ListRow
      testID="delivery-status"
      icon={PackageCheck}
      hasChevron
      title={translate('deliveries.receivedCorrectly')}
      value={`${correctCount} / ${orderedCount}`}
      onPress={() => router.navigate(`/request/${orderDeliveries.order.id}/delivery`)}
    >
      {differingRowCount > 0 ? <Tag tone="error" text={translate('deliveries.differences')} /> : null}
    </ListRow>
  );
}

/** Renders nothing unless `requestId` is an order with a saved delivery. */
export function DeliveryStatusRow({ requestId }: { requestId: string }): ReactNode {
  const orderDeliveries = useOrderDeliveries(requestId).data;
  if (!orderDeliveries || orderDeliveries.deliveries.length === 0) return null;
  return <ReceivedPiecesRow orderDeliveries={orderDeliveries} />;
}
