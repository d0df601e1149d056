import {
  type CanvasSize,
  doBoxesOverlap,
  type Emphasis,
  type LabelBox,
  measureLabelBox,
  type Shape,
  type Viewport,
} from '../../drawing';
import type { Formatter } from '../../units';
import type { PlateLayout } from '../layout';

export type DrawingContext = { layout: PlateLayout; viewport: Viewport; formatter: Formatter };

/** A dimension or callout. `paths` are the inputs that it shows; `candidates` are its positions, best first. */
export type Annotation = { paths: string[]; candidates: ((emphasis?: Emphasis) => Shape[])[] };

const ROW_HEIGHT_PX = 24;

function countOverlaps(box: LabelBox, others: LabelBox[]): number {
  return others.filter((other) => doBoxesOverlap(box, other)).length;
}

/** Returns a function that gives the obstacles near the row of a label. An annotation's candidates share few rows. */
function indexObstaclesByRow(obstacles: LabelBox[]): (label: LabelBox) => LabelBox[] {
  const obstaclesByRow = new Map<number, LabelBox[]>();
  return ({ yPx, heightPx }) => {
    if (heightPx > ROW_HEIGHT_PX) return obstacles;
    const rowYPx = Math.round(yPx / ROW_HEIGHT_PX) * ROW_HEIGHT_PX;
    const nearby =
      obstaclesByRow.get(rowYPx) ??
      obstacles.filter((obstacle) => Math.abs(obstacle.yPx - rowYPx) < ROW_HEIGHT_PX + obstacle.heightPx / 2);
    obstaclesByRow.set(rowYPx, nearby);
    return nearby;
  };
}

function isOnCanvas({ xPx, yPx, widthPx, heightPx }: LabelBox, canvas: CanvasSize): boolean {
  return Math.min(xPx, canvas.widthPx - xPx) >= widthPx / 2 && Math.min(yPx, canvas.heightPx - yPx) >= heightPx / 2;
}

function listLabelBoxes(shapes: Shape[]): LabelBox[] {
  return shapes.filter((shape) => shape.kind === 'label').map(measureLabelBox);
}

type PlacementOptions = { size: CanvasSize; obstacles: LabelBox[]; activePath?: string };

/**
 * Places annotations greedily, those of `activePath` first. One whose label would be clipped or overlap
 * another label is omitted. `obstacles` are avoided where a candidate allows it.
 */
export function placeAnnotations(
  annotations: Annotation[],
  { size, obstacles, activePath = '' }: PlacementOptions,
): Shape[] {
  const isActive = ({ paths }: Annotation): boolean => paths.includes(activePath);
  const listNearbyObstacles = indexObstaclesByRow(obstacles);
  const occupied: LabelBox[] = [];
  const ordered = [...annotations.filter(isActive), ...annotations.filter((annotation) => !isActive(annotation))];
  return ordered.flatMap((annotation) => {
    let chosen: Shape[] = [];
    let minObstacleCount = Infinity;
    for (const drawCandidate of annotation.candidates) {
      const shapes = drawCandidate(isActive(annotation) ? 'active' : undefined);
      const boxes = listLabelBoxes(shapes);
      if (boxes.some((box) => !isOnCanvas(box, size) || countOverlaps(box, occupied) > 0)) continue;
      const obstacleCount = boxes.reduce((count, box) => count + countOverlaps(box, listNearbyObstacles(box)), 0);
      if (obstacleCount < minObstacleCount) [chosen, minObstacleCount] = [shapes, obstacleCount];
      if (obstacleCount === 0) break;
    }
    occupied.push(...listLabelBoxes(chosen));
    return chosen;
  });
}
