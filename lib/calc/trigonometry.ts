import { toDegrees, toRadians } from '../geometry/angles';

/** Angles that differ by less than this are equal. */
export const TOLERANCE_DEG = 1e-6;

export function sinDeg(angleDeg: number): number {
  return Math.sin(toRadians(angleDeg));
}

export function cosDeg(angleDeg: number): number {
  return Math.cos(toRadians(angleDeg));
}

export function tanDeg(angleDeg: number): number {
  return Math.tan(toRadians(angleDeg));
}

export function atanDeg(ratio: number): number {
  return toDegrees(Math.atan(ratio));
}
