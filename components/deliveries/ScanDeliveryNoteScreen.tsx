import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { CaptureScreen } from '../scan/CaptureScreen';
import { formatOrderName } from './OrderChooser';
import type { OrderScreenProps } from './OrderRoute';

export function ScanDeliveryNoteScreen({ orderDeliveries: { order } }: OrderScreenProps): ReactElement {
  const { translate } = useLocale();
  return (
    <CaptureScreen
      title={translate('deliveries.scanNote')}
      subtitle={formatOrderName(order)}
      target={{ kind: 'delivery', targetId: order.id }}
    />
  );
}
