import fc from 'fast-check';
import {
  BENDING_TOOL,
  COMPOUND_TOOL,
  createSlope,
  MITRE_TOOL,
  SPACING_TOOL,
  switchSlopeEntry,
  TUBE_TOOL,
} from '@/lib/tools';
import { generateDecimal } from '../../support/calculation';

/** Form values for each tool, with lengths from `lengths` and section sizes from `sizes`. */
export function listToolGenerators({ lengths, sizes, maxSlopeDeg, minAngleDeg }) {
  const angles = generateDecimal(minAngleDeg, 180 - minAngleDeg);
  const slopes = fc
    .tuple(generateDecimal(-maxSlopeDeg, maxSlopeDeg), fc.constantFrom('angle', 'riseAndRun'))
    .map(([angleDeg, entry]) => switchSlopeEntry(createSlope(angleDeg, 'metric'), entry));
  const members = sizes.map((sizeMm) => ({ profileId: '', sizeMm }));
  const farEnds = fc.constantFrom('square', 'plumb', 'level');
  const measuredAt = fc.constantFrom('inside', 'centre', 'outside');
  const bendAngles = fc
    .tuple(fc.oneof(angles, fc.constantFrom(90, 180)), fc.constantFrom(1, -1))
    .map(([angleDeg, sign]) => sign * angleDeg);

  const mitre = fc.record({
    mode: fc.constantFrom('frame', 'piece', 'slope'),
    measuredAt,
    widthMm: lengths,
    heightMm: lengths,
    dimensionMm: lengths,
    quantity: fc.integer({ min: 1, max: 9 }),
    cornerDeg: angles,
    secondEnd: fc.constantFrom('same', 'square', 'other'),
    secondCornerDeg: angles,
    length1Mm: lengths,
    measuredAlong: fc.constantFrom('top', 'centre', 'bottom'),
    farEnd1: farEnds,
    farEnd2: farEnds,
    slope1: slopes,
    slope2: slopes,
    member: members,
    hasOtherMember: fc.boolean(),
    otherMember: members,
  });
  const compound = fc.record({
    joint: fc.constantFrom('twoMembers', 'plumbFace'),
    slope1: slopes,
    slope2: slopes,
    turnDeg: fc.oneof(angles, fc.constant(0)),
    skewDeg: generateDecimal(0, maxSlopeDeg),
    turnSide: fc.constantFrom('left', 'right'),
    sectionForm: fc.constantFrom('rectangular', 'round'),
    widthMm: sizes,
    heightMm: sizes,
    diameterMm: sizes,
  });
  const spacing = fc.record({
    kind: fc.constantFrom('straight', 'sloped', 'curved'),
    openingMm: lengths,
    openingMeasured: fc.constantFrom('horizontal', 'alongRail'),
    slope: slopes,
    curveEntry: fc.constantFrom('radiusAndAngle', 'chordAndRise'),
    radiusMm: lengths,
    angleDeg: generateDecimal(minAngleDeg, 360),
    chordMm: lengths,
    riseMm: lengths,
    measuredAt,
    baluster: members,
    heightMm: lengths,
    heightMeasured: fc.constantFrom('plumbClear', 'squareClear', 'plumbOverall'),
  });
  const bending = fc.integer({ min: 1, max: 9 }).chain((bendCount) =>
    fc.record({
      mode: fc.constantFrom('din', 'kFactor'),
      legsMm: fc.array(lengths, { minLength: bendCount + 1, maxLength: bendCount + 1 }),
      bendAnglesDeg: fc.array(bendAngles, { minLength: bendCount, maxLength: bendCount }),
      thicknessMm: generateDecimal(0.5, 25),
      insideRadiusMm: generateDecimal(0, 40),
    }),
  );
  const tube = fc
    .tuple(sizes, generateDecimal(1, 8), angles, generateDecimal(-1, 1))
    .map(([branchOdMm, diameterRatio, angleDeg, offsetRatio]) => ({
      branchOdMm,
      mainOdMm: diameterRatio * branchOdMm,
      wallMm: branchOdMm / 15,
      angleDeg,
      offsetMm: (offsetRatio * (diameterRatio - 1) * branchOdMm) / 2,
    }));
  return [
    { tool: MITRE_TOOL, changes: mitre },
    { tool: COMPOUND_TOOL, changes: compound },
    { tool: SPACING_TOOL, changes: spacing },
    { tool: BENDING_TOOL, changes: bending },
    { tool: TUBE_TOOL, changes: tube },
  ];
}
