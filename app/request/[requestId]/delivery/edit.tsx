import type { ReactElement } from 'react';
import { EditDeliveryScreen } from '@/components/deliveries/EditDeliveryScreen';
import { OrderRoute } from '@/components/deliveries/OrderRoute';

export default function EditDeliveryRoute(): ReactElement {
  return <OrderRoute screen={EditDeliveryScreen} />;
}
