import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import { retryScanJob, type ScanJob } from '@/lib/scan';
import { useOfferPacks } from '../billing/useOfferPacks';

type ScanRetry = { retryJob: (job: ScanJob) => void; offerPacksAndRetry: (job: ScanJob) => void };

export function useRetryScan(): ScanRetry {
  const store = useStore();
  const offerPacks = useOfferPacks();
  const retry = useAction('paid', (job: ScanJob) => retryScanJob(store, job));
  const offer = useAction('free', async (job: ScanJob) => {
    if (await offerPacks()) await retry.run(job);
  });
  return { retryJob: retry.run, offerPacksAndRetry: offer.run };
}
