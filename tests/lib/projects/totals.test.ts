import { formatWorking } from '@/lib/calc';
import { getTranslator } from '@/lib/i18n';
import { computeLineMassKg, summarizeByProfile, sumTotals, weighLine } from '@/lib/projects';
import { createFormatter } from '@/lib/units';
import { createLineInput } from '../../support/projects';

// IPE 200: 22.4 kg/m and 0.768 m²/m in the Orange Book. The default line is 3 × 6 m.
test('mass is mass per length × length × quantity', () => {
  expect(computeLineMassKg(createLineInput())).toBeCloseTo(403.2, 9);
});

test('mass scales with the density of the grade', () => {
  expect(computeLineMassKg(createLineInput({ gradeCode: 'EN AW-6060 T6' }))).toBeCloseTo((403.2 * 2700) / 7850, 9);
});

test('HSS weighs its nominal wall, not its design area', () => {
  // AISC: HSS4X4X1/4 is 12.21 lb/ft.
  const line = createLineInput({ profileId: 'us-hss4x4x1_4', gradeCode: 'A500-C', lengthMm: 3048, quantity: 1 });
  expect(computeLineMassKg(line) / 0.45359237).toBeCloseTo(122.1, 4);
});

test('totals add up mass, length, pieces and paint area', () => {
  const totals = sumTotals(summarizeByProfile([createLineInput(), createLineInput({ lengthMm: 1000, quantity: 2 })]));
  expect(totals).toMatchObject({
    massKg: expect.closeTo(448),
    lengthMm: 20_000,
    pieceCount: 5,
    paintAreaM2: expect.closeTo(15.36),
  });
});

test('the summary separates grades of one profile', () => {
  const groups = summarizeByProfile([createLineInput(), createLineInput({ gradeCode: 'S355J2' }), createLineInput()]);
  expect(groups.map(({ grade, pieceCount }) => [grade.code, pieceCount])).toEqual([
    ['S235JR', 6],
    ['S355J2', 3],
  ]);
});

test.each([
  ['S235JR', 8000],
  ['1.4301', 7900],
])('the trade weight of %s uses %d kg/m³', (gradeCode, densityKgM3) => {
  expect(summarizeByProfile([createLineInput({ gradeCode })])[0].tradeMassKg).toBeCloseTo(
    (403.2 * densityKgM3) / 7850,
    9,
  );
});

test('the working of a line holds in imperial units', () => {
  const { working } = weighLine(
    createLineInput({ profileId: 'us-w8x31', gradeCode: 'A992', lengthMm: 3048, quantity: 2 }),
  );
  expect(formatWorking(working, createFormatter('en', 'imperial'), getTranslator('en')).at(-1)).toMatchObject({
    substitution: '31 lb/ft × 10 ft × 2 × 490.1 lb/ft³ ÷ 490.1 lb/ft³',
    result: '620.0 lb',
  });
});
