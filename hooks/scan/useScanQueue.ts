import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { drainScanQueue, isJobPending, type ScanJob } from '@/lib/scan';
import { useIsOnline, useScanJobs } from './useScanJobs';

async function refreshScanQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone does not restart a query's first fetch, which may have read the job before it changed.
  await queryClient.cancelQueries({ queryKey: ['scanJobs'] });
  await queryClient.invalidateQueries({ queryKey: ['scanJobs'] });
  await queryClient.invalidateQueries({ queryKey: ['entitlement'] });
}

/** Drains the queue whenever there may be something to send. Use it once, at the root. */
export function useScanQueue(onJobSettled: (job: ScanJob) => void): void {
  const store = useStore();
  const services = useServices();
  const queryClient = useQueryClient();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const entitlementStatus = useEntitlement().data?.status;
  const pendingJobs = useScanJobs().data?.filter(isJobPending) ?? [];
  const pendingJobIds = pendingJobs.map((job) => job.id).join();

  const { mutate: drainQueue } = useMutation({
    // Mutations of one scope run one after the other.
    scope: { id: 'scanQueue' },
    networkMode: 'always',
    mutationFn: () =>
      drainScanQueue(store, services, (job) => {
        void refreshScanQueries(queryClient);
        if (!isJobPending(job)) onJobSettled(job);
      }),
    onError(error): void {
      console.error('Draining the scan queue failed', error);
      const action = { label: translate('common.retry'), onPress: () => drainQueue() };
      showToast({ isError: true, message: translate('failure.action'), action });
    },
  });

  useEffect(() => {
    if (isOnline && pendingJobIds) drainQueue();
  }, [isOnline, entitlementStatus, pendingJobIds, drainQueue]);
}
