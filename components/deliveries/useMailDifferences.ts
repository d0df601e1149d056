import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import type { OrderDeliveries } from '@/hooks/deliveries/useOrders';
import { type Action, useAction } from '@/hooks/useAction';
import type { Comparison } from '@/lib/scan/deliveries';
import { mailDifferenceReport } from '@/lib/scan/deliveries/differenceReport';
import { useConfirm } from '../ui';

/** Asks first if a difference may be a misread. */
export function useMailDifferences({ order, deliveries }: OrderDeliveries, comparison: Comparison): Action<[]> {
  const store = useStore();
  const services = useServices();
  const confirm = useConfirm();
  const { translate } = useLocale();
  const confirmUncertainLines = (): Promise<boolean> =>
    confirm({
      title: translate('deliveries.uncertainTitle'),
      message: translate('deliveries.uncertainMessage'),
      confirmLabel: translate('deliveries.mailAnyway'),
    });
  return useAction('paid', async () => {
    const hasUncertainDifference = comparison.rows.some(
      ({ differences, allocations }) => differences.length > 0 && allocations.some(({ line }) => line.isUncertain),
    );
    if (hasUncertainDifference && !(await confirmUncertainLines())) return;
    await mailDifferenceReport(store, services, { order, deliveries, comparison });
  });
}
