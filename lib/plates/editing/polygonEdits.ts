import {
  addVector,
  areParallel,
  arePerpendicular,
  computeCrossProduct,
  computeDotProduct,
  computeMeanPoint,
  createPolygon,
  getCyclicItem,
  getVector,
  intersectLines,
  isAxisAligned,
  measureVectorMm,
  type Point,
  TOLERANCE_MM,
  type Vector,
} from '../../geometry';
import { isSimpleContour } from '../../geometry/boundary';

/** New vectors for the edges that compensate a resized edge, so that the polygon closes again. */
type Compensation = [edgeIndex: number, vector: Vector][];

/** Bounds the time of one edit on a polygon with many corners. */
const MAX_ATTEMPT_COUNT = 30;
/** Exceeds any relative change of length, so an edge that the user has sized changes last. */
const SIZED_EDGE_COST = 1e6;

export function listEdgeVectors(corners: Point[]): Vector[] {
  return corners.map((corner, index) => getVector(corner, getCyclicItem(corners, index + 1)));
}

function hasSquareEnd(edges: Vector[], edgeIndex: number): boolean {
  return [-1, 1].some((step) =>
    arePerpendicular(getCyclicItem(edges, edgeIndex), getCyclicItem(edges, edgeIndex + step)),
  );
}

export function countSquareCorners(corners: Point[]): number {
  return listEdgeVectors(corners).filter((edge, index, edges) =>
    arePerpendicular(edge, getCyclicItem(edges, index + 1)),
  ).length;
}

/** An edge may only stretch, unless it is slanted and has no square corner: then it may also rotate. */
function listCompensations(edges: Vector[], resizedIndex: number, change: Vector): Compensation[] {
  const others = [...edges.entries()].filter(
    ([index, edge]) => index !== resizedIndex && measureVectorMm(edge) > TOLERANCE_MM,
  );
  const singles = others
    .filter(([index, edge]) => areParallel(edge, change) || !(isAxisAligned(edge) || hasSquareEnd(edges, index)))
    .map(([index, edge]): Compensation => [[index, addVector(edge, change, -1)]]);
  const pairs = others.flatMap(([firstIndex, first]) =>
    others
      .filter(([secondIndex, second]) => secondIndex > firstIndex && !areParallel(first, second))
      .map(([secondIndex, second]): Compensation => {
        const determinant = computeCrossProduct(first, second);
        return [
          [firstIndex, addVector(first, first, -computeCrossProduct(change, second) / determinant)],
          [secondIndex, addVector(second, second, -computeCrossProduct(first, change) / determinant)],
        ];
      }),
  );
  // An edge must not collapse or reverse.
  return [...singles, ...pairs].filter((compensation) =>
    compensation.every(([index, vector]) => computeDotProduct(vector, getCyclicItem(edges, index)) > TOLERANCE_MM),
  );
}

/**
 * Gives an edge its length with the least distortion, keeping square corners square and corner 0 fixed.
 * `sizedEdgeIndexes`, oldest first, keep their lengths where the shape allows. Null if no simple polygon results.
 */
export function resizeEdge(
  corners: Point[],
  edgeIndex: number,
  lengthMm: number,
  sizedEdgeIndexes: number[] = [],
): Point[] | null {
  const edges = listEdgeVectors(corners);
  const edge = getCyclicItem(edges, edgeIndex);
  const oldLengthMm = measureVectorMm(edge);
  if (oldLengthMm <= TOLERANCE_MM) return null;
  const resized = { xMm: (edge.xMm / oldLengthMm) * lengthMm, yMm: (edge.yMm / oldLengthMm) * lengthMm };
  const computeCost = (compensation: Compensation): number =>
    compensation.reduce((cost, [index, vector]) => {
      const original = getCyclicItem(edges, index);
      const distortion = measureVectorMm(getVector(original, vector)) / measureVectorMm(original);
      return cost + distortion + (sizedEdgeIndexes.indexOf(index) + 1) * SIZED_EDGE_COST;
    }, 0);
  const attempts = listCompensations(edges, edgeIndex, getVector(edge, resized))
    .map((compensation) => ({ compensation, cost: computeCost(compensation) }))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_ATTEMPT_COUNT);

  for (const { compensation } of attempts) {
    const newVectors = new Map([...compensation, [edgeIndex, resized]]);
    const newCorners = corners.slice(0, 1);
    for (const [index, vector] of edges.slice(0, -1).entries()) {
      newCorners.push(addVector(getCyclicItem(newCorners, index), newVectors.get(index) ?? vector));
    }
    if (isSimpleContour(createPolygon(newCorners))) return newCorners;
  }
  return null;
}

/** Moves a corner. An edge with a square corner keeps its direction, so its other end follows. */
export function moveCorner(corners: Point[], cornerIndex: number, target: Point): Point[] {
  const edges = listEdgeVectors(corners);
  const moved = corners.map((corner, index) => (index === cornerIndex ? target : corner));
  for (const step of [1, -1]) {
    for (let distance = 1; distance < corners.length; distance++) {
      const index = (cornerIndex + step * distance + corners.length) % corners.length;
      const [nearEdgeIndex, farEdgeIndex] = step > 0 ? [index - 1, index] : [index, index - 1];
      if (!hasSquareEnd(edges, nearEdgeIndex)) break;
      const [nearEdge, farEdge] = [getCyclicItem(edges, nearEdgeIndex), getCyclicItem(edges, farEdgeIndex)];
      const isCollinear = areParallel(nearEdge, farEdge);
      const direction =
        hasSquareEnd(edges, farEdgeIndex) && !isCollinear ? farEdge : { xMm: -nearEdge.yMm, yMm: nearEdge.xMm };
      const point = getCyclicItem(moved, index);
      moved[index] = intersectLines({ point, direction }, { point: target, direction: nearEdge }) ?? point;
      // Only a collinear edge passes the movement on.
      if (!isCollinear) break;
    }
  }
  return moved;
}

/** Inserts a corner in the middle of an edge. */
export function splitEdge(corners: Point[], edgeIndex: number): Point[] {
  const middle = computeMeanPoint([getCyclicItem(corners, edgeIndex), getCyclicItem(corners, edgeIndex + 1)]);
  return [...corners.slice(0, edgeIndex + 1), middle, ...corners.slice(edgeIndex + 1)];
}
