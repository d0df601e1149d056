import { MM_PER_INCH } from '../../units';
import { listFamilyProfiles } from '../catalogue';
import type { Family } from '../families';
import type { Profile } from '../profile';
import { tokenizeName } from './tokenize';
import type { NameUnit } from './vocabulary';

/** One sequence of numbers that finds a profile: its name, a short form of it, or its measured dimensions. */
export type SizeKey = {
  profile: Profile;
  kind: 'name' | 'shortName' | 'dimensions';
  unit: NameUnit;
  numbers: number[];
};
/** Keys by their first number, as `toIndexText` writes it. */
export type SizeIndex = Map<string, SizeKey[]>;

/** Thread size in inches by nominal diameter (EN 10255). */
const THREAD_INCHES: Record<number, number> = {
  8: 0.25,
  10: 0.375,
  15: 0.5,
  20: 0.75,
  25: 1,
  32: 1.25,
  40: 1.5,
  50: 2,
  65: 2.5,
  80: 3,
  100: 4,
  125: 5,
  150: 6,
};

const indexesByFamily = new Map<Family, SizeIndex>();

/** Two decimals, so that 3/16 and the tables' 0.188 share an entry. */
export function toIndexText(value: number): string {
  return String(Math.round(value * 100 + 1e-6) / 100);
}

function readDecimals(designation: string): number[] {
  return designation.match(/[\d.]+/g)?.map(Number) ?? [];
}

/** Profiles whose name is their dimensions: tubes, angles and bars. */
function listDimensionNameKeys(profile: Profile): SizeKey[] {
  const { section } = profile;
  const unit = profile.sizing === 'US' ? 'in' : 'mm';
  const toUnit = (valueMm: number): number =>
    unit === 'mm' ? valueMm : Math.round((valueMm / MM_PER_INCH) * 1e4) / 1e4;
  const height = toUnit(section.heightMm);
  const width = toUnit('tubeWidthMm' in section ? section.tubeWidthMm : section.widthMm);
  const thickness = 'thicknessMm' in section ? toUnit(section.thicknessMm) : 0;
  const createKey = (numbers: number[], kind: SizeKey['kind'] = 'name'): SizeKey => ({ profile, kind, unit, numbers });
  switch (section.shape) {
    case 'boxTube':
    case 'angle':
      return [
        createKey([height, width, thickness]),
        height === width ? createKey([height, thickness], 'shortName') : createKey([width, height, thickness]),
      ];
    case 'roundTube':
      return [createKey([height, thickness])];
    case 'flatBar':
      return [createKey([height, width]), createKey([width, height])];
    case 'squareBar':
      return [createKey([height]), createKey([height, width])];
    case 'roundBar':
    case 'hexBar':
      return [createKey([height])];
    default:
      return [createKey([height, width, thickness])];
  }
}

/** Pipe and threaded tube, which are named by nominal bore. */
function listBoreKeys(profile: Profile): SizeKey[] {
  const { numbers } = tokenizeName(profile.designation);
  const dimensionKeys = listDimensionNameKeys(profile).map((key): SizeKey => ({ ...key, kind: 'dimensions' }));
  if (profile.sizing === 'US') return [{ profile, kind: 'name', unit: 'in', numbers }, ...dimensionKeys];
  const threadInches = numbers.map((nominalMm) => THREAD_INCHES[nominalMm] ?? 0);
  return [
    { profile, kind: 'name', unit: 'mm', numbers },
    { profile, kind: 'name', unit: 'in', numbers: threadInches },
    ...dimensionKeys,
  ];
}

/** Beams, channels and tees, which are named by nominal depth and sometimes mass. */
function listRolledKeys(profile: Profile, webMm: number): SizeKey[] {
  const { heightMm, widthMm } = profile.section;
  const numbers = readDecimals(profile.designation);
  if (profile.sizing === 'US') {
    return [
      { profile, kind: 'name', unit: 'in', numbers },
      { profile, kind: 'name', unit: 'mm', numbers: readDecimals(profile.metricDesignation ?? '') },
    ];
  }
  const isTee = profile.family === 'T';
  const keys: SizeKey[] = [
    { profile, kind: 'name', unit: 'mm', numbers },
    { profile, kind: isTee ? 'name' : 'dimensions', unit: 'mm', numbers: [heightMm, widthMm, webMm] },
  ];
  if (isTee) keys.push({ profile, kind: 'shortName', unit: 'mm', numbers: [heightMm, webMm] });
  // "152 UC 23" leaves out the width of UC 152x152x23.
  if (numbers.length === 3)
    keys.push({ profile, kind: 'shortName', unit: 'mm', numbers: numbers.filter((_, index) => index !== 1) });
  return keys;
}

function listSizeKeys(profile: Profile): SizeKey[] {
  if ('webMm' in profile.section) return listRolledKeys(profile, profile.section.webMm);
  return profile.family === 'PIPE' || profile.family === 'THREADED'
    ? listBoreKeys(profile)
    : listDimensionNameKeys(profile);
}

function buildSizeIndex(family: Family): SizeIndex {
  const index: SizeIndex = new Map();
  for (const key of listFamilyProfiles(family).flatMap(listSizeKeys)) {
    const text = toIndexText(key.numbers[0] ?? 0);
    const keys = index.get(text);
    if (keys) keys.push(key);
    else index.set(text, [key]);
  }
  return index;
}

/** Built on first use, so start-up pays only for the families that a query names. */
export function getSizeIndex(family: Family): SizeIndex {
  const index = indexesByFamily.get(family) ?? buildSizeIndex(family);
  indexesByFamily.set(family, index);
  return index;
}
