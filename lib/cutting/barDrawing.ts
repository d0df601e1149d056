import {
  type Drawing,
  drawLabel,
  drawPolygon,
  drawPolyline,
  type Emphasis,
  estimateTextWidthPx,
  type PathStyle,
  type Shape,
} from '../drawing';
import { toRadians } from '../geometry';
import { type EndCuts, SQUARE_END_CUTS } from '../projects/endCuts';
import type { Formatter } from '../units';
import type { PlanBar } from './plan';

export type BarDrawingOptions = {
  widthPx: number;
  /** The length that fills the width, so that the bars of one profile share a scale. */
  fullWidthMm: number;
  formatter: Formatter;
  tickedCutIndexes?: number[];
};

type Span = { leftPx: number; rightPx: number };

export const BAR_DRAWING_HEIGHT_PX = 46;
const [TOP_PX, BOTTOM_PX, LENGTH_LABEL_Y_PX] = [1, 27, 38];
/** A kerf is far under a pixel wide, so its gap and the slant of a mitre are drawn larger than they are. */
const KERF_GAP_PX = 3;
const SLANT_AT_45_DEG_PX = 8;
/** Equal pieces narrower than this are drawn as one block. */
const MIN_PIECE_WIDTH_PX = 6;
const HATCH_PITCH_PX = 6;

function drawSegment(
  { leftPx, rightPx }: Span,
  style: PathStyle,
  emphasis?: Emphasis,
  [start, end]: EndCuts = SQUARE_END_CUTS,
): Shape {
  // As in `drawEndCuts`, a positive angle shortens the top edge.
  const measureInsetPx = (angleDeg: number): number =>
    Math.min((rightPx - leftPx) / 3, SLANT_AT_45_DEG_PX * Math.max(0, Math.tan(toRadians(angleDeg))));
  const corners = [
    { xPx: leftPx + measureInsetPx(start.angleDeg), yPx: TOP_PX },
    { xPx: rightPx - measureInsetPx(end.angleDeg), yPx: TOP_PX },
    { xPx: rightPx - measureInsetPx(-end.angleDeg), yPx: BOTTOM_PX },
    { xPx: leftPx + measureInsetPx(-start.angleDeg), yPx: BOTTOM_PX },
  ];
  return drawPolygon(corners, style, emphasis);
}

function drawScrap(span: Span): Shape[] {
  const heightPx = BOTTOM_PX - TOP_PX;
  const shapes = [drawSegment(span, 'thinLine')];
  for (let footPx = span.leftPx - heightPx + HATCH_PITCH_PX; footPx < span.rightPx; footPx += HATCH_PITCH_PX) {
    const endsPx = [Math.max(footPx, span.leftPx), Math.min(footPx + heightPx, span.rightPx)];
    shapes.push(
      drawPolyline(
        endsPx.map((xPx) => ({ xPx, yPx: BOTTOM_PX - (xPx - footPx) })),
        'thinLine',
      ),
    );
  }
  return shapes;
}

/** No label if `text` is wider than `span`: the list under the drawing has every figure. */
function drawFittingLabel({ leftPx, rightPx }: Span, yPx: number, text: string, emphasis?: Emphasis): Shape[] {
  const doesFit = text !== '' && estimateTextWidthPx(text) <= rightPx - leftPx;
  return doesFit ? [drawLabel({ xPx: (leftPx + rightPx) / 2, yPx }, text, { emphasis })] : [];
}

/** One bar to scale: pieces with their marks and lengths, a tinted reusable leftover, and hatched trim and scrap. */
export function drawBar(
  bar: PlanBar,
  { widthPx, fullWidthMm, formatter, tickedCutIndexes = [] }: BarDrawingOptions,
): Drawing {
  const pxPerMm = (widthPx - 2) / fullWidthMm;
  const formatLength = (lengthMm: number): string =>
    formatter.units === 'imperial' ? formatter.formatLength(lengthMm) : formatter.formatValue(lengthMm, 'mm', 1);
  const createSpan = (startMm: number, lengthMm: number, gapPx: number): Span => {
    const [leftPx, spanPx] = [1 + startMm * pxPerMm, lengthMm * pxPerMm];
    return { leftPx, rightPx: leftPx + Math.max(spanPx / 2, spanPx - gapPx) };
  };

  const shapes = bar.trimMm > 0 ? drawScrap(createSpan(0, bar.trimMm, KERF_GAP_PX)) : [];
  let positionMm = bar.trimMm;
  let firstCutIndex = 0;
  for (const { lengthMm, cutWidthMm, quantity, mark, endCuts } of bar.pieces) {
    const groupMm = quantity * (lengthMm + cutWidthMm);
    const segmentCount = lengthMm * pxPerMm < MIN_PIECE_WIDTH_PX ? 1 : quantity;
    const segmentMm = groupMm / segmentCount;
    for (let index = 0; index < segmentCount; index++) {
      const span = createSpan(positionMm + index * segmentMm, segmentMm, KERF_GAP_PX);
      const isTicked = tickedCutIndexes.includes(firstCutIndex + index + quantity - segmentCount);
      shapes.push(
        drawSegment(span, isTicked ? 'dashedLine' : 'steel', undefined, endCuts),
        ...drawFittingLabel(span, (TOP_PX + BOTTOM_PX) / 2, mark, isTicked ? 'muted' : undefined),
      );
    }
    const lengthText = (quantity > 1 ? `${quantity} × ` : '') + formatLength(lengthMm);
    shapes.push(...drawFittingLabel(createSpan(positionMm, groupMm, KERF_GAP_PX), LENGTH_LABEL_Y_PX, lengthText));
    positionMm += groupMm;
    firstCutIndex += quantity;
  }

  if (bar.leftoverMm > 0) {
    const span = createSpan(positionMm, bar.leftoverMm, 0);
    shapes.push(
      ...(bar.isLeftoverReusable ? [drawSegment(span, 'steel', 'active')] : drawScrap(span)),
      ...drawFittingLabel(
        span,
        LENGTH_LABEL_Y_PX,
        formatLength(bar.leftoverMm),
        bar.isLeftoverReusable ? 'active' : 'muted',
      ),
    );
  }
  return { widthPx, heightPx: BAR_DRAWING_HEIGHT_PX, shapes };
}
