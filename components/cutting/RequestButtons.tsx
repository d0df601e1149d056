import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { Button, Row } from '../ui';

/** Leads from a saved plan to a quote or an order for its bars. */
export function RequestButtons({ projectId }: { projectId: string }): ReactElement {
  const { translate } = useLocale();
  return (
    <Row minCellWidth={160}>
      <Button
        icon={FileText}
        label={translate('projects.requestQuote')}
        onPress={() => router.navigate(`/project/${projectId}/request?kind=quote`)}
      />
      <Button
        icon={Truck}
        label={translate('projects.order')}
        onPress={() => router.navigate(`/project/${projectId}/request?kind=order`)}
      />
    </Row>
  );
}
