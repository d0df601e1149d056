import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import Forward from 'lucide-react-native/icons/forward';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import {
  type FollowUpAction,
  refreshRequest,
  REQUEST_STATUSES,
  type RequestStatus,
  setRequestStatus,
  type SupplierRequest,
} from '@/lib/requests';
import { DeliveryStatusRow } from '../deliveries/DeliveryStatusRow';
import { SupplierRow } from '../suppliers/SupplierRow';
import { Button, Card, IconButton, ListRow, Row, Screen, SelectField } from '../ui';
import { OutdatedListBanner } from './OutdatedListBanner';
import { PriceSheet } from './PriceSheet';
import { QuoteComparison } from './QuoteComparison';
import { RequestReadout } from './RequestReadout';
import { useRequestMenu } from './useRequestMenu';
import { useSendRequest } from './useSendRequest';

type RequestProps = { request: SupplierRequest };

function openComposer({ id }: SupplierRequest, action: FollowUpAction): void {
  router.navigate(`/request/${id}/compose?action=${action}`);
}

function SendButton({ request }: RequestProps): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const sendRequest = useSendRequest();
  const send = useAction('paid', async () => sendRequest(await refreshRequest(store, request)));
  const isDraft = request.status === 'draft';
  return (
    <Button
      variant={isDraft ? 'primary' : 'secondary'}
      icon={Send}
      label={translate(isDraft ? 'requests.send' : 'requests.resend')}
      isBusy={send.isPending}
      onPress={send.run}
    />
  );
}

/** A draft is sent, a quote becomes an order, and an order is checked on delivery. */
function NextStepButtons({ request }: RequestProps): ReactElement {
  const { translate } = useLocale();
  if (request.status === 'draft') {
    return (
      <Row>
        <Button icon={Pencil} label={translate('common.edit')} onPress={() => openComposer(request, 'edit')} />
        <SendButton request={request} />
      </Row>
    );
  }
  if (request.kind === 'quote') {
    return (
      <Button
        variant={request.status === 'closed' ? 'secondary' : 'primary'}
        icon={Truck}
        label={translate('requests.toOrder')}
        onPress={() => openComposer(request, 'order')}
      />
    );
  }
  return (
    <Button
      variant="primary"
      icon={PackageCheck}
      label={translate('projects.deliveryCheck')}
      onPress={() => router.navigate(`/request/${request.id}/delivery`)}
    />
  );
}

export function RequestScreen({ request }: RequestProps): ReactElement {
  const { id, kind, reference, title, status, supplier, price, issuedAtMs } = request;
  const store = useStore();
  const { translate, formatter } = useLocale();
  const priceSheet = useSheet();
  const openMenu = useRequestMenu(request);
  const changeStatus = useAction('paid', (nextStatus: RequestStatus) => setRequestStatus(store, id, nextStatus));
  return (
    <Screen
      title={reference}
      subtitle={`${translate(`requests.${kind}`)} · ${title}`}
      actions={<IconButton icon={EllipsisVertical} label={translate('requests.menu')} onPress={openMenu} />}
      pinned={<RequestReadout request={request} />}
      footer={<NextStepButtons request={request} />}
    >
      {status === 'closed' ? null : <OutdatedListBanner request={request} />}
      <Card>
        <SupplierRow supplier={supplier} mailSubject={reference} />
        <ListRow
          icon={FileText}
          hasChevron
          title={translate('requests.view')}
          subtitle={formatter.formatDate(issuedAtMs)}
          onPress={() => router.navigate(`/request/${id}/document`)}
        />
        {status === 'draft' ? null : (
          <ListRow
            icon={Banknote}
            hasChevron
            title={translate(price ? 'requests.changePrice' : 'requests.notePrice')}
            onPress={priceSheet.open}
          />
        )}
        <DeliveryStatusRow requestId={id} />
      </Card>
      <SelectField
        label={translate('requests.status')}
        options={REQUEST_STATUSES.map((value) => ({ value, label: translate(`requestStatus.${value}`) }))}
        value={status}
        onChange={changeStatus.run}
      />
      <QuoteComparison requestId={id} />
      <Row minCellWidth={260}>
        <Button
          icon={Forward}
          label={translate('requests.sendToOther')}
          onPress={() => openComposer(request, 'copy')}
        />
        {status === 'draft' ? null : <SendButton request={request} />}
      </Row>
      <PriceSheet key={priceSheet.openCount} request={request} isOpen={priceSheet.isOpen} onClose={priceSheet.close} />
    </Screen>
  );
}
