import type { ReactElement } from 'react';
import { DeliveryCheckScreen } from '@/components/deliveries/DeliveryCheckScreen';
import { OrderRoute } from '@/components/deliveries/OrderRoute';

export default function DeliveryCheckRoute(): ReactElement {
  return <OrderRoute screen={DeliveryCheckScreen} />;
}
