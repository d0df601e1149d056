// Not exported from index.ts, which keeps flatten-js out of start-up.
import * as Flatten from '@flatten-js/core';
import { type Contour, type Edge, listEdges, type Point, TOLERANCE_MM, type Vertex } from './contour';
import { type Bounds, measureAreaMm2, measureEdgeBounds } from './measure';
import { measureBoundsGapMm, visitNearPairs } from './proximity';
import { removeRepeatedPoints } from './shapes';

type EdgeShape = Flatten.Segment | Flatten.Arc;
type BoundaryEdge = { index: number; shape: EdgeShape; bounds: Bounds };

/** A contour that is prepared for distance and containment queries. */
export type Boundary = { contour: Contour; edges: BoundaryEdge[]; containsPoint: (point: Point) => boolean };

function toFlattenPoint({ xMm, yMm }: Point): Flatten.Point {
  return new Flatten.Point(xMm, yMm);
}

function toEdgeShape(edge: Edge): EdgeShape {
  if (edge.kind === 'line') return new Flatten.Segment(toFlattenPoint(edge.start), toFlattenPoint(edge.end));
  const { center, radiusMm, startRad, sweepRad } = edge;
  return new Flatten.Arc(toFlattenPoint(center), radiusMm, startRad, startRad + sweepRad, sweepRad > 0);
}

function toPolygon(contour: Contour): Flatten.Polygon {
  return new Flatten.Polygon(listEdges(contour).map(toEdgeShape));
}

function toVertex(shape: EdgeShape): Vertex {
  const bulge = shape instanceof Flatten.Arc ? Math.tan(shape.sweep / 4) * (shape.counterClockwise ? 1 : -1) : 0;
  return { xMm: shape.start.x, yMm: shape.start.y, bulge };
}

export function createBoundary(contour: Contour): Boundary {
  let polygon: Flatten.Polygon | undefined;
  return {
    contour,
    edges: listEdges(contour).map((edge, index) => ({
      index,
      shape: toEdgeShape(edge),
      bounds: measureEdgeBounds(edge),
    })),
    containsPoint: (point) => {
      // Built on demand: most boundaries are only measured.
      polygon ??= toPolygon(contour);
      return polygon.contains(toFlattenPoint(point));
    },
  };
}

/** Measures the pairs in order of their bounds' gap, and stops when no remaining pair can be nearer. */
function measureShapesGapMm(
  shapes: { shape: EdgeShape | Flatten.Point; bounds: Bounds }[],
  edges: BoundaryEdge[],
): number {
  const pairs = shapes
    .flatMap(({ shape, bounds }) =>
      edges.map((edge) => ({ shape, edge, lowerLimitMm: measureBoundsGapMm(bounds, edge.bounds) })),
    )
    .sort((first, second) => first.lowerLimitMm - second.lowerLimitMm);
  let gapMm = Infinity;
  for (const { shape, edge, lowerLimitMm } of pairs) {
    if (lowerLimitMm >= gapMm) break;
    gapMm = Math.min(gapMm, shape.distanceTo(edge.shape)[0]);
  }
  return gapMm;
}

/** The distance from `point` to the boundary: positive inside, negative outside. */
export function measureDepthMm(point: Point, boundary: Boundary): number {
  const bounds = { minXMm: point.xMm, minYMm: point.yMm, maxXMm: point.xMm, maxYMm: point.yMm };
  const distanceMm = measureShapesGapMm([{ shape: toFlattenPoint(point), bounds }], boundary.edges);
  return boundary.containsPoint(point) ? distanceMm : -distanceMm;
}

export function listEdgeDistancesMm(point: Point, { edges }: Boundary): number[] {
  return edges.map(({ shape }) => toFlattenPoint(point).distanceTo(shape)[0]);
}

/** The least distance between two boundaries; 0 if they touch or cross. */
export function measureGapMm(first: Pick<Boundary, 'edges'>, second: Boundary): number {
  return measureShapesGapMm(first.edges, second.edges);
}

/** False if the contour crosses or touches itself, or encloses no area. */
export function isSimpleContour(contour: Contour): boolean {
  if (measureAreaMm2(contour) <= TOLERANCE_MM) return false;
  let isSimple = true;
  visitNearPairs(createBoundary(contour).edges, TOLERANCE_MM, (first, second) => {
    const indexDistance = Math.abs(first.index - second.index);
    const areAdjacent = indexDistance === 1 || indexDistance === contour.length - 1;
    if (!areAdjacent && first.shape.intersect(second.shape).length > 0) isSimple = false;
  });
  return isSimple;
}

/** Returns one contour for each piece that remains. Both arguments must run anticlockwise. */
export function subtractContour(contour: Contour, cutter: Contour): Contour[] {
  const difference = Flatten.BooleanOperations.subtract(toPolygon(contour), toPolygon(cutter));
  return [...difference.faces].map((face: Flatten.Face) => removeRepeatedPoints(face.shapes.map(toVertex)));
}
