import { cosDeg, type MitreCompoundInput, tanDeg } from '../../calc';
import type { Drawing } from '../../drawing';
import { ORIGIN, type Point } from '../../geometry';
import {
  addDepthDimension,
  addNumberedMembers,
  addSlopeAngle,
  type MemberOutline,
  outlineMember,
} from '../jointSketch';
import { createCaptionedView, movePoint, type Sketch } from '../sketch';
import type { DrawingContext } from '../tool';
import { mapCompoundFields } from './compoundValues';

/** Member 1 arrives at `fromDeg`. Member 2 leaves at `toDeg`, or a wall stands square to `toDeg`. */
type JointView = { fromDeg: number; toDeg: number; depthMm: number; caption: string; span: [number, number] };

const VIEW_SPLIT = 0.56;
const MARGINS_PX = { left: 34, right: 22, top: 42, bottom: 32 };
const PLAN_HEADING_DEG = 90;
/** A sharper turn would need an endless mitre in a flat view. */
const MAX_DRAWN_TURN_DEG = 160;
const HATCH_LINE_COUNT = 9;
const TURN_ARC_RADIUS_PX = 20;

function addWall(sketch: Sketch, [start, end]: [Point, Point], lengthMm: number, normalDeg: number): void {
  sketch.addLine([start, end], 'outline');
  const hatchLines = Array.from({ length: HATCH_LINE_COUNT }, (_, index) => {
    const root = movePoint(start, (lengthMm * index) / HATCH_LINE_COUNT, normalDeg + 90);
    return [root, movePoint(root, 10 / sketch.viewport.pxPerMm, normalDeg + 45)];
  });
  sketch.addRepeatedPolygons(hatchLines, 'thinLine');
}

function sketchJoint(
  input: MitreCompoundInput,
  { fromDeg, toDeg, depthMm, ...layout }: JointView,
  context: DrawingContext,
): { sketch: Sketch; first: MemberOutline; second?: MemberOutline } {
  const turnDeg = toDeg - fromDeg;
  const stubMm = 3.5 * depthMm;
  const createView = (extentPoints: Point[]): Sketch =>
    createCaptionedView(context, { ...layout, extentPoints, marginsPx: MARGINS_PX });
  if (input.joint === 'plumbFace') {
    const first = outlineMember({
      headingDeg: fromDeg,
      isArriving: true,
      depthMm,
      setbackMm: depthMm * tanDeg(turnDeg),
      stubMm,
    });
    const wallMm = depthMm / cosDeg(turnDeg) + 2 * depthMm;
    const wall: [Point, Point] = [movePoint(ORIGIN, wallMm / 2, toDeg - 90), movePoint(ORIGIN, wallMm / 2, toDeg + 90)];
    const sketch = createView([...first.corners, ...wall]);
    addNumberedMembers(sketch, [first]);
    addWall(sketch, wall, wallMm, toDeg);
    return { sketch, first };
  }
  const setbackMm = Math.sign(turnDeg) * depthMm * tanDeg(Math.min(Math.abs(turnDeg), MAX_DRAWN_TURN_DEG) / 2);
  const first = outlineMember({ headingDeg: fromDeg, isArriving: true, depthMm, setbackMm, stubMm });
  const second = outlineMember({ headingDeg: toDeg, isArriving: false, depthMm, setbackMm, stubMm });
  const sketch = createView([...first.corners, ...second.corners]);
  addNumberedMembers(sketch, [first, second]);
  return { sketch, first, second };
}

/** The slopes, in a side view with the turn straightened out, and the turn in a plan view. */
export function drawCompoundJoint(input: MitreCompoundInput, context: DrawingContext): Drawing {
  const fields = mapCompoundFields(input);
  const side = sketchJoint(
    input,
    {
      fromDeg: input.slope1Deg,
      toDeg: input.joint === 'twoMembers' ? input.slope2Deg : 0,
      depthMm: input.heightMm,
      caption: context.translate('tools.sideView'),
      span: [0, VIEW_SPLIT],
    },
    context,
  );
  addSlopeAngle(side.sketch, side.first, fields.slope1Deg);
  if (side.second) addSlopeAngle(side.sketch, side.second, fields.slope2Deg);
  addDepthDimension(side.sketch, side.first, fields.heightMm);

  const headings = { fromDeg: PLAN_HEADING_DEG, toDeg: PLAN_HEADING_DEG + input.turnDeg };
  const plan = sketchJoint(
    input,
    { ...headings, depthMm: input.widthMm, caption: context.translate('tools.planView'), span: [VIEW_SPLIT, 1] },
    context,
  );
  const turn = { ...headings, radiusPx: TURN_ARC_RADIUS_PX, field: fields.turnDeg };
  if (plan.second) {
    const [leftCorner, rightCorner] = plan.first.corners;
    plan.sketch.addAngle(input.turnDeg > 0 ? rightCorner : leftCorner, {
      ...turn,
      labelDeg: input.turnDeg > 0 ? 60 : 120,
    });
  } else {
    const wallNormalEnd = movePoint(ORIGIN, (TURN_ARC_RADIUS_PX + 5) / plan.sketch.viewport.pxPerMm, headings.toDeg);
    plan.sketch.addLine([ORIGIN, wallNormalEnd], 'thinLine', fields.turnDeg);
    plan.sketch.addAngle(ORIGIN, turn);
  }
  addDepthDimension(plan.sketch, plan.first, fields.widthMm);
  return side.sketch.toDrawing(plan.sketch);
}
