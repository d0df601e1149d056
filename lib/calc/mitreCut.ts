import { TOLERANCE_MM } from '../geometry/contour';
import type { Issue, Step } from './calculation';
import { toAngle } from './inputRules';
import { atanDeg, cosDeg, sinDeg, TOLERANCE_DEG } from './trigonometry';

/** `sawDeg` is measured from square. Both values are negative when the inner edge is the long one. */
export type MitreCut = { sawDeg: number; setbackMm: number };

export const SQUARE_CUT: MitreCut = { sawDeg: 0, setbackMm: 0 };

const MAX_SAW_SWING_DEG = 60;

/** The cut that joins the outer and the inner corner. `cornerDeg` is the included angle. */
export function computeMitreCut(cornerDeg: number, depthMm: number, otherDepthMm: number): MitreCut {
  const setbackMm = (otherDepthMm + depthMm * cosDeg(cornerDeg)) / sinDeg(cornerDeg);
  return { setbackMm, sawDeg: atanDeg(setbackMm / depthMm) };
}

/** The steps x`suffix` and m`suffix`. `symbols` name earlier steps. */
export function listMitreCutSteps(
  cut: MitreCut,
  suffix: number,
  symbols: { corner: string; depth: string; otherDepth: string },
): Step[] {
  const { corner, depth, otherDepth } = symbols;
  return [
    {
      symbol: `x${suffix}`,
      label: 'mitre.setback',
      formula: `({${otherDepth}} + {${depth}} × cos {${corner}}) ÷ sin {${corner}}`,
      value: cut.setbackMm,
      unit: 'mm',
    },
    {
      symbol: `m${suffix}`,
      label: 'mitre.sawSetting',
      formula: `atan({x${suffix}} ÷ {${depth}})`,
      value: cut.sawDeg,
      unit: 'deg',
    },
  ];
}

export function listSawSwingWarnings(sawDeg: number, field: string): Issue[] {
  return Math.abs(sawDeg) > MAX_SAW_SWING_DEG + TOLERANCE_DEG
    ? [{ field, code: 'mitre.beyondSaw', values: { limit: toAngle(MAX_SAW_SWING_DEG) } }]
    : [];
}

export function listMitreCutWarnings(cut: MitreCut, cornerDeg: number, field: string): Issue[] {
  const warnings = listSawSwingWarnings(cut.sawDeg, field);
  if (cut.setbackMm < -TOLERANCE_MM) {
    warnings.push({ field, code: 'mitre.innerEdgeLong', values: { angle: toAngle(90 - cornerDeg / 2) } });
  }
  return warnings;
}
