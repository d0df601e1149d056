import { parseCustomProfileId } from '../customProfile';
import { FAMILIES, type Family, FAMILY_INFO } from '../families';
import type { Process, Profile, Provenance, Section } from '../profile';
import { TABLES } from './tables';

/** The columns that every table starts with. Its section's dimensions follow. */
type Row = [
  id: string,
  designation: string,
  metricDesignation: string | null,
  process: Process | null,
  standard: string | null,
  isTradeSize: boolean,
  provenance: Provenance,
  sources: string,
  massKgPerM: number,
  areaCm2: number,
  iyCm4: number,
  izCm4: number,
  wyCm3: number,
  wzCm3: number,
  surfaceM2PerM: number,
  ...dimensions: number[],
];

const profilesByFamily = new Map<Family, Profile[]>();
let profilesById: Map<string, Profile> | undefined;

function loadFamily(family: Family): Profile[] {
  const { columns, rows } = TABLES[family];
  const { sizing, shape } = FAMILY_INFO[family];
  const firstDimensionIndex = columns.indexOf('heightMm');
  const dimensionNames = columns.slice(firstDimensionIndex);
  return (rows as Row[]).map((row) => {
    const section: Record<string, unknown> = { shape };
    dimensionNames.forEach((name, index) => {
      section[name] = row[firstDimensionIndex + index];
    });
    return {
      id: row[0],
      designation: row[1],
      metricDesignation: row[2],
      process: row[3],
      standard: row[4],
      isTradeSize: row[5],
      provenance: row[6],
      massKgPerM: row[8],
      areaCm2: row[9],
      iyCm4: row[10],
      izCm4: row[11],
      wyCm3: row[12],
      wzCm3: row[13],
      surfaceM2PerM: row[14],
      family,
      sizing,
      isCustom: false,
      section: section as Section,
    };
  });
}

/** Smallest first; cold-formed before hot-finished of the same size. */
export function listFamilyProfiles(family: Family): Profile[] {
  const profiles = profilesByFamily.get(family) ?? loadFamily(family);
  profilesByFamily.set(family, profiles);
  return profiles;
}

export function findProfile(id: string): Profile | undefined {
  profilesById ??= new Map(FAMILIES.flatMap(listFamilyProfiles).map((profile) => [profile.id, profile]));
  const known = profilesById.get(id);
  if (known) return known;
  const custom = parseCustomProfileId(id);
  if (custom) profilesById.set(id, custom);
  return custom;
}

/** For ids that were validated before they were stored. */
export function getProfile(id: string): Profile {
  const profile = findProfile(id);
  if (!profile) throw new Error(`Unknown profile id "${id}"`);
  return profile;
}

/** The catalogue sizes of the same family and process on either side of `profile`. */
export function findAdjacentSizes(profile: Profile): { previous?: Profile; next?: Profile } {
  const sizes = listFamilyProfiles(profile.family).filter(({ process }) => process === profile.process);
  if (!profile.isCustom) {
    const index = sizes.indexOf(profile);
    return { previous: sizes[index - 1], next: sizes[index + 1] };
  }
  const { heightMm } = profile.section;
  const smaller = sizes.filter(
    ({ section, massKgPerM }) =>
      section.heightMm < heightMm || (section.heightMm === heightMm && massKgPerM < profile.massKgPerM),
  );
  return { previous: smaller.at(-1), next: sizes.find((size) => !smaller.includes(size)) };
}
