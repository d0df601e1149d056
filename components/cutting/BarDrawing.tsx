import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { BAR_DRAWING_HEIGHT_PX, drawBar, type PlanBar } from '@/lib/cutting';
import { DrawingView } from '../drawing/DrawingView';

type BarDrawingProps = { bar: PlanBar; fullWidthMm: number; tickedCutIndexes?: number[] };

export function BarDrawing({ bar, ...options }: BarDrawingProps): ReactElement {
  const { translate, formatter } = useLocale();
  return (
    <DrawingView
      label={translate('cutting.barDrawing', { length: formatter.formatLength(bar.stockMm) })}
      heightPx={BAR_DRAWING_HEIGHT_PX}
      draw={({ widthPx }) => drawBar(bar, { ...options, widthPx, formatter })}
    />
  );
}
