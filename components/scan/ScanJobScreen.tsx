import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useScanJob } from '@/hooks/scan/useScanJobs';
import type { ScanJob } from '@/lib/scan';
import { DeliveryScanReview } from '../deliveries/DeliveryScanReview';
import { QueryScreen } from '../ui';
import { DrawingReview } from './DrawingReview';
import { ScanStatusScreen } from './ScanStatusScreen';

function renderJob(job: ScanJob): ReactElement {
  if (job.status !== 'done') return <ScanStatusScreen job={job} />;
  return job.kind === 'drawing' ? (
    <DrawingReview key={job.id} job={job} />
  ) : (
    <DeliveryScanReview key={job.id} job={job} />
  );
}

/** A job's progress, and then its result. */
export function ScanJobScreen(): ReactElement {
  const { jobId = '' } = useLocalSearchParams<{ jobId?: string }>();
  const { translate } = useLocale();
  return (
    <QueryScreen title={translate('scan.title')} query={useScanJob(jobId)}>
      {renderJob}
    </QueryScreen>
  );
}
