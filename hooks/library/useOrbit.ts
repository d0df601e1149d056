import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

export type Orbit = { yawRad: number; pitchRad: number; zoom: number };
type OrbitControls = { orbit: Orbit; gesture: ComposedGesture; zoomBy: (factor: number) => void };

const INITIAL_ORBIT: Orbit = { yawRad: -0.6, pitchRad: 0.35, zoom: 1 };
const RAD_PER_POINT = 0.01;
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 2.6;

/** One finger turns the model and a pinch zooms it. */
export function useOrbit(): OrbitControls {
  const [orbit, setOrbit] = useState(INITIAL_ORBIT);
  const controls = useMemo(() => {
    const zoomBy = (factor: number): void =>
      setOrbit((previous) => ({ ...previous, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, previous.zoom * factor)) }));
    const turnBy = (changeX: number, changeY: number): void =>
      setOrbit(({ yawRad, pitchRad, zoom }) => ({
        yawRad: yawRad + changeX * RAD_PER_POINT,
        pitchRad: pitchRad + changeY * RAD_PER_POINT,
        zoom,
      }));
    // The callbacks set React state, so they must not run on the UI thread.
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(2)
      .maxPointers(1)
      .onChange((event) => turnBy(event.changeX, event.changeY));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange((event) => zoomBy(event.scaleChange));
    return { zoomBy, gesture: Gesture.Simultaneous(pan, pinch) };
  }, []);
  return { orbit, ...controls };
}
