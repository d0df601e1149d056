import { type CanvasSize, drawDimension, type Drawing, drawRegion, fitViewport } from '../../drawing';
import type { Formatter } from '../../units';
import { layOutPlate } from '../layout';
import type { PlateGeometry } from '../model';
import { formatDimension } from '../savedPlate';

/** The dimensioned drawing of a saved plate. */
export function drawPlate(geometry: PlateGeometry, size: CanvasSize, formatter: Formatter): Drawing {
  const { outline, cuts, bounds } = layOutPlate(geometry).layout;
  const viewport = fitViewport(bounds, size, { left: 44, right: 44, top: 40, bottom: 34 });
  const topLeft = viewport.toCanvas({ xMm: bounds.minXMm, yMm: bounds.maxYMm });
  const topRight = viewport.toCanvas({ xMm: bounds.maxXMm, yMm: bounds.maxYMm });
  const bottomRight = viewport.toCanvas({ xMm: bounds.maxXMm, yMm: bounds.minYMm });
  const shapes = [
    drawRegion({ outline, holes: cuts.map((cut) => cut.contour) }, viewport),
    ...drawDimension({
      from: topLeft,
      to: topRight,
      offsetPx: 16,
      text: formatDimension(bounds.maxXMm - bounds.minXMm, formatter),
    }),
    ...drawDimension({
      from: topRight,
      to: bottomRight,
      offsetPx: 16,
      text: formatDimension(bounds.maxYMm - bounds.minYMm, formatter),
    }),
  ];
  return { ...size, shapes };
}

export function drawPlateThumbnail(geometry: PlateGeometry, size: CanvasSize): Drawing {
  const { outline, cuts, bounds } = layOutPlate(geometry).layout;
  const viewport = fitViewport(bounds, size, { left: 1, right: 1, top: 1, bottom: 1 });
  return { ...size, shapes: [drawRegion({ outline, holes: cuts.map((cut) => cut.contour) }, viewport, 'solid')] };
}
