import { router } from 'expo-router';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Calculator } from '@/hooks/tools/useCalculator';
import { useSheet } from '@/hooks/useSheet';
import type { FlatBlank } from '@/lib/calc';
import { PLATE_LIMITS } from '@/lib/plates/model';
import { type BendingValues, roundFlatLengthMm } from '@/lib/tools';
import { Button, LengthField, Sheet } from '../ui';

/** Asks for the width of the flat blank and opens it in the plate editor. */
export function BlankToPlateButton({ calculator }: { calculator: Calculator<BendingValues, FlatBlank> }): ReactElement {
  const { values, result, bindNumber } = calculator;
  const { blankWidthMm, thicknessMm, gradeCode } = values;
  const { translate, formatter } = useLocale();
  const sheet = useSheet();
  const title = translate('bending.sendToPlate');
  const { minSizeMm, maxSizeMm } = PLATE_LIMITS;
  const isWidthValid = blankWidthMm >= minSizeMm && blankWidthMm <= maxSizeMm;
  const rangeError = translate('field.range', {
    min: formatter.formatQuantity(minSizeMm, 'mm'),
    max: formatter.formatQuantity(maxSizeMm, 'mm'),
  });

  const openPlateEditor = (): void => {
    if (!result || !isWidthValid) return;
    sheet.close();
    const widthMm = roundFlatLengthMm(result.flatMm, formatter.units).toFixed(4);
    const params = { widthMm, heightMm: blankWidthMm, thicknessMm, gradeCode };
    router.navigate({ pathname: '/tools/plate', params });
  };

  return (
    <>
      <Button variant="primary" icon={RectangleHorizontal} label={title} isDisabled={!result} onPress={sheet.open} />
      {sheet.openCount > 0 ? (
        <Sheet key={sheet.openCount} title={title} isOpen={sheet.isOpen} onClose={sheet.close}>
          <LengthField
            {...bindNumber('blankWidthMm')}
            hint={translate('bending.blankWidthHint')}
            error={isWidthValid ? undefined : rangeError}
            onSubmit={openPlateEditor}
          />
          <Button variant="primary" label={translate('bending.openPlateEditor')} onPress={openPlateEditor} />
        </Sheet>
      ) : null}
    </>
  );
}
