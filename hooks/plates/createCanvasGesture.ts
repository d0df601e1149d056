import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { CanvasPoint } from '@/lib/drawing';
import type { CameraControls } from './useCamera';
import type { Sketching } from './useSketching';

/** A touch that moves further than this is a drag. */
const TAP_SLOP_PX = 8;

/** Two fingers pan and zoom. One finger or the mouse sketches, or pans if `sketching` is null. */
export function createCanvasGesture(
  camera: CameraControls,
  sketching: Sketching | null,
  onTap: (at: CanvasPoint) => void,
): ComposedGesture {
  // The callbacks set React state, so they must not run on the UI thread.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PX)
    .onStart(({ x, y }) => onTap({ xPx: x, yPx: y }));
  const drag = Gesture.Pan()
    .withTestId('plate-drag')
    .runOnJS(true)
    .minDistance(TAP_SLOP_PX)
    .maxPointers(1)
    .onBegin(({ x, y }) => sketching?.recordTouchDown({ xPx: x, yPx: y }))
    .onStart(() => sketching?.startDrag())
    .onChange(({ x, y, changeX, changeY }) => {
      if (sketching) sketching.updateDrag({ xPx: x, yPx: y });
      else camera.panBy({ xPx: changeX, yPx: changeY });
    })
    .onEnd((_, isCompleted) => sketching?.endDrag(isCompleted ? 'completed' : 'cancelled'));
  const twoFingerPan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onStart(() => sketching?.endDrag('cancelled'))
    .onChange(({ changeX, changeY }) => camera.panBy({ xPx: changeX, yPx: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => sketching?.endDrag('cancelled'))
    // Touches are relative to the view on every platform; the event's own focal point is not.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second) camera.recordPinchFocus({ xPx: (first.x + second.x) / 2, yPx: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => camera.pinchBy(scaleChange));
  return Gesture.Race(tap, Gesture.Simultaneous(drag, twoFingerPan, pinch));
}
