import { drawDimension } from '../../drawing';
import { getCyclicItem, isClockwise, measureBounds, measureDistanceMm, type Point, TOLERANCE_MM } from '../../geometry';
import { getEdgePath, getPolygonCorners, type Part } from '../editing/selection';
import { getFeaturePath } from '../issues';
import type { Notch } from '../model';
import { getSidePoint } from '../notches';
import { formatDimension } from '../savedPlate';
import type { Annotation, DrawingContext } from './annotation';

/** Each of `offsetsPx` is a candidate position: positive is on the left, going from `from` to `to`. */
type Span = { path: string; from: Point; to: Point; offsetsPx: number[]; prefix?: string };

export const DIMENSION_OFFSET_PX = 13;
/** On the measured line itself, with the label on either side. */
const INLINE_OFFSETS_PX = [1, -1];

function annotateSpans(spans: Span[], { viewport, formatter }: DrawingContext): Annotation[] {
  return spans
    .filter(({ from, to }) => measureDistanceMm(from, to) > TOLERANCE_MM)
    .map(({ path, from, to, offsetsPx, prefix = '' }) => {
      const text = prefix + formatDimension(measureDistanceMm(from, to), formatter);
      const ends = { from: viewport.toCanvas(from), to: viewport.toCanvas(to) };
      return {
        paths: [path],
        candidates: offsetsPx.map((offsetPx) => (emphasis) => drawDimension({ ...ends, offsetPx, text, emphasis })),
      };
    });
}

export function annotateOverallSize(context: DrawingContext): Annotation[] {
  const { outline, bounds, geometry } = context.layout;
  const isDisc = geometry.outline.shape === 'disc';
  const { minXMm, minYMm, maxXMm, maxYMm } = isDisc ? bounds : measureBounds(outline);
  const topRight = { xMm: maxXMm, yMm: maxYMm };
  const offsetsPx = [DIMENSION_OFFSET_PX];
  const width = { path: 'outline.widthMm', from: { xMm: minXMm, yMm: maxYMm }, to: topRight, offsetsPx };
  const height = { path: 'outline.heightMm', from: topRight, to: { xMm: maxXMm, yMm: minYMm }, offsetsPx };
  return annotateSpans(isDisc ? [{ ...width, path: 'outline.diameterMm', prefix: 'Ø' }] : [width, height], context);
}

/** The length of each edge of a polygon, outside it. Empty for any other shape. */
export function annotateEdges(part: Part, context: DrawingContext): Annotation[] {
  const corners = getPolygonCorners(context.layout.geometry, part);
  const offsetPx = isClockwise(corners) ? DIMENSION_OFFSET_PX : -DIMENSION_OFFSET_PX;
  const spans = corners.map((from, index) => ({
    path: getEdgePath(part, index),
    from,
    to: getCyclicItem(corners, index + 1),
    offsetsPx: [offsetPx, -offsetPx],
  }));
  return annotateSpans(spans, context);
}

type FieldSpan = [field: string, from: Point, to: Point];

function listNotchSpans({ side, offsetMm, widthMm, depthMm }: Notch, { layout }: DrawingContext): FieldSpan[] {
  const getPoint = (alongMm: number, inwardMm: number): Point => getSidePoint(side, layout.bounds, alongMm, inwardMm);
  return [
    ['widthMm', getPoint(offsetMm, depthMm), getPoint(offsetMm + widthMm, depthMm)],
    ['depthMm', getPoint(offsetMm + widthMm, 0), getPoint(offsetMm + widthMm, depthMm)],
    ['offsetMm', getPoint(0, depthMm), getPoint(offsetMm, depthMm)],
  ];
}

function listPositionSpans(featureIndex: number, context: DrawingContext): FieldSpan[] {
  const { geometry, bounds } = context.layout;
  const feature = geometry.features[featureIndex];
  if (!feature || feature.type === 'polygonCutout') return [];
  if (feature.type === 'notch') return listNotchSpans(feature, context);
  if (feature.type === 'cornerHoles') {
    const center = { xMm: bounds.minXMm + feature.insetXMm, yMm: bounds.minYMm + feature.insetYMm };
    return [
      ['insetXMm', { ...center, xMm: bounds.minXMm }, center],
      ['insetYMm', center, { ...center, yMm: bounds.minYMm }],
    ];
  }
  const { xMm, yMm } = feature;
  const spans: FieldSpan[] = [
    ['xMm', { xMm: 0, yMm }, feature],
    ['yMm', feature, { xMm, yMm: 0 }],
  ];
  if (feature.type === 'holeGrid') {
    if (feature.columnCount > 1) spans.push(['pitchXMm', { xMm: xMm + feature.pitchXMm, yMm }, feature]);
    if (feature.rowCount > 1) spans.push(['pitchYMm', feature, { xMm, yMm: yMm + feature.pitchYMm }]);
  }
  return spans;
}

/** The dimensions that position one feature, as its form asks for them. */
export function annotateFeaturePosition(featureIndex: number, context: DrawingContext): Annotation[] {
  const spans = listPositionSpans(featureIndex, context).map(([field, from, to]) => ({
    path: `${getFeaturePath(featureIndex)}.${field}`,
    from,
    to,
    offsetsPx: INLINE_OFFSETS_PX,
  }));
  return annotateSpans(spans, context);
}
