import type { PurchaseList } from '../cutting';
import type { SavedPlate } from '../plates/savedPlate';
import { type LineInput, SQUARE_END_CUTS, summarizeByProfile, summarizePlate, sumTotals } from '../projects';

/** A whole bar is a stock length from the cutting plan, which the supplier does not cut. */
export type RequestLine = LineInput & { isWholeBar?: boolean };
export type RequestItems = { lines: RequestLine[]; plates: SavedPlate[] };
export type ItemTotals = { massKg: number; pieceCount: number };

export function sumItems({ lines, plates }: RequestItems): ItemTotals {
  const { massKg, pieceCount } = sumTotals([...summarizeByProfile(lines), ...plates.map(summarizePlate)]);
  return { massKg, pieceCount };
}

/** Drops database ids and fixes the key order, so that equal lists give equal JSON. */
export function serializeLines(lines: RequestLine[]): string {
  return JSON.stringify(
    lines.map(({ mark, profileId, gradeCode, lengthMm, endCuts, quantity, isWholeBar }) => ({
      mark,
      profileId,
      gradeCode,
      lengthMm,
      endCuts,
      quantity,
      isWholeBar,
    })),
  );
}

/** The plan's bars, followed by the parts that it does not cover, so that an order is never short. */
export function listPurchaseLines({ bars, uncoveredLines }: PurchaseList): RequestLine[] {
  const barLines = bars.map((bar) => ({ ...bar, mark: '', endCuts: SQUARE_END_CUTS, isWholeBar: true }));
  return [...barLines, ...uncoveredLines];
}
