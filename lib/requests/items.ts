import * as z from 'zod/mini';
import type { PurchaseList } from '../cutting';
import type { SavedPlate } from '../plates/savedPlate';
import { lineInputSchema, SQUARE_END_CUTS, summarizeByProfile, summarizePlate, sumTotals } from '../projects';

export const requestLineSchema = z.safeExtend(lineInputSchema, {
  /** A stock length from the cutting plan, which the supplier does not cut. */
  isWholeBar: z.optional(z.boolean()),
});

export type RequestLine = z.infer<typeof requestLineSchema>;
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
