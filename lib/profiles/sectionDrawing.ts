import {
  type CanvasPoint,
  type CanvasSize,
  drawDimension,
  type Drawing,
  drawLeader,
  drawPolyline,
  drawRegion,
  fitViewport,
  type Shape,
  type Viewport,
} from '../drawing';
import {
  type Bounds,
  getPolarPoint,
  listEdges,
  measureBounds,
  measureRegion,
  type Point,
  type Region,
} from '../geometry';
import type { Formatter } from '../units';
import { createSectionRegion } from './outline';
import type { Section } from './profile';
import { listSectionDimensions, type SectionDimension } from './sectionDimensions';

const MARGIN_PX = { left: 56, right: 98, top: 46, bottom: 20 };
const DIMENSION_OFFSET_PX = 20;
const AXIS_OVERHANG_PX = 8;
const CALLOUT_GAP_PX = 28;
const CALLOUT_DROP_PX = 11;
const CALLOUT_PITCH_PX = 24;

/** The middle of the right-hand arc of this radius; the upper one where there are two. */
function findArcMiddle({ outline }: Region, radiusMm: number, isConcave: boolean): Point | undefined {
  const middles = listEdges(outline).flatMap((edge) =>
    edge.kind === 'arc' && edge.sweepRad < 0 === isConcave && Math.abs(edge.radiusMm - radiusMm) < 1e-3
      ? [getPolarPoint(edge.center, edge.radiusMm, edge.startRad + edge.sweepRad / 2)]
      : [],
  );
  return middles.sort((first, second) => Math.round(second.xMm - first.xMm) || second.yMm - first.yMm)[0];
}

/** Where the leader of a dimension points. Overall sizes have dimension lines instead. */
function findCalloutTarget(section: Section, region: Region, { name, valueMm }: SectionDimension): Point | undefined {
  const [rightMm, topMm] = [section.widthMm / 2, section.heightMm / 2];
  switch (name) {
    case 'web':
      return {
        xMm: section.shape === 'channel' ? valueMm - rightMm : valueMm / 2,
        yMm: section.shape === 'tee' ? -topMm / 2 : 0,
      };
    case 'flange': {
      const gaugeMm = ('flangeGaugeMm' in section ? section.flangeGaugeMm : undefined) ?? rightMm / 4;
      return { xMm: rightMm - gaugeMm, yMm: topMm - valueMm };
    }
    case 'thickness':
      return section.shape === 'angle' ? { xMm: valueMm - rightMm, yMm: topMm / 3 } : { xMm: rightMm, yMm: topMm / 3 };
    case 'wall':
      return { xMm: 'tubeWidthMm' in section ? section.tubeWidthMm / 2 : rightMm, yMm: 0 };
    case 'rootRadius':
    case 'cornerRadius':
      return findArcMiddle(region, valueMm, name === 'rootRadius');
    default:
      return undefined;
  }
}

function drawAxes(region: Region, bounds: Bounds, { toCanvas }: Viewport): Shape[] {
  const center = toCanvas(measureRegion(region).centroid);
  const topLeft = toCanvas({ xMm: bounds.minXMm, yMm: bounds.maxYMm });
  const bottomRight = toCanvas({ xMm: bounds.maxXMm, yMm: bounds.minYMm });
  return [
    drawPolyline(
      [
        { ...center, xPx: topLeft.xPx - AXIS_OVERHANG_PX },
        { ...center, xPx: bottomRight.xPx + AXIS_OVERHANG_PX },
      ],
      'centerLine',
    ),
    drawPolyline(
      [
        { ...center, yPx: topLeft.yPx - AXIS_OVERHANG_PX },
        { ...center, yPx: bottomRight.yPx + AXIS_OVERHANG_PX },
      ],
      'centerLine',
    ),
  ];
}

/** Each label stands just below its target, or below the label before it, so no leaders cross. */
function drawCallouts(callouts: { target: CanvasPoint; text: string }[], xPx: number): Shape[] {
  let yPx = -Infinity;
  return [...callouts]
    .sort((first, second) => first.target.yPx - second.target.yPx)
    .flatMap((callout) => {
      yPx = Math.max(callout.target.yPx + CALLOUT_DROP_PX, yPx + CALLOUT_PITCH_PX);
      return drawLeader({ ...callout, labelAt: { xPx, yPx } });
    });
}

export function drawSection(section: Section, size: CanvasSize, formatter: Formatter): Drawing {
  const region = createSectionRegion(section);
  const bounds = measureBounds(region.outline);
  const viewport = fitViewport(bounds, size, MARGIN_PX);
  const topLeft = viewport.toCanvas({ xMm: bounds.minXMm, yMm: bounds.maxYMm });
  const topRight = viewport.toCanvas({ xMm: bounds.maxXMm, yMm: bounds.maxYMm });
  const bottomLeft = viewport.toCanvas({ xMm: bounds.minXMm, yMm: bounds.minYMm });
  const formatLabel = ({ symbol, valueMm }: SectionDimension): string =>
    `${symbol} ${formatter.formatValue(valueMm, 'mm')}`;

  const dimensions = listSectionDimensions(section);
  const width = dimensions.find(({ name }) => name === 'width');
  const callouts = dimensions.flatMap((dimension) => {
    const target = findCalloutTarget(section, region, dimension);
    return target ? [{ target: viewport.toCanvas(target), text: formatLabel(dimension) }] : [];
  });

  return {
    ...size,
    shapes: [
      drawRegion(region, viewport),
      ...drawAxes(region, bounds, viewport),
      ...drawDimension({
        from: bottomLeft,
        to: topLeft,
        offsetPx: DIMENSION_OFFSET_PX,
        text: formatLabel(dimensions[0]),
      }),
      ...(width
        ? drawDimension({ from: topLeft, to: topRight, offsetPx: DIMENSION_OFFSET_PX, text: formatLabel(width) })
        : []),
      ...drawCallouts(callouts, topRight.xPx + CALLOUT_GAP_PX),
    ],
  };
}

export function drawSectionThumbnail(section: Section, sizePx: number): Drawing {
  const region = createSectionRegion(section);
  const size = { widthPx: sizePx, heightPx: sizePx };
  const viewport = fitViewport(measureBounds(region.outline), size, { left: 2, right: 2, top: 2, bottom: 2 });
  return { ...size, shapes: [drawRegion(region, viewport, 'solid')] };
}
