import fc from 'fast-check';
import { MathUtils, Vector3 } from 'three';
import { mitreCompound } from '@/lib/calc';
import {
  expectSolution,
  generateDecimal,
  listValidationIssues,
  listWarningCodes,
  matchRounded,
} from '../../support/calculation';

const JOINT = { joint: 'twoMembers', slope1Deg: 0, slope2Deg: 35, turnDeg: 90, widthMm: 40, heightMm: 40 };
const CORNER_SIGNS = { topLeft: [1, 1], topRight: [-1, 1], bottomRight: [-1, -1], bottomLeft: [1, -1] };

function createCut(mitreDeg, bevelDeg, [topLeft, topRight, bottomRight, bottomLeft]) {
  return { mitreDeg, bevelDeg, marksMm: { topLeft, topRight, bottomRight, bottomLeft } };
}

/** The four corners of a cut end in space, with the joint at the origin. `direction` is -1 for member 1. */
function locateCorners({ marksMm }, { widthMm, heightMm }, { direction, slopeDeg, headingDeg = 0, rollDeg = 0 }) {
  const centreMm = Math.max(...Object.values(marksMm)) / 2;
  return Object.entries(CORNER_SIGNS).map(([corner, [leftSign, topSign]]) =>
    new Vector3(direction * (marksMm[corner] - centreMm), (leftSign * widthMm) / 2, (topSign * heightMm) / 2)
      .applyAxisAngle(new Vector3(-1, 0, 0), MathUtils.degToRad(rollDeg))
      .applyAxisAngle(new Vector3(0, -1, 0), MathUtils.degToRad(slopeDeg))
      .applyAxisAngle(new Vector3(0, 0, 1), MathUtils.degToRad(headingDeg)),
  );
}

function generateJoint(joint, maxTurnDeg) {
  return fc.record({
    joint: fc.constant(joint),
    slope1Deg: generateDecimal(-70, 70),
    slope2Deg: generateDecimal(-70, 70),
    turnDeg: generateDecimal(-maxTurnDeg, maxTurnDeg),
    widthMm: generateDecimal(5, 200),
    heightMm: generateDecimal(5, 200),
  });
}

test.each([
  [
    {},
    {
      deflectionDeg: 90,
      twistDeg: 35,
      member1: createCut(39.32, 23.93, [55.71, 22.94, 0, 32.77]),
      member2: createCut(45, 0, [40, 0, 0, 40]),
    },
  ],
  [
    { slope1Deg: 30, slope2Deg: 30, widthMm: 60 },
    {
      deflectionDeg: 75.52,
      twistDeg: 53.13,
      member1: createCut(34.72, 15.89, [55.43, 13.86, 0, 41.57]),
      member2: createCut(34.72, -15.89, [41.57, 0, 13.86, 55.43]),
    },
  ],
])('worked example %j', (changes, expected) => {
  expect(expectSolution(mitreCompound({ ...JOINT, ...changes })).result).toMatchObject(matchRounded(expected));
});

test('gives the published saw settings for 52° crown moulding', () => {
  const { member1 } = expectSolution(mitreCompound({ ...JOINT, slope2Deg: 52 })).result;
  expect(member1).toMatchObject(matchRounded({ mitreDeg: 31.619, bevelDeg: 33.863 }, 3));
});

test.each([
  [{}, ['compound.twistLeftDown']],
  [{ turnDeg: -90 }, ['compound.twistRightDown']],
  [{ turnDeg: 0 }, []],
  [{ slope1Deg: -35 }, []],
  [{ isRound: true }, []],
])('%j has the warnings %j', (changes, expected) => {
  expect(listWarningCodes(mitreCompound({ ...JOINT, ...changes }))).toEqual(expected);
});

test('round tube takes one plain cut at half the deflection', () => {
  const { member1 } = expectSolution(mitreCompound({ ...JOINT, slope1Deg: 30, slope2Deg: 30, isRound: true })).result;
  expect(member1.plainCutDeg).toBeCloseTo(75.52 / 2, 2);
});

test.each([
  [{ slope2Deg: 0, turnDeg: 180 }, 'turnDeg: tools.doublesBack'],
  [{ joint: 'plumbFace', turnDeg: 90 }, 'turnDeg: field.range'],
])('rejects %j', (changes, expected) => {
  expect(listValidationIssues(mitreCompound({ ...JOINT, ...changes }))).toEqual([expected]);
});

function measureCornerGapsMm(input, secondCut, rollDeg) {
  const first = locateCorners(expectSolution(mitreCompound(input)).result.member1, input, {
    direction: -1,
    slopeDeg: input.slope1Deg,
  });
  const second = locateCorners(secondCut, input, {
    direction: 1,
    slopeDeg: input.slope2Deg,
    headingDeg: input.turnDeg,
    rollDeg,
  });
  return first.map((corner, index) => corner.distanceTo(second[index]));
}

test("member 2, rolled by the twist and given member 1's cut, meets member 1 at every corner", () => {
  const isFlush = fc.property(generateJoint('twoMembers', 150), (input) => {
    const { member1, twistDeg } = expectSolution(mitreCompound(input)).result;
    expect(Math.max(...measureCornerGapsMm(input, member1, twistDeg))).toBeCloseTo(0, 6);
  });
  fc.assert(isFlush, { seed: 35, numRuns: 200 });
});

test('the cuts of both members lie in one plane', () => {
  const isCoplanar = fc.property(generateJoint('twoMembers', 150), (input) => {
    const { member1, member2 } = expectSolution(mitreCompound(input)).result;
    const [topLeft, topRight] = locateCorners(member1, input, { direction: -1, slopeDeg: input.slope1Deg });
    const normal = topLeft.cross(topRight).normalize();
    for (const corner of locateCorners(member2, input, {
      direction: 1,
      slopeDeg: input.slope2Deg,
      headingDeg: input.turnDeg,
    })) {
      expect(corner.dot(normal)).toBeCloseTo(0, 6);
    }
  });
  fc.assert(isCoplanar, { seed: 36, numRuns: 200 });
});

test('every corner of a cut against a wall lies on the wall', () => {
  const touchesWall = fc.property(generateJoint('plumbFace', 80), (input) => {
    const { member1 } = expectSolution(mitreCompound(input)).result;
    // The wall is the plane x = 0, and the turn would bring the heading to 0.
    for (const corner of locateCorners(member1, input, {
      direction: -1,
      slopeDeg: input.slope1Deg,
      headingDeg: -input.turnDeg,
    })) {
      expect(corner.x).toBeCloseTo(0, 6);
    }
  });
  fc.assert(touchesWall, { seed: 37, numRuns: 200 });
});
