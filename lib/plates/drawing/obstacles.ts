import {
  type Bounds,
  type Contour,
  getBoundsSize,
  getEdgePoint,
  listEdges,
  measureEdgeMm,
  measurePerimeterMm,
} from '../../geometry';
import type { CanvasBox, DrawingContext } from './annotation';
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
export function listObstacles({ layout, viewport: { pxPerMm, toCanvas } }: DrawingContext): CanvasBox[] {
  const toBox = ({ minXMm, minYMm, maxXMm, maxYMm }: Bounds): CanvasBox => {
    const { xPx: leftPx, yPx: topPx } = toCanvas({ xMm: minXMm, yMm: maxYMm });
    const { xPx: rightPx, yPx: bottomPx } = toCanvas({ xMm: maxXMm, yMm: minYMm });
    return { leftPx, topPx, rightPx, bottomPx };
  };
  const sampleContour = (contour: Contour): CanvasBox[] => {
    const spacingMm = Math.max(SAMPLE_SPACING_PX / pxPerMm, measurePerimeterMm(contour) / MAX_SAMPLE_COUNT);
    return listEdges(contour).flatMap((edge) => {
      const length = Math.ceil(measureEdgeMm(edge) / spacingMm);
      return Array.from({ length }, (_, index) => {
        const { xPx, yPx } = toCanvas(getEdgePoint(edge, index / length));
        return { leftPx: xPx, rightPx: xPx, topPx: yPx, bottomPx: yPx };
      });
    });
  };
  const plate = toBox(layout.bounds);
  return [
    { ...plate, leftPx: plate.rightPx, rightPx: plate.rightPx + DIMENSION_OFFSET_PX },
    { ...plate, bottomPx: plate.topPx, topPx: plate.topPx - DIMENSION_OFFSET_PX },
    ...sampleContour(layout.outline),
    ...layout.cuts.flatMap(({ bounds, contour }) =>
      isSmallOnCanvas(bounds, pxPerMm) ? [toBox(bounds)] : sampleContour(contour),
    ),
  ];
}
