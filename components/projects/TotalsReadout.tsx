import type { ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import type { ProjectContents } from '@/lib/projects';
import { type Figure, Readout } from '../ui';

export function TotalsReadout({ contents: { project, totals } }: { contents: ProjectContents }): ReactElement {
  const { translate, formatter } = useLocale();
  const { showsTradeWeight, currencyCode } = useSettings();
  const details: Figure[] = [
    { testID: 'total-length', label: translate('common.length'), value: formatter.formatTotalLength(totals.lengthMm) },
    {
      testID: 'piece-count',
      label: translate('projects.pieceCount'),
      value: formatter.formatValue(totals.pieceCount, 'count'),
    },
    {
      testID: 'paint-area',
      label: translate('library.paintArea'),
      value: formatter.formatQuantity(totals.paintAreaM2, 'm2'),
    },
  ];
  if (showsTradeWeight) {
    details.push({
      testID: 'trade-mass',
      label: translate('projects.tradeWeight'),
      value: formatter.formatQuantity(totals.tradeMassKg, 'kg'),
    });
  }
  if (project.pricePerKg !== null) {
    const invoicedMassKg = showsTradeWeight ? totals.tradeMassKg : totals.massKg;
    details.push({
      testID: 'cost',
      label: translate(showsTradeWeight ? 'projects.tradeCost' : 'projects.cost'),
      value: formatter.formatMoney(invoicedMassKg * project.pricePerKg, currencyCode),
    });
  }
  return (
    <Readout
      testID="total-mass"
      label={translate('projects.totalWeight')}
      value={formatter.formatQuantity(totals.massKg, 'kg')}
      details={details}
    />
  );
}
