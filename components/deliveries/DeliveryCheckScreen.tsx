import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useOrderComparison } from '@/hooks/deliveries/useOrders';
import type { ComparisonRow } from '@/lib/scan/deliveries';
import { OpenScansRow } from '../scan/OpenScansRow';
import { Banner, Button, ListHeading, Row, Screen, SPACE, VirtualList } from '../ui';
import { ComparisonReadout } from './ComparisonReadout';
import { ComparisonRowView } from './ComparisonRowView';
import { formatOrderName } from './OrderChooser';
import type { OrderScreenProps } from './OrderRoute';
import { openDelivery, SavedDeliveryRow } from './SavedDeliveryRow';
import { useMailDifferences } from './useMailDifferences';

function NewDeliveryButtons({ requestId, isPrimary }: { requestId: string; isPrimary?: boolean }): ReactElement {
  const { translate } = useLocale();
  return (
    <Row>
      <Button
        icon={ListChecks}
        label={translate('deliveries.byHand')}
        onPress={() => router.navigate(`/request/${requestId}/delivery/edit`)}
      />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon={ScanLine}
        label={translate('deliveries.scanNote')}
        onPress={() => router.navigate(`/request/${requestId}/delivery/scan`)}
      />
    </Row>
  );
}

function listDifferingRowsFirst(rows: ComparisonRow[]): ComparisonRow[] {
  return [
    ...rows.filter(({ differences }) => differences.length > 0),
    ...rows.filter(({ differences }) => differences.length === 0),
  ];
}

/** The order against the sum of its deliveries. */
export function DeliveryCheckScreen({ orderDeliveries }: OrderScreenProps): ReactElement {
  const { order, deliveries } = orderDeliveries;
  const { translate } = useLocale();
  const comparison = useOrderComparison(orderDeliveries);
  const mailDifferences = useMailDifferences(orderDeliveries, comparison);
  const hasDeliveries = deliveries.length > 0;
  const hasDifferences = hasDeliveries && comparison.differingRowCount > 0;

  const renderRow = (row: ComparisonRow): ReactElement => {
    const lastLine = row.allocations.at(-1)?.line;
    const delivery = lastLine && deliveries.find(({ lines }) => lines.includes(lastLine));
    const onPress = delivery ? () => openDelivery(delivery) : undefined;
    return <ComparisonRowView row={row} isStatusHidden={!hasDeliveries} onPress={onPress} />;
  };
  const banner = hasDeliveries ? (
    <Banner tone="success" message={translate('deliveries.complete')} />
  ) : (
    <Banner message={translate('deliveries.nothingYet')} />
  );
  const mailButton = (
    <Button
      variant="primary"
      icon={Mail}
      label={translate('deliveries.mail')}
      isBusy={mailDifferences.isPending}
      onPress={mailDifferences.run}
    />
  );

  return (
    <Screen
      layout="fill"
      title={translate('projects.deliveryCheck')}
      subtitle={formatOrderName(order)}
      pinned={<ComparisonReadout comparison={comparison} />}
      footer={hasDifferences ? mailButton : <NewDeliveryButtons requestId={order.id} isPrimary />}
    >
      <VirtualList
        data={listDifferingRowsFirst(comparison.rows)}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <View style={styles.summary}>{hasDifferences ? <NewDeliveryButtons requestId={order.id} /> : banner}</View>
            <OpenScansRow targetId={order.id} />
            {deliveries.map((delivery) => (
              <SavedDeliveryRow key={delivery.id} delivery={delivery} />
            ))}
            <ListHeading>{order.title}</ListHeading>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });
