import {
  type CanvasSize,
  type Drawing,
  drawPolyline,
  drawRegion,
  fitViewport,
  type Margins,
  offsetPoint,
  type PathShape,
  type Shape,
  type Viewport,
} from '../../drawing';
import { createCircle } from '../../geometry';
import type { Formatter } from '../../units';
import type { Selection } from '../editing/selection';
import { layOutPlate, type PlateLayout } from '../layout';
import type { PlateGeometry } from '../model';
import { type Annotation, type DrawingContext, placeAnnotations } from './annotation';
import { annotateBoltCircles, annotateCutSizes, annotateOutlineRadius } from './callouts';
import { annotateEdges, annotateFeaturePosition, annotateOverallSize } from './dimensions';
import { listObstacles } from './obstacles';
import { annotateOrdinates } from './ordinates';

export type AnnotationOptions = {
  selection?: Selection | null;
  /** The input whose dimension is emphasised. */
  activePath?: string;
  /** Dimension a polygon outline by its edges instead of its coordinates. */
  showsEdgeLengths?: boolean;
};

const DOCUMENT_MARGINS_PX: Margins = { left: 76, right: 76, top: 34, bottom: 28 };
const THUMBNAIL_MARGINS_PX: Margins = { left: 1, right: 1, top: 1, bottom: 1 };
const CENTER_MARK_PX = 4;

export function drawSteel({ outline, cuts }: PlateLayout, viewport: Viewport): PathShape {
  return drawRegion({ outline, holes: cuts.map((cut) => cut.contour) }, viewport);
}

function drawCenterLines({ layout, viewport }: DrawingContext): Shape[] {
  const markData = layout.cuts
    .filter(({ diameterMm = 0 }) => diameterMm * viewport.pxPerMm > 3 * CENTER_MARK_PX)
    .flatMap(({ center }) =>
      [0, Math.PI / 2].map((directionRad) => {
        const ends = [-CENTER_MARK_PX, CENTER_MARK_PX].map((distancePx) =>
          offsetPoint(viewport.toCanvas(center), distancePx, directionRad),
        );
        return drawPolyline(ends, 'centerLine').data;
      }),
    );
  const boltCircles = layout.geometry.features
    .filter((feature) => feature.type === 'boltCircle')
    .map((feature) =>
      drawRegion({ outline: createCircle(feature.circleDiameterMm, feature), holes: [] }, viewport, 'centerLine'),
    );
  // One path for all marks: each shape is a native view.
  const marks: Shape[] = markData.length > 0 ? [{ kind: 'path', style: 'centerLine', data: markData.join('') }] : [];
  return [...marks, ...boltCircles];
}

/** In order of priority. */
function listAnnotations(context: DrawingContext, { selection, showsEdgeLengths }: AnnotationOptions): Annotation[] {
  const isOutlineEdgeSelected = selection?.part === 'outline' && selection.edgeIndex !== undefined;
  const edgeLengths = showsEdgeLengths || isOutlineEdgeSelected ? annotateEdges('outline', context) : [];
  const outlineSizes = edgeLengths.length > 0 ? edgeLengths : annotateOverallSize(context);
  if (selection && selection.part !== 'outline') {
    return [
      ...annotateFeaturePosition(selection.part, context),
      ...annotateEdges(selection.part, context),
      ...outlineSizes,
      ...annotateCutSizes(context, selection.part),
      ...annotateBoltCircles(context),
    ];
  }
  return [
    ...outlineSizes,
    ...(edgeLengths.length > 0 ? [] : annotateOrdinates(context)),
    ...annotateCutSizes(context),
    ...annotateBoltCircles(context),
    ...annotateOutlineRadius(context),
  ];
}

export function drawAnnotations(context: DrawingContext, size: CanvasSize, options: AnnotationOptions = {}): Shape[] {
  const placement = { size, obstacles: listObstacles(context), activePath: options.activePath };
  return [...drawCenterLines(context), ...placeAnnotations(listAnnotations(context, options), placement)];
}

/** The dimensioned drawing of a saved plate. */
export function drawPlate(geometry: PlateGeometry, size: CanvasSize, formatter: Formatter): Drawing {
  const { layout } = layOutPlate(geometry);
  const viewport = fitViewport(layout.bounds, size, DOCUMENT_MARGINS_PX);
  return { ...size, shapes: [drawSteel(layout, viewport), ...drawAnnotations({ layout, viewport, formatter }, size)] };
}

export function drawPlateThumbnail(geometry: PlateGeometry, size: CanvasSize): Drawing {
  const { layout } = layOutPlate(geometry);
  const steel = drawSteel(layout, fitViewport(layout.bounds, size, THUMBNAIL_MARGINS_PX));
  return { ...size, shapes: [{ ...steel, style: 'solid' }] };
}
