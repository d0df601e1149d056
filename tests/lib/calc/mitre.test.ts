import fc from 'fast-check';
import { mitreFrame, mitreRectangle, mitreSlope, mitreSlopePieces } from '@/lib/calc';
import {
  expectSolution,
  generateDecimal,
  listValidationIssues,
  listWarningCodes,
  matchRounded,
} from '../../support/calculation';

function cutPiece({ cornerDeg = 90, depthMm = 40, otherDepthMm = depthMm, ...input }) {
  const end = { cornerDeg, otherDepthMm };
  return mitreFrame({ dimensionMm: 1000, measuredAt: 'outside', depthMm, ends: [end, end], kerfMm: 3, ...input });
}

describe('mitreFrame', () => {
  test.each([
    [{ measuredAt: 'inside' }, { sawDeg: [45, 45], outsideMm: 1080, insideMm: 1000, stockMm: 1084.24 }],
    [
      { dimensionMm: 500, cornerDeg: 120 },
      { sawDeg: [30, 30], outsideMm: 500, insideMm: 453.81, stockMm: 503.46 },
    ],
    [
      { depthMm: 60, otherDepthMm: 40 },
      { sawDeg: [33.69, 33.69], outsideMm: 1000, insideMm: 920, stockMm: 1003.61 },
    ],
    [{ depthMm: 40, otherDepthMm: 60 }, { sawDeg: [56.31, 56.31] }],
    [{ measuredAt: 'inside', quantity: 4 }, { sharedStockMm: 4216.97 }],
  ])('%j gives %j', (input, expected) => {
    expect(expectSolution(cutPiece(input)).result).toMatchObject(matchRounded(expected));
  });

  test('ends with different angles share no cuts', () => {
    const { result } = expectSolution(cutPiece({ ends: [{ cornerDeg: 90, otherDepthMm: 40 }, null], quantity: 4 }));
    expect(result.sharedStockMm).toBeNull();
  });

  test.each([
    [{ dimensionMm: 80 }, 'dimensionMm: mitre.tooShort'],
    [{ cornerDeg: 0 }, 'ends.0.cornerDeg: field.range'],
    [{ cornerDeg: 180 }, 'ends.0.cornerDeg: field.range'],
    [{ quantity: 1.5 }, 'quantity: field.wholeRange'],
  ])('rejects %j', (input, expected) => {
    expect(listValidationIssues(cutPiece(input))).toContain(expected);
  });

  test.each([
    [{ cornerDeg: 60, kerfMm: 0 }, undefined],
    [{ cornerDeg: 59 }, 'mitre.beyondSaw'],
    [{ cornerDeg: 150, depthMm: 100, otherDepthMm: 40 }, 'mitre.innerEdgeLong'],
  ])('%j has the warning %s', (input, expected) => {
    expect(listWarningCodes(cutPiece(input))[0]).toBe(expected);
  });

  test('a triangular frame cut from inside sizes closes on the outside', () => {
    const corner = generateDecimal(20, 79);
    const depths = fc.array(generateDecimal(10, 80), { minLength: 3, maxLength: 3 });
    const closes = fc.property(corner, corner, depths, (firstDeg, secondDeg, depthsMm) => {
      // Side i runs from corner i to corner i + 1. The law of sines gives its inside size.
      const cornersDeg = [firstDeg, secondDeg, 180 - firstDeg - secondDeg];
      let [xMm, yMm, headingRad] = [0, 0, 0];
      for (const side of [0, 1, 2]) {
        const [next, previous] = [(side + 1) % 3, (side + 2) % 3];
        const { outsideMm } = expectSolution(
          cutPiece({
            dimensionMm: 5000 * Math.sin((cornersDeg[previous] * Math.PI) / 180),
            measuredAt: 'inside',
            depthMm: depthsMm[side],
            ends: [
              { cornerDeg: cornersDeg[side], otherDepthMm: depthsMm[previous] },
              { cornerDeg: cornersDeg[next], otherDepthMm: depthsMm[next] },
            ],
          }),
        ).result;
        xMm += outsideMm * Math.cos(headingRad);
        yMm += outsideMm * Math.sin(headingRad);
        headingRad += Math.PI * (1 - cornersDeg[next] / 180);
      }
      expect(Math.hypot(xMm, yMm)).toBeCloseTo(0, 6);
    });
    fc.assert(closes, { seed: 45, numRuns: 200 });
  });
});

describe('mitreRectangle', () => {
  const FRAME = { widthMm: 1120, heightMm: 780, measuredAt: 'inside', depthMm: 60, otherDepthMm: 40, kerfMm: 3 };

  test('a frame of 1200 × 900 outside has a diagonal of 1500', () => {
    expect(expectSolution(mitreRectangle(FRAME)).result).toMatchObject(
      matchRounded({
        horizontal: { overallMm: 1200, sawDeg: [33.69, 33.69] },
        vertical: { overallMm: 900, sawDeg: [56.31, 56.31] },
        diagonalMm: 1500,
      }),
    );
  });

  test('a square frame shares cuts like four equal pieces', () => {
    const { result } = expectSolution(mitreRectangle({ ...FRAME, widthMm: 1000, heightMm: 1000, depthMm: 40 }));
    expect(result.sharedStockMm).toBeCloseTo(4216.97, 2);
  });

  test('a frame with no opening names the size that is too small', () => {
    expect(listValidationIssues(mitreRectangle({ ...FRAME, measuredAt: 'outside', heightMm: 120 }))).toEqual([
      'heightMm: mitre.tooShort',
    ]);
  });
});

describe('mitreSlope', () => {
  const joinSlopes = (slope1Deg, slope2Deg, depth2Mm = 200) =>
    mitreSlope({ slope1Deg, slope2Deg, depth1Mm: 200, depth2Mm });

  test('35° to level is cut at 17.5° with the top long', () => {
    expect(expectSolution(joinSlopes(35, 0)).result).toMatchObject(
      matchRounded({ sawDeg: [17.5, 17.5], setbackMm: [63.06, 63.06], outsideEdge: 'top' }),
    );
  });

  test('equal slopes need no cut, even with unequal depths', () => {
    expect(joinSlopes(30, 30, 100)).toMatchObject({
      result: { sawDeg: [0, 0] },
      warnings: [{ code: 'mitre.noCutNeeded' }],
    });
  });

  test('rejects a member that doubles back', () => {
    expect(listValidationIssues(joinSlopes(90, -90))).toEqual(['slope2Deg: tools.doublesBack']);
  });
});

describe('mitreSlopePieces', () => {
  // A stringer that rises from the floor at 45° and levels off. The joint takes 200 × tan 22.5° = 82.84 off each bottom edge.
  const STRINGER = {
    slope1Deg: 45,
    slope2Deg: 0,
    depth1Mm: 200,
    depth2Mm: 200,
    length1Mm: 3000,
    length2Mm: 500,
    measuredAlong: 'top',
    farEnd1: 'level',
    farEnd2: 'square',
    kerfMm: 0,
  };

  test.each([
    [{}, 0, { sawDeg: [-45, -22.5], outsideMm: 2717.16, overallMm: 3000 }],
    [{}, 1, { sawDeg: [-22.5, 0], outsideMm: 417.16, overallMm: 500 }],
    [{ measuredAlong: 'bottom' }, 0, { overallMm: 3282.84 }],
    [{ farEnd1: 'plumb' }, 0, { sawDeg: [45, -22.5], overallMm: 3200 }],
    [{ slope1Deg: 35 }, 0, { sawDeg: [-55, -17.5] }],
    [{ slope2Deg: -45, farEnd2: 'level' }, 1, { sawDeg: [-45, -45], outsideMm: 100 }],
    [{ slope2Deg: -45, farEnd2: 'plumb' }, 1, { sawDeg: [-45, 45], overallMm: 700 }],
  ])('%j gives piece %d as %j', (changes, index, expected) => {
    expect(expectSolution(mitreSlopePieces({ ...STRINGER, ...changes })).result.pieces[index]).toMatchObject(
      matchRounded(expected),
    );
  });

  test.each([
    [{ farEnd2: 'level' }, 'farEnd2: mitre.cutAlongMember'],
    [{ length1Mm: 280 }, 'length1Mm: mitre.tooShort'],
  ])('rejects %j', (changes, expected) => {
    expect(listValidationIssues(mitreSlopePieces({ ...STRINGER, ...changes }))).toEqual([expected]);
  });
});
