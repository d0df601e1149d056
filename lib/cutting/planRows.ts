import type { BarPieces, PlanBar, ProfilePlan, ProjectPlan, SavedBar, SavedPlan } from './plan';
import type { CutAddress } from './planRepository';

/** Bars are numbered through the whole plan; `firstNumber` is that of the first of the identical bars. */
export type NumberedBar = { kind: 'bar'; bar: PlanBar; firstNumber: number; fullWidthMm: number };
export type PlanRow = { kind: 'profile'; profile: ProfilePlan } | NumberedBar;

export type SawBar = { kind: 'bar'; bar: SavedBar; number: number; tickedCutIndexes: number[] };
export type SawCut = CutAddress & { kind: 'cut'; piece: BarPieces };
export type SawRow = SawBar | SawCut;

export function numberBars({ profiles }: ProjectPlan): { profile: ProfilePlan; bars: NumberedBar[] }[] {
  let nextNumber = 1;
  return profiles.map((profile) => {
    const fullWidthMm = Math.max(...profile.bars.map((bar) => bar.stockMm));
    const bars = profile.bars.map((bar): NumberedBar => {
      const firstNumber = nextNumber;
      nextNumber += bar.count;
      return { kind: 'bar', bar, firstNumber, fullWidthMm };
    });
    return { profile, bars };
  });
}

/** Each profile, followed by its bars. */
export function listPlanRows(plan: ProjectPlan): PlanRow[] {
  return numberBars(plan).flatMap(({ profile, bars }): PlanRow[] => [{ kind: 'profile', profile }, ...bars]);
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
        rows.push({ kind: 'cut', barId: bar.id, copyIndex, cutIndex, piece });
      });
    }
  }
  return rows;
}

export function getCutKey({ barId, copyIndex, cutIndex }: CutAddress): string {
  return `${barId} ${copyIndex} ${cutIndex}`;
}

export function listTickedCutKeys({ id, ticks }: SavedBar): string[] {
  return Object.entries(ticks).flatMap(([copyIndex, cutIndexes]) =>
    cutIndexes.map((cutIndex) => getCutKey({ barId: id, copyIndex: Number(copyIndex), cutIndex })),
  );
}
