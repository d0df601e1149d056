import { TOLERANCE_MM } from '../geometry';
import { UserError } from '../i18n/userError';
import type { LineInput } from '../projects/line';
import { groupByProfile } from '../projects/totals';
import { computeCutWidthMm, type CutBar } from './job';
import type { BarPieces, Pieces, PlanBar, ProfilePlan, ProjectPlan } from './plan';
import { startCutSearch } from './planCuts';
import type { PlanInputs } from './planInputs';
import { getProfileStock, PLAN_LIMITS, type PlanSettings, type ProfileAndGrade } from './planSettings';
import { runInSlices } from '../scheduling';
import { limitSteps, type SearchOptions } from './searchBudget';
import { interleaveSteps } from './solver/interleave';
import type { Steps } from './solver/model';
import { countPieces, sumNewStockMm } from './totals';

/** Each call continues the search and resolves to the best plan so far. A budget of 0 gives first-fit. */
export type ProjectSearch = (options: SearchOptions) => Promise<ProjectPlan>;

type ProfileSearch = { improve: () => Steps; getPlan: () => Steps<ProfilePlan> };

function getSawAngleDeg({ endCuts: [start, end] }: Pieces): number {
  return Math.max(Math.abs(start.angleDeg), Math.abs(end.angleDeg));
}

function getShapeKey({ lengthMm, endCuts }: Pieces): string {
  return [lengthMm, ...endCuts.map(({ angleDeg, side }) => (angleDeg === 0 ? '' : angleDeg + side))].join();
}

/** Subtracts the pieces on `keptBars` from `lines`: first those with the same mark, then any of the same shape. */
function subtractKeptPieces(lines: Pieces[], keptBars: PlanBar[]): { open: Pieces[]; surplus: Pieces[] } {
  const copyPieces = ({ lengthMm, quantity, mark, endCuts }: Pieces, count: number): Pieces => ({
    lengthMm,
    quantity: quantity * count,
    mark,
    endCuts,
  });
  const open = lines.map((line) => copyPieces(line, 1));
  const kept = keptBars.flatMap((bar) => bar.pieces.map((pieces) => copyPieces(pieces, bar.count)));
  const linesByShape = new Map<string, Pieces[]>(kept.map((pieces) => [getShapeKey(pieces), []]));
  for (const line of open) linesByShape.get(getShapeKey(line))?.push(line);
  for (const mustMatchMark of [true, false]) {
    for (const pieces of kept) {
      for (const line of linesByShape.get(getShapeKey(pieces)) ?? []) {
        if (mustMatchMark && line.mark !== pieces.mark) continue;
        const matchedCount = Math.min(line.quantity, pieces.quantity);
        line.quantity -= matchedCount;
        pieces.quantity -= matchedCount;
      }
    }
  }
  return { open, surplus: kept.filter((pieces) => pieces.quantity > 0) };
}

function toPlanBar(bar: CutBar, parts: Pieces[], { kerfMm, trimMm, minOffcutMm }: PlanSettings): PlanBar {
  const { stockMm, count, leftoverMm, partIndexes, offcutId } = bar;
  const piecesByPart = new Map<number, BarPieces>();
  for (const partIndex of partIndexes) {
    const part = parts[partIndex] as Pieces;
    const pieces = piecesByPart.get(partIndex) ?? {
      ...part,
      quantity: 0,
      cutWidthMm: computeCutWidthMm(kerfMm, getSawAngleDeg(part)),
    };
    pieces.quantity++;
    piecesByPart.set(partIndex, pieces);
  }
  return {
    id: null,
    stockMm,
    trimMm,
    count,
    pieces: [...piecesByPart.values()],
    leftoverMm,
    isLeftoverReusable: leftoverMm > 0 && leftoverMm + TOLERANCE_MM >= minOffcutMm,
    sourceOffcutId: offcutId ?? null,
    ticks: {},
  };
}

function* startProfileSearch(
  profile: ProfileAndGrade,
  { lines, keptBars, offcuts }: Pick<PlanInputs, 'lines' | 'keptBars' | 'offcuts'>,
  settings: PlanSettings,
): Steps<ProfileSearch> {
  const { open, surplus } = subtractKeptPieces(lines, keptBars);
  yield lines.length;
  const search = yield* startCutSearch({
    parts: open.map((part) => ({
      lengthMm: part.lengthMm,
      quantity: part.quantity,
      sawAngleDeg: getSawAngleDeg(part),
    })),
    stock: getProfileStock(settings, profile),
    offcuts: settings.usesOffcuts ? offcuts : [],
    kerfMm: settings.kerfMm,
    trimMm: settings.trimMm,
  });
  return {
    improve: search.improve,
    *getPlan() {
      const plan = yield* search.getPlan();
      const bars: PlanBar[] = [...keptBars];
      for (const bar of plan.bars) {
        bars.push(toPlanBar(bar, open, settings));
        yield bar.cutsMm.length;
      }
      return {
        ...profile,
        bars: [
          ...bars.filter((bar) => bar.sourceOffcutId !== null),
          ...bars.filter((bar) => bar.sourceOffcutId === null),
        ],
        unplaced: plan.unplaced.map(({ partIndex, quantity, reason }) => ({
          ...(open[partIndex] as Pieces),
          quantity,
          reason,
        })),
        surplus,
        provenOptimal: plan.provenOptimal,
        lowerBoundMm: sumNewStockMm(keptBars) + plan.lowerBoundMm,
        savingMm: plan.savingMm,
      };
    },
  };
}

export function isPlannable(lines: LineInput[]): boolean {
  const { maxPieceCount, maxLinesPerProfile } = PLAN_LIMITS;
  return (
    countPieces(lines) <= maxPieceCount &&
    groupByProfile(lines).every((group) => group.lines.length <= maxLinesPerProfile)
  );
}

/** Starts one search per profile and grade. Rejects with a UserError if the project exceeds `PLAN_LIMITS`. */
export async function startProjectSearch(inputs: PlanInputs, settings: PlanSettings): Promise<ProjectSearch> {
  if (!isPlannable(inputs.lines)) throw new UserError('cutting.tooLarge', PLAN_LIMITS);
  const searches: ProfileSearch[] = [];
  function* startSearches(): Steps {
    // A profile whose lines are all gone stays in the plan while it has kept bars.
    for (const { profile, grade, lines: members } of groupByProfile([...inputs.lines, ...inputs.keptBars])) {
      const profileInputs = {
        lines: members.filter((member) => 'endCuts' in member),
        keptBars: members.filter((member) => 'pieces' in member),
        offcuts: inputs.offcuts.filter(
          ({ profileId, gradeCode }) => profileId === profile.id && gradeCode === grade.code,
        ),
      };
      searches.push(
        yield* startProfileSearch({ profileId: profile.id, gradeCode: grade.code }, profileInputs, settings),
      );
    }
  }
  function* continueSearches({ budgetMs, signal }: SearchOptions): Steps<ProjectPlan> {
    const improvements = interleaveSteps(searches.map((search) => search.improve()));
    yield* limitSteps(improvements, performance.now() + budgetMs, signal);
    const profiles: ProfilePlan[] = [];
    for (const search of searches) profiles.push(yield* search.getPlan());
    return { settings, linesKey: inputs.linesKey, profiles };
  }
  await runInSlices(startSearches());
  return (options) => runInSlices(continueSearches(options));
}

export async function planProject(
  inputs: PlanInputs,
  settings: PlanSettings,
  options: SearchOptions,
): Promise<ProjectPlan> {
  const search = await startProjectSearch(inputs, settings);
  return search(options);
}
