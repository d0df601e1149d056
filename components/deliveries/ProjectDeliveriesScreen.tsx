import { Redirect, router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useOrders } from '@/hooks/deliveries/useOrders';
import type { ProjectContents } from '@/lib/projects';
import { Button, QueryView, Screen } from '../ui';
import { OrderChooser } from './OrderChooser';

export function ProjectDeliveriesScreen({ contents: { project } }: { contents: ProjectContents }): ReactElement {
  const { translate } = useLocale();
  const query = useOrders(project.id);
  const onlyOrder = query.data?.length === 1 ? query.data[0] : undefined;
  if (onlyOrder) return <Redirect href={`/request/${onlyOrder.id}/delivery`} />;
  return (
    <Screen title={translate('projects.deliveryCheck')} subtitle={project.name}>
      <QueryView query={query}>
        {(orders) => (
          <OrderChooser
            orders={orders}
            onSelect={(order) => router.navigate(`/request/${order.id}/delivery`)}
            emptyAction={
              <Button
                variant="primary"
                icon={Truck}
                label={translate('projects.order')}
                onPress={() => router.replace(`/project/${project.id}/request?kind=order`)}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
