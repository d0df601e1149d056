import simplify from 'simplify-js';
import {
  areParallel,
  computeCrossProduct,
  computeDotProduct,
  computeMeanPoint,
  getCyclicItem,
  getVector,
  intersectLines,
  type Line,
  measureDistanceMm,
  measureVectorMm,
  type Point,
  removeRepeatedPoints,
  toDegrees,
  toRadians,
  type Vector,
} from '../../geometry';
import { snapPoint } from '../editing/grid';
import { listEdgeVectors } from '../editing/polygonEdits';
import { computeRms, fitLine } from './fit';
import { measureDiagonalMm, type Stroke } from './stroke';

/** `errorMm` is the RMS distance of the ring from its sides before snapping. There may be fewer than 3 corners. */
export type PolygonFit = { corners: Point[]; sideCount: number; errorMm: number };

/** The run of samples between two corners. */
type Side = Point[];

/** The deviation from a straight line that makes a corner: a fraction of the diagonal, within a range. */
const CORNER_DEVIATION = { fraction: 0.04, minPx: 6, maxPx: 12 };
/** How far a stroke may cut a corner, in corner deviations. */
const ROUNDING_TOLERANCE_FACTOR = 1.3;
const MIN_TURN_DEG = 22;
const MIN_SIDE_PX = 15;
/** The fraction at each end of a side that curves into the corner. */
const SIDE_TRIM_FRACTION = 0.15;
const AXIS_SNAP_DEG = 14;
/** Jitter tilts a short side further, so a side also snaps if its ends are this close to the axis. */
const AXIS_SNAP_PX = 14;

function getChord(side: Side): Vector {
  return getVector(getCyclicItem(side, 0), getCyclicItem(side, -1));
}

function fitSide(side: Side): Line {
  const trimCount = Math.floor(SIDE_TRIM_FRACTION * side.length);
  return fitLine(side.slice(trimCount, side.length - trimCount));
}

function measureTurnDeg(first: Side, second: Side): number {
  const [incoming, outgoing] = [getChord(first), getChord(second)];
  return Math.abs(
    toDegrees(Math.atan2(computeCrossProduct(incoming, outgoing), computeDotProduct(incoming, outgoing))),
  );
}

/** Douglas-Peucker, started at the sample farthest from the centroid, which is always a true corner. */
function splitAtCorners(ring: Stroke, toleranceMm: number): Side[] {
  const center = computeMeanPoint(ring);
  const distancesMm = ring.map((point) => measureDistanceMm(center, point));
  const startIndex = distancesMm.indexOf(Math.max(...distancesMm));
  const points = [...ring.slice(startIndex), ...ring.slice(0, startIndex + 1)];
  const samples = points.map(({ xMm, yMm }) => ({ x: xMm, y: yMm }));
  const cornerIndexes = simplify(samples, toleranceMm, true).map((sample) => samples.indexOf(sample));
  return cornerIndexes.slice(1).map((endIndex, index) => points.slice(cornerIndexes[index], endIndex + 1));
}

/** Repeatedly joins the two neighbouring sides with the smallest turn, while it is below `MIN_TURN_DEG`. */
function mergeShallowTurns(sides: Side[]): Side[] {
  const turnsDeg = sides.map((side, index) => measureTurnDeg(side, getCyclicItem(sides, index + 1)));
  const smallestDeg = Math.min(...turnsDeg);
  if (sides.length <= 3 || smallestDeg >= MIN_TURN_DEG) return sides;
  const index = turnsDeg.indexOf(smallestDeg);
  const rotated = [...sides.slice(index), ...sides.slice(0, index)];
  return mergeShallowTurns([rotated.slice(0, 2).flat(), ...rotated.slice(2)]);
}

/** Repeatedly drops the side that passes nearest to the intersection of its neighbours: it only rounds that corner. */
function dropRoundedCorners(sides: Side[], toleranceMm: number): Side[] {
  if (sides.length <= 3) return sides;
  const lines = sides.map(fitSide);
  const gapsMm = sides.map((side, index) => {
    const corner = intersectLines(getCyclicItem(lines, index - 1), getCyclicItem(lines, index + 1));
    return corner ? Math.min(...side.map((sample) => measureDistanceMm(sample, corner))) : Infinity;
  });
  const smallestMm = Math.min(...gapsMm);
  if (smallestMm > toleranceMm) return sides;
  return dropRoundedCorners(
    sides.filter((_, index) => index !== gapsMm.indexOf(smallestMm)),
    toleranceMm,
  );
}

function snapSide(side: Side, gridMm: number, pxPerMm: number): Line {
  const line = fitSide(side);
  const [cos, sin] = [Math.abs(line.direction.xMm), Math.abs(line.direction.yMm)];
  const maxSine = Math.max(
    Math.sin(toRadians(AXIS_SNAP_DEG)),
    AXIS_SNAP_PX / (measureVectorMm(getChord(side)) * pxPerMm),
  );
  if (Math.min(cos, sin) > maxSine) return line;
  return { point: snapPoint(line.point, gridMm), direction: cos > sin ? { xMm: 1, yMm: 0 } : { xMm: 0, yMm: 1 } };
}

function removeCollinearCorners(corners: Point[]): Point[] {
  const edges = listEdgeVectors(corners);
  return corners.filter((_, index) => !areParallel(getCyclicItem(edges, index - 1), getCyclicItem(edges, index)));
}

export function fitPolygon(ring: Stroke, gridMm: number, pxPerMm: number): PolygonFit {
  const { fraction, minPx, maxPx } = CORNER_DEVIATION;
  const diagonalMm = measureDiagonalMm(ring);
  const toleranceMm = Math.min(maxPx / pxPerMm, Math.max(minPx / pxPerMm, fraction * diagonalMm));
  const drawnSides = splitAtCorners(ring, toleranceMm).filter(
    (side) => measureVectorMm(getChord(side)) * pxPerMm >= MIN_SIDE_PX,
  );
  const sides = dropRoundedCorners(mergeShallowTurns(drawnSides), ROUNDING_TOLERANCE_FACTOR * toleranceMm);
  if (sides.length < 3) return { corners: [], sideCount: sides.length, errorMm: Infinity };

  const lines = sides.map((side) => snapSide(side, gridMm, pxPerMm));
  const corners = lines.flatMap((line, index) => {
    const drawnCorner = getCyclicItem(getCyclicItem(sides, index), 0);
    const previous = getCyclicItem(lines, index - 1);
    const intersection = intersectLines(previous, line);
    if (intersection && measureDistanceMm(intersection, drawnCorner) < diagonalMm / 3) return [intersection];
    // Nearly parallel sides are connected by a step.
    const step = { point: drawnCorner, direction: { xMm: -line.direction.yMm, yMm: line.direction.xMm } };
    return [previous, line].map((side) => intersectLines(side, step) ?? drawnCorner);
  });
  const deviationsMm = sides.flatMap((side) => {
    const { point, direction } = fitLine(side);
    return side.map((sample) => computeCrossProduct(getVector(point, sample), direction));
  });
  return {
    corners: removeCollinearCorners(removeRepeatedPoints(corners.map((corner) => snapPoint(corner, gridMm)))),
    sideCount: sides.length,
    errorMm: computeRms(deviationsMm),
  };
}
