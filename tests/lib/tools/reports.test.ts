import { getProfile } from '@/lib/profiles';
import {
  applyMemberProfile,
  BENDING_TOOL,
  COMPOUND_TOOL,
  createMember,
  createPieceLine,
  createSlope,
  findMemberProfile,
  listSheetBlocks,
  MITRE_TOOL,
  SPACING_TOOL,
} from '@/lib/tools';
import { createToolLocale, evaluateTool, listValidationIssues } from '../../support/calculation';

const TUBE_ID = 'en-rhs-60x40x3-cf';

function listLines(tool, changes, assemblyCount = 1) {
  const { pieces } = evaluateTool(tool, changes).report;
  return pieces.map((piece) =>
    createPieceLine(piece, 'S235JR', { mark: '', assemblyCount }, createToolLocale().formatter),
  );
}

function createEndCuts(startDeg, endDeg, side) {
  return [startDeg, endDeg].map((angleDeg) => ({ angleDeg, side }));
}

describe('pieces for the cut list', () => {
  test.each([
    [60, 'h', 1120],
    [40, 'b', 1080],
  ])('a frame with %d mm in view is cut across %s', (sizeMm, side, lengthMm) => {
    const [line] = listLines(MITRE_TOOL, {
      member: { profileId: TUBE_ID, sizeMm },
      measuredAt: 'inside',
      widthMm: 1000,
    });
    expect(line).toMatchObject({ profileId: TUBE_ID, lengthMm, quantity: 2, endCuts: createEndCuts(45, 45, side) });
  });

  test('the sides of a frame take the other profile', () => {
    const lines = listLines(MITRE_TOOL, { hasOtherMember: true, otherMember: createMember(TUBE_ID) });
    expect(lines.map(({ profileId }) => profileId)).toEqual(['en-shs-40x40x3-cf', TUBE_ID]);
  });

  test('a sloped baluster has parallel cuts and its overall length', () => {
    expect(listLines(SPACING_TOOL, { kind: 'sloped', slope: createSlope(45, 'metric') })).toMatchObject([
      { lengthMm: 812, endCuts: createEndCuts(45, -45, 'h') },
    ]);
  });

  test('a straight baluster has square cuts', () => {
    expect(listLines(SPACING_TOOL, {})[0].endCuts).toEqual(createEndCuts(0, 0, 'h'));
  });

  test('the number of sets multiplies every quantity', () => {
    expect(listLines(MITRE_TOOL, {}, 3).map(({ quantity }) => quantity)).toEqual([6, 6]);
  });

  test('a piece beyond the limits of a line is rejected with a reason', () => {
    expect(() => listLines(MITRE_TOOL, { widthMm: 30_000 })).toThrow('tools.pieceOutOfRange');
  });
});

describe('members', () => {
  test('a typed size that is no side of the profile detaches it', () => {
    expect(findMemberProfile({ profileId: TUBE_ID, sizeMm: 50 })).toBeUndefined();
  });

  test.each([
    [{ profileId: '', sizeMm: 40 }, 40],
    [{ profileId: '', sizeMm: 50 }, 60],
    [createMember('en-shs-40x40x3-cf'), 60],
  ])('picking a 60 × 40 tube for %j gives the size %d', (member, expectedMm) => {
    expect(applyMemberProfile(member, getProfile(TUBE_ID))).toEqual({ profileId: TUBE_ID, sizeMm: expectedMm });
  });
});

test('the set-out list rounds each mark by itself', () => {
  const { table } = evaluateTool(SPACING_TOOL, { openingMm: 2000 }).report.sections[1];
  // Steps of 106 would end at 1902.
  expect([0, 1, 2, 3, 4, 17].map((index) => table.formatRow(index)[2])).toEqual([
    '100',
    '206',
    '312',
    '418',
    '523',
    '1900',
  ]);
});

test.each([
  ['metric', '97 mm'],
  ['imperial', '3 13/16"'],
])('the %s cut size of a 96.16 mm blank is rounded up to %s', (units, expected) => {
  const { headline } = evaluateTool(
    BENDING_TOOL,
    { mode: 'din', legsMm: [50, 50], thicknessMm: 2, insideRadiusMm: 2 },
    units,
  );
  expect(headline[1].value).toBe(expected);
});

test('an empty field that is hidden is not rejected', () => {
  expect(
    listValidationIssues(evaluateTool(SPACING_TOOL, { radiusMm: Number.NaN, railDepthsSumMm: Number.NaN }).calculation),
  ).toEqual([]);
});

test('a run of 0 is rejected on its slope field', () => {
  const slope2 = { entry: 'riseAndRun', angleDeg: 0, riseMm: 180, runMm: 0 };
  expect(listValidationIssues(evaluateTool(COMPOUND_TOOL, { slope2 }).calculation)).toEqual([
    'slope2: tools.slopeRange',
  ]);
});

test.each([
  { tool: SPACING_TOOL, expectedTexts: ['Beta: check the results before you cut.'] },
  { tool: MITRE_TOOL, expectedTexts: [] },
])('the sheet of $tool.id has the warnings $expectedTexts', ({ tool, expectedTexts }) => {
  const { calculation, headline, report } = evaluateTool(tool);
  const blocks = listSheetBlocks({ toolId: tool.id, solution: calculation, headline, report }, createToolLocale());
  expect(blocks.filter(({ kind }) => kind === 'warning').map(({ text }) => text)).toEqual(expectedTexts);
});
