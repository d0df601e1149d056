import type { ReactElement } from 'react';
import { OrderRoute } from '@/components/deliveries/OrderRoute';
import { ScanDeliveryNoteScreen } from '@/components/deliveries/ScanDeliveryNoteScreen';

export default function ScanDeliveryNoteRoute(): ReactElement {
  return <OrderRoute screen={ScanDeliveryNoteScreen} />;
}
