import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { RequestSummary } from '@/lib/requests';
import { Card, EmptyState, ListRow, Section } from '../ui';

type OrderChooserProps = {
  orders: RequestSummary[];
  onSelect: (order: RequestSummary) => void;
  /** Offered when there is no order. */
  emptyAction?: ReactNode;
};

export function formatOrderName({ reference, supplier }: RequestSummary): string {
  return `${reference} · ${supplier.name}`;
}

export function OrderChooser({ orders, onSelect, emptyAction }: OrderChooserProps): ReactElement {
  const { translate, formatter } = useLocale();
  if (orders.length === 0) {
    return (
      <EmptyState
        icon={PackageCheck}
        title={translate('deliveries.noOrdersTitle')}
        message={translate('deliveries.noOrdersMessage')}
      >
        {emptyAction}
      </EmptyState>
    );
  }
  return (
    <Section title={translate('deliveries.chooseOrder')}>
      <Card>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            hasChevron
            title={formatOrderName(order)}
            subtitle={[
              order.title,
              formatter.formatDate(order.issuedAtMs),
              translate('common.pieces', { count: order.pieceCount }),
            ].join(' · ')}
            onPress={() => onSelect(order)}
          />
        ))}
      </Card>
    </Section>
  );
}
