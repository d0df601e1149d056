import { TOLERANCE_MM } from '../geometry/contour';
import { type BalusterCut, measureBaluster } from './balusterLength';
import { type Calculation, GEOMETRY_SOURCE, type Issue, type Step } from './calculation';
import { rejectInput } from './inputRules';
import { type SpacingInput, validateSpacingInput } from './spacingInput';
import { type Arc, measureOpening } from './spacingOpening';

type CurveMarks = Arc & {
  arcMm: number;
  /** The straight distance from the post to each centre, on the line that was measured. */
  centreChordsMm: number[];
};

/** Every mark is a running dimension from the face of the first post. */
export type Spacing = {
  count: number;
  gapMm: number;
  pitchMm: number;
  /** Level, or along the centre line of a curve. */
  clearOpeningMm: number;
  nearEdgesMm: number[];
  centresMm: number[];
  /** Along a sloped rail, or along the measured line of a curve. */
  railLengthMm: number;
  nearEdgesAlongRailMm: number[];
  centresAlongRailMm: number[];
} & Partial<BalusterCut & CurveMarks>;

const MAX_BALUSTER_COUNT = 2000;
/** Keeps an opening that fits exactly from getting one baluster too many. */
const COUNT_TOLERANCE = 1e-9;

function markCurve(arc: Arc, arcMm: number, centresMm: number[], railScale: number): CurveMarks {
  const diameterMm = 2 * arc.radiusMm;
  const centreChordsMm = centresMm.map((centreMm) => railScale * diameterMm * Math.sin(centreMm / diameterMm));
  return { ...arc, arcMm, centreChordsMm };
}

function listSpacingSteps({ balusterWidthMm, maxGapMm }: SpacingInput, { count, gapMm, pitchMm }: Spacing): Step[] {
  return [
    { symbol: 'w', label: 'spacing.balusterWidth', value: balusterWidthMm, unit: 'mm' },
    { symbol: 'g', label: 'spacing.maxGap', value: maxGapMm, unit: 'mm' },
    {
      symbol: 'n',
      label: 'spacing.balusters',
      formula: 'ceil(({W} − {g}) ÷ ({g} + {w}))',
      value: count,
      unit: 'count',
    },
    { symbol: 'a', label: 'spacing.gap', formula: '({W} − {n} × {w}) ÷ ({n} + 1)', value: gapMm, unit: 'mm' },
    { symbol: 'p', label: 'spacing.pitch', formula: '{a} + {w}', value: pitchMm, unit: 'mm' },
  ];
}

/** The fewest balusters that keep every gap equal and at most `maxGapMm`. */
export function balusterSpacing(input: SpacingInput): Calculation<Spacing> {
  const failure = validateSpacingInput(input);
  if (failure) return failure;
  const opening = measureOpening(input);
  if (!opening.ok) return opening;
  const baluster = measureBaluster(input);
  if (!baluster.ok) return baluster;

  const { balusterWidthMm, maxGapMm } = input;
  const { widthMm, railScale, arc } = opening;
  const count = Math.max(0, Math.ceil((widthMm - maxGapMm) / (maxGapMm + balusterWidthMm) - COUNT_TOLERANCE));
  if (count > MAX_BALUSTER_COUNT) {
    return rejectInput('maxGapMm', 'spacing.tooMany', { max: { value: MAX_BALUSTER_COUNT, unit: 'count' } });
  }
  const gapMm = (widthMm - count * balusterWidthMm) / (count + 1);
  if (gapMm <= TOLERANCE_MM) return rejectInput('balusterWidthMm', 'spacing.balusterTooWide');

  const pitchMm = gapMm + balusterWidthMm;
  const nearEdgesMm = Array.from({ length: count }, (_, index) => gapMm + index * pitchMm);
  const centresMm = nearEdgesMm.map((edgeMm) => edgeMm + balusterWidthMm / 2);
  const spacing: Spacing = {
    count,
    gapMm,
    pitchMm,
    clearOpeningMm: widthMm,
    nearEdgesMm,
    centresMm,
    railLengthMm: widthMm * railScale,
    nearEdgesAlongRailMm: nearEdgesMm.map((edgeMm) => edgeMm * railScale),
    centresAlongRailMm: centresMm.map((centreMm) => centreMm * railScale),
    ...baluster.cut,
    ...(arc && markCurve(arc, widthMm, centresMm, railScale)),
  };
  const working = [...opening.steps, ...listSpacingSteps(input, spacing), ...baluster.steps];
  const warnings: Issue[] = count === 0 ? [{ field: 'maxGapMm', code: 'spacing.noneNeeded' }] : [];
  return { ok: true, result: spacing, working, warnings, source: GEOMETRY_SOURCE };
}
