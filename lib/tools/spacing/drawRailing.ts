import { cosDeg, type CurvedSpacingInput, type Spacing, type SpacingInput, tanDeg } from '../../calc';
import type { Drawing } from '../../drawing';
import type { Point } from '../../geometry';
import { createPoint, movePoint, Sketch } from '../sketch';
import type { DrawingContext } from '../tool';

type RailingInput = Exclude<SpacingInput, CurvedSpacingInput>;

const MARGINS_PX = { left: 14, right: 38, top: 40, bottom: 36 };
/** Closer balusters merge into one grey band anyway. */
const MIN_DRAWN_PITCH_PX = 2;

/** Thins out marks that are too close to tell apart at the scale of `sketch`. */
export function selectDrawnMarks(marksMm: number[], pitchMm: number, sketch: Sketch): number[] {
  const stride = Math.ceil(MIN_DRAWN_PITCH_PX / (pitchMm * sketch.viewport.pxPerMm));
  return marksMm.filter((_, index) => index % stride === 0);
}

/** A side view that rises to the right. The origin is on the first post's face, on top of the bottom rail. */
export function drawRailing(input: RailingInput, spacing: Spacing, context: DrawingContext): Drawing {
  const { clearOpeningMm: openingMm, balusterEdgeMm: clearMm = 0, nearEdgesMm } = spacing;
  const { balusterWidthMm, heightMeasured = 'plumbClear', railDepthsSumMm } = input;
  const slopeDeg = input.kind === 'sloped' ? Math.abs(input.slopeDeg) : 0;
  // Posts are not part of the input, and rails only sometimes, so they get a size that suits the drawing.
  const postMm = Math.min(0.05 * clearMm, 0.2 * openingMm);
  const railMm = (railDepthsSumMm === undefined ? postMm : railDepthsSumMm / 2) / cosDeg(slopeDeg);
  const locatePoint = (xMm: number, aboveRailMm: number): Point =>
    createPoint(xMm, xMm * tanDeg(slopeDeg) + aboveRailMm);
  const outlineBar = (fromXMm: number, toXMm: number, bottomMm: number, topMm: number): Point[] => [
    locatePoint(fromXMm, bottomMm),
    locatePoint(toXMm, bottomMm),
    locatePoint(toXMm, topMm),
    locatePoint(fromXMm, topMm),
  ];
  const [bottomMm, topMm] = [-railMm, clearMm + railMm];
  const posts = [-postMm, openingMm].map((xMm) => outlineBar(xMm, xMm + postMm, bottomMm - postMm, topMm));
  const sketch = new Sketch(context, posts.flat(), MARGINS_PX);
  const { pxPerMm } = sketch.viewport;

  const balusters = selectDrawnMarks(nearEdgesMm, spacing.pitchMm, sketch).map((xMm) =>
    outlineBar(xMm, xMm + balusterWidthMm, 0, clearMm),
  );
  sketch.addRepeatedPolygons(balusters, balusterWidthMm * pxPerMm > 4 ? 'steel' : 'solid');
  for (const bar of [...posts, outlineBar(0, openingMm, bottomMm, 0), outlineBar(0, openingMm, clearMm, topMm)])
    sketch.addPolygon(bar);

  const railStart = locatePoint(0, bottomMm - postMm);
  const railEnd = locatePoint(openingMm, bottomMm - postMm);
  const isAlongRail = input.kind === 'sloped' && input.openingMeasured === 'alongRail';
  const openingEnd = isAlongRail ? railEnd : createPoint(openingMm, railStart.yMm);
  sketch.addLine([railEnd, openingEnd], 'thinLine', 'openingMm');
  sketch.addDimension(railStart, openingEnd, -14, { field: 'openingMm' });

  const underTopRail = locatePoint(openingMm, clearMm);
  const heightPoints = {
    plumbClear: [locatePoint(openingMm, 0), underTopRail],
    plumbOverall: [locatePoint(openingMm, bottomMm), locatePoint(openingMm, topMm)],
    squareClear: [movePoint(underTopRail, clearMm * cosDeg(slopeDeg), slopeDeg - 90), underTopRail],
  } as const;
  const [heightStart, heightEnd] = heightPoints[heightMeasured];
  if (heightMeasured === 'squareClear')
    sketch.addLine([locatePoint(openingMm, 0), heightStart], 'thinLine', 'heightMm');
  sketch.addDimension(heightStart, heightEnd, -(postMm * pxPerMm + 14), { field: 'heightMm' });

  // Above the top rail, and high enough for the label to clear its slope.
  const addLevelDimension = (fromXMm: number, toXMm: number, options: { field: string; isFine?: boolean }): void => {
    const end = locatePoint(toXMm, topMm);
    sketch.addDimension(createPoint(fromXMm, end.yMm), end, 12 + Math.min(14, 14 * tanDeg(slopeDeg)), options);
  };
  addLevelDimension(0, spacing.gapMm, { field: 'maxGapMm' });
  const middleEdgeMm = nearEdgesMm[Math.floor(nearEdgesMm.length / 2)];
  if (middleEdgeMm !== undefined)
    addLevelDimension(middleEdgeMm, middleEdgeMm + balusterWidthMm, { field: 'baluster', isFine: true });

  if (input.kind === 'sloped') {
    sketch.addAngle(locatePoint(openingMm + postMm, topMm), {
      fromDeg: 180,
      toDeg: 180 + slopeDeg,
      radiusPx: 36,
      labelDeg: 90,
      field: 'slope',
    });
  }
  return sketch.toDrawing();
}
