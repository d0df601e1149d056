import { useMemo, useRef, useState } from 'react';
import type { CanvasPoint, CanvasSize } from '@/lib/drawing';
import {
  type Camera,
  type CameraViewport,
  createBlankCamera,
  createViewport,
  fitCamera,
  panCamera,
  type PlateLayout,
  zoomCamera,
} from '@/lib/plates';

export type CameraControls = {
  viewport: CameraViewport;
  /** The view follows the plate until the user pans or zooms. */
  isFitted: boolean;
  panBy: (change: CanvasPoint) => void;
  /** Zooms about the middle of the canvas. */
  zoomBy: (factor: number) => void;
  recordPinchFocus: (focus: CanvasPoint) => void;
  /** Zooms about the last recorded focus. */
  pinchBy: (factor: number) => void;
  /** While frozen, the viewport ignores the plate's and the canvas's size, so a dragged point stays under the finger. */
  setFrozen: (isFrozen: boolean) => void;
  fitView: () => void;
};

export function useCamera(layout: PlateLayout | null, gridMm: number, size: CanvasSize): CameraControls {
  const [manualCamera, setManualCamera] = useState<Camera | null>(null);
  const [frozenViewport, setFrozenViewport] = useState<CameraViewport | null>(null);
  const fitted = useMemo(() => (layout ? fitCamera(layout, size) : createBlankCamera(gridMm)), [layout, gridMm, size]);
  const camera = manualCamera ?? fitted;
  const viewport = useMemo(() => createViewport(camera, size), [camera, size]);
  const pinchFocus = useRef<CanvasPoint>({ xPx: 0, yPx: 0 });
  const zoomAt = (factor: number, focus: CanvasPoint): void =>
    setManualCamera((previous) => {
      const current = previous ?? fitted;
      return zoomCamera(current, factor, createViewport(current, size).toModel(focus), fitted);
    });
  return {
    viewport: frozenViewport ?? viewport,
    isFitted: manualCamera === null,
    panBy: (change) => setManualCamera((previous) => panCamera(previous ?? fitted, change)),
    zoomBy: (factor) => zoomAt(factor, { xPx: size.widthPx / 2, yPx: size.heightPx / 2 }),
    recordPinchFocus: (focus) => {
      pinchFocus.current = focus;
    },
    pinchBy: (factor) => zoomAt(factor, pinchFocus.current),
    setFrozen: (isFrozen) => setFrozenViewport(isFrozen ? viewport : null),
    fitView: () => setManualCamera(null),
  };
}
