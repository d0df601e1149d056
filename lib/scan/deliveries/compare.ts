import { getProfile } from '../../profiles';
import { type Article, type CompleteDeliveryLine, type DeliveryLine, isLineComplete } from './delivery';
import { isGradeCompatible } from './matchGrade';
import type { OrderItem } from './orderItems';

export type Mismatch = 'wrongLength' | 'wrongGrade';
export type Difference = { kind: 'missing' | 'short' | 'over' | 'extra' | Mismatch; pieceCount: number };

/** The pieces of a delivered line that count towards one row. */
export type Allocation = { line: CompleteDeliveryLine; quantity: number; mismatches: Mismatch[] };

/** `item` is null for a delivered line that was not ordered. */
export type ComparisonRow = {
  key: string;
  article: Article;
  item: OrderItem | null;
  allocations: Allocation[];
  differences: Difference[];
  /** Ordered pieces for which nothing arrived, right or wrong. */
  outstandingCount: number;
};

export type Comparison = {
  rows: ComparisonRow[];
  orderedCount: number;
  /** Pieces that arrived as ordered, without any surplus. */
  correctCount: number;
  differingRowCount: number;
};

type ItemTally = { item: OrderItem; allocations: Allocation[] };

/** Rounding to whole millimetres or to 1/16 in changes a length by less than this. */
const LENGTH_TOLERANCE_MM = 1;

function getArticleKey({ profileId, plateIndex }: Article): string {
  return profileId ?? `plate ${plateIndex}`;
}

function getLengthKey(article: Article, offsetMm = 0): string {
  return `${getArticleKey(article)} ${Math.round(article.lengthMm ?? 0) + offsetMm}`;
}

function measureLengthGapMm(first: Article, second: Article): number {
  return Math.abs((first.lengthMm ?? 0) - (second.lengthMm ?? 0));
}

/** How `line` differs from `item`, the profile aside. */
export function listMismatches(line: DeliveryLine, item: OrderItem): Mismatch[] {
  const mismatches: Mismatch[] = [];
  if (measureLengthGapMm(line, item) >= LENGTH_TOLERANCE_MM) mismatches.push('wrongLength');
  if (item.profileId && !isGradeCompatible(line.gradeText, item.gradeCode, getProfile(item.profileId))) {
    mismatches.push('wrongGrade');
  }
  return mismatches;
}

function sumQuantities(entries: { quantity: number }[]): number {
  return entries.reduce((sum, { quantity }) => sum + quantity, 0);
}

function countOutstanding({ item, allocations }: ItemTally): number {
  return Math.max(0, item.quantity - sumQuantities(allocations));
}

function countCorrect({ item, allocations }: ItemTally): number {
  return Math.min(item.quantity, sumQuantities(allocations.filter(({ mismatches }) => mismatches.length === 0)));
}

function indexTallies(tallies: ItemTally[], getKey: (item: OrderItem) => string): Map<string, ItemTally[]> {
  const talliesByKey = new Map<string, ItemTally[]>();
  for (const tally of tallies) {
    const key = getKey(tally.item);
    const group = talliesByKey.get(key);
    if (group) group.push(tally);
    else talliesByKey.set(key, [tally]);
  }
  return talliesByKey;
}

/** Fills `candidates` in turn. The last one takes any surplus. */
function allocateLine(line: CompleteDeliveryLine, candidates: ItemTally[]): void {
  let remainingCount = line.quantity;
  for (const tally of candidates) {
    const quantity = tally === candidates.at(-1) ? remainingCount : Math.min(remainingCount, countOutstanding(tally));
    if (quantity > 0) tally.allocations.push({ line, quantity, mismatches: listMismatches(line, tally.item) });
    remainingCount -= quantity;
  }
}

/** Returns the lines that match no item. */
function allocateMatchingLines(tallies: ItemTally[], lines: CompleteDeliveryLine[]): CompleteDeliveryLine[] {
  const talliesByLength = indexTallies(tallies, getLengthKey);
  const matches = lines.map((line) => ({
    line,
    candidates: [-LENGTH_TOLERANCE_MM, 0, LENGTH_TOLERANCE_MM]
      .flatMap((offsetMm) => talliesByLength.get(getLengthKey(line, offsetMm)) ?? [])
      .filter(({ item }) => listMismatches(line, item).length === 0)
      .sort((first, second) => measureLengthGapMm(line, first.item) - measureLengthGapMm(line, second.item)),
  }));
  // A line without a grade fits several items, so it gets what the more specific lines leave open.
  matches.sort((first, second) => first.candidates.length - second.candidates.length);
  for (const { line, candidates } of matches) allocateLine(line, candidates);
  return matches.filter(({ candidates }) => candidates.length === 0).map(({ line }) => line);
}

/** Pairs each line with the most similar outstanding item of its profile. Returns the lines that have none. */
function allocateSubstitutes(tallies: ItemTally[], lines: CompleteDeliveryLine[]): CompleteDeliveryLine[] {
  const openTallies = tallies.filter((tally) => countOutstanding(tally) > 0);
  const talliesByArticle = indexTallies(openTallies, getArticleKey);
  const pairs = lines.flatMap((line) =>
    (talliesByArticle.get(getArticleKey(line)) ?? []).map((tally) => ({
      line,
      tally,
      mismatchCount: listMismatches(line, tally.item).length,
      gapMm: measureLengthGapMm(line, tally.item),
    })),
  );
  pairs.sort((first, second) => first.mismatchCount - second.mismatchCount || first.gapMm - second.gapMm);
  const unpairedLines = new Set(lines);
  for (const { line, tally } of pairs) {
    if (!unpairedLines.has(line) || countOutstanding(tally) === 0) continue;
    allocateLine(line, [tally]);
    unpairedLines.delete(line);
  }
  return [...unpairedLines];
}

function createItemRow(tally: ItemTally): ComparisonRow {
  const { item, allocations } = tally;
  const outstandingCount = countOutstanding(tally);
  const countMismatched = (mismatch: Mismatch): number =>
    sumQuantities(allocations.filter(({ mismatches }) => mismatches.includes(mismatch)));
  const counts: Difference[] = [
    { kind: allocations.length === 0 ? 'missing' : 'short', pieceCount: outstandingCount },
    { kind: 'wrongLength', pieceCount: countMismatched('wrongLength') },
    { kind: 'wrongGrade', pieceCount: countMismatched('wrongGrade') },
    { kind: 'over', pieceCount: sumQuantities(allocations) - item.quantity },
  ];
  const differences = counts.filter(({ pieceCount }) => pieceCount > 0);
  return { key: item.key, article: item, item, allocations, differences, outstandingCount };
}

function createExtraRow(line: CompleteDeliveryLine): ComparisonRow {
  return {
    key: line.id,
    article: line,
    item: null,
    allocations: [{ line, quantity: line.quantity, mismatches: [] }],
    differences: [{ kind: 'extra', pieceCount: line.quantity }],
    outstandingCount: 0,
  };
}

/** Compares an order with the lines of all its deliveries. Rows follow the order, and extra lines come last. */
export function compareDelivery(items: OrderItem[], lines: DeliveryLine[]): Comparison {
  const tallies = items.map((item): ItemTally => ({ item, allocations: [] }));
  const unmatchedLines = allocateMatchingLines(tallies, lines.filter(isLineComplete));
  const extraLines = allocateSubstitutes(tallies, unmatchedLines);
  const rows = [...tallies.map(createItemRow), ...extraLines.map(createExtraRow)];
  return {
    rows,
    orderedCount: sumQuantities(items),
    correctCount: tallies.reduce((sum, tally) => sum + countCorrect(tally), 0),
    differingRowCount: rows.filter(({ differences }) => differences.length > 0).length,
  };
}
