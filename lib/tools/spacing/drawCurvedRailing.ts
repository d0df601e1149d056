import { cosDeg, type CurvedSpacingInput, type Spacing } from '../../calc';
import type { Drawing } from '../../drawing';
import { ORIGIN, type Point } from '../../geometry';
import { formatAngle, formatDimension, formatFineDimension } from '../formatFigures';
import { createPoint, movePoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import { selectDrawnMarks } from './drawRailing';

const MARGINS_PX = { left: 30, right: 30, top: 46, bottom: 40 };
const ARC_STEP_COUNT = 72;
const MIN_BALUSTER_PX = 3;
/** A flatter arc has its centre too far away to draw. */
const MIN_ANGLE_WITH_CENTRE_DEG = 60;

/** A plan view, with the centre of the arc at the origin and its middle straight above it. */
export function drawCurvedRailing(input: CurvedSpacingInput, spacing: Spacing, context: DrawingContext): Drawing {
  const { formatter } = context;
  const { radiusMm = 0, angleDeg = 0, clearOpeningMm: arcMm, centresMm } = spacing;
  const measuredRadiusMm = (radiusMm * spacing.railLengthMm) / arcMm;
  const getDirectionDeg = (alongMm: number): number => 90 + angleDeg * (0.5 - alongMm / arcMm);
  const locatePoint = (alongMm: number, atRadiusMm: number): Point =>
    movePoint(ORIGIN, atRadiusMm, getDirectionDeg(alongMm));
  const listArcPoints = (atRadiusMm: number): Point[] =>
    Array.from({ length: ARC_STEP_COUNT + 1 }, (_, step) => locatePoint((arcMm * step) / ARC_STEP_COUNT, atRadiusMm));
  const showsCentre = !('chordMm' in input) && angleDeg >= MIN_ANGLE_WITH_CENTRE_DEG;
  const extentPoints = [
    ...listArcPoints(radiusMm),
    ...listArcPoints(measuredRadiusMm),
    ...(showsCentre ? [ORIGIN] : []),
  ];
  const sketch = new Sketch(context, extentPoints, MARGINS_PX);
  const { pxPerMm } = sketch.viewport;

  const halfBalusterMm = Math.max(input.balusterWidthMm, MIN_BALUSTER_PX / pxPerMm) / 2;
  const halfRailMm = Math.max((input.railWidthMm ?? 0) / 2, halfBalusterMm + MIN_BALUSTER_PX / pxPerMm);
  const outerRadiusMm = radiusMm + halfRailMm;
  sketch.addPolygon([...listArcPoints(outerRadiusMm), ...listArcPoints(radiusMm - halfRailMm).reverse()]);
  const balusters = selectDrawnMarks(centresMm, spacing.pitchMm, sketch).map((centreMm) =>
    [45, 135, 225, 315].map((cornerDeg) =>
      movePoint(locatePoint(centreMm, radiusMm), Math.SQRT2 * halfBalusterMm, getDirectionDeg(centreMm) + cornerDeg),
    ),
  );
  sketch.addRepeatedPolygons(balusters, 'solid');

  const [start, crown, end] = [
    locatePoint(0, measuredRadiusMm),
    createPoint(0, measuredRadiusMm),
    locatePoint(arcMm, measuredRadiusMm),
  ];
  const radius = { field: 'radiusMm', text: `R ${formatDimension(measuredRadiusMm, formatter)}` };
  if ('chordMm' in input) {
    const chordMiddle = createPoint(0, measuredRadiusMm * cosDeg(angleDeg / 2));
    sketch.addLine([start, end], 'dashedLine');
    sketch.addDimension(start, end, -20, { field: 'chordMm' });
    sketch.addDimension(chordMiddle, crown, 0, { field: 'riseMm' });
  } else if (showsCentre) {
    sketch.addDimension(ORIGIN, start, 0, radius);
    sketch.addLine([ORIGIN, end], 'thinLine');
    sketch.addAngle(ORIGIN, {
      fromDeg: getDirectionDeg(arcMm),
      toDeg: getDirectionDeg(0),
      radiusPx: 28,
      field: 'angleDeg',
    });
  } else {
    sketch.addLeader(crown, -90, 26, radius);
    sketch.addLeader(end, getDirectionDeg(arcMm) + 180, 18, {
      field: 'angleDeg',
      text: formatAngle(angleDeg, formatter),
    });
  }

  const addOuterLeader = (alongMm: number, field: string, text: string): void =>
    sketch.addLeader(locatePoint(alongMm, outerRadiusMm), getDirectionDeg(alongMm), 16, { field, text });
  const gapIndex = Math.floor(spacing.count / 3);
  addOuterLeader(gapIndex * spacing.pitchMm + spacing.gapMm / 2, 'maxGapMm', formatDimension(spacing.gapMm, formatter));
  const balusterMm = centresMm[spacing.count - 1 - gapIndex];
  if (balusterMm !== undefined)
    addOuterLeader(balusterMm, 'baluster', formatFineDimension(input.balusterWidthMm, formatter));
  return sketch.toDrawing();
}
