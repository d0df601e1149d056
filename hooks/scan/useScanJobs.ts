import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { useServices } from '@/contexts/ServicesContext';
import { createPhotoUri, findScanJob, isJobPending, listScanJobs, type ScanJob } from '@/lib/scan';
import { useStoreQuery } from '../useStoreQuery';

export function useScanJobs(): UseQueryResult<ScanJob[]> {
  return useStoreQuery(['scanJobs'], listScanJobs);
}

/** The data is null if the job does not exist. */
export function useScanJob(jobId: string): UseQueryResult<ScanJob | null> {
  return useStoreQuery(['scanJobs', jobId], (store) => findScanJob(store, jobId));
}

/** Undefined until the network state is known. */
export function useIsOnline(): boolean | undefined {
  const { network } = useServices();
  const { data, refetch } = useQuery({ queryKey: ['isOnline'], queryFn: () => network.isOnline() });
  useEffect(() => network.subscribe(() => void refetch()), [network, refetch]);
  return data;
}

export type DisplayStatus = ScanJob['status'] | 'offline' | 'locked';

export function useDisplayStatus(job: ScanJob): DisplayStatus {
  const isOnline = useIsOnline();
  const isLocked = useEntitlement().data?.status === 'locked';
  if (!isJobPending(job)) return job.status;
  if (isLocked) return 'locked';
  return isOnline === false ? 'offline' : job.status;
}

/** The data is null if the file is gone. */
export function useScanPhotoUri({ imagePath }: ScanJob): UseQueryResult<string | null> {
  const { files } = useServices();
  const loadUri = async (): Promise<string | null> => {
    const image = await files.read(imagePath);
    return image && createPhotoUri(image);
  };
  // 'static': the file is immutable, so actions need not reload it.
  return useQuery({ queryKey: ['scanPhoto', imagePath], queryFn: loadUri, staleTime: 'static' });
}
