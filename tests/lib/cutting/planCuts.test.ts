import { planCuts } from '@/lib/cutting';
import { readKnownJobs } from '../../support/cuttingJobs';

const INCH_MM = 25.4;

function plan(parts, overrides = {}, options = { budgetMs: 200 }) {
  const job = {
    parts: parts.map(([lengthMm, quantity, sawAngleDeg]) => ({ lengthMm, quantity, sawAngleDeg })),
    stock: [{ lengthMm: 6000 }],
    offcuts: [],
    kerfMm: 3,
    trimMm: 0,
  };
  return planCuts({ ...job, ...overrides }, options);
}

describe('the fit rule', () => {
  test('6000 fits on 6000', async () => {
    expect((await plan([[6000, 1]])).bars).toMatchObject([{ stockMm: 6000, cutsMm: [6000], count: 1, leftoverMm: 0 }]);
  });

  test('2 × 3000 does not fit on 6000', async () => {
    expect((await plan([[3000, 2]])).bars).toMatchObject([{ cutsMm: [3000], count: 2, leftoverMm: 2997 }]);
  });

  test('decimal lengths fit exactly', async () => {
    expect((await plan([[2998.5, 2]])).newStockMm).toBe(6000);
  });

  test('ten 24 in parts fit on 20 ft without kerf', async () => {
    const { bars } = await plan([[24 * INCH_MM, 10]], { stock: [{ lengthMm: 240 * INCH_MM }], kerfMm: 0 });
    expect(bars).toMatchObject([{ count: 1, leftoverMm: 0 }]);
  });

  test('the end trim comes off each bar', async () => {
    expect((await plan([[2995, 2]], { trimMm: 10 })).bars).toMatchObject([{ count: 2, leftoverMm: 2992 }]);
  });

  test('a 45° piece is charged the kerf times √2', async () => {
    expect((await plan([[1080, 1, 45]])).bars[0].leftoverMm).toBeCloseTo(6000 - 1084.24, 2);
  });

  test('a mitred piece as long as the stock takes one such bar', async () => {
    const { bars } = await plan([[6000, 1, 45]], { stock: [{ lengthMm: 6000 }, { lengthMm: 12000 }] });
    expect(bars).toMatchObject([{ stockMm: 6000, count: 1 }]);
  });
});

describe('parts on no bar', () => {
  test.each([
    ['needsJoint', [6001, 2], {}, 2],
    ['noRoomForTrim', [6000, 1], { trimMm: 10 }, 1],
    ['outOfStock', [4000, 5], { stock: [{ lengthMm: 6000, count: 2 }] }, 3],
  ])('are listed as %s', async (reason, part, overrides, quantity) => {
    expect((await plan([part], overrides)).unplaced).toEqual([{ partIndex: 0, lengthMm: part[0], quantity, reason }]);
  });

  test('a part longer than the stock is cut from an offcut that holds it', async () => {
    expect((await plan([[7000, 1]], { offcuts: [{ lengthMm: 7500 }] })).unplaced).toEqual([]);
  });
});

describe('the search', () => {
  // First-fit pairs the 2400s and needs a third bar; 2400 + 2 × 1790 fits twice.
  const PARTS = [
    [2400, 2],
    [1790, 4],
  ];

  test('a budget of 0 gives first-fit, without a claim of proof', async () => {
    expect(await plan(PARTS, {}, { budgetMs: 0 })).toMatchObject({ newStockMm: 18000, provenOptimal: false });
  });

  test('reports the saving over first-fit', async () => {
    expect(await plan(PARTS)).toMatchObject({ newStockMm: 12000, savingMm: 6000, provenOptimal: true });
  });

  test('covers all parts with limited stock where first-fit runs short', async () => {
    expect((await plan(PARTS, { stock: [{ lengthMm: 6000, count: 2 }] })).unplaced).toEqual([]);
  });

  test('prefers one long leftover to two shorter ones', async () => {
    expect((await plan([[1000, 6]])).bars.map((bar) => bar.leftoverMm)).toEqual([985, 4997]);
  });

  test('takes the shortest offcut that serves', async () => {
    const offcuts = [{ lengthMm: 3000 }, { lengthMm: 1000 }, { lengthMm: 800 }];
    expect((await plan([[900, 1]], { offcuts })).bars).toMatchObject([{ stockMm: 1000, isOffcut: true }]);
  });

  test('yields to timers, and resolves when it is aborted', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 20);
    // Short stock leaves nothing to prove, so only the signal ends this search.
    const options = { budgetMs: Infinity, signal: controller.signal };
    expect((await plan(PARTS, { stock: [{ lengthMm: 6000, count: 1 }] }, options)).newStockMm).toBe(6000);
  });

  test.each(readKnownJobs())('proves the known optimum of $name', async ({ job, optimumMm }) => {
    expect(await planCuts(job, { budgetMs: 60_000 })).toMatchObject({ newStockMm: optimumMm, provenOptimal: true });
  });
});

test('plans bars that hold tens of thousands of pieces', async () => {
  const overrides = { stock: [{ lengthMm: 30_000 }], kerfMm: 0 };
  expect((await plan([[1, 50_000]], overrides)).newStockMm).toBe(60_000);
});

test('a job without parts needs no bars', async () => {
  expect(await plan([], { kerfMm: 0 })).toMatchObject({ bars: [], newStockMm: 0, provenOptimal: true });
});

test.each([
  ['lengthMm', [[Number.NaN, 1]], {}],
  ['quantity', [[100, 1.5]], {}],
  ['kerfMm', [[100, 1]], { kerfMm: -1 }],
])('rejects an invalid %s by name', async (name, parts, overrides) => {
  await expect(plan(parts, overrides)).rejects.toThrow(name);
});
