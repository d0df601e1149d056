import type { Issue } from '../../calc/calculation';
import {
  type CanvasSize,
  drawPolyline,
  drawRegion,
  type Emphasis,
  type PathStyle,
  type Shape,
  type Viewport,
} from '../../drawing';
import { type Contour, createCircle, getCyclicItem, type Point } from '../../geometry';
import type { CameraViewport } from '../editing/camera';
import { getEdgePath, getIssuePart, getPolygonCorners, type Part, type Selection } from '../editing/selection';
import type { Stroke } from '../sketch/stroke';
import type { DrawingContext } from './annotation';
import { drawAnnotations, drawSteel } from './drawPlate';
import { isSmallOnCanvas } from './obstacles';

export type EditorOverlay = { issues: Issue[]; selection: Selection | null; activePath?: string; isSketching: boolean };

const HANDLE_DIAMETER_PX = { idle: 8, selected: 14 };
const MIN_GRID_PITCH_PX = 7;

function drawHandle(point: Point, viewport: Viewport, isSelected: boolean): Shape {
  const diameterMm = HANDLE_DIAMETER_PX[isSelected ? 'selected' : 'idle'] / viewport.pxPerMm;
  return drawRegion(
    { outline: createCircle(diameterMm, point), holes: [] },
    viewport,
    'solid',
    isSelected ? 'active' : undefined,
  );
}

function drawHighlights(parts: Set<Part | undefined>, emphasis: Emphasis, context: DrawingContext): Shape[] {
  const { layout, viewport } = context;
  const drawContours = ([outline, ...holes]: Contour[], style: PathStyle): Shape[] =>
    outline ? [drawRegion({ outline, holes }, viewport, style, emphasis)] : [];
  const cuts = [...layout.cuts, ...layout.notches].filter((cut) => parts.has(cut.featureIndex));
  // On a small cut, a red tint cannot be told from the selection's orange.
  const solidCuts = cuts.filter((cut) => emphasis === 'error' && isSmallOnCanvas(cut.bounds, viewport.pxPerMm));
  return [
    ...drawContours(
      cuts.map((cut) => cut.contour),
      'steel',
    ),
    ...drawContours(
      solidCuts.map((cut) => cut.contour),
      'solid',
    ),
    ...drawContours(parts.has('outline') ? [layout.outline] : [], 'outline'),
  ];
}

function drawSelection({ part, edgeIndex, cornerIndex }: Selection, context: DrawingContext): Shape[] {
  const { layout, viewport } = context;
  const corners = getPolygonCorners(layout.geometry, part);
  const corner = corners[edgeIndex ?? cornerIndex ?? -1];
  if (!corner) return drawHighlights(new Set([part]), 'active', context);
  if (edgeIndex === undefined) return [drawHandle(corner, viewport, true)];
  return [drawPolyline([corner, getCyclicItem(corners, edgeIndex + 1)].map(viewport.toCanvas), 'outline', 'active')];
}

/** The plate with its faults in red, its selection and its dimensions. */
export function drawEditorPlate(context: DrawingContext, size: CanvasSize, overlay: EditorOverlay): Shape[] {
  const { layout, viewport } = context;
  const { issues, selection, isSketching } = overlay;
  const activePath =
    selection?.edgeIndex === undefined ? overlay.activePath : getEdgePath(selection.part, selection.edgeIndex);
  const faultyParts = new Set(issues.map(getIssuePart));
  const draggableParts = new Set<Part>(isSketching ? ['outline', selection?.part ?? 'outline'] : []);
  const corners = [...draggableParts].flatMap((part) => getPolygonCorners(layout.geometry, part));
  return [
    drawSteel(layout, viewport),
    ...corners.map((corner) => drawHandle(corner, viewport, false)),
    ...(selection ? drawSelection(selection, context) : []),
    ...drawHighlights(faultyParts, 'error', context),
    ...drawAnnotations(context, size, { selection, activePath, showsEdgeLengths: isSketching }),
  ];
}

/** The ends of `openStroke` are marked, since the next stroke can continue from either. */
export function drawStrokes(openStroke: Stroke, activeStroke: Stroke, viewport: Viewport): Shape[] {
  const lines = [openStroke, activeStroke]
    .filter((stroke) => stroke.length > 1)
    .map((stroke) => drawPolyline(stroke.map(viewport.toCanvas), 'outline', 'active'));
  const ends = [...openStroke.slice(0, 1), ...openStroke.slice(-1)];
  return [...lines, ...ends.map((end) => drawHandle(end, viewport, true))];
}

function listMultiples(minMm: number, maxMm: number, pitchMm: number): number[] {
  const firstIndex = Math.ceil(minMm / pitchMm);
  return Array.from(
    { length: Math.floor(maxMm / pitchMm) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * pitchMm,
  );
}

/** SVG path data of the snap grid. Lines are skipped where they would be too dense to see. */
export function createGridPathData(gridMm: number, viewport: CameraViewport, size: CanvasSize): string {
  const doublingCount = Math.max(0, Math.ceil(Math.log2(MIN_GRID_PITCH_PX / (gridMm * viewport.pxPerMm))));
  const pitchMm = gridMm * 2 ** doublingCount;
  const min = viewport.toModel({ xPx: 0, yPx: size.heightPx });
  const max = viewport.toModel({ xPx: size.widthPx, yPx: 0 });
  const lines = [
    ...listMultiples(min.xMm, max.xMm, pitchMm).map((xMm) => [
      { ...min, xMm },
      { ...max, xMm },
    ]),
    ...listMultiples(min.yMm, max.yMm, pitchMm).map((yMm) => [
      { ...min, yMm },
      { ...max, yMm },
    ]),
  ];
  return lines.map((ends) => drawPolyline(ends.map(viewport.toCanvas), 'thinLine').data).join('');
}
