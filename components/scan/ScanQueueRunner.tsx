import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { useScanQueue } from '@/hooks/scan/useScanQueue';
import { needsScanPack, type ScanJob } from '@/lib/scan';
import { useRetryScan } from './useRetryScan';

/** Runs the scan queue, and announces each outcome to a user who is on another screen. */
export function ScanQueueRunner(): ReactNode {
  const pathname = usePathname();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const { offerPacksAndRetry } = useRetryScan();
  const [settledJob, setSettledJob] = useState<ScanJob>();
  useScanQueue(setSettledJob);

  const announceOutcome = useEffectEvent((job: ScanJob) => {
    const jobPath = `/scan/${job.id}`;
    if (pathname !== jobPath) {
      showToast({
        message: `${translate(`scan.${job.kind}`)} · ${translate(`scan.${job.status}`)}`,
        isError: job.status === 'failed',
        action: { label: translate('scan.view'), onPress: () => router.push(jobPath) },
      });
    } else if (needsScanPack(job)) {
      offerPacksAndRetry(job);
    }
  });
  useEffect(() => {
    if (settledJob) announceOutcome(settledJob);
  }, [settledJob]);
  return null;
}
