import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { PlateResult } from '@/lib/plates';
import { NO_VALUE, Readout } from '../ui';

const MM2_PER_CM2 = 100;

/** `result` is undefined while the plate is blocked. */
export function PlateReadout({ result }: { result: PlateResult | undefined }): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <Readout
      testID="plate-mass"
      label={translate('plates.pieceWeight')}
      value={result ? formatter.formatQuantity(result.massKg, 'kg') : NO_VALUE}
      details={[
        {
          testID: 'plate-area',
          label: translate('plates.netArea'),
          value: result ? formatter.formatQuantity(result.netAreaMm2 / MM2_PER_CM2, 'cm2', 1) : NO_VALUE,
        },
        {
          testID: 'plate-cut-length',
          label: translate('plates.cutLength'),
          value: result ? formatter.formatLength(result.cutLengthMm) : NO_VALUE,
        },
      ]}
    />
  );
}
