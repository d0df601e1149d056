import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useOrders } from '@/hooks/deliveries/useOrders';
import { useProjects } from '@/hooks/projects/useProjects';
import { useScanJobs } from '@/hooks/scan/useScanJobs';
import type { ScanJob } from '@/lib/scan';
import { EmptyState, ListRow, QueryView, Screen, VirtualList } from '../ui';
import { ScanStatusTag } from './ScanStatusTag';

function ScanJobRow({ job }: { job: ScanJob }): ReactElement {
  const { translate, formatter } = useLocale();
  const project = useProjects().data?.find(({ id }) => id === job.targetId);
  const order = useOrders().data?.find(({ id }) => id === job.targetId);
  return (
    <ListRow
      testID="scan-job-row"
      hasChevron
      icon={ScanLine}
      title={translate(`scan.${job.kind}`)}
      subtitle={[project?.name ?? order?.reference, formatter.formatDate(job.createdAtMs)].filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/scan/${job.id}`)}
    >
      <ScanStatusTag job={job} />
    </ListRow>
  );
}

export function ScanQueueScreen(): ReactElement {
  const { translate } = useLocale();
  const query = useScanJobs();
  return (
    <Screen layout="fill" title={translate('scan.title')}>
      <QueryView query={query}>
        {(jobs) => (
          <VirtualList
            data={jobs}
            keyExtractor={(job) => job.id}
            renderItem={({ item }) => <ScanJobRow job={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={ScanLine}
                title={translate('scan.emptyTitle')}
                message={translate('scan.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
