import { measureBoundsGapMm, measureDistanceMm, measurePointBounds, type Point } from '../../geometry';
import { createBoundary, listEdgeDistancesMm, measureDepthMm } from '../../geometry/boundary';
import type { PlateLayout } from '../layout';
import { getPolygonCorners, type Part, type Selection } from './selection';

type Hit = { selection: Selection; distanceMm: number };

const CORNER_RADIUS_PX = 18;
const FEATURE_RADIUS_PX = 24;
/** Includes the edge's dimension label. */
const EDGE_RADIUS_PX = 34;

function findNearestHit(hits: Hit[], radiusMm: number): Hit | undefined {
  return hits
    .filter((hit) => hit.distanceMm <= radiusMm)
    .sort((first, second) => first.distanceMm - second.distanceMm)[0];
}

/** The distance to a feature is 0 anywhere inside it. */
function listFeatureHits({ cuts, notches }: PlateLayout, point: Point, radiusMm: number): Hit[] {
  const pointBounds = measurePointBounds([point]);
  return [...cuts, ...notches]
    .filter((cut) => measureBoundsGapMm(cut.bounds, pointBounds) <= radiusMm)
    .map((cut) => ({
      selection: { part: cut.featureIndex },
      distanceMm: Math.max(0, -measureDepthMm(point, createBoundary(cut.contour))),
    }));
}

function listEdgeHits({ geometry }: PlateLayout, part: Part, point: Point): Hit[] {
  const contour = getPolygonCorners(geometry, part).map((corner) => ({ ...corner, bulge: 0 }));
  return listEdgeDistancesMm(point, createBoundary(contour)).map((distanceMm, edgeIndex) => ({
    selection: { part, edgeIndex },
    distanceMm,
  }));
}

/** What a tap at `point` selects. The edges and corners of a cut-out respond once it is `selectedPart`. */
export function findSelectionAt(
  layout: PlateLayout,
  point: Point,
  pxPerMm: number,
  selectedPart: Part = 'outline',
): Selection | null {
  const cornerHits = [...new Set<Part>(['outline', selectedPart])].flatMap((part) =>
    getPolygonCorners(layout.geometry, part).map((corner, cornerIndex) => ({
      selection: { part, cornerIndex },
      distanceMm: measureDistanceMm(corner, point),
    })),
  );
  const cornerHit = findNearestHit(cornerHits, CORNER_RADIUS_PX / pxPerMm);
  if (cornerHit) return cornerHit.selection;

  const outlineHit: Hit = {
    selection: { part: 'outline' },
    distanceMm: Math.abs(measureDepthMm(point, createBoundary(layout.outline))),
  };
  const featureHits = listFeatureHits(layout, point, FEATURE_RADIUS_PX / pxPerMm);
  const partHit = findNearestHit([...featureHits, outlineHit], EDGE_RADIUS_PX / pxPerMm);
  if (!partHit) return null;
  const { part } = partHit.selection;
  const edgeHits = part === 'outline' || part === selectedPart ? listEdgeHits(layout, part, point) : [];
  return (findNearestHit(edgeHits, EDGE_RADIUS_PX / pxPerMm) ?? partHit).selection;
}

/** Small, so that a stroke that starts beside a feature still draws. */
const DRAG_RADIUS_PX = 6;

export function canDragFeatureFrom(layout: PlateLayout, featureIndex: number, point: Point, pxPerMm: number): boolean {
  const radiusMm = DRAG_RADIUS_PX / pxPerMm;
  return listFeatureHits(layout, point, radiusMm).some(
    (hit) => hit.selection.part === featureIndex && hit.distanceMm <= radiusMm,
  );
}
