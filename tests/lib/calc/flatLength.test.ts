import fc from 'fast-check';
import { findMinBendRadiusMm, flatLength, getStrengthClass } from '@/lib/calc';
import { measureAreaMm2 } from '@/lib/geometry';
import { foldLegs, outlineFoldedLegs } from '@/lib/tools/bending/foldSection';
import {
  expectSolution,
  generateDecimal,
  listValidationIssues,
  listWarningCodes,
  matchRounded,
} from '../../support/calculation';

function unfoldPlate(changes) {
  return flatLength({
    mode: 'din',
    legsMm: [50, 50],
    bendAnglesDeg: [90],
    thicknessMm: 2,
    insideRadiusMm: 2,
    ...changes,
  });
}

const TWO_BENDS = { legsMm: [40, 100, 60], bendAnglesDeg: [135, 45], thicknessMm: 4, insideRadiusMm: 6 };

test.each([
  [
    { mode: 'kFactor', kFactor: 0.33 },
    { flatMm: 96.18, bendLinesMm: [48.09] },
  ],
  [{}, { dinK: 0.65, deductionMm: [3.84], flatMm: 96.16 }],
  [{ bendAnglesDeg: [-90] }, { flatMm: 96.16 }],
  [TWO_BENDS, { dinK: 0.738, deductionMm: [2.385, 2.413], flatMm: 195.2, bendLinesMm: [38.81, 136.41] }],
  [
    { insideRadiusMm: 4, bendAnglesDeg: [180] },
    { deductionMm: [-3.08], flatMm: 103.08 },
  ],
  [{ insideRadiusMm: 20 }, { dinK: 1 }],
  [{ insideRadiusMm: 0 }, { dinK: 0 }],
  [{ bendAnglesDeg: [14.9] }, { deductionMm: [0], flatMm: 100 }],
  [{ bendAnglesDeg: [15], thicknessMm: 10, insideRadiusMm: 16 }, { deductionMm: [1.67] }],
])('%j gives %j', (changes, expected) => {
  expect(expectSolution(unfoldPlate(changes)).result).toMatchObject(matchRounded(expected));
});

test('DIN mode reports the deduction that it neglects on a shallow bend', () => {
  const { warnings } = expectSolution(unfoldPlate({ bendAnglesDeg: [14.999], thicknessMm: 10, insideRadiusMm: 16 }));
  expect(warnings).toMatchObject([
    { code: 'bending.neglectedDeduction', values: { amount: { value: matchRounded(1.67) } } },
  ]);
});

test.each([
  [{ insideRadiusMm: 2.5 }, []],
  [{ insideRadiusMm: 2.4 }, ['bending.smallRadius']],
  [{ insideRadiusMm: 2.5, strengthClass: 'S355' }, ['bending.smallRadius']],
  [{ thicknessMm: 25, insideRadiusMm: 20 }, ['bending.noRadiusData']],
  [{ insideRadiusMm: 3, mode: 'kFactor', kFactor: 0.65 }, ['bending.largeKFactor']],
])('%j has the warnings %j', (changes, expected) => {
  expect(listWarningCodes(unfoldPlate(changes))).toEqual(expected);
});

test.each([
  [1, 'S235JR', 1],
  [4, 'S235JR', 5],
  [4.1, 'S275JR', 8],
  [20, 'S355J2', 50],
  [3, '1.4301', 5],
])('%d mm of %s needs a radius of %d mm', (thicknessMm, gradeCode, expectedMm) => {
  expect(findMinBendRadiusMm(thicknessMm, getStrengthClass(gradeCode))).toBe(expectedMm);
});

test.each([
  [{ legsMm: [50, 7, 50], bendAnglesDeg: [90, 90] }, 'legsMm.1: bending.legTooShort'],
  [{ bendAnglesDeg: [0] }, 'bendAnglesDeg.0: bending.zeroAngle'],
  [{ bendAnglesDeg: [181] }, 'bendAnglesDeg.0: field.range'],
  [{ bendAnglesDeg: [90, 90] }, 'bendAnglesDeg: bending.bendCount'],
  [{ mode: 'kFactor', kFactor: 1.1 }, 'kFactor: field.range'],
])('rejects %j', (changes, expected) => {
  expect(listValidationIssues(unfoldPlate(changes))).toEqual([expected]);
});

test('with the neutral axis in the middle, the folded section has the area of the flat strip', () => {
  const bendAngles = fc.array(
    generateDecimal(-180, 180).filter((angleDeg) => Math.abs(angleDeg) >= 1),
    { minLength: 1, maxLength: 8 },
  );
  const keepsArea = fc.property(
    bendAngles,
    generateDecimal(1, 10),
    generateDecimal(1, 20),
    (bendAnglesDeg, thicknessMm, insideRadiusMm) => {
      const plate = {
        legsMm: [70, ...bendAnglesDeg.map((_, index) => 80 + 9 * index)],
        bendAnglesDeg,
        thicknessMm,
        insideRadiusMm,
      };
      const { flatMm, bends } = expectSolution(unfoldPlate({ ...plate, mode: 'kFactor', kFactor: 0.5 })).result;
      const section = outlineFoldedLegs(foldLegs(plate, bends), thicknessMm);
      expect(Math.abs(measureAreaMm2(section))).toBeCloseTo(flatMm * thicknessMm, 4);
    },
  );
  fc.assert(keepsArea, { seed: 6935, numRuns: 200 });
});
