import { type CanvasPoint, drawLabel, drawPolyline, type Emphasis, type Shape } from '../../drawing';
import { type Point, TOLERANCE_MM } from '../../geometry';
import type { PlateLayout } from '../layout';
import type { Outline } from '../model';
import { toPoint } from '../outline';
import { formatDimension } from '../savedPlate';
import type { Annotation, DrawingContext } from './annotation';

/** One coordinate of `point`, measured from the origin. */
type Ordinate = { axis: keyof Point; point: Point; path?: string };

const EXTENSION_PX = 8;
const LABEL_GAP_PX = { xMm: 8, yMm: 3 };
/** Sideways shifts for a crowded label. They are smaller than a label, so the values stay in order. */
const JOGS_PX = { xMm: [0, -8, 8, -16, 16], yMm: [0, -6, 6, -12, 12] };
/** More ordinates than this do not fit on a page. */
const MAX_ORDINATE_COUNT = 60;

function listBothOrdinates(point: Point): Ordinate[] {
  return [
    { axis: 'xMm', point },
    { axis: 'yMm', point },
  ];
}

function listOutlineOrdinates(outline: Outline): Ordinate[] {
  const ordinates: Ordinate[] = [];
  const addOrdinate = (field: string, axis: keyof Point, xMm: number, yMm: number): void => {
    ordinates.push({ axis, point: { xMm, yMm }, path: `outline.${field}` });
  };
  if (outline.shape === 'gusset') {
    addOrdinate('toeMm', 'xMm', outline.toeMm, outline.heightMm);
    addOrdinate('toeMm', 'yMm', outline.widthMm, outline.toeMm);
  }
  if ('chamferMm' in outline) {
    addOrdinate('chamferMm', 'xMm', outline.chamferMm, 0);
    addOrdinate('chamferMm', 'yMm', 0, outline.chamferMm);
  }
  if (outline.shape === 'lShape') {
    addOrdinate('legWidthMm', 'xMm', outline.legWidthMm, outline.footHeightMm);
    addOrdinate('footHeightMm', 'yMm', outline.legWidthMm, outline.footHeightMm);
  }
  if (outline.shape === 'polygon') {
    outline.pointsMm.forEach(([xMm, yMm], index) => {
      addOrdinate(`pointsMm.${index}.0`, 'xMm', xMm, yMm);
      addOrdinate(`pointsMm.${index}.1`, 'yMm', xMm, yMm);
    });
  }
  return ordinates;
}

/** The points that a fabricator would mark out. A grid gives its first, second and last row and column. */
function listFeaturePoints({ geometry, cuts, notches }: PlateLayout): Point[] {
  const points = geometry.features.flatMap((feature, featureIndex): Point[] => {
    switch (feature.type) {
      case 'notch':
        return [];
      case 'polygonCutout':
        return feature.pointsMm.map(toPoint);
      case 'cornerHoles':
        return cuts.filter((cut) => cut.featureIndex === featureIndex).map((cut) => cut.center);
      case 'holeGrid':
        return [0, Infinity, 1].map((index) => ({
          xMm: feature.xMm + Math.min(index, feature.columnCount - 1) * feature.pitchXMm,
          yMm: feature.yMm + Math.min(index, feature.rowCount - 1) * feature.pitchYMm,
        }));
      default:
        return [feature];
    }
  });
  return [...points, ...notches.flatMap((notch) => notch.contour)];
}

function drawOrdinate({ axis, point }: Ordinate, jogPx: number, context: DrawingContext, emphasis?: Emphasis): Shape[] {
  const { layout, viewport, formatter } = context;
  const start = viewport.toCanvas(point);
  const lowerLeft = viewport.toCanvas({ xMm: layout.bounds.minXMm, yMm: layout.bounds.minYMm });
  const getOutsidePoint = (distancePx: number, shiftPx: number): CanvasPoint =>
    axis === 'xMm'
      ? { xPx: start.xPx + shiftPx, yPx: lowerLeft.yPx + distancePx }
      : { xPx: lowerLeft.xPx - distancePx, yPx: start.yPx + shiftPx };
  const labelAt = getOutsidePoint(EXTENSION_PX + LABEL_GAP_PX[axis], jogPx);
  return [
    drawPolyline(
      [getOutsidePoint(EXTENSION_PX, jogPx), getOutsidePoint(EXTENSION_PX / 4, 0), start],
      'centerLine',
      emphasis,
    ),
    drawLabel(labelAt, formatDimension(point[axis], formatter), {
      anchor: axis === 'xMm' ? 'middle' : 'end',
      emphasis,
    }),
  ];
}

/** Running dimensions along the bottom and the left. Equal values share one label. */
export function annotateOrdinates(context: DrawingContext): Annotation[] {
  const { layout } = context;
  const { minXMm, minYMm, maxXMm, maxYMm } = layout.bounds;
  const overallSize = { xMm: maxXMm - minXMm, yMm: maxYMm - minYMm };
  const ordinates = [
    ...listFeaturePoints(layout).flatMap(listBothOrdinates),
    ...listOutlineOrdinates(layout.geometry.outline),
  ]
    // The overall dimensions already show these.
    .filter(({ axis, point }) => Math.abs(point[axis] - overallSize[axis]) > TOLERANCE_MM);
  if (ordinates.length === 0) return [];

  const annotations = new Map<string, Annotation>();
  for (const ordinate of [...ordinates, ...listBothOrdinates({ xMm: minXMm, yMm: minYMm })]) {
    const key = `${ordinate.axis} ${ordinate.point[ordinate.axis].toFixed(3)}`;
    const annotation: Annotation = annotations.get(key) ?? {
      paths: [],
      candidates: JOGS_PX[ordinate.axis].map((jogPx) => (emphasis) => drawOrdinate(ordinate, jogPx, context, emphasis)),
    };
    if (ordinate.path) annotation.paths.push(ordinate.path);
    annotations.set(key, annotation);
  }
  return [...annotations.values()].slice(0, MAX_ORDINATE_COUNT);
}
