import type { Step } from './calculation';
import type { Bend, FlatBlank, FlatLengthInput } from './flatLength';

function listFactorSteps({ kFactor, dinK }: FlatBlank): Step[] {
  const kFactorStep: Step = { symbol: 'K', label: 'bending.kFactor', value: kFactor, unit: 'ratio' };
  if (dinK === undefined) return [kFactorStep];
  const isClamped = dinK === 0 || dinK === 1;
  const formula = isClamped ? undefined : '0.65 + 0.5 × log({r} ÷ {t})';
  return [
    { symbol: 'k', label: 'bending.dinFactor', formula, value: dinK, unit: 'ratio' },
    { ...kFactorStep, formula: '{k} ÷ 2' },
  ];
}

function listBendSteps({ angleDeg, allowanceMm, deductionMm, isNeglected }: Bend, index: number): Step[] {
  const [angle, allowance] = [`α${index + 1}`, `BA${index + 1}`];
  const tangentFactor = Math.abs(angleDeg) < 90 ? ` × tan({${angle}} ÷ 2)` : '';
  return [
    { symbol: angle, label: 'bending.bendAngle', value: Math.abs(angleDeg), unit: 'deg' },
    {
      symbol: allowance,
      label: 'bending.allowance',
      formula: `π × ({r} + {K} × {t}) × {${angle}} ÷ 180°`,
      value: allowanceMm,
      unit: 'mm',
    },
    {
      symbol: `D${index + 1}`,
      label: 'bending.deduction',
      formula: isNeglected ? undefined : `2 × ({r} + {t})${tangentFactor} − {${allowance}}`,
      value: deductionMm,
      unit: 'mm',
    },
  ];
}

function createBendLineStep(lineMm: number, index: number): Step {
  const number = index + 1;
  const formula = index === 0 ? '{a1} − {D1} ÷ 2' : `{x${index}} + {a${number}} − ({D${index}} + {D${number}}) ÷ 2`;
  return { symbol: `x${number}`, label: 'bending.bendLine', formula, value: lineMm, unit: 'mm' };
}

export function listFlatLengthSteps(input: FlatLengthInput, blank: FlatBlank): Step[] {
  const legSum = input.legsMm.map((_, index) => `{a${index + 1}}`).join(' + ');
  const deductions = blank.bends.map((_, index) => ` − {D${index + 1}}`).join('');
  return [
    { symbol: 't', label: 'library.thickness', value: input.thicknessMm, unit: 'mm' },
    { symbol: 'r', label: 'bending.insideRadius', value: input.insideRadiusMm, unit: 'mm' },
    ...listFactorSteps(blank),
    ...input.legsMm.map((legMm, index): Step => ({
      symbol: `a${index + 1}`,
      label: 'bending.outsideLeg',
      value: legMm,
      unit: 'mm',
    })),
    ...blank.bends.flatMap(listBendSteps),
    { symbol: 'L', label: 'bending.flatLength', formula: legSum + deductions, value: blank.flatMm, unit: 'mm' },
    ...blank.bendLinesMm.map(createBendLineStep),
  ];
}
