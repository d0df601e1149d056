import type { LabelBox } from '../../drawing';
import {
  type Bounds,
  type Contour,
  getBoundsCenter,
  getBoundsSize,
  getEdgePoint,
  listEdges,
  measureEdgeMm,
  measurePerimeterMm,
} from '../../geometry';
import type { DrawingContext } from './annotation';
import { DIMENSION_OFFSET_PX } from './dimensions';

/** Less than the height of a label, so that none fits between two samples. */
const SAMPLE_SPACING_PX = 10;
/** Per contour; it bounds the work when zoomed in. */
const MAX_SAMPLE_COUNT = 200;
/** A label may lie inside a cut that is larger than this. */
const MAX_SOLID_CUT_PX = 40;

export function isSmallOnCanvas(bounds: Bounds, pxPerMm: number): boolean {
  const { widthMm, heightMm } = getBoundsSize(bounds);
  return Math.min(widthMm, heightMm) * pxPerMm <= MAX_SOLID_CUT_PX;
}

/** What a label should not cover: the contours and the overall dimension lines. */
export function listObstacles({ layout, viewport: { pxPerMm, toCanvas } }: DrawingContext): LabelBox[] {
  const toBox = (bounds: Bounds): LabelBox => {
    const { widthMm, heightMm } = getBoundsSize(bounds);
    return { ...toCanvas(getBoundsCenter(bounds)), widthPx: widthMm * pxPerMm, heightPx: heightMm * pxPerMm };
  };
  const sampleContour = (contour: Contour): LabelBox[] => {
    const spacingMm = Math.max(SAMPLE_SPACING_PX / pxPerMm, measurePerimeterMm(contour) / MAX_SAMPLE_COUNT);
    return listEdges(contour).flatMap((edge) => {
      const length = Math.ceil(measureEdgeMm(edge) / spacingMm);
      return Array.from({ length }, (_, index) => {
        const { xPx, yPx } = toCanvas(getEdgePoint(edge, index / length));
        return { xPx, yPx, widthPx: 0, heightPx: 0 };
      });
    });
  };
  const plate = toBox(layout.bounds);
  return [
    { ...plate, xPx: plate.xPx + (plate.widthPx + DIMENSION_OFFSET_PX) / 2, widthPx: DIMENSION_OFFSET_PX },
    { ...plate, yPx: plate.yPx - (plate.heightPx + DIMENSION_OFFSET_PX) / 2, heightPx: DIMENSION_OFFSET_PX },
    ...sampleContour(layout.outline),
    ...layout.cuts.flatMap(({ bounds, contour }) =>
      isSmallOnCanvas(bounds, pxPerMm) ? [toBox(bounds)] : sampleContour(contour),
    ),
  ];
}
