import { type Family, FAMILY_INFO, type Sizing } from './families';
import { extractGradeText } from './grades';
import { MATCH_RANKS, type Matches, matchName } from './names/matchName';
import { type NameQuery, parseName } from './names/parseName';
import type { Profile } from './profile';

export { classifyNameWord, MAX_NAME_LENGTH, type NameWordKind } from './names/parseName';

/** Preferences: a name that clearly means another sizing or family wins over both. */
export type ProfileFilter = { sizing?: Sizing; family?: Family };

export type ProfileReading =
  { status: 'found'; profile: Profile } | { status: 'ambiguous' | 'unknown'; candidates: Profile[] };

const MAX_CANDIDATE_COUNT = 8;
const MAX_SIZE_NUMBER_COUNT = 3;
const MAX_LEADING_NUMBER_COUNT = 2;
/** "6 m" or "L = 1500". Only after another number, since "HE 140 M" is a profile. */
const LENGTH_PATTERN = /(\d.*[^\d.,])(?:\d{1,2}(?:[.,]\d+)? ?m\b|\bl ?=.*)/i;

function listCompleteMatches(matches: Matches): Profile[] {
  return matches.exact.length > 0 ? [...new Set(matches.exact)] : matches.custom;
}

function isEmpty(matches: Matches): boolean {
  return MATCH_RANKS.every((rank) => matches[rank].length === 0);
}

/** Matches each sizing by itself, since "5" is 5 mm in one and 5 in in the other. The better sizing comes first. */
function matchSizings(text: string, query: NameQuery, families: Family[], defaultSizing: Sizing): [Matches, Matches] {
  const sizing = query.sizing ?? defaultSizing;
  const preferred = matchName(
    query,
    families.filter((family) => FAMILY_INFO[family].sizing === sizing),
  );
  const other = matchName(
    query,
    families.filter((family) => FAMILY_INFO[family].sizing !== sizing),
  );
  const isClearName = query.hasFamilyWord || query.numbers.length > 1;
  const isOtherBetter =
    isEmpty(preferred) ||
    other.exact.some((profile) => profile.designation === text.trim()) ||
    (isClearName && other.exact.length > 0 && preferred.partial.length + listCompleteMatches(preferred).length === 0);
  return isOtherBetter ? [other, preferred] : [preferred, other];
}

function listByRank(matches: Matches): Profile[] {
  return [...new Set(MATCH_RANKS.flatMap((rank) => matches[rank]))];
}

/** For a name among other numbers, such as a standard, a length or a quantity: the longest run that is a whole size. */
function searchNumberRuns(query: NameQuery, families: Family[], defaultSizing: Sizing): Profile[] {
  for (let count = Math.min(MAX_SIZE_NUMBER_COUNT, query.numbers.length - 1); count > 0; count--) {
    for (let start = 0; start + count <= query.numbers.length && start <= MAX_LEADING_NUMBER_COUNT; start++) {
      const run = { ...query, numbers: query.numbers.slice(start, start + count), allowsShortForm: false };
      const [{ exact }] = matchSizings('', run, families, defaultSizing);
      if (exact.length > 0) return [...new Set(exact)];
    }
  }
  return [];
}

/** Finds profiles by name or dimension, best first. An empty query lists all that the filter allows. */
export function searchProfiles(text: string, filter: ProfileFilter = {}): Profile[] {
  // Merchants write the grade and the length into the name: "Flachstahl S235 60x10 (6 m)".
  const name = extractGradeText(text).remainder.replace(LENGTH_PATTERN, '$1');
  const query = parseName(name.trim() || text);
  if (query.hasUnknownWord && !query.hasFamilyWord && query.numbers.length === 0) return [];
  const families = filter.family && query.families.includes(filter.family) ? [filter.family] : query.families;
  const [best, other] = matchSizings(text, query, families, filter.sizing ?? 'EN');
  if (isEmpty(best) && query.hasFamilyWord) return searchNumberRuns(query, families, filter.sizing ?? 'EN');
  return filter.sizing ? listByRank(best) : [...listByRank(best), ...listByRank({ ...other, custom: [] })];
}

/** Depth and width can identify a rolled section: "UNP 100x50" is UNP 100, and there is one PFC 150x75. */
function findRolledSection(query: NameQuery, matches: Matches): Profile | undefined {
  const [profile, ...others] = new Set([...matches.partial, ...matches.dimensions]);
  const isUnique = query.hasFamilyWord && query.numbers.length > 1 && others.length === 0;
  return profile && isUnique && 'webMm' in profile.section ? profile : undefined;
}

/** Reads a name that must mean exactly one profile, as in a cut list. It never substitutes a nearby size. */
export function readProfileName(text: string, defaultSizing: Sizing = 'EN'): ProfileReading {
  const query = parseName(text);
  if (query.numbers.length === 0) return { status: 'unknown', candidates: [] };
  const [matches] = matchSizings(text, query, query.families, defaultSizing);
  const complete = listCompleteMatches(matches);
  if (complete.length === 0 && !query.hasUnknownWord) {
    const rolled = findRolledSection(query, matches);
    if (rolled) return { status: 'found', profile: rolled };
  }
  const [profile] = complete;
  // "tube 60x20" is more likely a 60x20 tube without its wall than a round tube with a 20 mm wall.
  const isIncomplete = matches.exact.length === 0 && matches.partial.length > 0;
  if (!profile || query.hasUnknownWord || isIncomplete) {
    return { status: 'unknown', candidates: listByRank(matches).slice(0, MAX_CANDIDATE_COUNT) };
  }
  // Cold-formed and hot-finished share a designation; cold-formed comes first and is the default.
  const isUnique = query.hasFamilyWord && complete.every(({ designation }) => designation === profile.designation);
  return isUnique
    ? { status: 'found', profile }
    : { status: 'ambiguous', candidates: complete.slice(0, MAX_CANDIDATE_COUNT) };
}
