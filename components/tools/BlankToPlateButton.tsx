import { router } from 'expo-router';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { Calculator } from '@/hooks/tools/useCalculator';
import { useSheet } from '@/hooks/useSheet';
import type { FlatBlank } from '@/lib/calc';
import type { BendingValues } from '@/lib/tools';
import { Button, LengthField, Sheet } from '../ui';

/** Asks for the width of the flat blank and opens it in the plate editor, which checks the sizes. */
export function BlankToPlateButton({ calculator }: { calculator: Calculator<BendingValues, FlatBlank> }): ReactElement {
  const { values, result, bindNumber } = calculator;
  const { blankWidthMm, thicknessMm, gradeCode } = values;
  const { translate } = useLocale();
  const sheet = useSheet();
  const title = translate('bending.sendToPlate');
  const hasWidth = blankWidthMm > 0;

  const openPlateEditor = (): void => {
    if (!result || !hasWidth) return;
    sheet.close();
    const params = { widthMm: result.flatMm.toFixed(2), heightMm: blankWidthMm, thicknessMm, gradeCode };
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
            error={hasWidth ? undefined : translate('field.empty')}
            onSubmit={openPlateEditor}
          />
          <Button variant="primary" label={translate('bending.openPlateEditor')} onPress={openPlateEditor} />
        </Sheet>
      ) : null}
    </>
  );
}
