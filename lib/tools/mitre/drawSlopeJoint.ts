import type { SlopeJoint } from '../../calc';
import type { Drawing } from '../../drawing';
import { measureDistanceMm } from '../../geometry';
import { formatAnglePair, formatDimension } from '../formatFigures';
import {
  addDepthDimension,
  addNumberedMembers,
  addSlopeAngle,
  type MemberOutline,
  outlineMember,
} from '../jointSketch';
import { interpolatePoint, Sketch } from '../sketch';
import { getSlopeDeg } from '../slope';
import type { DrawingContext } from '../tool';
import { getOtherMember, type MitreValues } from './mitreValues';

const MARGINS_PX = { left: 34, right: 34, top: 42, bottom: 42 };

/** The member is drawn shortened, so this is shown only for the field in focus. */
function addLengthDimension(
  sketch: Sketch,
  { corners, isArriving }: MemberOutline,
  values: MitreValues,
  context: DrawingContext,
): void {
  const field = isArriving ? 'length1Mm' : 'length2Mm';
  if (field !== context.activeField) return;
  const [jointTop, jointBottom, freeBottom, freeTop] = corners;
  const depthFraction = { top: 0, centre: 0.5, bottom: 1 }[values.measuredAlong];
  const [atJoint, atFreeEnd] = [
    interpolatePoint(jointTop, jointBottom, depthFraction),
    interpolatePoint(freeTop, freeBottom, depthFraction),
  ];
  const offsetPx = 14 + measureDistanceMm(freeTop, atFreeEnd) * sketch.viewport.pxPerMm;
  const text = formatDimension(values[field], context.formatter);
  sketch.addDimension(atFreeEnd, atJoint, isArriving ? offsetPx : -offsetPx, { field, text });
}

export function drawSlopeJoint(values: MitreValues, joint: SlopeJoint, context: DrawingContext): Drawing {
  const [depth1Mm, depth2Mm] = [values.member.sizeMm, getOtherMember(values).sizeMm];
  const stubMm = 4 * Math.max(depth1Mm, depth2Mm);
  const topShortSign = joint.outsideEdge === 'bottom' ? 1 : -1;
  const first = outlineMember({
    headingDeg: getSlopeDeg(values.slope1),
    isArriving: true,
    depthMm: depth1Mm,
    setbackMm: topShortSign * joint.setbackMm[0],
    stubMm,
  });
  const second = outlineMember({
    headingDeg: getSlopeDeg(values.slope2),
    isArriving: false,
    depthMm: depth2Mm,
    setbackMm: topShortSign * joint.setbackMm[1],
    stubMm,
  });

  const sketch = new Sketch(context, [...first.corners, ...second.corners], MARGINS_PX);
  addNumberedMembers(sketch, [first, second]);
  addSlopeAngle(sketch, first, 'slope1');
  addSlopeAngle(sketch, second, 'slope2');
  addDepthDimension(sketch, first, 'member');
  addDepthDimension(sketch, second, values.hasOtherMember ? 'otherMember' : 'member');
  for (const member of [first, second]) addLengthDimension(sketch, member, values, context);
  const sawText = `${context.translate('mitre.saw')} ${formatAnglePair(joint.sawDeg, context.formatter)}`;
  const [topCorner, bottomCorner] = first.corners;
  const upwardDeg = 90 + (first.headingDeg + second.headingDeg) / 2;
  const hasSpaceAbove = joint.outsideEdge === 'top' || joint.includedDeg > 120;
  sketch.addLeader(hasSpaceAbove ? topCorner : bottomCorner, hasSpaceAbove ? upwardDeg : upwardDeg + 180, 20, {
    text: sawText,
  });
  return sketch.toDrawing();
}
