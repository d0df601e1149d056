import { computePlateMassKg, computeSheetMassKg, type SavedPlate } from '../plates/savedPlate';
import { getGrade, getProfile, type Grade, type Profile, REFERENCE_DENSITY_KG_M3 } from '../profiles';
import { MM_PER_M } from '../units';
import type { LineInput } from './line';

/** Some merchants invoice carbon steel at this density. */
export const TRADE_DENSITY_KG_M3 = 8000;

export type WeighedLine = Pick<LineInput, 'profileId' | 'gradeCode' | 'lengthMm' | 'quantity'>;
export type Totals = { massKg: number; tradeMassKg: number; lengthMm: number; pieceCount: number; paintAreaM2: number };
export type ProfileTotals = Totals & { profile: Profile; grade: Grade };

function computeMassKg(profile: Profile, densityKgM3: number, lengthMm: number): number {
  return profile.massKgPerM * (lengthMm / MM_PER_M) * (densityKgM3 / REFERENCE_DENSITY_KG_M3);
}

export function getTradeDensityKgM3({ material, densityKgM3 }: Grade): number {
  return material === 'carbon' || material === 'weathering' ? TRADE_DENSITY_KG_M3 : densityKgM3;
}

export function computeLineMassKg({ profileId, gradeCode, lengthMm, quantity }: WeighedLine): number {
  return computeMassKg(getProfile(profileId), getGrade(gradeCode).densityKgM3, lengthMm * quantity);
}

/** Groups lines of the same profile and grade, in order of first appearance. */
export function groupByProfile<Item extends Pick<LineInput, 'profileId' | 'gradeCode'>>(
  lines: Item[],
): { profile: Profile; grade: Grade; lines: Item[] }[] {
  const groups = new Map<string, { profile: Profile; grade: Grade; lines: Item[] }>();
  for (const line of lines) {
    const key = `${line.profileId} ${line.gradeCode}`;
    const group = groups.get(key);
    if (group) group.lines.push(line);
    else groups.set(key, { profile: getProfile(line.profileId), grade: getGrade(line.gradeCode), lines: [line] });
  }
  return [...groups.values()];
}

export function summarizeByProfile(allLines: WeighedLine[]): ProfileTotals[] {
  return groupByProfile(allLines).map(({ profile, grade, lines }) => {
    const lengthMm = lines.reduce((sumMm, line) => sumMm + line.lengthMm * line.quantity, 0);
    return {
      profile,
      grade,
      lengthMm,
      pieceCount: lines.reduce((count, line) => count + line.quantity, 0),
      massKg: computeMassKg(profile, grade.densityKgM3, lengthMm),
      tradeMassKg: computeMassKg(profile, getTradeDensityKgM3(grade), lengthMm),
      paintAreaM2: profile.surfaceM2PerM * (lengthMm / MM_PER_M),
    };
  });
}

/** A plate adds no bar length. Its paint area is both faces and every cut edge. */
export function summarizePlate(plate: SavedPlate): Totals {
  const { measures, geometry, gradeCode, quantity } = plate;
  const tradeDensityKgM3 = getTradeDensityKgM3(getGrade(gradeCode));
  const surfaceMm2 = 2 * measures.netAreaMm2 + measures.cutLengthMm * geometry.thicknessMm;
  return {
    lengthMm: 0,
    pieceCount: quantity,
    massKg: computePlateMassKg(plate),
    tradeMassKg: computeSheetMassKg(measures.netAreaMm2 * quantity, geometry.thicknessMm, tradeDensityKgM3),
    paintAreaM2: (surfaceMm2 * quantity) / MM_PER_M ** 2,
  };
}

export function sumTotals(parts: Totals[]): Totals {
  const sumField = (field: keyof Totals): number => parts.reduce((sum, part) => sum + part[field], 0);
  return {
    massKg: sumField('massKg'),
    tradeMassKg: sumField('tradeMassKg'),
    lengthMm: sumField('lengthMm'),
    pieceCount: sumField('pieceCount'),
    paintAreaM2: sumField('paintAreaM2'),
  };
}
