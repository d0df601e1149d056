import type { Step } from './calculation';
import { atanDeg, cosDeg } from './trigonometry';

/** A round section has its diameter in both sizes. */
export type CompoundSection = { widthMm: number; heightMm: number; isRound?: boolean };

export type SectionCorner = 'topLeft' | 'topRight' | 'bottomRight' | 'bottomLeft';

/** Left and right are seen in the direction of travel, on both members. */
export type CompoundCut = {
  /** P: how much shorter the member gets per mm to the left. */
  lateralGradient: number;
  /** Q: how much shorter the member gets per mm upwards. */
  verticalGradient: number;
  /** Table swing, with the bottom face on the table. Positive: the left side is short. */
  mitreDeg: number;
  /** Blade tilt. Positive: the top is short. */
  bevelDeg: number;
  /** The scribed line on the side faces, from square. It is not the bevel. */
  sideLineDeg: number;
  /** Measured back from a square line round the bar at the long point. */
  marksMm: Record<SectionCorner, number>;
  /** The single saw setting for a round section. */
  plainCutDeg: number;
};

export function computeCompoundCut(
  lateralGradient: number,
  verticalGradient: number,
  { widthMm, heightMm }: CompoundSection,
): CompoundCut {
  const leftMm = (lateralGradient * widthMm) / 2;
  const topMm = (verticalGradient * heightMm) / 2;
  const centreMm = Math.abs(leftMm) + Math.abs(topMm);
  const mitreDeg = atanDeg(lateralGradient);
  return {
    lateralGradient,
    verticalGradient,
    mitreDeg,
    bevelDeg: atanDeg(verticalGradient * cosDeg(mitreDeg)),
    sideLineDeg: atanDeg(verticalGradient),
    marksMm: {
      topLeft: centreMm + (leftMm + topMm),
      topRight: centreMm - (leftMm - topMm),
      bottomRight: centreMm - (leftMm + topMm),
      bottomLeft: centreMm + (leftMm - topMm),
    },
    plainCutDeg: atanDeg(Math.hypot(lateralGradient, verticalGradient)),
  };
}

const CORNER_SIGNS: [SectionCorner, string, string][] = [
  ['topLeft', '+', '+'],
  ['topRight', '−', '+'],
  ['bottomRight', '−', '−'],
  ['bottomLeft', '+', '−'],
];

/** `formulas` give the two gradients. The symbols b and h must name earlier steps. */
export function listCompoundCutSteps(
  cut: CompoundCut,
  suffix: number,
  formulas: { lateral: string; vertical: string },
): Step[] {
  const [lateral, vertical, mitre, centre] = [`P${suffix}`, `Q${suffix}`, `m${suffix}`, `c${suffix}`];
  const { topLeft, bottomRight } = cut.marksMm;
  return [
    { symbol: lateral, formula: formulas.lateral, value: cut.lateralGradient, unit: 'ratio' },
    { symbol: vertical, formula: formulas.vertical, value: cut.verticalGradient, unit: 'ratio' },
    { symbol: mitre, label: 'compound.mitre', formula: `atan {${lateral}}`, value: cut.mitreDeg, unit: 'deg' },
    {
      symbol: `β${suffix}`,
      label: 'compound.bevel',
      formula: `atan({${vertical}} × cos {${mitre}})`,
      value: cut.bevelDeg,
      unit: 'deg',
    },
    {
      symbol: centre,
      label: 'compound.longPoint',
      formula: `(|{${lateral}}| × {b} + |{${vertical}}| × {h}) ÷ 2`,
      value: (topLeft + bottomRight) / 2,
      unit: 'mm',
    },
    ...CORNER_SIGNS.map(([corner, lateralSign, verticalSign], index): Step => ({
      symbol: `a${suffix}${index + 1}`,
      label: `compound.${corner}`,
      formula: `{${centre}} ${lateralSign} {${lateral}} × {b} ÷ 2 ${verticalSign} {${vertical}} × {h} ÷ 2`,
      value: cut.marksMm[corner],
      unit: 'mm',
    })),
  ];
}
