import {
  addVector,
  getBoundsSize,
  getCyclicItem,
  measurePointBounds,
  measureVectorMm,
  ORIGIN,
  type Point,
  removeRepeatedPoints,
  type Vector,
} from '../../geometry';
import { type Feature, PLATE_LIMITS, type PlateGeometry } from '../model';
import { snapPoint } from './grid';
import { countSquareCorners, listEdgeVectors, moveCorner, resizeEdge, splitEdge } from './polygonEdits';
import { getPolygonCorners, type Part, setPolygonCorners } from './selection';
import { alignLowerLeft, getLowerLeft, scaleFeature, scaleFeaturePosition, translateFeature } from './transforms';

export type EdgeReference = { part: Part; edgeIndex: number };

/** What undo restores. An empty or unreadable field is NaN in `geometry`. */
export type PlateDraft = {
  geometry: PlateGeometry;
  gradeCode: string;
  /** Edges with a typed length, oldest first. */
  sizedEdges: EdgeReference[];
  /** The features were only drawn, so they follow the outline when an edge is sized. */
  isSketch: boolean;
};

export function createDraft(geometry: PlateGeometry, gradeCode: string): PlateDraft {
  return { geometry, gradeCode, sizedEdges: [], isSketch: false };
}

export function createBlankGeometry(thicknessMm: number): PlateGeometry {
  return { outline: { shape: 'polygon', pointsMm: [] }, features: [], thicknessMm };
}

export function isBlankGeometry({ outline }: PlateGeometry): boolean {
  return outline.shape === 'polygon' && outline.pointsMm.length === 0;
}

/** After an exact edit of the shape, no feature moves or scales with the outline. */
export function setGeometry(draft: PlateDraft, geometry: PlateGeometry): PlateDraft {
  const isSameShape = geometry.outline === draft.geometry.outline && geometry.features === draft.geometry.features;
  return { ...draft, geometry, isSketch: draft.isSketch && isSameShape };
}

export function appendFeature(geometry: PlateGeometry, feature: Feature): PlateGeometry {
  return { ...geometry, features: [...geometry.features, feature] };
}

export function removeFeature(draft: PlateDraft, featureIndex: number): PlateDraft {
  const features = draft.geometry.features.filter((_, index) => index !== featureIndex);
  // The indexes of later features shift.
  const sizedEdges = draft.sizedEdges.filter(({ part }) => part === 'outline' || part < featureIndex);
  return { ...draft, geometry: { ...draft.geometry, features }, sizedEdges };
}

/** The indexes of the part's edges shift, so none of them counts as sized any more. */
function replaceCorners(draft: PlateDraft, part: Part, corners: Point[]): PlateDraft {
  const sizedEdges = draft.sizedEdges.filter((edge) => edge.part !== part);
  return setGeometry({ ...draft, sizedEdges }, setPolygonCorners(draft.geometry, part, corners));
}

export function insertCorner(draft: PlateDraft, { part, edgeIndex }: EdgeReference): PlateDraft {
  return replaceCorners(draft, part, splitEdge(getPolygonCorners(draft.geometry, part), edgeIndex));
}

export function removeCorner(draft: PlateDraft, part: Part, cornerIndex: number): PlateDraft {
  return replaceCorners(
    draft,
    part,
    getPolygonCorners(draft.geometry, part).filter((_, index) => index !== cornerIndex),
  );
}

export function measureEdgeLengthMm(geometry: PlateGeometry, { part, edgeIndex }: EdgeReference): number {
  return measureVectorMm(getCyclicItem(listEdgeVectors(getPolygonCorners(geometry, part)), edgeIndex));
}

function scaleSketch(geometry: PlateGeometry, factor: number, stepMm: number): PlateGeometry {
  const exact = getPolygonCorners(geometry, 'outline').map((corner) => addVector(ORIGIN, corner, factor));
  const rounded = removeRepeatedPoints(exact.map((corner) => snapPoint(corner, stepMm)));
  const keepsShape = rounded.length === exact.length && countSquareCorners(rounded) === countSquareCorners(exact);
  const features = geometry.features.map((feature) => scaleFeature(feature, factor, stepMm));
  return setPolygonCorners({ ...geometry, features }, 'outline', keepsShape ? rounded : exact);
}

function stretchFeaturePositions(
  features: Feature[],
  oldCorners: Point[],
  newCorners: Point[],
  stepMm: number,
): Feature[] {
  const oldSize = getBoundsSize(measurePointBounds(oldCorners));
  const { widthMm, heightMm } = getBoundsSize(measurePointBounds(newCorners));
  return features.map((feature) =>
    scaleFeaturePosition(feature, widthMm / oldSize.widthMm, heightMm / oldSize.heightMm, stepMm),
  );
}

/** The first size of a sketch's outline scales the whole sketch. */
export function isFirstSketchSize({ isSketch, sizedEdges }: PlateDraft, { part }: EdgeReference): boolean {
  return isSketch && part === 'outline' && sizedEdges.length === 0;
}

/** Returns `draft` itself if the length does not fit. */
export function setEdgeLength(draft: PlateDraft, edge: EdgeReference, lengthMm: number, stepMm: number): PlateDraft {
  if (!(lengthMm >= PLATE_LIMITS.minSizeMm && lengthMm <= PLATE_LIMITS.maxSizeMm)) return draft;
  const isSketch = draft.isSketch && edge.part === 'outline';
  const geometry = isFirstSketchSize(draft, edge)
    ? scaleSketch(draft.geometry, lengthMm / measureEdgeLengthMm(draft.geometry, edge), stepMm)
    : draft.geometry;
  const corners = getPolygonCorners(geometry, edge.part);
  const otherEdges = draft.sizedEdges.filter(
    ({ part, edgeIndex }) => part !== edge.part || edgeIndex !== edge.edgeIndex,
  );
  const sizedIndexes = otherEdges.filter(({ part }) => part === edge.part).map(({ edgeIndex }) => edgeIndex);
  const resized = resizeEdge(corners, edge.edgeIndex, lengthMm, sizedIndexes);
  if (!resized) return draft;
  const features = isSketch ? stretchFeaturePositions(geometry.features, corners, resized, stepMm) : geometry.features;
  return {
    ...draft,
    geometry: setPolygonCorners({ ...geometry, features }, edge.part, alignLowerLeft(resized, getLowerLeft(corners))),
    sizedEdges: [...otherEdges, edge],
    isSketch,
  };
}

export function dragCorner(
  geometry: PlateGeometry,
  part: Part,
  cornerIndex: number,
  offset: Vector,
  gridMm: number,
): PlateGeometry {
  const corners = getPolygonCorners(geometry, part);
  const corner = getCyclicItem(corners, cornerIndex);
  const snapped = snapPoint(addVector(corner, offset), gridMm);
  // A drag along one axis keeps a typed, off-grid size along the other.
  const target = {
    xMm: Math.abs(offset.xMm) < gridMm / 2 ? corner.xMm : snapped.xMm,
    yMm: Math.abs(offset.yMm) < gridMm / 2 ? corner.yMm : snapped.yMm,
  };
  return setPolygonCorners(geometry, part, moveCorner(corners, cornerIndex, target));
}

export function dragFeature(
  geometry: PlateGeometry,
  featureIndex: number,
  offset: Vector,
  gridMm: number,
): PlateGeometry {
  const features = geometry.features.map((feature, index) =>
    index === featureIndex ? translateFeature(feature, offset, gridMm) : feature,
  );
  return { ...geometry, features };
}
