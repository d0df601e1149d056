import { router } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { type Action, useAction } from '@/hooks/useAction';
import { enqueueScanJob, mayHaveScansLeft, type ScanTarget } from '@/lib/scan';
import type { Bytes } from '@/lib/services';
import { useOfferPacks } from '../billing/useOfferPacks';
import { useRequestScanConsent } from './useRequestScanConsent';

/** Checks the balance and the consent, then queues the photo and opens its job. */
export function useSendPhoto(target: ScanTarget, onQueued: () => void): Action<[Bytes]> {
  const store = useStore();
  const { files } = useServices();
  const requestConsent = useRequestScanConsent();
  const offerPacks = useOfferPacks();

  return useAction('paid', async (image: Bytes) => {
    if (!(await mayHaveScansLeft(store)) && !(await offerPacks())) return;
    if (!(await requestConsent())) return;
    const job = await enqueueScanJob(store, files, target, image);
    router.push(`/scan/${job.id}`);
    onQueued();
  });
}
