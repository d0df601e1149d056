import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from '@/contexts/StoreContext';
import { saveDelivery } from '@/lib/scan/deliveries';
import { NotFoundScreen } from '../ui';
import { DeliveryEditor } from './DeliveryEditor';
import type { OrderScreenProps } from './OrderRoute';

/** Edits the delivery that the route's `deliveryId` names, or else a new one. */
export function EditDeliveryScreen({ orderDeliveries }: OrderScreenProps): ReactElement {
  const { deliveryId } = useLocalSearchParams<{ deliveryId?: string }>();
  const store = useStore();
  const savedDelivery = orderDeliveries.deliveries.find(({ id }) => id === deliveryId);
  if (deliveryId && !savedDelivery) return <NotFoundScreen />;
  return (
    <DeliveryEditor
      orderDeliveries={orderDeliveries}
      savedDelivery={savedDelivery}
      onSave={(delivery) => saveDelivery(store, delivery)}
    />
  );
}
