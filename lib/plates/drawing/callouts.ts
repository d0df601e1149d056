import { drawLeader, offsetPoint } from '../../drawing';
import {
  computeDotProduct,
  flattenContour,
  getBoundsCenter,
  getDirectionRad,
  getPolarPoint,
  listEdges,
  ORIGIN,
  type Point,
  toRadians,
} from '../../geometry';
import type { Cut } from '../cuts';
import { formatCutSize, prefixCount } from '../formatFeature';
import { getFeaturePath } from '../issues';
import type { Feature, NumericField } from '../model';
import { createOutlineContour } from '../outline';
import { formatDimension } from '../savedPlate';
import type { Annotation, DrawingContext } from './annotation';

/** An arrow that ends at `target`, with its label towards `directionRad`. */
type Leader = { target: Point; directionRad: number };

const LEADER_LENGTHS_PX = [14, 32, 54];
const LEADER_SHOULDER_PX = 10;
const LEADER_DIRECTIONS_RAD = [45, 135, 315, 225, 75, 105, 285, 255, 15, 165].map(toRadians);
/** More callouts than this do not fit on a page. */
const MAX_CALLOUT_COUNT = 30;
const SIZE_FIELDS: NumericField[] = [
  'diameterMm',
  'widthMm',
  'heightMm',
  'overallLengthMm',
  'cornerRadiusMm',
  'angleDeg',
  'startAngleDeg',
  'columnCount',
  'rowCount',
  'holeCount',
];

function createCallout(text: string, paths: string[], leaders: Leader[], { viewport }: DrawingContext): Annotation {
  const candidates: Annotation['candidates'] = LEADER_LENGTHS_PX.flatMap((lengthPx) =>
    leaders.map(({ target, directionRad }) => (emphasis) => {
      const tip = viewport.toCanvas(target);
      // The canvas's y axis points down.
      const elbow = offsetPoint(tip, lengthPx, -directionRad);
      const labelAt = offsetPoint(elbow, Math.sign(Math.cos(directionRad)) * LEADER_SHOULDER_PX, 0);
      return drawLeader({ target: tip, labelAt, text, emphasis });
    }),
  );
  return { paths, candidates };
}

/** Leaders to the extreme points of a cut, those towards the middle of the plate first. */
function listCutLeaders({ contour, center }: Cut, { layout }: DrawingContext): Leader[] {
  const points = flattenContour(contour, 15);
  const inwardRad = getDirectionRad(center, getBoundsCenter(layout.bounds));
  return [...LEADER_DIRECTIONS_RAD]
    .sort((first, second) => Math.cos(second - inwardRad) - Math.cos(first - inwardRad))
    .map((directionRad) => {
      const direction = getPolarPoint(ORIGIN, 1, directionRad);
      const target = points.reduce((best, point) =>
        computeDotProduct(point, direction) > computeDotProduct(best, direction) ? point : best,
      );
      return { target, directionRad };
    });
}

/** One callout per size of cut. The selected feature has its own, which comes first. */
export function annotateCutSizes(context: DrawingContext, selectedIndex?: number): Annotation[] {
  const { geometry, cuts } = context.layout;
  const texts = geometry.features.map((feature) => formatCutSize(feature, context.formatter));
  const groups = new Map<string, { lastCut: Cut; count: number }>();
  const isSelected = (cut: Cut): boolean => cut.featureIndex === selectedIndex;
  for (const cut of [...cuts.filter(isSelected), ...cuts.filter((other) => !isSelected(other))]) {
    const kind = cut.diameterMm === undefined ? (geometry.features[cut.featureIndex] as Feature).type : 'hole';
    // Its corners or edges are dimensioned instead.
    if (kind === 'polygonCutout') continue;
    const key = `${isSelected(cut)} ${kind} ${texts[cut.featureIndex]}`;
    groups.set(key, { lastCut: cut, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].slice(0, MAX_CALLOUT_COUNT).map(({ lastCut, count }) => {
    const paths = SIZE_FIELDS.map((field) => `${getFeaturePath(lastCut.featureIndex)}.${field}`);
    const text = prefixCount(count, texts[lastCut.featureIndex] as string);
    return createCallout(text, paths, listCutLeaders(lastCut, context), context);
  });
}

export function annotateBoltCircles(context: DrawingContext): Annotation[] {
  return context.layout.geometry.features.flatMap((feature, index) => {
    if (feature.type !== 'boltCircle') return [];
    // Halfway between two holes.
    const leaders = Array.from({ length: feature.holeCount }, (_, holeIndex) => {
      const directionRad = toRadians(feature.startAngleDeg + (360 * (holeIndex + 0.5)) / feature.holeCount);
      return { target: getPolarPoint(feature, feature.circleDiameterMm / 2, directionRad), directionRad };
    });
    const text = `Ø${formatDimension(feature.circleDiameterMm, context.formatter)}`;
    return [createCallout(text, [`${getFeaturePath(index)}.circleDiameterMm`], leaders, context)];
  });
}

export function annotateOutlineRadius(context: DrawingContext): Annotation[] {
  const { outline } = context.layout.geometry;
  const arcs = listEdges(createOutlineContour(outline)).filter((edge) => edge.kind === 'arc');
  if (outline.shape === 'disc' || !arcs[0]) return [];
  const leaders = arcs.map(({ center, radiusMm, startRad, sweepRad }) => {
    const middleRad = startRad + sweepRad / 2;
    return { target: getPolarPoint(center, radiusMm, middleRad), directionRad: middleRad + Math.PI };
  });
  const text = `R${formatDimension(arcs[0].radiusMm, context.formatter)}`;
  return [createCallout(text, ['outline.cornerRadiusMm', 'outline.insideRadiusMm'], leaders.reverse(), context)];
}
