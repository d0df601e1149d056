import {
  type CanvasSize,
  type Emphasis,
  estimateTextWidthPx,
  LABEL_FONT_SIZE_PX,
  type LabelShape,
  type Shape,
  type Viewport,
} from '../../drawing';
import { toRadians } from '../../geometry';
import type { Formatter } from '../../units';
import type { PlateLayout } from '../layout';

export type DrawingContext = { layout: PlateLayout; viewport: Viewport; formatter: Formatter };

/** A dimension or callout. `paths` are the inputs that it shows; `candidates` are its positions, best first. */
export type Annotation = { paths: string[]; candidates: ((emphasis?: Emphasis) => Shape[])[] };

export type CanvasBox = { leftPx: number; topPx: number; rightPx: number; bottomPx: number };

const LABEL_PADDING_PX = 2;
const ANCHOR_SHIFTS = { start: 0.5, middle: 0, end: -0.5 };

function measureLabelBox({ at, text, anchor, rotationDeg }: LabelShape): CanvasBox {
  const textWidthPx = estimateTextWidthPx(text);
  const [cos, sin] = [Math.abs(Math.cos(toRadians(rotationDeg))), Math.abs(Math.sin(toRadians(rotationDeg)))];
  const halfWidthPx = (textWidthPx * cos + LABEL_FONT_SIZE_PX * sin) / 2 + LABEL_PADDING_PX;
  const halfHeightPx = (textWidthPx * sin + LABEL_FONT_SIZE_PX * cos) / 2;
  const centerXPx = at.xPx + ANCHOR_SHIFTS[anchor] * textWidthPx;
  return {
    leftPx: centerXPx - halfWidthPx,
    rightPx: centerXPx + halfWidthPx,
    topPx: at.yPx - halfHeightPx,
    bottomPx: at.yPx + halfHeightPx,
  };
}

function countOverlaps(box: CanvasBox, others: CanvasBox[]): number {
  return others.filter(
    (other) =>
      box.leftPx < other.rightPx &&
      other.leftPx < box.rightPx &&
      box.topPx < other.bottomPx &&
      other.topPx < box.bottomPx,
  ).length;
}

function isOnCanvas({ leftPx, topPx, rightPx, bottomPx }: CanvasBox, { widthPx, heightPx }: CanvasSize): boolean {
  return leftPx >= 0 && topPx >= 0 && rightPx <= widthPx && bottomPx <= heightPx;
}

function listLabelBoxes(shapes: Shape[]): CanvasBox[] {
  return shapes.filter((shape) => shape.kind === 'label').map(measureLabelBox);
}

type PlacementOptions = { size: CanvasSize; obstacles: CanvasBox[]; activePath?: string };

/**
 * Places annotations greedily, those of `activePath` first. One whose label would be clipped or overlap
 * another label is omitted. `obstacles` are avoided where a candidate allows it.
 */
export function placeAnnotations(
  annotations: Annotation[],
  { size, obstacles, activePath = '' }: PlacementOptions,
): Shape[] {
  const isActive = ({ paths }: Annotation): boolean => paths.includes(activePath);
  const occupied: CanvasBox[] = [];
  const ordered = [...annotations.filter(isActive), ...annotations.filter((annotation) => !isActive(annotation))];
  return ordered.flatMap((annotation) => {
    let chosen: Shape[] = [];
    let minObstacleCount = Infinity;
    for (const drawCandidate of annotation.candidates) {
      const shapes = drawCandidate(isActive(annotation) ? 'active' : undefined);
      const boxes = listLabelBoxes(shapes);
      if (boxes.some((box) => !isOnCanvas(box, size) || countOverlaps(box, occupied) > 0)) continue;
      const obstacleCount = boxes.reduce((count, box) => count + countOverlaps(box, obstacles), 0);
      if (obstacleCount < minObstacleCount) [chosen, minObstacleCount] = [shapes, obstacleCount];
      if (obstacleCount === 0) break;
    }
    occupied.push(...listLabelBoxes(chosen));
    return chosen;
  });
}
