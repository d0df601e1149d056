import type { BarPieces, PlanBar, ProfilePlan, ProjectPlan, SavedBar, SavedPlan } from './plan';
import type { CutAddress } from './planRepository';
import { sumBy } from './sum';
import { countPieces } from './totals';

/** Bars are numbered through the whole plan; `firstNumber` is that of the first of the identical bars. */
export type NumberedBar = { kind: 'bar'; bar: PlanBar; firstNumber: number; fullWidthMm: number };
export type PlanRow = { kind: 'profile'; profile: ProfilePlan } | NumberedBar;

export type SawBar = { kind: 'bar'; bar: SavedBar; number: number; tickedCutIndexes: number[] };
export type SawCut = CutAddress & { kind: 'cut'; piece: BarPieces; isTicked: boolean };
export type SawRow = SawBar | SawCut;

/** Each profile, followed by its bars: the order of the screen and of the PDF. */
export function listPlanRows({ profiles }: ProjectPlan): PlanRow[] {
  const rows: PlanRow[] = [];
  let firstNumber = 1;
  for (const profile of profiles) {
    rows.push({ kind: 'profile', profile });
    const fullWidthMm = Math.max(...profile.bars.map((bar) => bar.stockMm));
    for (const bar of profile.bars) {
      rows.push({ kind: 'bar', bar, firstNumber, fullWidthMm });
      firstNumber += bar.count;
    }
  }
  return rows;
}

/** Every single bar, followed by each of its cuts. */
export function listSawRows({ profiles }: SavedPlan): SawRow[] {
  const rows: SawRow[] = [];
  let number = 1;
  for (const bar of profiles.flatMap((profile) => profile.bars)) {
    const pieces = bar.pieces.flatMap((piece) => new Array<BarPieces>(piece.quantity).fill(piece));
    for (let copyIndex = 0; copyIndex < bar.count; copyIndex++) {
      const tickedCutIndexes = bar.ticks[copyIndex] ?? [];
      rows.push({ kind: 'bar', bar, number: number++, tickedCutIndexes });
      pieces.forEach((piece, cutIndex) => {
        rows.push({
          kind: 'cut',
          barId: bar.id,
          copyIndex,
          cutIndex,
          piece,
          isTicked: tickedCutIndexes.includes(cutIndex),
        });
      });
    }
  }
  return rows;
}

export function measureSawProgress(bars: PlanBar[]): { tickedCount: number; cutCount: number } {
  return {
    tickedCount: sumBy(bars, (bar) => Object.values(bar.ticks).flat().length),
    cutCount: sumBy(bars, (bar) => bar.count * countPieces(bar.pieces)),
  };
}
