import fc from 'fast-check';
import { planCuts } from '@/lib/cutting';

const SLACK_MM = 1e-5;

function createJobArbitrary(maxPartCount, maxQuantity) {
  const lengthMm = fc.oneof(
    fc.integer({ min: 8000, max: 35_000 }).map((tenths) => tenths / 10),
    fc.integer({ min: 100, max: 3900 }).map((sixteenths) => (sixteenths * 25.4) / 16),
    fc.constantFrom(1200, 1500, 1998, 2000, 2998.5, 3000, 6000),
  );
  const part = fc.record({
    lengthMm,
    quantity: fc.integer({ min: 1, max: maxQuantity }),
    sawAngleDeg: fc.constantFrom(0, 0, 45),
  });
  const stockLength = fc.record({
    lengthMm: fc.constantFrom(4000, 6000, 6096, 7500),
    count: fc.option(fc.integer({ min: 1, max: 4 }), { freq: 2 }),
  });
  const offcut = fc.record({ lengthMm: fc.integer({ min: 500, max: 5000 }), quantity: fc.integer({ min: 1, max: 2 }) });
  const selector = (entry) => entry.lengthMm;
  return fc.noBias(
    fc.record({
      parts: fc.array(part, { minLength: 1, maxLength: maxPartCount }),
      stock: fc.uniqueArray(stockLength, { minLength: 1, maxLength: 3, selector }),
      offcuts: fc.uniqueArray(offcut, { maxLength: 2, selector }),
      kerfMm: fc.constantFrom(0, 3, 3.175),
      trimMm: fc.constantFrom(0, 0, 10),
    }),
  );
}

/** The pieces and their cuts fit, less one kerf for the last piece. A single piece needs no cut. */
function doPartsFit({ kerfMm, trimMm }, parts, stockMm) {
  const piecesMm = parts.reduce((sum, part) => sum + part.lengthMm, 0);
  const cutsMm = parts.reduce((sum, part) => sum + kerfMm / Math.cos((part.sawAngleDeg * Math.PI) / 180), -kerfMm);
  return trimMm + piecesMm + (parts.length > 1 ? cutsMm : 0) <= stockMm + SLACK_MM;
}

/** Tries every assignment of pieces to bars. */
function findLeastStockMm(job, pieces) {
  const sources = [
    ...job.offcuts.map(({ lengthMm, quantity }) => ({ lengthMm, count: quantity, costMm: 0 })),
    ...job.stock.map(({ lengthMm, count }) => ({ lengthMm, count: count ?? Infinity, costMm: lengthMm })),
  ];
  let leastMm = Infinity;
  function assignPiece(index, bars, costMm) {
    if (costMm >= leastMm) return;
    if (index === pieces.length) return void (leastMm = costMm);
    const newBars = sources
      .filter((source) => bars.filter((bar) => bar.source === source).length < source.count)
      .map((source) => ({ source, parts: [] }));
    for (const bar of [...bars, ...newBars]) {
      const parts = [...bar.parts, pieces[index]];
      if (!doPartsFit(job, parts, bar.source.lengthMm)) continue;
      const addedCostMm = bar.parts.length === 0 ? bar.source.costMm : 0;
      assignPiece(index + 1, [...bars.filter((other) => other !== bar), { ...bar, parts }], costMm + addedCostMm);
    }
  }
  assignPiece(0, [], 0);
  return leastMm;
}

function listPlacedPartIndexes({ bars }) {
  return bars.flatMap((bar) => Array(bar.count).fill(bar.partIndexes).flat());
}

function countBars({ bars }, lengthMm, isOffcut) {
  return bars
    .filter((bar) => bar.stockMm === lengthMm && bar.isOffcut === isOffcut)
    .reduce((sum, bar) => sum + bar.count, 0);
}

async function planSample(jobArbitrary, numRuns) {
  const cases = [];
  for (const job of fc.sample(jobArbitrary, { seed: 6000, numRuns }))
    cases.push({ job, plan: await planCuts(job, { budgetMs: 10 }) });
  return cases;
}

describe('on random jobs', () => {
  let cases;
  beforeAll(async () => {
    cases = await planSample(createJobArbitrary(8, 9), 300);
  });

  test('every piece is on a bar or listed as unplaced, exactly once', () => {
    for (const { job, plan } of cases) {
      const counts = job.parts.map(() => 0);
      for (const partIndex of listPlacedPartIndexes(plan)) counts[partIndex]++;
      for (const { partIndex, quantity } of plan.unplaced) counts[partIndex] += quantity;
      expect(counts).toEqual(job.parts.map((part) => part.quantity));
    }
  });

  test('no bar is overfull', () => {
    for (const { job, plan } of cases) {
      const isOverfull = (bar) =>
        !doPartsFit(
          job,
          bar.partIndexes.map((index) => job.parts[index]),
          bar.stockMm,
        );
      expect(plan.bars.filter(isOverfull)).toEqual([]);
    }
  });

  test('no stock count or offcut quantity is exceeded', () => {
    for (const { job, plan } of cases) {
      for (const { lengthMm, count } of job.stock)
        expect(countBars(plan, lengthMm, false)).toBeLessThanOrEqual(count ?? Infinity);
      for (const { lengthMm, quantity } of job.offcuts)
        expect(countBars(plan, lengthMm, true)).toBeLessThanOrEqual(quantity);
    }
  });

  test('no unused offcut holds a piece that is cut from a new bar', () => {
    for (const { job, plan } of cases) {
      const boughtParts = plan.bars
        .filter((bar) => !bar.isOffcut)
        .flatMap((bar) => bar.partIndexes.map((index) => job.parts[index]));
      const unusedOffcuts = job.offcuts.filter(({ lengthMm, quantity }) => countBars(plan, lengthMm, true) < quantity);
      expect(
        unusedOffcuts.filter(({ lengthMm }) => boughtParts.some((part) => doPartsFit(job, [part], lengthMm))),
      ).toEqual([]);
    }
  });

  test('no plan is worse than first-fit', async () => {
    for (const { job, plan } of cases) {
      const firstFit = await planCuts(job, { budgetMs: 0 });
      const sumUnplacedMm = ({ unplaced }) =>
        unplaced.reduce(
          (sum, { partIndex, lengthMm, quantity }) =>
            sum + quantity * (lengthMm + job.kerfMm * (job.parts[partIndex].sawAngleDeg ? Math.SQRT2 : 1)),
          0,
        );
      const extraUnplacedMm = sumUnplacedMm(plan) - sumUnplacedMm(firstFit);
      // Covering more pieces may take more stock.
      const excessMm = Math.abs(extraUnplacedMm) > SLACK_MM ? extraUnplacedMm : plan.newStockMm - firstFit.newStockMm;
      expect(excessMm).toBeLessThanOrEqual(0);
    }
  });
});

describe('on small jobs, against brute force', () => {
  let cases;
  beforeAll(async () => {
    const planned = await planSample(createJobArbitrary(4, 2), 300);
    cases = planned
      .filter(({ plan }) => plan.unplaced.length === 0)
      .map(({ job, plan }) => ({
        plan,
        leastMm: findLeastStockMm(
          job,
          job.parts.flatMap((part) => Array(part.quantity).fill(part)),
        ),
      }));
  });

  test('a plan that is proven optimal buys the least stock', () => {
    const provenCases = cases.filter(({ plan }) => plan.provenOptimal);
    expect(provenCases.length).toBeGreaterThan(100);
    for (const { plan, leastMm } of provenCases) expect(plan.newStockMm).toBe(leastMm);
  });

  test('the lower bound never exceeds the least stock', () => {
    for (const { plan, leastMm } of cases) expect(plan.lowerBoundMm).toBeLessThanOrEqual(leastMm);
  });
});
