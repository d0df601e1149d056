import { ORIGIN, type Point } from '../geometry';
import { movePoint, type Sketch } from './sketch';

/** A member in one view, with the joint at the origin. Left and right are seen in the direction of travel. */
export type MemberOutline = {
  headingDeg: number;
  /** Member 1 arrives at the joint; member 2 leaves it. */
  isArriving: boolean;
  /** Left and right at the joint, then right and left at the free end. */
  corners: [Point, Point, Point, Point];
  /** On the centre line, clear of the cut. */
  labelPoint: Point;
};

type MemberShape = {
  headingDeg: number;
  isArriving: boolean;
  depthMm: number;
  /** Positive if the left edge is the short one. */
  setbackMm: number;
  /** The drawn length of the short edge. */
  stubMm: number;
};

const SLOPE_ARC_RADIUS_PX = 40;

export function outlineMember({ headingDeg, isArriving, depthMm, setbackMm, stubMm }: MemberShape): MemberOutline {
  const awayDeg = isArriving ? headingDeg + 180 : headingDeg;
  const lengthMm = stubMm + Math.abs(setbackMm) / 2;
  const locatePoint = (awayMm: number, leftMm: number): Point =>
    movePoint(movePoint(ORIGIN, awayMm, awayDeg), leftMm, headingDeg + 90);
  return {
    headingDeg,
    isArriving,
    corners: [
      locatePoint(setbackMm / 2, depthMm / 2),
      locatePoint(-setbackMm / 2, -depthMm / 2),
      locatePoint(lengthMm, -depthMm / 2),
      locatePoint(lengthMm, depthMm / 2),
    ],
    labelPoint: locatePoint(lengthMm - 0.3 * stubMm, 0),
  };
}

export function addNumberedMembers(sketch: Sketch, members: MemberOutline[]): void {
  for (const [index, { corners, labelPoint }] of members.entries()) {
    sketch.addPolygon(corners);
    if (members.length > 1) sketch.addLabel(labelPoint, String(index + 1));
  }
}

/** Across the free end. */
export function addDepthDimension(sketch: Sketch, { corners, isArriving }: MemberOutline, field: string): void {
  const [, , freeRight, freeLeft] = corners;
  sketch.addDimension(freeRight, freeLeft, isArriving ? 10 : -10, { field, isFine: true });
}

/** Between level and the underside of a member in a side view. */
export function addSlopeAngle(sketch: Sketch, { corners, headingDeg, isArriving }: MemberOutline, field: string): void {
  const [, jointRight, freeRight] = corners;
  const [start, end] = isArriving ? [freeRight, jointRight] : [jointRight, freeRight];
  const isRising = headingDeg >= 0;
  const fromDeg = isRising ? 0 : 180;
  sketch.addAngle(isRising ? start : end, {
    fromDeg,
    toDeg: fromDeg + headingDeg,
    radiusPx: SLOPE_ARC_RADIUS_PX,
    labelDeg: -90,
    field,
  });
}
