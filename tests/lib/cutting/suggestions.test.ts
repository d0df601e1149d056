import { countLinesFittingOffcuts, suggestLongStockMm } from '@/lib/cutting';

const PROFILE = { profileId: 'en-ipe-200', gradeCode: 'S235JR' };
const STOCK = [{ lengthMm: 6000, count: null }];

function createPlan(unplacedLengthMm, settings = {}) {
  return {
    settings: { stock: STOCK, stockByProfile: {}, trimMm: 0, ...settings },
    profiles: [{ ...PROFILE, unplaced: [{ lengthMm: unplacedLengthMm, reason: 'needsJoint' }] }],
  };
}

test.each([
  ['metric', 12_000],
  ['imperial', 12_192],
])('a piece that needs a joint gets the long %s mill length', (units, expectedMm) => {
  expect(suggestLongStockMm(createPlan(7000), units)).toBe(expectedMm);
});

test('no length is suggested that the piece and the trim exceed', () => {
  expect(suggestLongStockMm(createPlan(11_995, { trimMm: 10 }), 'metric')).toBeNull();
});

test('no length is suggested for a profile with its own stock', () => {
  expect(suggestLongStockMm(createPlan(7000, { stockByProfile: { 'en-ipe-200 S235JR': STOCK } }), 'metric')).toBeNull();
});

test('a line fits an offcut of its profile and grade that is long enough', () => {
  const offcuts = [600, 994].map((lengthMm) => ({ ...PROFILE, lengthMm }));
  const lines = [
    { ...PROFILE, lengthMm: 994 },
    { ...PROFILE, lengthMm: 995 },
    { ...PROFILE, gradeCode: 'S355J2', lengthMm: 500 },
  ];
  expect(countLinesFittingOffcuts(offcuts, lines, null)).toBe(1);
});
