import type { MitredPiece } from '../../calc';
import { type Drawing, drawLabelBeside, offsetPoint } from '../../drawing';
import { type Point, TOLERANCE_MM } from '../../geometry';
import { formatDimension } from '../formatFigures';
import { createPoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import type { MitreValues } from './mitreValues';

export const PIECE_DRAWING_HEIGHT_PX = 150;

const MARGINS_PX = { left: 54, right: 54, top: 50, bottom: 40 };
const OPPOSED_CUT_MARGINS_PX = { ...MARGINS_PX, top: 40, bottom: 66 };
/** A longer piece is drawn with a break, so that its ends stay large enough to read. */
const MAX_STRAIGHT_DEPTHS = 3.5;
const BREAK_WIDTH_DEPTHS = 0.14;

type PieceEnd = { outer: Point; inner: Point; sawDeg: number; isLeft: boolean; field?: string };

/** From bottom to top, with the zigzag of a break line. */
function listBreakPoints(xMm: number, depthMm: number): Point[] {
  const zigzagMm = BREAK_WIDTH_DEPTHS * depthMm;
  return [
    createPoint(xMm, 0),
    createPoint(xMm, 0.35 * depthMm),
    createPoint(xMm + zigzagMm, 0.43 * depthMm),
    createPoint(xMm - zigzagMm, 0.57 * depthMm),
    createPoint(xMm, 0.65 * depthMm),
    createPoint(xMm, depthMm),
  ];
}

/** The saw setting: the angle between the cut and a square line through the long point. */
function addSawAngle(sketch: Sketch, { outer, inner, sawDeg, isLeft, field }: PieceEnd, caption: string): void {
  const [longPoint, squareDeg] = sawDeg >= 0 ? [outer, 90] : [inner, -90];
  const radiusPx = Math.max(24, 0.9 * inner.yMm * sketch.viewport.pxPerMm);
  const toDeg = isLeft ? squareDeg - sawDeg : squareDeg + sawDeg;
  sketch.addAngle(longPoint, { fromDeg: squareDeg, toDeg, radiusPx, labelDeg: isLeft ? 180 : 0, field });
  const valueAt = offsetPoint(sketch.viewport.toCanvas(longPoint), sawDeg >= 0 ? -radiusPx : radiusPx, Math.PI / 2);
  sketch.shapes.push(drawLabelBeside(offsetPoint(valueAt, -15, Math.PI / 2), isLeft ? Math.PI : 0, caption, 'muted'));
}

function addOverallDimension(sketch: Sketch, left: PieceEnd, right: PieceEnd, text: string): void {
  const start = createPoint(Math.min(left.outer.xMm, left.inner.xMm), 0);
  const end = createPoint(Math.max(right.outer.xMm, right.inner.xMm), 0);
  sketch.addDimension(start, end, -44, { text });
}

/** One piece with its outside edge down. With `form`, the fields of a single piece highlight their dimensions. */
export function drawPiece(piece: MitredPiece, depthMm: number, context: DrawingContext, form?: MitreValues): Drawing {
  const [leftSetbackMm, rightSetbackMm] = piece.setbackMm;
  const straightStartMm = Math.max(0, leftSetbackMm);
  const straightMm = piece.outsideMm - straightStartMm - Math.max(0, rightSetbackMm);
  const drawnStraightMm = Math.min(straightMm, MAX_STRAIGHT_DEPTHS * depthMm);
  const drawnOutsideMm = piece.outsideMm - straightMm + drawnStraightMm;
  const left: PieceEnd = {
    outer: createPoint(0, 0),
    inner: createPoint(leftSetbackMm, depthMm),
    sawDeg: piece.sawDeg[0],
    isLeft: true,
    field: 'cornerDeg',
  };
  const right: PieceEnd = {
    outer: createPoint(drawnOutsideMm, 0),
    inner: createPoint(drawnOutsideMm - rightSetbackMm, depthMm),
    sawDeg: piece.sawDeg[1],
    isLeft: false,
    field: form?.secondEnd === 'same' ? 'cornerDeg' : 'secondCornerDeg',
  };

  // The long points are then on different edges, so the overall length needs a dimension of its own.
  const hasOpposedCuts = piece.overallMm > Math.max(piece.outsideMm, piece.insideMm) + TOLERANCE_MM;
  const sketch = new Sketch(
    context,
    [left.outer, left.inner, right.outer, right.inner],
    hasOpposedCuts ? OPPOSED_CUT_MARGINS_PX : MARGINS_PX,
  );
  if (drawnStraightMm < straightMm) {
    const breakMm = straightStartMm + 0.6 * drawnStraightMm;
    sketch.addPolygon([left.inner, left.outer, ...listBreakPoints(breakMm, depthMm)]);
    sketch.addPolygon([right.inner, right.outer, ...listBreakPoints(breakMm + BREAK_WIDTH_DEPTHS * depthMm, depthMm)]);
  } else {
    sketch.addPolygon([left.inner, left.outer, right.outer, right.inner]);
  }

  const annotateLength = (lengthMm: number, line: MitreValues['measuredAt']): { text: string; field?: string } => ({
    text: formatDimension(lengthMm, context.formatter),
    field: form?.measuredAt === line ? 'dimensionMm' : undefined,
  });
  sketch.addDimension(left.outer, right.outer, -18, annotateLength(piece.outsideMm, 'outside'));
  sketch.addDimension(left.inner, right.inner, 18, annotateLength(piece.insideMm, 'inside'));
  if (hasOpposedCuts) addOverallDimension(sketch, left, right, formatDimension(piece.overallMm, context.formatter));
  if (form?.measuredAt === 'centre') {
    const start = createPoint(leftSetbackMm / 2, depthMm / 2);
    const end = createPoint(drawnOutsideMm - rightSetbackMm / 2, depthMm / 2);
    sketch.addLine([start, end], 'centerLine');
    const offsetPx = 44 + (depthMm / 2) * sketch.viewport.pxPerMm;
    sketch.addDimension(start, end, offsetPx, annotateLength((piece.outsideMm + piece.insideMm) / 2, 'centre'));
  }
  for (const end of [left, right]) addSawAngle(sketch, end, context.translate('mitre.saw'));
  const depthXMm = straightStartMm + 0.3 * drawnStraightMm;
  sketch.addDimension(createPoint(depthXMm, 0), createPoint(depthXMm, depthMm), 0, {
    field: form && 'member',
    isFine: true,
  });
  return sketch.toDrawing();
}
