import type { Issue } from '../../calc/calculation';
import type { Point } from '../../geometry';
import { getFeaturePath } from '../issues';
import type { Feature, Outline, PlateGeometry } from '../model';
import { toCoordinates, toPoint } from '../outline';

/** The outline, or the index of a feature. */
export type Part = 'outline' | number;
/** On a polygon, one edge or one corner can be selected. Edge n runs from corner n to corner n + 1. */
export type Selection = { part: Part; edgeIndex?: number; cornerIndex?: number };

export function getPartPath(part: Part): string {
  return part === 'outline' ? part : getFeaturePath(part);
}

export function getEdgePath(part: Part, edgeIndex: number): string {
  return `${getPartPath(part)}.edges.${edgeIndex}`;
}

/** Undefined for an issue of the plate as a whole. */
export function getIssuePart({ field }: Issue): Part | undefined {
  const [root, index] = field.split('.');
  if (root === 'outline') return root;
  return root === 'features' && index !== undefined ? Number(index) : undefined;
}

export function findPart(geometry: PlateGeometry, part: Part): Outline | Feature | undefined {
  return part === 'outline' ? geometry.outline : geometry.features[part];
}

/** `changes` may name only fields that the part has. */
export function updatePart(geometry: PlateGeometry, part: Part, changes: Record<string, unknown>): PlateGeometry {
  if (part === 'outline') return { ...geometry, outline: { ...geometry.outline, ...changes } };
  const features = geometry.features.map((feature, index) => (index === part ? { ...feature, ...changes } : feature));
  return { ...geometry, features };
}

/** Empty unless the part is a polygon. */
export function getPolygonCorners(geometry: PlateGeometry, part: Part): Point[] {
  const shape = findPart(geometry, part);
  return shape && 'pointsMm' in shape ? shape.pointsMm.map(toPoint) : [];
}

export function setPolygonCorners(geometry: PlateGeometry, part: Part, corners: Point[]): PlateGeometry {
  return updatePart(geometry, part, { pointsMm: corners.map(toCoordinates) });
}
