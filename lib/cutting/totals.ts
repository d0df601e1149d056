import { computeLineMassKg } from '../projects/totals';
import type { Pieces, PlanBar, ProfilePlan } from './plan';
import { sumBy } from './sum';

export type PlanTotals = {
  newBarCount: number;
  newStockMm: number;
  newMassKg: number;
  usedOffcutsMm: number;
  piecesMm: number;
  reusableMm: number;
  wasteMm: number;
  /** Of all bars, offcuts included. */
  wastePct: number;
  lowerBoundMm: number;
  savingMm: number;
  savingKg: number;
};

export function sumPiecesMm(pieces: Pieces[]): number {
  return sumBy(pieces, ({ lengthMm, quantity }) => lengthMm * quantity);
}

export function countPieces(pieces: { quantity: number }[]): number {
  return sumBy(pieces, ({ quantity }) => quantity);
}

/** The cuts, trim and scrap of one bar. A reusable leftover is not waste. */
export function measureWasteMm({ stockMm, pieces, leftoverMm, isLeftoverReusable }: PlanBar): number {
  return stockMm - sumPiecesMm(pieces) - (isLeftoverReusable ? leftoverMm : 0);
}

export function sumNewStockMm(bars: PlanBar[]): number {
  return sumBy(bars, (bar) => (bar.sourceOffcutId === null ? bar.stockMm * bar.count : 0));
}

export function summarizePlan(profiles: ProfilePlan[]): PlanTotals {
  const bars = profiles.flatMap((profile) => profile.bars);
  const sumBars = (measure: (bar: PlanBar) => number): number => sumBy(bars, (bar) => bar.count * measure(bar));
  const sumMassKg = (measureMm: (profile: ProfilePlan) => number): number =>
    sumBy(profiles, (profile) => computeLineMassKg({ ...profile, lengthMm: measureMm(profile), quantity: 1 }));
  const stockMm = sumBars((bar) => bar.stockMm);
  const newStockMm = sumNewStockMm(bars);
  const piecesMm = sumBars((bar) => sumPiecesMm(bar.pieces));
  const wasteMm = sumBars(measureWasteMm);
  return {
    newBarCount: sumBars((bar) => (bar.sourceOffcutId === null ? 1 : 0)),
    newStockMm,
    newMassKg: sumMassKg((profile) => sumNewStockMm(profile.bars)),
    usedOffcutsMm: stockMm - newStockMm,
    piecesMm,
    reusableMm: stockMm - piecesMm - wasteMm,
    wasteMm,
    wastePct: stockMm > 0 ? (100 * wasteMm) / stockMm : 0,
    lowerBoundMm: sumBy(profiles, (profile) => profile.lowerBoundMm),
    savingMm: sumBy(profiles, (profile) => profile.savingMm),
    savingKg: sumMassKg((profile) => profile.savingMm),
  };
}
