import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Comparison } from '@/lib/scan/deliveries';
import { Readout } from '../ui';

export function ComparisonReadout({ comparison }: { comparison: Comparison }): ReactElement {
  const { translate } = useLocale();
  const { rows, correctCount, orderedCount, differingRowCount } = comparison;
  const hasDeliveredLines = rows.some(({ allocations }) => allocations.length > 0);
  const differences = {
    testID: 'difference-count',
    label: translate('deliveries.differences'),
    value: String(differingRowCount),
  };
  return (
    <Readout
      testID="received-count"
      label={translate('deliveries.receivedCorrectly')}
      value={`${correctCount} / ${orderedCount}`}
      details={hasDeliveredLines ? [differences] : []}
    />
  );
}
