import { toRadians } from '../geometry/angles';
import type { Step } from './calculation';
import { type MeasuringLine, type ValidationFailure, rejectInput } from './inputRules';
import type { CurvedSpacingInput, SlopedSpacingInput, SpacingInput } from './spacingInput';
import { atanDeg, cosDeg } from './trigonometry';

export type Arc = { radiusMm: number; angleDeg: number };

export type Opening = {
  ok: true;
  /** W: level, or along the balusters' centre line on a curve. */
  widthMm: number;
  /** Converts a distance along W to a distance on the rail that is marked. */
  railScale: number;
  /** Of the balusters' centre line. */
  arc?: Arc;
  steps: Step[];
};

const FACE_SIGNS: Record<MeasuringLine, number> = { inside: -1, centre: 0, outside: 1 };

function measureSlopedOpening({ openingMm, openingMeasured, slopeDeg }: SlopedSpacingInput): Opening {
  const railScale = 1 / cosDeg(slopeDeg);
  const isAlongRail = openingMeasured === 'alongRail';
  const widthMm = isAlongRail ? openingMm / railScale : openingMm;
  const slopeStep: Step = { symbol: 's', label: 'tools.slope', value: slopeDeg, unit: 'deg' };
  const levelStep: Step = { symbol: 'W', label: 'spacing.levelOpening', value: widthMm, unit: 'mm' };
  const railStep: Step = { symbol: 'Lr', label: 'spacing.railLength', value: widthMm * railScale, unit: 'mm' };
  const steps = isAlongRail
    ? [slopeStep, railStep, { ...levelStep, formula: '{Lr} × cos {s}' }]
    : [slopeStep, levelStep, { ...railStep, formula: '{W} ÷ cos {s}' }];
  return { ok: true, widthMm, railScale, steps };
}

/** The arc that the user measured, with the steps R and θ. */
function readMeasuredArc(input: CurvedSpacingInput): Arc & { steps: Step[] } {
  if (!('chordMm' in input)) {
    const { radiusMm, angleDeg } = input;
    const steps: Step[] = [
      { symbol: 'R', label: 'spacing.radius', value: radiusMm, unit: 'mm' },
      { symbol: 'θ', label: 'spacing.arcAngle', value: angleDeg, unit: 'deg' },
    ];
    return { radiusMm, angleDeg, steps };
  }
  const { chordMm, riseMm } = input;
  const radiusMm = chordMm ** 2 / (8 * riseMm) + riseMm / 2;
  const angleDeg = 4 * atanDeg((2 * riseMm) / chordMm);
  const steps: Step[] = [
    { symbol: 'c', label: 'spacing.chord', value: chordMm, unit: 'mm' },
    { symbol: 'f', label: 'spacing.arcRise', value: riseMm, unit: 'mm' },
    { symbol: 'R', label: 'spacing.radius', formula: '({c})² ÷ (8 × {f}) + {f} ÷ 2', value: radiusMm, unit: 'mm' },
    { symbol: 'θ', label: 'spacing.arcAngle', formula: '4 × atan(2 × {f} ÷ {c})', value: angleDeg, unit: 'deg' },
  ];
  return { radiusMm, angleDeg, steps };
}

function measureCurvedOpening(input: CurvedSpacingInput): Opening | ValidationFailure {
  const { measuredAt = 'centre', railWidthMm = 0 } = input;
  const { radiusMm: measuredRadiusMm, angleDeg, steps } = readMeasuredArc(input);
  const isOnFace = measuredAt !== 'centre';
  const radiusMm = measuredRadiusMm - (FACE_SIGNS[measuredAt] * railWidthMm) / 2;
  if (radiusMm <= input.balusterWidthMm / 2) {
    return rejectInput('chordMm' in input ? 'chordMm' : 'radiusMm', 'spacing.curveTooTight');
  }

  const widthMm = radiusMm * toRadians(angleDeg);
  const faceSteps: Step[] = [
    { symbol: 'b', label: 'spacing.railWidth', value: railWidthMm, unit: 'mm' },
    {
      symbol: 'Rc',
      label: 'spacing.centreRadius',
      formula: `{R} ${measuredAt === 'inside' ? '+' : '−'} {b} ÷ 2`,
      value: radiusMm,
      unit: 'mm',
    },
  ];
  const arcStep: Step = {
    symbol: 'W',
    label: 'spacing.arcLength',
    formula: `π × {${isOnFace ? 'Rc' : 'R'}} × {θ} ÷ 180°`,
    value: widthMm,
    unit: 'mm',
  };
  return {
    ok: true,
    widthMm,
    railScale: measuredRadiusMm / radiusMm,
    arc: { radiusMm, angleDeg },
    steps: [...steps, ...(isOnFace ? faceSteps : []), arcStep],
  };
}

export function measureOpening(input: SpacingInput): Opening | ValidationFailure {
  if (input.kind === 'sloped') return measureSlopedOpening(input);
  if (input.kind === 'curved') return measureCurvedOpening(input);
  const steps: Step[] = [{ symbol: 'W', label: 'spacing.opening', value: input.openingMm, unit: 'mm' }];
  return { ok: true, widthMm: input.openingMm, railScale: 1, steps };
}
