import { changeLooseCount, createLayout, emptyBar, fillBar, type FilledRun, type Layout } from './layout';
import { countBars, measureDroppedCost, type Mix } from './mixes';
import { type Bin, getSizeInBin, type Item, mergeRuns, type Packing, type Steps } from './model';
import { drawSample, drawValue, type Random } from './random';
import { createTargetPicker, listTargets, offerPacking, type SearchState } from './searchState';

/** With `isEjecting`, the last piece is not loose and comes from a filled bar. */
type Move = { pieces: Item[]; isEjecting: boolean; work: number };

const SAMPLE_SIZE = 24;
const MAX_NODE_COUNT = 500;
/** Each further attempt at the same mix gets four times as many moves. */
const FIRST_MOVE_COUNT = 300;

function findLargestItem(items: Item[], maxSize: number): Item | undefined {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((items[middle] as Item).size > maxSize) low = middle + 1;
    else high = middle;
  }
  return items[low];
}

/** The tightest filling of `bin` with `oldestPiece`, other loose pieces and at most one piece from a filled bar. */
function findMove(layout: Layout, bin: Bin, oldestPiece: Item, random: Random): Move {
  const { items, looseCounts, runsByItem } = layout;
  const sample = drawSample(layout.loosePieces.slice(1), SAMPLE_SIZE, random);
  const allowedSlack = Math.floor(layout.spareCapacity / Math.max(1, layout.emptyBars.length - 1));
  const chosen = [oldestPiece];
  const move: Move = { pieces: chosen, isEjecting: false, work: 0 };
  let lowestScore = Infinity;
  let nodeCount = 0;

  function considerFilling(slack: number, isEjecting: boolean): void {
    // Ejecting empties another bar, so it must save more than the allowed slack. The fraction breaks ties.
    const score = isEjecting ? slack + allowedSlack + 1 : slack;
    if (score > lowestScore) return;
    const tieBrokenScore = score + random();
    if (tieBrokenScore >= lowestScore) return;
    lowestScore = tieBrokenScore;
    move.pieces = [...chosen];
    move.isEjecting = isEjecting;
  }

  function extendFilling(piece: Item, firstIndex: number, freeSize: number): void {
    nodeCount++;
    considerFilling(freeSize, false);
    const lastPiece = findLargestItem(items, freeSize);
    if (!lastPiece) return;
    changeLooseCount(layout, piece, -1);
    const isLoose = looseCounts[lastPiece.index] !== 0;
    chosen.push(lastPiece);
    if (isLoose || runsByItem[lastPiece.index]?.length !== 0) considerFilling(freeSize - lastPiece.size, !isLoose);
    chosen.pop();
    for (let index = firstIndex; index < sample.length; index++) {
      const nextPiece = sample[index] as Item;
      if (nextPiece.size > freeSize || sample.indexOf(nextPiece, firstIndex) < index) continue;
      if (nodeCount > MAX_NODE_COUNT || lowestScore < allowedSlack + 1) break;
      chosen.push(nextPiece);
      extendFilling(nextPiece, index + 1, freeSize - nextPiece.size);
      chosen.pop();
    }
    changeLooseCount(layout, piece, 1);
  }

  extendFilling(oldestPiece, 0, bin.capacity - getSizeInBin(oldestPiece, bin));
  move.work = 200 + 10 * sample.length + 25 * nodeCount;
  return move;
}

/** Draws a filled bar with a probability in proportion to its slack. */
function drawWastefulRun({ runs }: Layout, random: Random): FilledRun | undefined {
  let remainingSlack = Math.floor(random() * runs.reduce((slack, run) => slack + run.slack * run.count, 0));
  return runs.find((run) => (remainingSlack -= run.slack * run.count) < 0);
}

/** Places the oldest loose piece, or empties a bar to make room for it. Returns the work done, or 0 at a dead end. */
function makeMove(layout: Layout, oldestPiece: Item, random: Random): number {
  const holdsPiece = (bin: Bin): boolean => oldestPiece.length <= bin.usableLength;
  const bin = drawValue(layout.emptyBars.filter(holdsPiece), random);
  if (!bin || layout.spareCapacity < 0) {
    const run = bin
      ? drawWastefulRun(layout, random)
      : drawValue(
          layout.runs.filter((filled) => holdsPiece(filled.bin)),
          random,
        );
    if (!run) return 0;
    emptyBar(layout, run);
    return 50 + 3 * (layout.runs.length + layout.emptyBars.length);
  }
  const { pieces, isEjecting, work } = findMove(layout, bin, oldestPiece, random);
  if (isEjecting) {
    const holders = layout.runsByItem[(pieces.at(-1) as Item).index] as FilledRun[];
    emptyBar(layout, drawValue(holders, random) as FilledRun);
  }
  fillBar(layout, bin, pieces);
  return work + layout.emptyBars.length;
}

/** A random walk of ejection chains from `start`, which ends when `mix` holds every piece. */
function* packIntoMix(state: SearchState, start: Packing, mix: Mix, moveCount: number): Steps {
  if (mix.counts.includes(Infinity)) return;
  const layout = yield* createLayout(state.problem, start, mix);
  for (let moveIndex = 0; moveIndex < moveCount; moveIndex++) {
    if (state.unplacedSize === 0 && state.bestCost <= mix.cost) return;
    const oldestPiece = layout.loosePieces[0];
    if (!oldestPiece) return offerPacking(state, mergeRuns(state.problem, layout.runs));
    const work = makeMove(layout, oldestPiece, state.random);
    if (work === 0) return;
    yield work;
  }
}

/** Tries briefly to complete `packing` within the cheapest mix that is not ruled out. */
export function* completeByEjection(state: SearchState, packing: Packing): Steps {
  const mixes = yield* listTargets(state);
  const lowestCost = Math.min(...mixes.map((mix) => mix.cost));
  const counts = countBars(state.problem, packing);
  const pickTarget = createTargetPicker();
  const target = pickTarget(
    mixes.filter((mix) => mix.cost === lowestCost),
    (mix) => measureDroppedCost(state.problem, counts, mix),
  );
  if (target) yield* packIntoMix(state, packing, target.mix, FIRST_MOVE_COUNT);
}

/** Moves from the best packing to the nearest cheaper mix, for as long as it is run. */
export function* searchByEjection(state: SearchState): Steps {
  const pickTarget = createTargetPicker();
  for (;;) {
    const mixes = yield* listTargets(state);
    const counts = countBars(state.problem, state.best);
    const target = pickTarget(mixes, (mix) => measureDroppedCost(state.problem, counts, mix));
    yield 500 + 60 * mixes.length;
    if (target) yield* packIntoMix(state, state.best, target.mix, FIRST_MOVE_COUNT * 4 ** target.attemptCount);
  }
}
