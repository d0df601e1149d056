import { TOLERANCE_MM } from '../geometry/contour';
import type { Step } from './calculation';
import { type ValidationFailure, rejectInput, toLength } from './inputRules';
import type { SpacingInput } from './spacingInput';
import { cosDeg, tanDeg } from './trigonometry';

export type BalusterCut = {
  /** The plumb clear height between the rails. */
  balusterEdgeMm: number;
  /** From long point to long point. */
  balusterOverallMm: number;
  /** From square. The two cuts are parallel. */
  endCutDeg: number;
};

function measureClearHeight(
  input: SpacingInput,
  heightMm: number,
  slopeDeg: number,
): { clearMm: number; steps: Step[] } {
  const { heightMeasured = 'plumbClear', railDepthsSumMm = 0 } = input;
  const divisionByCosine = input.kind === 'sloped' ? ' ÷ cos {s}' : '';
  const measuredStep: Step = { symbol: 'H0', label: `spacing.${heightMeasured}`, value: heightMm, unit: 'mm' };
  const clearStep = { symbol: 'H', label: 'spacing.plumbClear', unit: 'mm' } as const;
  switch (heightMeasured) {
    case 'plumbClear':
      return { clearMm: heightMm, steps: [{ ...clearStep, value: heightMm }] };
    case 'squareClear': {
      const clearMm = heightMm / cosDeg(slopeDeg);
      return { clearMm, steps: [measuredStep, { ...clearStep, formula: `{H0}${divisionByCosine}`, value: clearMm }] };
    }
    case 'plumbOverall': {
      const clearMm = heightMm - railDepthsSumMm / cosDeg(slopeDeg);
      const railsStep: Step = { symbol: 'd', label: 'spacing.railDepths', value: railDepthsSumMm, unit: 'mm' };
      const formula = `{H0} − {d}${divisionByCosine}`;
      return { clearMm, steps: [measuredStep, railsStep, { ...clearStep, formula, value: clearMm }] };
    }
  }
}

/** `cut` is undefined if the input has no height. */
export function measureBaluster(
  input: SpacingInput,
): { ok: true; cut?: BalusterCut; steps: Step[] } | ValidationFailure {
  const { heightMm, balusterWidthMm } = input;
  if (heightMm === undefined) return { ok: true, steps: [] };
  if (input.heightMeasured === 'plumbOverall' && input.railDepthsSumMm === undefined) {
    return rejectInput('railDepthsSumMm', 'field.empty');
  }

  const slopeDeg = input.kind === 'sloped' ? Math.abs(input.slopeDeg) : 0;
  const { clearMm, steps } = measureClearHeight(input, heightMm, slopeDeg);
  if (clearMm <= TOLERANCE_MM)
    return rejectInput('heightMm', 'spacing.railsFillHeight', { min: toLength(heightMm - clearMm) });

  const balusterOverallMm = clearMm + balusterWidthMm * tanDeg(slopeDeg);
  const overallStep: Step = {
    symbol: 'L',
    label: 'spacing.balusterLength',
    formula: '{H} + {w} × tan |{s}|',
    value: balusterOverallMm,
    unit: 'mm',
  };
  return {
    ok: true,
    cut: { balusterEdgeMm: clearMm, balusterOverallMm, endCutDeg: slopeDeg },
    steps: input.kind === 'sloped' ? [...steps, overallStep] : steps,
  };
}
