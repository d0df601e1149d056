import type { Issue } from '../calc/calculation';
import { measureBoundsGapMm, TOLERANCE_MM, visitNearPairs } from '../geometry';
import { type Boundary, createBoundary, measureGapMm } from '../geometry/boundary';
import type { Cut } from './cuts';
import { createFeatureIssue } from './issues';
import type { PlateLayout } from './layout';
import type { Feature } from './model';
import { measureEdgeWebMm, measureWebBetweenMm } from './webs';

export type Clearances = { issues: Issue[]; warnings: Issue[]; minEdgeWebMm: number | null };

/** A feature's narrowest webs, to the outline and to any other cut. Infinity where none was measured. */
type FeatureWebs = { edgeMm: number; neighborMm: number };

/** The least distance from a bolt's centre to an edge, in hole diameters: EN 1993-1-8, table 3.3. */
const BOLT_EDGE_FACTOR = 1.2;
/** A larger hole, such as the bore of a flange, is assumed to take no bolt. */
const MAX_BOLT_HOLE_MM = 70;

function isBelow(valueMm: number, limitMm: number): boolean {
  return valueMm < limitMm - TOLERANCE_MM;
}

/** The distance to the nearest straight edge within `rangeMm` that the notch does not open onto. */
function measureNotchWebMm(notch: Cut, outline: Boundary, rangeMm: number): number {
  const boundary = createBoundary(notch.contour);
  const gapsMm = outline.edges
    .filter(
      ({ index, bounds }) => outline.contour[index]?.bulge === 0 && measureBoundsGapMm(bounds, notch.bounds) <= rangeMm,
    )
    .map((edge) => measureGapMm({ edges: [edge] }, boundary));
  return Math.min(...gapsMm.filter((gapMm) => gapMm > TOLERANCE_MM));
}

function measureFeatureWebs(layout: PlateLayout): FeatureWebs[] {
  const { geometry, cuts, notches } = layout;
  const featureWebs = geometry.features.map(() => ({ edgeMm: Infinity, neighborMm: Infinity }));
  const getWebs = (cut: Cut): FeatureWebs => featureWebs[cut.featureIndex] as FeatureWebs;
  const outline = createBoundary(layout.outline);
  for (const cut of cuts) getWebs(cut).edgeMm = Math.min(getWebs(cut).edgeMm, measureEdgeWebMm(cut, outline));
  for (const notch of notches) getWebs(notch).edgeMm = measureNotchWebMm(notch, outline, geometry.thicknessMm);
  visitNearPairs(cuts, geometry.thicknessMm, (first, second) => {
    const firstWebs = getWebs(first);
    const secondWebs = getWebs(second);
    const areBothBlocked = firstWebs.neighborMm <= TOLERANCE_MM && secondWebs.neighborMm <= TOLERANCE_MM;
    if (areBothBlocked) return;
    const webMm = measureWebBetweenMm(first, second);
    firstWebs.neighborMm = Math.min(firstWebs.neighborMm, webMm);
    secondWebs.neighborMm = Math.min(secondWebs.neighborMm, webMm);
  });
  return featureWebs;
}

function findBlockingIssue(index: number, { edgeMm, neighborMm }: FeatureWebs, thicknessMm: number): Issue | undefined {
  const shortfall = thicknessMm - edgeMm;
  if (isBelow(edgeMm, 0)) return createFeatureIssue(index, 'plateIssue.outside', { distance: -edgeMm });
  if (isBelow(edgeMm, thicknessMm)) {
    return createFeatureIssue(index, 'plateIssue.nearEdge', { web: edgeMm, min: thicknessMm, shortfall });
  }
  if (isBelow(neighborMm, 0)) return createFeatureIssue(index, 'plateIssue.overlaps', { distance: -neighborMm });
  if (neighborMm <= TOLERANCE_MM) return createFeatureIssue(index, 'plateIssue.touches', { min: thicknessMm });
  return undefined;
}

function getOpeningMm(feature: Feature): number {
  if ('diameterMm' in feature) return feature.diameterMm;
  if (feature.type === 'polygonCutout') return Infinity;
  return feature.type === 'cutout' ? Math.min(feature.widthMm, feature.heightMm) : feature.widthMm;
}

function listWarnings(feature: Feature, index: number, webs: FeatureWebs, thicknessMm: number): Issue[] {
  const warnings: Issue[] = [];
  const web = Math.min(webs.edgeMm, webs.neighborMm);
  if (isBelow(web, thicknessMm))
    warnings.push(createFeatureIssue(index, 'plateIssue.thinWeb', { web, min: thicknessMm }));
  if (isBelow(getOpeningMm(feature), thicknessMm)) {
    warnings.push(createFeatureIssue(index, 'plateIssue.smallOpening', { min: thicknessMm }));
  }
  if ('diameterMm' in feature && feature.diameterMm <= MAX_BOLT_HOLE_MM) {
    const distance = webs.edgeMm + feature.diameterMm / 2;
    const min = BOLT_EDGE_FACTOR * feature.diameterMm;
    if (isBelow(distance, min)) warnings.push(createFeatureIssue(index, 'plateIssue.boltNearEdge', { distance, min }));
  }
  return warnings;
}

export function checkClearances(layout: PlateLayout): Clearances {
  const { features, thicknessMm } = layout.geometry;
  const clearances: Clearances = { issues: [], warnings: [], minEdgeWebMm: null };
  measureFeatureWebs(layout).forEach((webs, index) => {
    const feature = features[index] as Feature;
    // A notch is part of the outline, so its webs give warnings only.
    const isInnerCut = feature.type !== 'notch';
    const issue = isInnerCut ? findBlockingIssue(index, webs, thicknessMm) : undefined;
    if (issue) clearances.issues.push(issue);
    else clearances.warnings.push(...listWarnings(feature, index, webs, thicknessMm));
    if (isInnerCut) clearances.minEdgeWebMm = Math.min(clearances.minEdgeWebMm ?? Infinity, webs.edgeMm);
  });
  return clearances;
}
