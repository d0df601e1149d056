import { type Contour, createCircle, createPolygon, createRectangle, type Point, roundCorners } from '../geometry';
import type { Coordinates, Outline } from './model';

export function toPoint([xMm, yMm]: Coordinates): Point {
  return { xMm, yMm };
}

export function toCoordinates({ xMm, yMm }: Point): Coordinates {
  return [xMm, yMm];
}

/** The corners before any rounding. A disc gives those of its bounds. */
export function listOutlineCorners(outline: Outline): Point[] {
  if (outline.shape === 'polygon') return outline.pointsMm.map(toPoint);
  const { widthMm, heightMm } =
    outline.shape === 'disc' ? { widthMm: outline.diameterMm, heightMm: outline.diameterMm } : outline;
  switch (outline.shape) {
    case 'rectangle':
    case 'disc':
      return [
        { xMm: 0, yMm: 0 },
        { xMm: widthMm, yMm: 0 },
        { xMm: widthMm, yMm: heightMm },
        { xMm: 0, yMm: heightMm },
      ];
    case 'chamferedRectangle':
      return [
        { xMm: 0, yMm: outline.chamferMm },
        { xMm: outline.chamferMm, yMm: 0 },
        { xMm: widthMm - outline.chamferMm, yMm: 0 },
        { xMm: widthMm, yMm: outline.chamferMm },
        { xMm: widthMm, yMm: heightMm - outline.chamferMm },
        { xMm: widthMm - outline.chamferMm, yMm: heightMm },
        { xMm: outline.chamferMm, yMm: heightMm },
        { xMm: 0, yMm: heightMm - outline.chamferMm },
      ];
    case 'gusset':
      return [
        { xMm: 0, yMm: outline.chamferMm },
        { xMm: outline.chamferMm, yMm: 0 },
        { xMm: widthMm, yMm: 0 },
        { xMm: widthMm, yMm: outline.toeMm },
        { xMm: outline.toeMm, yMm: heightMm },
        { xMm: 0, yMm: heightMm },
      ];
    case 'lShape':
      return [
        { xMm: 0, yMm: 0 },
        { xMm: widthMm, yMm: 0 },
        { xMm: widthMm, yMm: outline.footHeightMm },
        { xMm: outline.legWidthMm, yMm: outline.footHeightMm },
        { xMm: outline.legWidthMm, yMm: heightMm },
        { xMm: 0, yMm: heightMm },
      ];
  }
}

const L_INSIDE_CORNER_INDEX = 3;

/** Anticlockwise, and without notches. */
export function createOutlineContour(outline: Outline): Contour {
  switch (outline.shape) {
    case 'disc':
      return createCircle(outline.diameterMm, { xMm: outline.diameterMm / 2, yMm: outline.diameterMm / 2 });
    case 'rectangle': {
      const { widthMm, heightMm, cornerRadiusMm } = outline;
      return createRectangle(widthMm, heightMm, cornerRadiusMm, { xMm: widthMm / 2, yMm: heightMm / 2 });
    }
    case 'lShape':
      return roundCorners(
        listOutlineCorners(outline).map((corner, index) => ({
          ...corner,
          radiusMm: index === L_INSIDE_CORNER_INDEX ? outline.insideRadiusMm : 0,
        })),
      );
    default:
      return createPolygon(listOutlineCorners(outline));
  }
}
