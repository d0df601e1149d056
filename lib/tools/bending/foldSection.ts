import type { Bend } from '../../calc';
import { type Contour, ORIGIN, type Point, toRadians } from '../../geometry';
import { movePoint } from '../sketch';
import type { BendingValues } from './bendingValues';

/** `start` and `end` bound the leg's straight part, halfway through the thickness. */
export type FoldedLeg = { start: Point; end: Point; headingDeg: number; bendBefore?: Bend; bendAfter?: Bend };
type Plate = Pick<BendingValues, 'legsMm' | 'thicknessMm' | 'insideRadiusMm'>;

/** Walks along the plate. The longest leg lies level, and a positive bend turns to the left. */
export function foldLegs({ legsMm, thicknessMm, insideRadiusMm }: Plate, bends: Bend[]): FoldedLeg[] {
  const longestIndex = legsMm.indexOf(Math.max(...legsMm));
  const middleRadiusMm = insideRadiusMm + thicknessMm / 2;
  const legs: FoldedLeg[] = [];
  let headingDeg = -bends.slice(0, longestIndex).reduce((sumDeg, bend) => sumDeg + bend.angleDeg, 0);
  let start = ORIGIN;
  for (const [index, legMm] of legsMm.entries()) {
    const [bendBefore, bendAfter] = [bends[index - 1], bends[index]];
    const end = movePoint(start, legMm - (bendBefore?.setbackMm ?? 0) - (bendAfter?.setbackMm ?? 0), headingDeg);
    legs.push({ start, end, headingDeg, bendBefore, bendAfter });
    if (!bendAfter) break;
    const towardsCentreDeg = headingDeg + 90 * Math.sign(bendAfter.angleDeg);
    const centre = movePoint(end, middleRadiusMm, towardsCentreDeg);
    start = movePoint(centre, -middleRadiusMm, towardsCentreDeg + bendAfter.angleDeg);
    headingDeg += bendAfter.angleDeg;
  }
  return legs;
}

function getBulge(bend: Bend | undefined): number {
  return bend ? Math.tan(toRadians(bend.angleDeg) / 4) : 0;
}

/** Out along the left face and back along the right one. */
export function outlineFoldedLegs(legs: FoldedLeg[], thicknessMm: number): Contour {
  const leftFace = legs.flatMap(({ start, end, headingDeg, bendAfter }) => [
    { ...movePoint(start, thicknessMm / 2, headingDeg + 90), bulge: 0 },
    { ...movePoint(end, thicknessMm / 2, headingDeg + 90), bulge: getBulge(bendAfter) },
  ]);
  const rightFace = [...legs].reverse().flatMap(({ start, end, headingDeg, bendBefore }) => [
    { ...movePoint(end, thicknessMm / 2, headingDeg - 90), bulge: 0 },
    { ...movePoint(start, thicknessMm / 2, headingDeg - 90), bulge: -getBulge(bendBefore) },
  ]);
  return [...leftFace, ...rightFace];
}
