import { toRadians } from '../geometry';
import { drawLabel, offsetPoint } from './annotations';
import {
  type CanvasPoint,
  type CanvasSize,
  type Drawing,
  type Emphasis,
  LABEL_FONT_SIZE_PX,
  type LabelShape,
} from './model';

/** An upright rectangle around its centre. */
export type LabelBox = CanvasPoint & CanvasSize;

/** The width of a figure in IBM Plex Sans; letters and punctuation average less. */
const CHARACTER_WIDTH_PX = 0.6 * LABEL_FONT_SIZE_PX;
const LABEL_GAP_PX = 3;
const SHIFT_STEPS_PX = [0, -8, 8, -16, 16, -24, 24, -32, 32];
/** Nearest first. */
const LABEL_SHIFTS: CanvasPoint[] = SHIFT_STEPS_PX.flatMap((xPx) => SHIFT_STEPS_PX.map((yPx) => ({ xPx, yPx }))).sort(
  (first, second) => Math.hypot(first.xPx, first.yPx) - Math.hypot(second.xPx, second.yPx),
);

export function estimateTextWidthPx(text: string): number {
  return text.length * CHARACTER_WIDTH_PX;
}

/** A level label just clear of `point`, in the canvas direction `directionRad`. */
export function drawLabelBeside(
  point: CanvasPoint,
  directionRad: number,
  text: string,
  emphasis?: Emphasis,
): LabelShape {
  const [cos, sin] = [Math.cos(directionRad), Math.sin(directionRad)];
  // Puts the nearest edge or corner of the label at the point.
  const divisor = Math.max(Math.abs(cos), Math.abs(sin));
  const centre = {
    xPx: point.xPx + (cos / divisor) * (LABEL_GAP_PX + estimateTextWidthPx(text) / 2),
    yPx: point.yPx + (sin / divisor) * (LABEL_GAP_PX + LABEL_FONT_SIZE_PX / 2),
  };
  return drawLabel(centre, text, { emphasis });
}

export function measureLabelBox({ at, text, anchor, rotationDeg }: LabelShape): LabelBox {
  const rotationRad = toRadians(rotationDeg);
  const textWidthPx = estimateTextWidthPx(text);
  const [cos, sin] = [Math.abs(Math.cos(rotationRad)), Math.abs(Math.sin(rotationRad))];
  return {
    ...offsetPoint(at, { start: 0.5, middle: 0, end: -0.5 }[anchor] * textWidthPx, rotationRad),
    widthPx: cos * textWidthPx + sin * LABEL_FONT_SIZE_PX,
    heightPx: sin * textWidthPx + cos * LABEL_FONT_SIZE_PX,
  };
}

export function doBoxesOverlap(first: LabelBox, second: LabelBox): boolean {
  return (
    Math.abs(first.xPx - second.xPx) < (first.widthPx + second.widthPx) / 2 + LABEL_GAP_PX &&
    Math.abs(first.yPx - second.yPx) < (first.heightPx + second.heightPx) / 2
  );
}

function clampToCanvas(box: LabelBox, canvas: CanvasSize): LabelBox {
  return {
    ...box,
    xPx: Math.max(box.widthPx / 2, Math.min(canvas.widthPx - box.widthPx / 2, box.xPx)),
    yPx: Math.max(box.heightPx / 2, Math.min(canvas.heightPx - box.heightPx / 2, box.yPx)),
  };
}

function findFreeBox(box: LabelBox, occupied: LabelBox[], canvas: CanvasSize): LabelBox | undefined {
  const start = clampToCanvas(box, canvas);
  for (const shift of LABEL_SHIFTS) {
    const candidate = clampToCanvas({ ...start, xPx: start.xPx + shift.xPx, yPx: start.yPx + shift.yPx }, canvas);
    if (!occupied.some((other) => doBoxesOverlap(candidate, other))) return candidate;
  }
  return undefined;
}

/**
 * Shifts each label onto the canvas and clear of the labels before it, the active ones first.
 * A label with no space nearby is left out.
 */
export function separateLabels(drawing: Drawing): Drawing {
  const shapes: Drawing['shapes'] = drawing.shapes.filter((shape) => shape.kind === 'path');
  const labels = drawing.shapes.filter((shape) => shape.kind === 'label');
  const isActive = (label: LabelShape): boolean => label.emphasis === 'active';
  const occupied: LabelBox[] = [];
  for (const label of [...labels.filter(isActive), ...labels.filter((other) => !isActive(other))]) {
    const box = findFreeBox(measureLabelBox(label), occupied, drawing);
    if (!box) continue;
    occupied.push(box);
    shapes.push(drawLabel(box, label.text, { ...label, anchor: 'middle' }));
  }
  return { ...drawing, shapes };
}
