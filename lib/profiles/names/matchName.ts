import { listFamilyProfiles } from '../catalogue';
import { createCustomProfile } from '../customProfile';
import { type Family, FAMILY_INFO } from '../families';
import type { Profile } from '../profile';
import type { NameQuery } from './parseName';
import { getSizeIndex, type SizeKey, toIndexText } from './sizeIndex';

/** Best first. `partial` lacks the last numbers of a name; `prefix` has a last number that is still being typed. */
export const MATCH_RANKS = ['exact', 'partial', 'dimensions', 'custom', 'prefix'] as const;
type MatchRank = (typeof MATCH_RANKS)[number];
export type Matches = Record<MatchRank, Profile[]>;

/** A schedule equals a wall series only up to this outside diameter (NPS 10 and NPS 8). */
const SCHEDULES: Record<number, { series: string; maxDiameterMm: number }> = {
  40: { series: 'std', maxDiameterMm: 280 },
  80: { series: 'xs', maxDiameterMm: 225 },
};

function getSeries(profile: Profile): string | undefined {
  return /(std|xxs|xs|medium|heavy)$/i.exec(profile.designation)?.[0].toLowerCase();
}

function matchesQualifiers(profile: Profile, { process, series, schedule }: NameQuery): boolean {
  if (process && profile.process && profile.process !== process) return false;
  if (series && getSeries(profile) !== series) return false;
  if (schedule === undefined) return true;
  const equivalent = SCHEDULES[schedule];
  return (
    !!equivalent && getSeries(profile) === equivalent.series && profile.section.heightMm <= equivalent.maxDiameterMm
  );
}

/** The tables round inch walls to three digits: 3/16 is 0.188, and 1-1/8 is 1.13. */
function isSameSize(typed: number, actual: number): boolean {
  return Math.abs(typed - actual) <= (actual < 1 ? 0.0011 : 0.0051);
}

function rankKey(key: SizeKey, query: NameQuery): MatchRank | undefined {
  const { numbers } = query;
  if (numbers.length > key.numbers.length || (query.unit && query.unit !== key.unit)) return undefined;
  if (key.kind === 'shortName' && !query.allowsShortForm) return undefined;
  for (let index = 0; index < numbers.length; index++) {
    const [typed, actual] = [numbers[index] ?? 0, key.numbers[index] ?? 0];
    if (isSameSize(typed, actual)) continue;
    const isPrefix =
      index === numbers.length - 1 && key.kind !== 'dimensions' && String(actual).startsWith(String(typed));
    return isPrefix ? 'prefix' : undefined;
  }
  if (key.kind === 'dimensions') return 'dimensions';
  return numbers.length === key.numbers.length ? 'exact' : 'partial';
}

function listCandidateKeys(family: Family, numbers: number[]): SizeKey[] {
  const index = getSizeIndex(family);
  const firstText = toIndexText(numbers[0] ?? 0);
  if (numbers.length > 1) return index.get(firstText) ?? [];
  const candidates: SizeKey[] = [];
  index.forEach((keys, text) => {
    if (text.startsWith(firstText)) candidates.push(...keys);
  });
  return candidates;
}

function shouldOfferCustomSize(query: NameQuery, matches: Matches): boolean {
  if (matches.exact.length > 0 || query.series || query.schedule !== undefined) return false;
  return query.hasFamilyWord || (query.numbers.length > 1 && matches.partial.length === 0);
}

function listCustomSizes({ numbers, unit, process, allowsShortForm }: NameQuery, families: Family[]): Profile[] {
  return families.flatMap((family) => {
    const { sizing, shape } = FAMILY_INFO[family];
    const hasOtherUnit = unit === (sizing === 'US' ? 'mm' : 'in');
    const isShortForm = numbers.length === 2 && (shape === 'boxTube' || shape === 'angle');
    if (hasOtherUnit || (isShortForm && !allowsShortForm)) return [];
    return createCustomProfile(family, numbers, process) ?? [];
  });
}

/** A profile can be listed under several ranks. */
export function matchName(query: NameQuery, families: Family[]): Matches {
  const matches: Matches = { exact: [], partial: [], dimensions: [], custom: [], prefix: [] };
  if (query.numbers.length === 0) {
    matches.partial = families.flatMap(listFamilyProfiles).filter((profile) => matchesQualifiers(profile, query));
    return matches;
  }
  for (const family of families) {
    for (const key of listCandidateKeys(family, query.numbers)) {
      const rank = rankKey(key, query);
      if (rank && matchesQualifiers(key.profile, query)) matches[rank].push(key.profile);
    }
  }
  if (shouldOfferCustomSize(query, matches)) matches.custom = listCustomSizes(query, families);
  return matches;
}
