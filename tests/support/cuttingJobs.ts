import { readFileSync } from 'node:fs';
import type { CutJob } from '../../lib/cutting';

export type KnownJob = { name: string; set: string; job: CutJob; optimumMm: number };

/** Reads jobs with a known optimum, in the format of docs/cutting.md. The default path holds the generated ones. */
export function readKnownJobs(path = 'tests/fixtures/cuttingJobs.jsonl'): KnownJob[] {
  const instances = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return instances.map(({ name, set, stockMm, kerfMm, parts, optimumBars, optimumStockMm }) => ({
    name,
    set,
    // The optima charge a kerf for the last piece too, so the kerf goes into the lengths.
    job: {
      parts: parts.map(([lengthMm, quantity]) => ({ lengthMm: lengthMm + kerfMm, quantity })),
      stock: stockMm.map((lengthMm) => ({ lengthMm })),
      offcuts: [],
      kerfMm: 0,
      trimMm: 0,
    },
    optimumMm: optimumStockMm ?? optimumBars * stockMm[0],
  }));
}
