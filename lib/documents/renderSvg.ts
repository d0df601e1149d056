import escapeHtml from 'escape-html';
import {
  type Drawing,
  type DrawingPalette,
  getLabelColor,
  getPathPaint,
  LABEL_BASELINE_OFFSET_PX,
  LABEL_FONT_SIZE_PX,
  type Shape,
} from '../drawing';

export const PAPER_PALETTE: DrawingPalette = {
  ink: '#1B1E21',
  thinInk: '#565C62',
  steel: '#D5D9DD',
  active: '#B0430A',
  error: '#B3261E',
  muted: '#565C62',
};

function renderShape(shape: Shape): string {
  if (shape.kind === 'path') {
    const { fill, fillOpacity = 1, stroke, strokeWidth, strokeDasharray = 'none' } = getPathPaint(shape, PAPER_PALETTE);
    const strokeAttributes = `stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"`;
    return `<path d="${escapeHtml(shape.data)}" fill="${fill}" fill-opacity="${fillOpacity}" ${strokeAttributes}/>`;
  }
  const { at, anchor, rotationDeg, text } = shape;
  const position = `x="${at.xPx}" y="${at.yPx + LABEL_BASELINE_OFFSET_PX}" transform="rotate(${rotationDeg} ${at.xPx} ${at.yPx})"`;
  return `<text ${position} text-anchor="${anchor}" fill="${getLabelColor(shape, PAPER_PALETTE)}">${escapeHtml(text)}</text>`;
}

export function renderSvg({ widthPx, heightPx, shapes }: Drawing): string {
  const size = `width="${widthPx}" height="${heightPx}" viewBox="0 0 ${widthPx} ${heightPx}"`;
  return `<svg ${size} font-size="${LABEL_FONT_SIZE_PX}" fill-rule="evenodd" stroke-linejoin="round">${shapes.map(renderShape).join('')}</svg>`;
}
