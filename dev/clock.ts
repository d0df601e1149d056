import { createStoredDevState } from './devState';

export const clockOffsetMs = createStoredDevState('clockOffsetMs', 0);

export function getDevTimeMs(): number {
  return Date.now() + clockOffsetMs.get();
}
