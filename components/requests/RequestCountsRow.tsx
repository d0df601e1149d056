import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { REQUEST_STATUSES, type RequestSummary } from '@/lib/requests';
import { ListRow } from '../ui';

/** The way to a list of requests, with their count per status. */
export function RequestCountsRow({
  requests,
  onPress,
}: {
  requests: RequestSummary[];
  onPress: () => void;
}): ReactElement {
  const { translate } = useLocale();
  const statusCounts = REQUEST_STATUSES.flatMap((status) => {
    const count = requests.filter((request) => request.status === status).length;
    return count > 0 ? `${translate(`requestStatus.${status}`)}\u00a0${count}` : [];
  });
  return (
    <ListRow
      icon={FileText}
      hasChevron
      title={translate('requests.title')}
      subtitle={statusCounts.join(' · ')}
      onPress={onPress}
    />
  );
}
