import { type Drawing, LABEL_FONT_SIZE_PX, type LabelShape } from '@/lib/drawing';

// IBM Plex Sans figures are 0.6 em wide; its letters and punctuation average less.
const CHARACTER_WIDTH_PX = 0.56 * LABEL_FONT_SIZE_PX;
const LABEL_HEIGHT_PX = 0.85 * LABEL_FONT_SIZE_PX;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

function listLabelCorners({ at, text, anchor, rotationDeg }: LabelShape) {
  const widthPx = text.length * CHARACTER_WIDTH_PX;
  const leftPx = -ANCHOR_FRACTIONS[anchor] * widthPx;
  const [cos, sin] = [Math.cos((rotationDeg * Math.PI) / 180), Math.sin((rotationDeg * Math.PI) / 180)];
  return [leftPx, leftPx + widthPx].flatMap((x) =>
    [-LABEL_HEIGHT_PX / 2, LABEL_HEIGHT_PX / 2].map((y) => ({
      x: at.xPx + x * cos - y * sin,
      y: at.yPx + x * sin + y * cos,
    })),
  );
}

/** The separating-axis test for two rotated rectangles. */
function doLabelsOverlap(first: LabelShape, second: LabelShape) {
  return [first.rotationDeg, first.rotationDeg + 90, second.rotationDeg, second.rotationDeg + 90].every((axisDeg) => {
    const axisRad = (axisDeg * Math.PI) / 180;
    const project = (label: LabelShape) =>
      listLabelCorners(label).map(({ x, y }) => x * Math.cos(axisRad) + y * Math.sin(axisRad));
    const [a, b] = [project(first), project(second)];
    return Math.max(...a) > Math.min(...b) && Math.max(...b) > Math.min(...a);
  });
}

/** Describes each label that overlaps another or leaves the canvas. */
export function listLabelFaults({ shapes, widthPx, heightPx }: Drawing): string[] {
  const labels = shapes.filter((shape) => shape.kind === 'label');
  return labels.flatMap((label, index) => {
    const isClipped = listLabelCorners(label).some(({ x, y }) => x < 0 || y < 0 || x > widthPx || y > heightPx);
    const overlaps = labels.slice(index + 1).filter((other) => doLabelsOverlap(label, other));
    return [
      ...(isClipped ? [`"${label.text}" is clipped`] : []),
      ...overlaps.map((other) => `"${label.text}" overlaps "${other.text}"`),
    ];
  });
}
