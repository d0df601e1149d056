import fc from 'fast-check';
import { countPages, fishmouth } from '@/lib/calc';
import {
  expectSolution,
  generateDecimal,
  listValidationIssues,
  listWarningCodes,
  matchRounded,
} from '../../support/calculation';

const EQUAL_TEE = { mainOdMm: 42.4, branchOdMm: 42.4, wallMm: 2.6, angleDeg: 90, offsetMm: 0, stationCount: 4 };

test.each([
  [{}, { fromWorkPointMm: [21.2, 10.17, 21.2, 10.17], longPointMm: 10.17, depthMm: 11.03, wrapMm: 133.52 }],
  [
    { mainOdMm: 60.3, wallMm: 3.2, angleDeg: 45 },
    { fromWorkPointMm: [63.84, 34.21, 24.64, 34.21], longPointMm: 24.64, depthMm: 39.2 },
  ],
  [{ mainOdMm: 60.3, wallMm: 3.2, angleDeg: 135 }, { fromWorkPointMm: [63.84, 34.21, 24.64, 34.21] }],
  [
    { mainOdMm: 88.9, wallMm: 3.2, angleDeg: 60, offsetMm: 15 },
    { fromWorkPointMm: [60.56, 34.39, 37.92, 51.21], longPointMm: 32.02, depthMm: 30.02 },
  ],
  [{ contact: 'outside' }, { longPointMm: 0, depthMm: 21.2 }],
])('%j gives %j', (changes, expected) => {
  expect(expectSolution(fishmouth({ ...EQUAL_TEE, ...changes })).result).toMatchObject(matchRounded(expected));
});

test.each([
  [{ wallMm: 21.2 }, 'wallMm: tube.wallTooThick'],
  [{ branchOdMm: 60.3 }, 'branchOdMm: tube.branchTooWide'],
  [{ offsetMm: -3 }, 'offsetMm: tube.offsetTooLarge'],
  [{ offsetMm: 2, contact: 'outside' }, 'contact: tube.noOutsideLine'],
  [{ angleDeg: 0 }, 'angleDeg: field.range'],
])('rejects %j', (changes, expected) => {
  expect(listValidationIssues(fishmouth({ ...EQUAL_TEE, ...changes }))).toEqual([expected]);
});

test('warns when only the wall overhangs the main tube', () => {
  expect(listWarningCodes(fishmouth({ ...EQUAL_TEE, offsetMm: 2 }))).toEqual(['tube.overhang']);
});

test.each([
  [277, 297, 1],
  [277.1, 297, 2],
  [544, 297, 2],
  [5, 210, 1],
])('%d mm on pages of %d mm takes %d', (sizeMm, pageMm, expectedCount) => {
  expect(countPages(sizeMm, pageMm)).toBe(expectedCount);
});

const joints = fc.record({
  mainOdMm: generateDecimal(120, 400),
  branchOdMm: generateDecimal(30, 90),
  wallMm: generateDecimal(1, 10),
  angleDeg: generateDecimal(15, 90),
  offsetMm: generateDecimal(-15, 15),
  stationCount: fc.constant(24),
});

/** From the main tube's surface to a point of the branch's end. The main tube's axis is the x axis. */
function measureClearanceMm(
  { mainOdMm, angleDeg, offsetMm },
  { stationsDeg, fromWorkPointMm },
  stationIndex,
  radiusMm,
) {
  const [angleRad, stationRad] = [angleDeg, stationsDeg[stationIndex]].map((degrees) => (degrees * Math.PI) / 180);
  const yMm = offsetMm + radiusMm * Math.sin(stationRad);
  const zMm = fromWorkPointMm[stationIndex] * Math.sin(angleRad) - radiusMm * Math.cos(stationRad) * Math.cos(angleRad);
  return Math.hypot(yMm, zMm) - mainOdMm / 2;
}

test('the outside line lies on the main tube', () => {
  const liesOnMain = fc.property(joints, (joint) => {
    const cut = expectSolution(fishmouth({ ...joint, contact: 'outside' })).result;
    const clearancesMm = cut.stationsDeg.map((_, index) =>
      Math.abs(measureClearanceMm(joint, cut, index, joint.branchOdMm / 2)),
    );
    expect(Math.max(...clearancesMm)).toBeCloseTo(0, 6);
  });
  fc.assert(liesOnMain, { seed: 424, numRuns: 100 });
});

test('a square cut touches the main tube at every station without entering it', () => {
  const seats = fc.property(joints, (joint) => {
    const cut = expectSolution(fishmouth(joint)).result;
    const wallRadiiMm = Array.from({ length: 101 }, (_, step) => joint.branchOdMm / 2 - (joint.wallMm * step) / 100);
    for (const index of cut.stationsDeg.keys()) {
      expect(Math.min(...wallRadiiMm.map((radiusMm) => measureClearanceMm(joint, cut, index, radiusMm)))).toBeCloseTo(
        0,
        4,
      );
    }
  });
  fc.assert(seats, { seed: 425, numRuns: 50 });
});
