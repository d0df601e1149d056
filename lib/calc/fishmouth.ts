import * as z from 'zod/mini';
import { PAGE_DIMENSIONS } from '../documents/page';
import { TOLERANCE_MM } from '../geometry/contour';
import { type Calculation, GEOMETRY_SOURCE, type Issue, type Step } from './calculation';
import { defineRange, type ValidationFailure, rejectInput, sizeRule, toLength, validateInput } from './inputRules';
import { countPages } from './pageTiling';
import { cosDeg, sinDeg } from './trigonometry';

/** What touches the main tube: a wall that is cut square, or the outside or inside line of a bevelled wall. */
export const TUBE_CONTACTS = ['square', 'outside', 'inside'] as const;
export const DEFAULT_PAPER_MM = 0.1;

const inputSchema = z.object({
  mainOdMm: sizeRule,
  branchOdMm: sizeRule,
  wallMm: sizeRule,
  /** Between the axes; 90 is a tee. */
  angleDeg: defineRange(1, 179, 'deg'),
  /** Moves the branch towards the 90° station. */
  offsetMm: defineRange(-2500, 2500, 'mm'),
  contact: z.optional(z.enum(TUBE_CONTACTS)),
  paperMm: z.optional(defineRange(0, 5, 'mm')),
  stationCount: z.optional(defineRange(4, 360, 'count')),
});

export type FishmouthInput = z.infer<typeof inputSchema>;
/** Stations start at the crotch and run anticlockwise, seen from the free end of the branch. */
export type Fishmouth = {
  stationsDeg: number[];
  /** Along the branch, from where the axes cross or pass closest. */
  fromWorkPointMm: number[];
  /** Back from the long point. */
  cutbackMm: number[];
  /** The cutback at equal steps from 0° to 360° inclusive. */
  curveMm: number[];
  longPointMm: number;
  depthMm: number;
  wrapMm: number;
  pagesAcrossA4Landscape: number;
  pagesAcrossLetterLandscape: number;
};

const CURVE_STEP_COUNT = 720;
const QUARTER_STATIONS_DEG = [0, 90, 180, 270];

export function getAcuteAngleDeg(angleDeg: number): number {
  return Math.min(angleDeg, 180 - angleDeg);
}

/** Returns a function of the station: the radius in the wall that touches the main tube, and the distance of the cut. */
function createContactSolver(input: FishmouthInput): (stationDeg: number) => { radiusMm: number; distanceMm: number } {
  const { offsetMm, contact = 'square' } = input;
  const mainRadiusMm = input.mainOdMm / 2;
  const outerMm = input.branchOdMm / 2;
  const innerMm = outerMm - input.wallMm;
  const acuteDeg = getAcuteAngleDeg(input.angleDeg);
  const [sinAngle, cosAngle] = [sinDeg(acuteDeg), cosDeg(acuteDeg)];

  const findRadiusMm = (sinStation: number, cosStation: number): number => {
    if (contact !== 'square') return contact === 'outside' ? outerMm : innerMm;
    if (Math.abs(sinStation) < 1e-9) return cosStation > 0 ? outerMm : innerMm;
    // A square cut must clear the whole wall, so it takes the radius at which the distance is largest.
    const gradient = (cosAngle * cosStation) / sinStation;
    const peakMm = ((mainRadiusMm * gradient) / Math.hypot(1, gradient) - offsetMm) / sinStation;
    return Math.min(outerMm, Math.max(innerMm, peakMm));
  };
  return (stationDeg) => {
    const sinStation = sinDeg(stationDeg);
    const cosStation = cosDeg(stationDeg);
    const radiusMm = findRadiusMm(sinStation, cosStation);
    const surfaceMm = Math.sqrt(Math.max(0, mainRadiusMm ** 2 - (offsetMm + radiusMm * sinStation) ** 2));
    return { radiusMm, distanceMm: (surfaceMm + radiusMm * cosStation * cosAngle) / sinAngle };
  };
}

/** How far the outside of the branch reaches past the side of the main tube. */
function measureOverhangMm({ mainOdMm, branchOdMm, offsetMm }: FishmouthInput): number {
  return Math.abs(offsetMm) + (branchOdMm - mainOdMm) / 2;
}

function checkFit(input: FishmouthInput): ValidationFailure | undefined {
  const { mainOdMm, branchOdMm, wallMm, offsetMm, contact } = input;
  if (wallMm >= branchOdMm / 2) return rejectInput('wallMm', 'tube.wallTooThick', { max: toLength(branchOdMm / 2) });
  const maxOffsetMm = (mainOdMm - branchOdMm) / 2 + wallMm;
  if (maxOffsetMm < -TOLERANCE_MM) return rejectInput('branchOdMm', 'tube.branchTooWide');
  if (Math.abs(offsetMm) > maxOffsetMm + TOLERANCE_MM) {
    return rejectInput('offsetMm', 'tube.offsetTooLarge', { max: toLength(maxOffsetMm) });
  }
  if (contact === 'outside' && measureOverhangMm(input) > TOLERANCE_MM)
    return rejectInput('contact', 'tube.noOutsideLine');
  return undefined;
}

function listSteps(input: FishmouthInput, { longPointMm, depthMm, wrapMm }: Fishmouth): Step[] {
  const solveContact = createContactSolver(input);
  const stationSteps = QUARTER_STATIONS_DEG.flatMap((stationDeg): Step[] => {
    const { radiusMm, distanceMm } = solveContact(stationDeg);
    const radius = `ρ${stationDeg}`;
    const formula = `(√(({R})² − ({e} + {${radius}} × sin ${stationDeg}°)²) + {${radius}} × cos ${stationDeg}° × cos {θ}) ÷ sin {θ}`;
    return [
      { symbol: radius, label: 'tube.contactRadius', value: radiusMm, unit: 'mm' },
      { symbol: `z${stationDeg}`, label: 'tube.fromWorkPoint', formula, value: distanceMm, unit: 'mm' },
    ];
  });
  return [
    { symbol: 'D', label: 'tube.mainDiameter', value: input.mainOdMm, unit: 'mm' },
    { symbol: 'd', label: 'tube.branchDiameter', value: input.branchOdMm, unit: 'mm' },
    { symbol: 't', label: 'tube.wall', value: input.wallMm, unit: 'mm' },
    { symbol: 'θ', label: 'tools.angle', value: getAcuteAngleDeg(input.angleDeg), unit: 'deg' },
    { symbol: 'e', label: 'tube.offset', value: input.offsetMm, unit: 'mm' },
    { symbol: 'p', label: 'tube.paper', value: input.paperMm ?? DEFAULT_PAPER_MM, unit: 'mm' },
    { symbol: 'R', label: 'spacing.radius', formula: '{D} ÷ 2', value: input.mainOdMm / 2, unit: 'mm' },
    ...stationSteps,
    { symbol: 'zmin', label: 'tube.longPoint', value: longPointMm, unit: 'mm' },
    { symbol: 'zmax', label: 'tube.shortPoint', value: longPointMm + depthMm, unit: 'mm' },
    { symbol: 'h', label: 'tube.depth', formula: '{zmax} − {zmin}', value: depthMm, unit: 'mm' },
    { symbol: 'U', label: 'tube.wrap', formula: 'π × ({d} + {p})', value: wrapMm, unit: 'mm' },
  ];
}

/** The cut that seats a round branch on a round main tube. */
export function fishmouth(input: FishmouthInput): Calculation<Fishmouth> {
  const failure = validateInput(inputSchema, input) ?? checkFit(input);
  if (failure) return failure;

  const { branchOdMm, paperMm = DEFAULT_PAPER_MM, stationCount = 8 } = input;
  const solveContact = createContactSolver(input);
  const stationsDeg = Array.from({ length: stationCount }, (_, index) => (360 * index) / stationCount);
  const fromWorkPointMm = stationsDeg.map((stationDeg) => solveContact(stationDeg).distanceMm);
  const distancesMm = Array.from(
    { length: CURVE_STEP_COUNT + 1 },
    (_, index) => solveContact((360 * index) / CURVE_STEP_COUNT).distanceMm,
  );
  // The long point is often between two stations, so the whole curve is searched.
  const longPointMm = Math.min(...distancesMm, ...fromWorkPointMm);
  const wrapMm = Math.PI * (branchOdMm + paperMm);
  const result = {
    stationsDeg,
    fromWorkPointMm,
    cutbackMm: fromWorkPointMm.map((distanceMm) => distanceMm - longPointMm),
    curveMm: distancesMm.map((distanceMm) => distanceMm - longPointMm),
    longPointMm,
    depthMm: Math.max(...distancesMm) - longPointMm,
    wrapMm,
    pagesAcrossA4Landscape: countPages(wrapMm, PAGE_DIMENSIONS.A4.heightMm),
    pagesAcrossLetterLandscape: countPages(wrapMm, PAGE_DIMENSIONS.Letter.heightMm),
  };
  const overhangMm = measureOverhangMm(input);
  const warnings: Issue[] =
    overhangMm > TOLERANCE_MM
      ? [{ field: 'branchOdMm', code: 'tube.overhang', values: { amount: toLength(overhangMm) } }]
      : [];
  return { ok: true, result, working: listSteps(input, result), warnings, source: GEOMETRY_SOURCE };
}
