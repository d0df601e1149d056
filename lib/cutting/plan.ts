import type { LineInput } from '../projects';
import type { CutPlan, UnplacedReason } from './job';
import type { PlanSettings, ProfileAndGrade } from './planSettings';

/** `quantity` identical pieces. */
export type Pieces = Pick<LineInput, 'lengthMm' | 'quantity' | 'mark' | 'endCuts'>;
export type BarPieces = Pieces & { cutWidthMm: number };

/** The indexes of the ticked cuts, by the index of the bar among its identical copies. No entry is empty. */
export type Ticks = Record<number, number[]>;

/** `count` identical bars. `pieces` are those of one bar, in sawing order. */
export type PlanBar = {
  /** Null until it is saved. In an unsaved plan, a bar with an id is kept from the saved one. */
  id: string | null;
  stockMm: number;
  trimMm: number;
  count: number;
  pieces: BarPieces[];
  leftoverMm: number;
  /** The leftover goes to the offcut memory; otherwise it is scrap. */
  isLeftoverReusable: boolean;
  sourceOffcutId: string | null;
  ticks: Ticks;
};
export type SavedBar = PlanBar & ProfileAndGrade & { id: string; leftoverOffcutId: string | null };

export type ProfilePlan<Bar = PlanBar> = ProfileAndGrade &
  Pick<CutPlan, 'provenOptimal' | 'lowerBoundMm' | 'savingMm'> & {
    bars: Bar[];
    unplaced: (Pieces & { reason: UnplacedReason })[];
    /** Pieces on kept bars that the cut list no longer asks for. */
    surplus: Pieces[];
  };

export type ProjectPlan<Bar = PlanBar> = { settings: PlanSettings; linesKey: string; profiles: ProfilePlan<Bar>[] };
export type SavedPlan = ProjectPlan<SavedBar> & { savedAtMs: number };

/** Changes whenever the lines change in a way that a plan shows. */
export function createLinesKey(lines: LineInput[]): string {
  return JSON.stringify(
    lines.map(({ profileId, gradeCode, lengthMm, quantity, mark, endCuts: [start, end] }) => [
      profileId,
      gradeCode,
      lengthMm,
      quantity,
      mark,
      start.angleDeg + start.side + end.angleDeg + end.side,
    ]),
  );
}

export function listBars<Bar>({ profiles }: ProjectPlan<Bar>): Bar[] {
  return profiles.flatMap((profile) => profile.bars);
}
