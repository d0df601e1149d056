import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useRequests } from '@/hooks/requests/useRequests';
import { useSuppliers } from '@/hooks/suppliers/useSuppliers';
import { useSheet } from '@/hooks/useSheet';
import { MERCHANT_COUNT } from '@/lib/suppliers';
import { RequestCountsRow } from '../requests/RequestCountsRow';
import { Button, EmptyState, ListHeading, ListRow, QueryView, Screen, VirtualList } from '../ui';
import { SupplierRow } from './SupplierRow';
import { SupplierSheet, type SupplierSubject } from './SupplierSheet';

export function SuppliersScreen(): ReactElement {
  const { translate } = useLocale();
  const query = useSuppliers();
  const requests = useRequests().data ?? [];
  const sheet = useSheet<SupplierSubject>();
  return (
    <Screen
      isTab
      layout="fill"
      title={translate('tabs.suppliers')}
      footer={
        <Button variant="primary" icon={Plus} label={translate('suppliers.add')} onPress={() => sheet.open({})} />
      }
    >
      <QueryView query={query}>
        {(suppliers) => (
          <VirtualList
            data={suppliers}
            keyExtractor={(supplier) => supplier.id}
            renderItem={({ item }) => <SupplierRow supplier={item} onPress={() => sheet.open({ supplier: item })} />}
            ListHeaderComponent={
              <>
                <RequestCountsRow requests={requests} onPress={() => router.navigate('/requests')} />
                <ListRow
                  icon={BookOpen}
                  hasChevron
                  title={translate('guide.title')}
                  subtitle={translate('guide.count', { count: MERCHANT_COUNT })}
                  onPress={() => router.navigate('/guide')}
                />
                {suppliers.length > 0 ? <ListHeading>{translate('suppliers.mine')}</ListHeading> : null}
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon={Truck}
                title={translate('suppliers.emptyTitle')}
                message={translate('suppliers.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      <SupplierSheet sheet={sheet} />
    </Screen>
  );
}
