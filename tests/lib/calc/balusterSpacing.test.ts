import fc from 'fast-check';
import { balusterSpacing } from '@/lib/calc';
import { expectSolution, generateDecimal, listValidationIssues, matchRounded } from '../../support/calculation';

const STRAIGHT = { kind: 'straight', openingMm: 2000, balusterWidthMm: 12, maxGapMm: 99 };
const SLOPED = { kind: 'sloped', openingMm: 2400, balusterWidthMm: 14, maxGapMm: 99, slopeDeg: 35, heightMm: 800 };
const CURVED = { kind: 'curved', balusterWidthMm: 16, maxGapMm: 99 };

function computeSpacing(input) {
  return expectSolution(balusterSpacing(input)).result;
}

test.each([
  [STRAIGHT, { count: 18, gapMm: 93.89 }],
  [SLOPED, { count: 21, gapMm: 95.73, balusterOverallMm: 809.8 }],
  [
    { ...SLOPED, slopeDeg: -35 },
    { balusterOverallMm: 809.8, endCutDeg: 35 },
  ],
  [
    { ...CURVED, chordMm: 3000, riseMm: 400 },
    { radiusMm: 3012.5, angleDeg: 59.73, arcMm: 3140.26, count: 27, gapMm: 96.72 },
  ],
  // A 3-4-5 triangle: the chord lies 600 below the centre of a circle of radius 1000.
  [
    { ...CURVED, chordMm: 1600, riseMm: 1600 },
    { radiusMm: 1000, angleDeg: 253.74 },
  ],
])('%j gives %j', (input, expected) => {
  expect(computeSpacing(input)).toMatchObject(matchRounded(expected));
});

test('marks along a 35° rail start at 125.41 and step by 133.95', () => {
  const [firstMm, secondMm] = computeSpacing(SLOPED).centresAlongRailMm;
  expect([firstMm, secondMm - firstMm]).toEqual(matchRounded([125.41, 133.95]));
});

test('an opening that fits exactly gets no extra baluster', () => {
  // 11 gaps of 4 in and 10 pickets of 1/2 in.
  expect(computeSpacing({ kind: 'straight', openingMm: 49 * 25.4, balusterWidthMm: 12.7, maxGapMm: 101.6 }).count).toBe(
    10,
  );
});

test('an opening within the gap needs no baluster', () => {
  expect(balusterSpacing({ ...STRAIGHT, openingMm: 90 })).toMatchObject({
    result: { count: 0, gapMm: 90 },
    warnings: [{ code: 'spacing.noneNeeded' }],
  });
});

test('a curve measured on the outside face is spaced on the centre line and marked on the face', () => {
  const onCentre = computeSpacing({ ...CURVED, radiusMm: 1000, angleDeg: 90 });
  const onFace = computeSpacing({ ...CURVED, radiusMm: 1020, angleDeg: 90, measuredAt: 'outside', railWidthMm: 40 });
  expect(onFace).toMatchObject(
    matchRounded({ gapMm: onCentre.gapMm, centresAlongRailMm: onCentre.centresMm.map((centreMm) => 1.02 * centreMm) }),
  );
});

test.each([
  [{ ...STRAIGHT, openingMm: 105, balusterWidthMm: 200 }, 'balusterWidthMm: spacing.balusterTooWide'],
  [{ ...STRAIGHT, openingMm: 100_000, maxGapMm: 1 }, 'maxGapMm: spacing.tooMany'],
  [{ ...SLOPED, slopeDeg: 90 }, 'slopeDeg: tools.slopeRange'],
  [
    { ...SLOPED, heightMm: 80, heightMeasured: 'plumbOverall', railDepthsSumMm: 70 },
    'heightMm: spacing.railsFillHeight',
  ],
  [{ ...SLOPED, heightMeasured: 'plumbOverall' }, 'railDepthsSumMm: field.empty'],
  [
    { ...CURVED, radiusMm: 20, angleDeg: 90, measuredAt: 'outside', railWidthMm: 40 },
    'radiusMm: spacing.curveTooTight',
  ],
])('rejects %j', (input, expected) => {
  expect(listValidationIssues(balusterSpacing(input))).toEqual([expected]);
});

const straightInputs = fc.record({
  kind: fc.constant('straight'),
  openingMm: generateDecimal(300, 12_000),
  balusterWidthMm: generateDecimal(6, 60),
  maxGapMm: generateDecimal(60, 150),
});

test('the gaps and the widths sum to the opening', () => {
  const fillsOpening = fc.property(straightInputs, (input) => {
    const { nearEdgesMm, gapMm } = computeSpacing(input);
    const farEdgesMm = [0, ...nearEdgesMm.map((edgeMm) => edgeMm + input.balusterWidthMm)];
    const gapErrorsMm = [...nearEdgesMm, input.openingMm].map((edgeMm, index) =>
      Math.abs(edgeMm - farEdgesMm[index] - gapMm),
    );
    expect(Math.max(...gapErrorsMm)).toBeCloseTo(0, 6);
  });
  fc.assert(fillsOpening, { seed: 99, numRuns: 300 });
});

test('the count is the smallest that keeps the gap within the limit', () => {
  const isMinimal = fc.property(straightInputs, (input) => {
    let expectedCount = 0;
    while ((input.openingMm - expectedCount * input.balusterWidthMm) / (expectedCount + 1) > input.maxGapMm + 1e-9)
      expectedCount++;
    expect(computeSpacing(input).count).toBe(expectedCount);
  });
  fc.assert(isMinimal, { seed: 100, numRuns: 300 });
});
