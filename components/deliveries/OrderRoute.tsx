import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type OrderDeliveries, useOrderDeliveries } from '@/hooks/deliveries/useOrders';
import { QueryScreen } from '../ui';

export type OrderScreenProps = { orderDeliveries: OrderDeliveries };

/** Loads the order that the route's `requestId` names, and shows `screen` for it. */
export function OrderRoute({ screen: OrderView }: { screen: ComponentType<OrderScreenProps> }): ReactElement {
  const { requestId = '' } = useLocalSearchParams<{ requestId?: string }>();
  const { translate } = useLocale();
  return (
    <QueryScreen title={translate('projects.deliveryCheck')} query={useOrderDeliveries(requestId)}>
      {(orderDeliveries) => <OrderView orderDeliveries={orderDeliveries} />}
    </QueryScreen>
  );
}
