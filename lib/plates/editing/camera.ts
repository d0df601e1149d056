import { type CanvasPoint, type CanvasSize, fitViewport, type Margins, type Viewport } from '../../drawing';
import { addVector, getBoundsCenter, getVector, measurePointBounds, ORIGIN, type Point } from '../../geometry';
import type { PlateLayout } from '../layout';

/** `center` is shown in the middle of the canvas, so it stays in view when the keyboard shrinks the canvas. */
export type Camera = { center: Point; pxPerMm: number };
export type CameraViewport = Viewport & { toModel: (point: CanvasPoint) => Point };

/** Room for the dimensions. */
const MARGINS_PX: Margins = { left: 56, right: 36, top: 33, bottom: 33 };
const BLANK_GRID_PITCH_PX = 14;
/** Relative to the fitted scale. */
const ZOOM_RANGE = { min: 0.25, max: 40 };

export function createViewport({ center, pxPerMm }: Camera, { widthPx, heightPx }: CanvasSize): CameraViewport {
  const origin = { xPx: widthPx / 2 - center.xMm * pxPerMm, yPx: heightPx / 2 + center.yMm * pxPerMm };
  return {
    pxPerMm,
    toCanvas: ({ xMm, yMm }) => ({ xPx: origin.xPx + xMm * pxPerMm, yPx: origin.yPx - yMm * pxPerMm }),
    toModel: ({ xPx, yPx }) => ({ xMm: (xPx - origin.xPx) / pxPerMm, yMm: (origin.yPx - yPx) / pxPerMm }),
  };
}

/** Moves the drawing by `change`. */
export function panCamera({ center, pxPerMm }: Camera, change: CanvasPoint): Camera {
  return { center: { xMm: center.xMm - change.xPx / pxPerMm, yMm: center.yMm + change.yPx / pxPerMm }, pxPerMm };
}

/** Keeps `focus` stationary on the canvas. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, fitted: Camera): Camera {
  const zoom = Math.min(ZOOM_RANGE.max, Math.max(ZOOM_RANGE.min, (camera.pxPerMm * factor) / fitted.pxPerMm));
  const pxPerMm = zoom * fitted.pxPerMm;
  return { center: addVector(focus, getVector(focus, camera.center), camera.pxPerMm / pxPerMm), pxPerMm };
}

/** Shows the whole plate, and any feature that lies outside it. */
export function fitCamera(layout: PlateLayout, size: CanvasSize): Camera {
  const corners = [layout, ...layout.cuts, ...layout.notches].flatMap(({ bounds }) => [
    { xMm: bounds.minXMm, yMm: bounds.minYMm },
    { xMm: bounds.maxXMm, yMm: bounds.maxYMm },
  ]);
  const bounds = measurePointBounds(corners);
  const { left, right, top, bottom } = MARGINS_PX;
  const centered = { center: getBoundsCenter(bounds), pxPerMm: fitViewport(bounds, size, MARGINS_PX).pxPerMm };
  return panCamera(centered, { xPx: (left - right) / 2, yPx: (top - bottom) / 2 });
}

/** Before anything is drawn, the grid sets the scale. */
export function createBlankCamera(gridMm: number): Camera {
  return { center: ORIGIN, pxPerMm: BLANK_GRID_PITCH_PX / gridMm };
}
