import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useOrderDeliveries, useOrders } from '@/hooks/deliveries/useOrders';
import { useAction } from '@/hooks/useAction';
import type { RequestSummary } from '@/lib/requests';
import { completeScanJob, type ScanJob, updateScanJob } from '@/lib/scan';
import { type Delivery, saveDelivery } from '@/lib/scan/deliveries';
import { DiscardScanButton } from '../scan/DiscardScanButton';
import { Banner, QueryScreen, QueryView, Screen } from '../ui';
import { DeliveryEditor } from './DeliveryEditor';
import { OrderChooser } from './OrderChooser';

/** The scan was paid for, so it can be used for another order. */
function MissingOrderScreen({ job }: { job: ScanJob }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const query = useOrders();
  const retarget = useAction('free', (order: RequestSummary) => updateScanJob(store, { ...job, targetId: order.id }));
  return (
    <Screen title={translate('scan.delivery')} actions={<DiscardScanButton job={job} />}>
      <Banner tone="warning" message={translate('deliveries.orderGone')} />
      <QueryView query={query}>{(orders) => <OrderChooser orders={orders} onSelect={retarget.run} />}</QueryView>
    </Screen>
  );
}

export function DeliveryScanReview({ job }: { job: ScanJob }): ReactElement {
  const outerStore = useStore();
  const { files } = useServices();
  const { translate } = useLocale();
  const query = useOrderDeliveries(job.targetId);
  const save = (delivery: Delivery): Promise<void> =>
    completeScanJob(outerStore, files, job, (store) => saveDelivery(store, delivery));

  if (query.data === null) return <MissingOrderScreen job={job} />;
  return (
    <QueryScreen title={translate('scan.delivery')} query={query}>
      {(orderDeliveries) => <DeliveryEditor orderDeliveries={orderDeliveries} scanJob={job} onSave={save} />}
    </QueryScreen>
  );
}
