import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useAction } from '@/hooks/useAction';
import type { Store } from '@/lib/db';
import type { MessageKey } from '@/lib/i18n';
import { discardScanJob, isPastRefundLimit, SCAN_LIMITS, type ScanJob } from '@/lib/scan';
import { IconButton, navigateBack, useConfirm } from '../ui';

async function getCostMessageKey(store: Store, job: ScanJob): Promise<MessageKey> {
  if (job.status === 'done') return 'scan.discardDone';
  if (!job.mayBeCounted) return 'scan.notCounted';
  return (await isPastRefundLimit(store, job)) ? 'scan.discardNotRefunded' : 'scan.discardRefunded';
}

/** `confirmAndDiscard` first says what discarding costs. */
export function useDiscardScan(
  job: ScanJob,
  onDiscarded: () => void,
): { discard: () => void; confirmAndDiscard: () => void } {
  const store = useStore();
  const { files } = useServices();
  const { translate } = useLocale();
  const confirm = useConfirm();
  const discard = useAction('free', async () => {
    await discardScanJob(store, files, job);
    onDiscarded();
  });
  const confirmAndDiscard = useAction('free', async () => {
    const isConfirmed = await confirm({
      title: translate('scan.discardTitle'),
      message: translate(await getCostMessageKey(store, job), { max: SCAN_LIMITS.maxRefundCount }),
      confirmLabel: translate('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discard.run();
  });
  return { discard: discard.run, confirmAndDiscard: confirmAndDiscard.run };
}

/** `allowLeaving` lifts the leave guard of the screen, if it has one. */
type DiscardScanButtonProps = { job: ScanJob; isDisabled?: boolean; allowLeaving?: () => void };

export function DiscardScanButton({ job, isDisabled, allowLeaving }: DiscardScanButtonProps): ReactElement {
  const { translate } = useLocale();
  const { confirmAndDiscard } = useDiscardScan(job, () => {
    allowLeaving?.();
    navigateBack('/projects');
  });
  return (
    <IconButton icon={Trash} label={translate('scan.discard')} isDisabled={isDisabled} onPress={confirmAndDiscard} />
  );
}
