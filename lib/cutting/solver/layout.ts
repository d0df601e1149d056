import { sumBy } from '../sum';
import { countBars, type Mix } from './mixes';
import {
  type Bin,
  getDemand,
  type Item,
  measureLoad,
  type Packing,
  type PatternRun,
  type Problem,
  type Steps,
} from './model';

/** `slack` is the unused capacity of one bar. */
export type FilledRun = PatternRun & { slack: number };

/** A packing into a fixed mix, in which some bars are empty and some pieces loose. */
export type Layout = {
  items: Item[];
  runs: FilledRun[];
  /** By item index; a run appears once for each such piece in its pattern. */
  runsByItem: FilledRun[][];
  emptyBars: Bin[];
  /** Oldest first. */
  loosePieces: Item[];
  /** By item index. */
  looseCounts: number[];
  /** The capacity of the empty bars less the size of the loose pieces. */
  spareCapacity: number;
};

export function changeLooseCount({ looseCounts }: Layout, { index }: Item, change: number): void {
  looseCounts[index] = (looseCounts[index] as number) + change;
}

function removeValue<Value>(values: Value[], value: Value): void {
  values.splice(values.indexOf(value), 1);
}

function addFilledRun(layout: Layout, run: PatternRun): FilledRun {
  const filledRun = { bin: run.bin, pieces: run.pieces, count: run.count, slack: run.bin.capacity - measureLoad(run) };
  layout.runs.push(filledRun);
  run.pieces.forEach((item) => layout.runsByItem[item.index]?.push(filledRun));
  layout.spareCapacity -= filledRun.slack * run.count;
  return filledRun;
}

/** Makes the pieces of one bar of `run` loose. */
export function emptyBar(layout: Layout, run: FilledRun): void {
  run.count--;
  if (run.count === 0) removeValue(layout.runs, run);
  run.pieces.forEach((item) => {
    if (run.count === 0) removeValue(layout.runsByItem[item.index] as FilledRun[], run);
    layout.loosePieces.push(item);
    changeLooseCount(layout, item, 1);
  });
  layout.emptyBars.push(run.bin);
  layout.spareCapacity += run.slack;
}

/** Puts loose `pieces` on an empty bar. */
export function fillBar(layout: Layout, bin: Bin, pieces: Item[]): void {
  pieces.forEach((item) => {
    removeValue(layout.loosePieces, item);
    changeLooseCount(layout, item, -1);
  });
  removeValue(layout.emptyBars, bin);
  addFilledRun(layout, { bin, pieces, count: 1 });
}

/** Starts from `packing`, and drops its least filled bars where `mix` has fewer. */
export function* createLayout(problem: Problem, packing: Packing, mix: Mix): Steps<Layout> {
  const { items, bins } = problem;
  const mixCapacity = sumBy(bins, (bin) => bin.capacity * (mix.counts[bin.index] as number));
  const layout: Layout = {
    items,
    runs: [],
    runsByItem: items.map(() => []),
    emptyBars: [],
    loosePieces: items.flatMap((item) => new Array<Item>(getDemand(packing, item)).fill(item)),
    looseCounts: [...packing.demands],
    spareCapacity: mixCapacity - sumBy(items, (item) => item.size * item.demand),
  };
  const runs = packing.runs.map((run) => addFilledRun(layout, run)).sort((first, second) => second.slack - first.slack);
  yield 50 * runs.length;
  const emptyCounts = countBars(problem, packing).map((count, index) => (mix.counts[index] as number) - count);
  for (const run of runs) {
    while (run.count > 0 && (emptyCounts[run.bin.index] as number) < 0) {
      emptyCounts[run.bin.index] = (emptyCounts[run.bin.index] as number) + 1;
      emptyBar(layout, run);
      yield 10 * run.pieces.length;
    }
  }
  layout.emptyBars = bins.flatMap((bin) => new Array<Bin>(emptyCounts[bin.index] as number).fill(bin));
  return layout;
}
