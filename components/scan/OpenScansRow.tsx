import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useScanJobs } from '@/hooks/scan/useScanJobs';
import { ListRow } from '../ui';
import { ScanStatusTag } from './ScanStatusTag';

/** Leads to the unfinished scans of `targetId`, or to all of them. Renders nothing if there are none. */
export function OpenScansRow({ targetId }: { targetId?: string }): ReactNode {
  const { translate } = useLocale();
  const jobs = useScanJobs().data?.filter((job) => targetId === undefined || job.targetId === targetId) ?? [];
  const [oldestJob] = jobs;
  if (!oldestJob) return null;
  return (
    <ListRow
      testID="open-scans"
      hasChevron
      icon={ScanLine}
      title={translate('scan.open', { count: jobs.length })}
      onPress={() => router.navigate(jobs.length === 1 ? `/scan/${oldestJob.id}` : '/scan')}
    >
      {jobs.every(({ status }) => status === oldestJob.status) ? <ScanStatusTag job={oldestJob} /> : null}
    </ListRow>
  );
}
