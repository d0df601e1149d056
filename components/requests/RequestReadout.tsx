import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { RequestSummary } from '@/lib/requests';
import { DISPLAY_UNITS } from '@/lib/units';
import { Readout } from '../ui';

/** The price once it is noted; until then, the mass. */
export function RequestReadout({ request: { price, massKg, pieceCount } }: { request: RequestSummary }): ReactElement {
  const { translate, formatter } = useLocale();
  const massFigure = { label: translate('common.weight'), value: formatter.formatQuantity(massKg, 'kg') };
  if (!price) {
    return (
      <Readout {...massFigure} details={[{ label: translate('projects.pieceCount'), value: String(pieceCount) }]} />
    );
  }
  const massUnit = DISPLAY_UNITS.kg[formatter.units];
  const unitPriceFigure = {
    testID: 'unit-price',
    label: translate('requests.pricePerMass', { unit: massUnit.symbol }),
    value: formatter.formatMoney(price.amount / (massKg * massUnit.factor), price.currencyCode),
  };
  return (
    <Readout
      label={translate('requests.price')}
      value={formatter.formatMoney(price.amount, price.currencyCode)}
      details={[massFigure, unitPriceFigure]}
    />
  );
}
